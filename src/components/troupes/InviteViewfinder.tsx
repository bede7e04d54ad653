import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJoinTroupe } from '../../hooks/troupes/useJoinTroupe';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useDevices } from '../../hooks/useServices';
import { usePalette } from '../../theme/appearance';
import { corner } from '../../theme/tokens';
import { findLinkedCode } from '../../types/inviteCode';
import { AppText, Banner } from '../ui';

export function InviteViewfinder({
  onOpenTroupe,
}: {
  onOpenTroupe(troupeId: string): void;
}): ReactElement {
  const { QrScanner } = useDevices();
  const palette = usePalette();
  const isFocused = useIsScreenFocused();
  const joining = useJoinTroupe(onOpenTroupe);
  const [scannedLink, setScannedLink] = useState('');
  const [hint, setHint] = useState(
    "Point the camera at the QR code on a member's Troupe screen.",
  );

  // The scanner repeats a code that stays in view, and each attempt counts towards the rate limit.
  const handleScan = (text: string): void => {
    if (findLinkedCode(text) === undefined) {
      setHint("That QR code isn't a Cuelight invite.");
    } else if (text !== scannedLink && !joining.isPending) {
      setScannedLink(text);
      joining.run(text);
    }
  };

  return (
    <>
      <View style={[styles.preview, { backgroundColor: palette.field }]}>
        {isFocused && (
          <QrScanner
            onScan={handleScan}
            onError={() =>
              setHint(
                "The camera didn't start. Close any app that is using it, or type the code.",
              )
            }
          />
        )}
        <View style={[styles.target, { borderColor: palette.accentFill }]} />
      </View>
      {joining.errorMessage === null ? (
        <AppText aria-live="polite" tone="quiet" isCentered>
          {joining.isPending ? 'Joining the troupe…' : hint}
        </AppText>
      ) : (
        <Banner
          tone="danger"
          message={joining.errorMessage}
          action={{
            label: 'Try again',
            onPress: () => joining.run(scannedLink),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.panel,
    overflow: 'hidden',
  },
  target: {
    width: 220,
    height: 220,
    borderWidth: 3,
    borderRadius: corner.panel,
  },
});
