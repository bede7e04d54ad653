import PhoneOff from 'lucide-react-native/icons/phone-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useCameraToggle } from '../../hooks/calls/useCameraToggle';
import { useTroupeMembers } from '../../hooks/troupes/useTroupeMembers';
import { useTroupeScripts } from '../../hooks/troupes/useTroupeScripts';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSession } from '../../hooks/useServices';
import type { CallEngine } from '../../services/calls/CallEngine';
import { listTiles } from '../../services/calls/listTiles';
import { space } from '../../theme/tokens';
import type { Troupe } from '../../types/troupe';
import { Button, ConfirmSheet, IconButton, Screen, StatusView } from '../ui';
import { CallNotice } from './CallNotice';
import { CallPanel } from './CallPanel';
import { CallScript } from './CallScript';
import { TileGrid } from './TileGrid';

interface CallViewProps {
  engine: CallEngine;
  troupe: Troupe;
  hasCameraPermission: boolean;
  onOpenSettings(): void;
  onLeave(): void;
}

export function CallView({
  engine,
  troupe,
  onLeave,
  ...cameraAccess
}: CallViewProps): ReactElement {
  const state = useStore(engine.state);
  const scripts = useTroupeScripts(troupe.id);
  const tiles = listTiles(
    state,
    useSession().userId,
    useTroupeMembers(troupe.id),
  );
  const [scriptChoice, setScriptChoice] = useState<boolean>();
  const isScriptShown = scriptChoice ?? scripts.length > 0;
  const toggleCamera = useCameraToggle(engine, cameraAccess);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  useAndroidBack(state.closeMessage === null, () => setIsConfirmingLeave(true));

  if (state.closeMessage !== null) {
    return (
      <Screen title={troupe.name} onBack={onLeave}>
        <StatusView
          icon={PhoneOff}
          tone="warning"
          title="You're not in the call"
          message={state.closeMessage}
        >
          <Button label="Back" onPress={onLeave} />
        </StatusView>
      </Screen>
    );
  }
  return (
    <Screen
      title={troupe.name}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={ScrollText}
          label={isScriptShown ? 'Hide the script' : 'Show the script'}
          tone={isScriptShown ? 'accent' : 'text'}
          onPress={() => setScriptChoice(!isScriptShown)}
        />
      }
      footer={
        <>
          <CallNotice status={state.status} tiles={tiles} />
          <CallPanel
            engine={engine}
            state={state}
            onToggleCamera={toggleCamera}
            onLeave={onLeave}
          />
        </>
      }
    >
      <View style={styles.tiles}>
        <TileGrid tiles={tiles} TrackView={engine.media.TrackView} />
      </View>
      {isScriptShown && (
        <View style={styles.script}>
          <CallScript
            scripts={scripts}
            position={state.position}
            onMove={(scriptId, lineId) => engine.moveToLine(scriptId, lineId)}
          />
        </View>
      )}
      {isConfirmingLeave && (
        <ConfirmSheet
          title="Leave the call?"
          message="You can join again for as long as someone is in it."
          confirmLabel="Leave"
          cancelLabel="Stay"
          onConfirm={onLeave}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flex: 1, paddingHorizontal: space.lg, paddingTop: space.sm },
  script: { flex: 2 },
});
