import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '../../theme/tokens';
import { createInviteLink } from '../../types/inviteCode';

const QrCode = lazy(() => import('react-native-qrcode-svg'));

const QUIET_ZONE_RATIO = 0.1;

/** Always black on white, which is what scanners read best. */
export function InviteQrCode({
  code,
  size,
}: {
  code: string;
  size: number;
}): ReactElement {
  return (
    <View
      role="img"
      aria-label="Invite QR code"
      style={[styles.frame, { width: size, height: size }]}
    >
      <Suspense>
        <QrCode
          value={createInviteLink(code)}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: corner.sm, overflow: 'hidden' },
});
