import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  OfflineBanner,
  Screen,
  TextField,
} from '../components/ui';
import { useJoinTroupe } from '../hooks/troupes/useJoinTroupe';
import { useProfile } from '../hooks/useAccount';
import { useSession } from '../hooks/useServices';
import { fontFamily, typeScale } from '../theme/tokens';
import { INVITE_CODE_LENGTH, formatInviteCode } from '../types/inviteCode';

interface JoinTroupeScreenProps {
  /** The code of the invite link that opened this screen. */
  linkedCode?: string;
  onBack(): void;
  onScanCode(): void;
  onOpenTroupe(troupeId: string): void;
}

export function JoinTroupeScreen({
  linkedCode,
  onBack,
  onScanCode,
  onOpenTroupe,
}: JoinTroupeScreenProps): ReactElement {
  const [text, setText] = useState(formatInviteCode(linkedCode ?? ''));
  const profile = useProfile(useSession().userId);
  const joining = useJoinTroupe(onOpenTroupe);
  return (
    <Screen
      title="Join a troupe"
      onBack={onBack}
      footer={
        <Button
          label="Join"
          isBusy={joining.isPending}
          onPress={() => joining.run(text)}
        />
      }
    >
      <OfflineBanner message="Go online to join a troupe." />
      <AppText role="heading" variant="title">
        {linkedCode ? "You're invited" : 'Type your invite code'}
      </AppText>
      <TextField
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters and numbers, in any case`}
        value={text}
        errorMessage={joining.errorMessage}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={() => joining.run(text)}
        style={styles.code}
      />
      <AppText tone="quiet">
        {profile && `You'll join as ${profile.displayName}. `}
        The troupe's scripts appear in your Library. Its members see your name
        and who you play, never your notes or progress.
      </AppText>
      {linkedCode ? (
        <Button variant="link" label="Not now" onPress={onBack} />
      ) : (
        <Button
          variant="link"
          icon={ScanQrCode}
          label="Scan a QR code instead"
          onPress={onScanCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamily.scriptBold,
    fontSize: typeScale.display.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
  },
});
