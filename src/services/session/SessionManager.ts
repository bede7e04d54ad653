import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Devices } from '../../device/Devices';
import { ensureAccount } from '../account/accountRecords';
import type { AuthService, Identity } from '../account/AuthService';
import type { Backend } from '../backend/Backend';
import type { JsonStorage } from '../storage/JsonStorage';
import { openSession } from './openSession';
import type { Session, SessionModule } from './Session';

const LAST_USER_KEY = 'lastUserId';

type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'failed'; error: unknown; transition: () => Promise<void> }
  | { status: 'signedIn'; session: Session };

interface SessionManagerOptions {
  auth: AuthService;
  devices: Devices;
  deviceStorage: JsonStorage;
  modules: readonly SessionModule[];
  createBackend(userId: string): Backend;
}

/** Opens and closes the Session as the signed-in user changes. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private lastTransition: Promise<void> = Promise.resolve();

  constructor(private readonly options: SessionManagerOptions) {
    // Firebase contacts the network before it reports a restored user, so the
    // stored id opens the session first and a poor signal cannot delay start-up.
    this.runTransition(async () => {
      const userId = await options.deviceStorage.read(
        LAST_USER_KEY,
        z.string(),
      );
      if (userId !== undefined) {
        await this.switchUser(userId);
      }
    });
    options.auth.subscribe(identity =>
      this.runTransition(() => this.applyIdentity(identity)),
    );
  }

  /** Repeats the transition that failed to open a session, if one did. */
  retryFailedTransition(): void {
    const current = this.state.getState();
    if (current.status === 'failed') {
      this.state.setState({ status: 'loading' }, true);
      this.runTransition(current.transition);
    }
  }

  private runTransition(transition: () => Promise<void>): void {
    this.lastTransition = this.lastTransition
      .then(transition)
      .catch((error: unknown) => {
        // An open session stays usable; the steps after it opens are repeated at the next start.
        if (this.state.getState().status !== 'signedIn') {
          this.state.setState({ status: 'failed', error, transition }, true);
        }
      });
  }

  private async applyIdentity(identity: Identity | null): Promise<void> {
    const { deviceStorage } = this.options;
    if (identity === null) {
      this.closeSession('signedOut');
      await deviceStorage.removeMany([LAST_USER_KEY]);
      return;
    }
    const session = await this.switchUser(identity.userId, identity);
    await ensureAccount(session, identity.displayName);
    await deviceStorage.write(LAST_USER_KEY, identity.userId);
  }

  private async switchUser(
    userId: string,
    identity?: Identity,
  ): Promise<Session> {
    const current = this.state.getState();
    if (current.status === 'signedIn' && current.session.userId === userId) {
      return current.session;
    }
    this.closeSession('loading');
    const { devices, modules, createBackend } = this.options;
    const session = await openSession({
      userId,
      devices,
      modules,
      backend: createBackend(userId),
    });
    // Every write needs the account document, so its creation is queued before a screen can write.
    if (identity) {
      await ensureAccount(session, identity.displayName);
    }
    this.state.setState({ status: 'signedIn', session }, true);
    return session;
  }

  private closeSession(status: 'loading' | 'signedOut'): void {
    const current = this.state.getState();
    this.state.setState({ status }, true);
    if (current.status === 'signedIn') {
      current.session.close();
    }
  }
}
