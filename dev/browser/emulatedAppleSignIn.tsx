import type { ReactElement } from 'react';
import { Button } from '../../src/components/ui';
import type { AppleSignIn } from '../../src/device/coreDevices';

const SUBJECT_KEY = 'cuelight.appleSubject';

/** One Apple ID per browser profile. The Auth emulator accepts unsigned JSON claims as a token. */
export const emulatedAppleSignIn: AppleSignIn = {
  isAvailable: async () => true,
  async requestCredential() {
    const subject = localStorage.getItem(SUBJECT_KEY) ?? crypto.randomUUID();
    localStorage.setItem(SUBJECT_KEY, subject);
    return {
      identityToken: JSON.stringify({
        sub: subject,
        email: `${subject}@cuelight.test`,
        email_verified: true,
      }),
      rawNonce: crypto.randomUUID(),
      authorizationCode: null,
      displayName: 'Sample Apple Actor',
    };
  },
};

export function EmulatedAppleButton({
  onPress,
}: {
  onPress(): void;
}): ReactElement {
  return (
    <Button variant="secondary" label="Continue with Apple" onPress={onPress} />
  );
}
