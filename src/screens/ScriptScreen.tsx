import type { ReactElement } from 'react';
import { ScriptGate, type OpenScript } from '../components/script/ScriptGate';
import {
  ScriptWorkspace,
  type ScriptWorkspaceProps,
} from '../components/script/ScriptWorkspace';

interface ScriptScreenProps extends Omit<
  ScriptWorkspaceProps,
  keyof OpenScript
> {
  scriptId: string;
}

export function ScriptScreen({
  scriptId,
  ...workspaceProps
}: ScriptScreenProps): ReactElement {
  return (
    <ScriptGate
      scriptId={scriptId}
      title="Script"
      onBack={workspaceProps.onBack}
    >
      {script => (
        <ScriptWorkspace
          key={`${scriptId}/${workspaceProps.lineId}`}
          {...script}
          {...workspaceProps}
        />
      )}
    </ScriptGate>
  );
}
