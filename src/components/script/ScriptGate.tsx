import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useScriptContent } from '../../hooks/scripts/useScriptContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Role, ScriptContent } from '../../types/script';
import { Button, LoadingView, Screen, StatusView } from '../ui';
import { ServerLoadingView } from '../app/ServerLoadingView';

export interface OpenScript {
  content: ScriptContent;
  role: Role;
}

interface ScriptGateProps {
  scriptId: string;
  /** The header while the script is unavailable. */
  title: string;
  onBack(): void;
  children(script: OpenScript): ReactElement;
}

/** Renders its children once the script is on the phone, and the other states until then. */
export function ScriptGate({
  scriptId,
  title,
  onBack,
  children,
}: ScriptGateProps): ReactElement {
  const state = useScriptContent(scriptId);
  const isOnline = useIsOnline();
  if (state.status === 'ready') {
    return children({ content: state.content, role: state.role });
  }
  return (
    <Screen title={title} onBack={onBack}>
      {state.status === 'loading' && <LoadingView label="Opening the script" />}
      {state.status === 'downloading' && isOnline && (
        <ServerLoadingView label="Downloading the script" />
      )}
      {state.status === 'downloading' && !isOnline && (
        <StatusView
          icon={WifiOff}
          tone="warning"
          title="Not on this phone yet"
          message="Go online once to download this script. After that it works anywhere."
        />
      )}
      {state.status === 'corrupt' && (
        <StatusView
          icon={FileX}
          tone="danger"
          title="This script is damaged"
          message="It wasn't backed up yet. Discard it at the top of your Library, then import it again."
        >
          <Button label="Back" onPress={onBack} />
        </StatusView>
      )}
      {state.status === 'missing' && (
        <StatusView
          icon={FileX}
          tone="warning"
          title="This script is gone"
          message="It was deleted, or is no longer shared with you."
        >
          <Button label="Back" onPress={onBack} />
        </StatusView>
      )}
    </Screen>
  );
}
