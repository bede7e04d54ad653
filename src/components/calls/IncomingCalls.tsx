import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHandledCalls } from '../../hooks/calls/useHandledCalls';
import { useIncomingCall } from '../../hooks/calls/useIncomingCall';
import { useTroupeMembers } from '../../hooks/troupes/useTroupeMembers';
import { useTroupes } from '../../hooks/troupes/useTroupes';
import { usePalette } from '../../theme/appearance';
import { corner, MAX_CONTENT_WIDTH, space } from '../../theme/tokens';
import type { Troupe } from '../../types/troupe';
import { AppText, Avatar, Button } from '../ui';

interface IncomingCallsProps {
  onJoin(troupeId: string): void;
}

function IncomingCall({
  troupe,
  onJoin,
}: IncomingCallsProps & { troupe: Troupe }): ReactElement | null {
  const palette = usePalette();
  const call = useIncomingCall(troupe.id);
  const { markHandled } = useHandledCalls();
  const members = useTroupeMembers(call ? troupe.id : null);
  const callId = call?.callId;
  useEffect(() => {
    if (callId) {
      Vibration.vibrate();
      AccessibilityInfo.announceForAccessibility('Incoming video call');
    }
  }, [callId]);

  if (!call) {
    return null;
  }
  const starterName = members.find(
    ({ userId }) => userId === call.startedBy,
  )?.displayName;
  return (
    <View
      role="alert"
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.accentFill },
      ]}
    >
      <View style={styles.row}>
        <Avatar name={troupe.name} size={44} />
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={1}>
            {troupe.name}
          </AppText>
          <AppText variant="caption" tone="quiet" numberOfLines={2}>
            Video call from {starterName ?? 'a member'}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Dismiss"
          variant="secondary"
          style={styles.fill}
          onPress={() => markHandled(call)}
        />
        <Button
          label="Join"
          icon={Video}
          style={styles.fill}
          onPress={() => {
            markHandled(call);
            onJoin(troupe.id);
          }}
        />
      </View>
    </View>
  );
}

/** Floats over the current screen, which stays usable. */
export function IncomingCalls({ onJoin }: IncomingCallsProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top, left, right }]}>
      {useTroupes().troupes.map(troupe => (
        <IncomingCall key={troupe.id} troupe={troupe} onJoin={onJoin} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginTop: space.sm,
    padding: space.md,
    gap: space.md,
    borderWidth: 1,
    borderRadius: corner.panel,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
