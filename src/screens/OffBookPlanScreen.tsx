import type { ReactElement } from 'react';
import { PartGate } from '../components/learning/PartGate';
import {
  PlanView,
  type PlanViewProps,
} from '../components/learning/plan/PlanView';

export function OffBookPlanScreen({
  scriptId,
  ...viewProps
}: Omit<PlanViewProps, 'part'> & { scriptId: string }): ReactElement {
  return (
    <PartGate
      scriptId={scriptId}
      title="Off-book plan"
      onBack={viewProps.onBack}
    >
      {part => <PlanView part={part} {...viewProps} />}
    </PartGate>
  );
}
