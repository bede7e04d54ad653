import type { ReactElement } from 'react';
import { LearnView } from '../components/learning/LearnView';
import { PartGate } from '../components/learning/PartGate';
import { getOpeningPosition } from '../services/learning/learnPass';
import type { LearnTarget, Scope } from '../types/progress';

interface LearnScreenProps {
  target: LearnTarget;
  onBack(): void;
  onTest(scope: Scope): void;
  onOpenPlan(): void;
}

export function LearnScreen({
  target,
  ...callbacks
}: LearnScreenProps): ReactElement {
  return (
    <PartGate
      scriptId={target.scriptId}
      title="Learn"
      onBack={callbacks.onBack}
    >
      {part => (
        <LearnView
          {...callbacks}
          title="Learn"
          part={part}
          initialPosition={getOpeningPosition(part, target)}
        />
      )}
    </PartGate>
  );
}
