import type { ReactElement } from 'react';
import { RehearsalView } from '../components/rehearsal/RehearsalView';
import { ScriptGate } from '../components/script/ScriptGate';
import type { PracticeTarget } from '../types/script';

interface RehearseScreenProps extends PracticeTarget {
  onBack(): void;
}

export function RehearseScreen({
  scriptId,
  sceneId,
  lineId,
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
          onBack={onBack}
        />
      )}
    </ScriptGate>
  );
}
