import type { ReactElement } from 'react';
import {
  ListenWorkspace,
  type ListenCallbacks,
} from '../components/listen/ListenWorkspace';
import { ScriptGate } from '../components/script/ScriptGate';
import type { PracticeTarget } from '../types/script';

export function ListenScreen({
  target,
  ...callbacks
}: ListenCallbacks & { target: PracticeTarget }): ReactElement {
  return (
    <ScriptGate
      scriptId={target.scriptId}
      title="Listen"
      onBack={callbacks.onBack}
    >
      {script => (
        <ListenWorkspace
          key={JSON.stringify(target)}
          {...callbacks}
          script={script}
          target={target}
        />
      )}
    </ScriptGate>
  );
}
