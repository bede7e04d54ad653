import type { ReactElement } from 'react';
import { PartGate } from '../components/learning/PartGate';
import {
  TestResultView,
  type TestResultViewProps,
} from '../components/testing/TestResultView';

export function TestResultScreen({
  scriptId,
  ...viewProps
}: Omit<TestResultViewProps, 'part'> & { scriptId: string }): ReactElement {
  return (
    <PartGate scriptId={scriptId} title="Your test" onBack={viewProps.onBack}>
      {part => <TestResultView part={part} {...viewProps} />}
    </PartGate>
  );
}
