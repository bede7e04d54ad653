import type { Auth } from 'firebase/auth';

const IOS_BUNDLE_ID = 'app.cuelight';

/**
 * Apple requires this when an account is deleted. The SDK's revokeAccessToken
 * takes only an access token, and the system's sign-in sheet returns a code.
 */
export async function revokeAppleAuthorization(
  auth: Auth,
  authorizationCode: string,
): Promise<void> {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const emulator = auth.emulatorConfig;
  const baseUrl = emulator
    ? `${emulator.protocol}://${emulator.host}:${emulator.port}/${apiHost}`
    : `${apiScheme}://${apiHost}`;
  // The response is not checked, because Apple's refusal must not keep a user from deleting their account.
  await fetch(`${baseUrl}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': IOS_BUNDLE_ID,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser?.getIdToken(),
    }),
  });
}
