import { FirebaseError } from 'firebase/app';
import { AppError } from '../../types/errors';

const WRONG_CREDENTIALS = "That email and password don't match.";

const USER_MESSAGES: Record<string, string> = {
  'auth/email-already-in-use':
    'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in with its password.',
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-mismatch':
    'That is a different account from the one signed in here.',
  'auth/invalid-email': "That doesn't look like an email address.",
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account is no longer active.',
  'auth/too-many-requests':
    'Too many tries. Wait a few minutes, then try again.',
};

export function toAuthError(
  error: unknown,
  fallbackMessage = "Can't sign in, try again",
): AppError {
  const code = error instanceof FirebaseError ? error.code : 'auth/unknown';
  return new AppError(
    code,
    String(error),
    USER_MESSAGES[code] ?? fallbackMessage,
  );
}
