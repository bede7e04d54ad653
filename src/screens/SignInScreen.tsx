import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppleSignInSection } from '../components/account/AppleSignInSection';
import { CredentialsForm } from '../components/account/CredentialsForm';
import { PendingInviteBanner } from '../components/account/PendingInviteBanner';
import { PrivacyLink } from '../components/account/PrivacyLink';
import { AppText, CueLamp, Screen, Segments } from '../components/ui';
import { space } from '../theme/tokens';

const MODES = [
  { value: 'signUp', label: "I'm new here" },
  { value: 'signIn', label: 'I have an account' },
] as const;

export function SignInScreen(): ReactElement {
  const [mode, setMode] = useState<'signUp' | 'signIn'>('signUp');
  return (
    <Screen>
      <View style={styles.masthead}>
        <CueLamp state="go" label="Cuelight" variant="display" />
        <AppText tone="quiet">
          Learn your lines, run the scene with a partner who picks up your cues,
          and send the tape.
        </AppText>
      </View>
      <PendingInviteBanner />
      <Segments
        label="Account"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      <CredentialsForm isNewAccount={mode === 'signUp'} />
      <AppleSignInSection />
      <AppText variant="caption" tone="quiet" isCentered style={styles.promise}>
        Your scripts stay private unless you share them. No ads, no tracking.
      </AppText>
      <PrivacyLink />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: {
    gap: space.md,
    paddingTop: 2 * space.xxl,
    paddingBottom: space.lg,
  },
  promise: { marginTop: 'auto', paddingTop: space.lg },
});
