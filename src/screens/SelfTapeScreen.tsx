import type { ReactElement } from 'react';
import { ScriptGate } from '../components/script/ScriptGate';
import {
  SelfTapeView,
  type SelfTapeViewProps,
} from '../components/tape/SelfTapeView';

export function SelfTapeScreen(
  props: Omit<SelfTapeViewProps, 'content' | 'role'>,
): ReactElement {
  const { target, onBack } = props;
  return (
    <ScriptGate scriptId={target.scriptId} title="Self-tape" onBack={onBack}>
      {script => <SelfTapeView key={target.scriptId} {...script} {...props} />}
    </ScriptGate>
  );
}
