import type { ReactElement } from 'react';
import {
  RehearsalView,
  type RehearsalViewProps,
} from '../components/rehearsal/RehearsalView';
import { ScriptGate } from '../components/script/ScriptGate';
import { findNextOwnScene } from '../rehearsal/runningOrder';
import type { RehearseTarget } from '../types/script';

type RehearseScreenProps = RehearseTarget &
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
      {({ content, role }) => (
        <RehearsalView
          key={`${scriptId}/${sceneId}/${lineId}`}
          content={content}
          role={role}
          title="Rehearse"
          initialSelection={{
            sceneId:
              sceneId ??
              findNextOwnScene(content, role.characterIds, undefined)?.id ??
              '',
          }}
          startLineId={lineId}
          onRecordCues={onRecordCues}
          onBack={onBack}
        />
      )}
    </ScriptGate>
  );
}
