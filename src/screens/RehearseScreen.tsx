import type { ReactElement } from 'react';
import {
  RehearsalView,
  type RehearsalViewProps,
} from '../components/rehearsal/RehearsalView';
import { ScriptGate } from '../components/script/ScriptGate';
import type { PracticeTarget } from '../types/script';

type RehearseScreenProps = PracticeTarget &
  Pick<RehearsalViewProps, 'onRecordCues' | 'onBack'>;

export function RehearseScreen({
  scriptId,
  sceneId,
  lineId,
  onRecordCues,
  onBack,
}: RehearseScreenProps): ReactElement {
  return (
    <ScriptGate scriptId={scriptId} title="Rehearse" onBack={onBack}>
      {script => (
        <RehearsalView
          key={`${scriptId}/${sceneId}/${lineId}`}
          {...script}
          title="Rehearse"
          initialSelection={{ sceneId }}
          startLineId={lineId}
          onRecordCues={onRecordCues}
          onBack={onBack}
        />
      )}
    </ScriptGate>
  );
}
