import type { ReactElement } from 'react';
import {
  DraftReview,
  type DraftReviewProps,
} from '../components/editing/DraftReview';
import { ScriptGate } from '../components/script/ScriptGate';

export function DraftReviewScreen({
  scriptId,
  ...reviewProps
}: DraftReviewProps & { scriptId: string }): ReactElement {
  return (
    <ScriptGate
      scriptId={scriptId}
      title="What changed"
      onBack={reviewProps.onBack}
    >
      {script => <DraftReview {...script} {...reviewProps} />}
    </ScriptGate>
  );
}
