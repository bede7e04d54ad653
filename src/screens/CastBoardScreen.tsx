import type { ReactElement } from 'react';
import { ScriptGate } from '../components/script/ScriptGate';
import {
  CastBoard,
  type CastBoardCallbacks,
} from '../components/troupes/CastBoard';

export function CastBoardScreen({
  scriptId,
  ...callbacks
}: { scriptId: string } & CastBoardCallbacks): ReactElement {
  return (
    <ScriptGate
      scriptId={scriptId}
      title="Cast board"
      onBack={callbacks.onBack}
    >
      {script => <CastBoard {...script} {...callbacks} />}
    </ScriptGate>
  );
}
