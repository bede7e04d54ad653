import {
  EmailAuthProvider,
  OAuthProvider,
  createUserWithEmailAndPassword,
  deleteUser,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type AuthCredential,
  type OAuthCredential,
  type User,
} from 'firebase/auth';
import type { AppleCredential, AppleSignIn } from '../../device/coreDevices';
import { MAX_DISPLAY_NAME_LENGTH } from '../../types/account';
import type { Unsubscribe } from '../../types/clock';
import { toAuthError } from './authErrors';
import { revokeAppleAuthorization } from './revokeAppleAuthorization';

/** Never derived from the email address, because profiles are public. */
const DEFAULT_DISPLAY_NAME = 'Actor';

export interface Identity {
  userId: string;
  email: string | null;
  /** The initial name for a profile that does not exist yet. */
  displayName: string;
}

function toFirebaseCredential({
  identityToken,
  rawNonce,
}: AppleCredential): OAuthCredential {
  return new OAuthProvider('apple.com').credential({
    idToken: identityToken,
    rawNonce,
  });
}

export class AuthService {
  private pendingDisplayName: string | null = null;

  constructor(
    private readonly auth: Auth,
    private readonly appleSignIn: AppleSignIn,
  ) {}

  subscribe(listener: (identity: Identity | null) => void): Unsubscribe {
    return onAuthStateChanged(this.auth, user =>
      listener(user && this.toIdentity(user)),
    );
  }

  signUp(displayName: string, email: string, password: string): Promise<void> {
    return this.authenticate(displayName, () =>
      createUserWithEmailAndPassword(this.auth, email, password),
    );
  }

  signIn(email: string, password: string): Promise<void> {
    return this.authenticate(null, () =>
      signInWithEmailAndPassword(this.auth, email, password),
    );
  }

  /** Resolves without signing in if the user cancels. */
  async signInWithApple(): Promise<void> {
    const credential = await this.requestAppleCredential();
    if (credential) {
      await this.authenticate(credential.displayName, () =>
        signInWithCredential(this.auth, toFirebaseCredential(credential)),
      );
    }
  }

  async sendPasswordReset(email: string): Promise<void> {
    try {
      await sendPasswordResetEmail(this.auth, email);
    } catch (error) {
      const authError = toAuthError(
        error,
        "Can't send the link. Check your connection and try again.",
      );
      // The reply must not reveal whether the email has an account.
      if (authError.code !== 'auth/user-not-found') {
        throw authError;
      }
    }
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }

  hasPassword(): boolean {
    return (this.auth.currentUser?.providerData ?? []).some(
      ({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID,
    );
  }

  reauthenticateWithPassword(password: string): Promise<void> {
    return this.reauthenticate(
      EmailAuthProvider.credential(this.getCurrentUser().email ?? '', password),
    );
  }

  /** Resolves to false if the user cancels. */
  async reauthenticateAndRevokeApple(): Promise<boolean> {
    const credential = await this.requestAppleCredential();
    if (!credential) {
      return false;
    }
    await this.reauthenticate(toFirebaseCredential(credential));
    if (credential.authorizationCode !== null) {
      await revokeAppleAuthorization(this.auth, credential.authorizationCode);
    }
    return true;
  }

  /** The server's deletion job also deletes the login, so a failure here only needs a sign-out. */
  async deleteLogin(userId: string): Promise<void> {
    await this.auth.authStateReady();
    if (this.auth.currentUser?.uid === userId) {
      await deleteUser(this.auth.currentUser).catch(() => this.signOut());
    }
  }

  private getCurrentUser(): User {
    if (!this.auth.currentUser) {
      throw new Error('auth.currentUser is null');
    }
    return this.auth.currentUser;
  }

  private reauthenticate(credential: AuthCredential): Promise<void> {
    return this.authenticate(null, () =>
      reauthenticateWithCredential(this.getCurrentUser(), credential),
    );
  }

  private requestAppleCredential(): Promise<AppleCredential | null> {
    return this.appleSignIn.requestCredential().catch((error: unknown) => {
      throw toAuthError(error);
    });
  }

  private async authenticate(
    displayName: string | null,
    request: () => Promise<unknown>,
  ): Promise<void> {
    this.pendingDisplayName = displayName;
    try {
      await request();
    } catch (error) {
      throw toAuthError(error);
    }
  }

  private toIdentity(user: User): Identity {
    const displayName =
      this.pendingDisplayName ?? user.displayName ?? DEFAULT_DISPLAY_NAME;
    return {
      userId: user.uid,
      email: user.email,
      displayName: displayName.slice(0, MAX_DISPLAY_NAME_LENGTH),
    };
  }
}
