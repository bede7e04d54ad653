import {
  AppleAuthenticationScope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import type { AppleSignIn } from '../coreDevices';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_REQUEST_CANCELED'
  );
}

export const appleSignIn: AppleSignIn = {
  isAvailable: isAvailableAsync,
  async requestCredential() {
    const rawNonce = randomUUID();
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        requestedScopes: [
          AppleAuthenticationScope.FULL_NAME,
          AppleAuthenticationScope.EMAIL,
        ],
        // Apple embeds this value unchanged; Firebase compares it with SHA-256(rawNonce).
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      });
      if (identityToken === null) {
        throw new Error('signInAsync returned no identityToken');
      }
      const displayName = [fullName?.givenName, fullName?.familyName]
        .filter(Boolean)
        .join(' ');
      return {
        identityToken,
        rawNonce,
        authorizationCode,
        displayName: displayName || null,
      };
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
