import type { ReactElement } from 'react';
import { GuidedOutline } from '../components/guided/GuidedOutline';
import { GuidedStepView } from '../components/guided/GuidedStepView';
import { GuidedSummary } from '../components/guided/GuidedSummary';
import { PartGate } from '../components/learning/PartGate';
import { useGuidedSession } from '../hooks/learning/useGuidedSession';
import type { Part } from '../services/learning/part';

interface GuidedCallbacks {
  onOpenResult(attemptId: string): void;
  onBack(): void;
}

function GuidedSessionView({
  part,
  ...callbacks
}: GuidedCallbacks & { part: Part }): ReactElement {
  const guided = useGuidedSession(part);
  const { step } = guided;
  if (!step) {
    return <GuidedSummary guided={guided} {...callbacks} />;
  }
  return guided.isStepOpen ? (
    <GuidedStepView guided={guided} step={step} />
  ) : (
    <GuidedOutline guided={guided} step={step} onBack={callbacks.onBack} />
  );
}

export function GuidedSessionScreen({
  scriptId,
  ...callbacks
}: GuidedCallbacks & { scriptId: string }): ReactElement {
  return (
    <PartGate
      scriptId={scriptId}
      title="Guided session"
      onBack={callbacks.onBack}
    >
      {part => <GuidedSessionView part={part} {...callbacks} />}
    </PartGate>
  );
}
