import { z } from 'zod';
import type { Devices } from '../../device/Devices';
import { getAccountStorage, listStoredUserIds } from '../session/openSession';
import type { SessionModule } from '../session/Session';
import type { SessionManager } from '../session/SessionManager';
import type { JsonStorage } from '../storage/JsonStorage';
import { defineAccountCollection } from './accountRecords';
import type { AuthService } from './AuthService';

const PENDING_ERASURE_KEY = 'pendingErasureUserId';

/** Removes a deleted account from this phone. */
export class AccountEraser {
  /** Erases the account when the server reports that another device deleted it. */
  readonly sessionModule: SessionModule = {
    start: session =>
      session.store
        .getCollection(defineAccountCollection(session.userId))
        .state.subscribe(({ records: [account] }) => {
          if (account?.status === 'deleting') {
            this.eraseAccount(session).catch(() => undefined);
          }
        }),
  };

  constructor(
    private readonly auth: AuthService,
    private readonly devices: Devices,
    private readonly deviceStorage: JsonStorage,
    private readonly checkDeletion: (userId: string) => Promise<boolean>,
  ) {
    this.repeatPendingErasure().catch(() => undefined);
  }

  async eraseAccount(session: {
    userId: string;
    close(): void;
  }): Promise<void> {
    session.close();
    // The marker makes the next start erase again, after a crash or a late write. A full disk must not stop the rest.
    await this.deviceStorage
      .write(PENDING_ERASURE_KEY, session.userId)
      .catch(() => undefined);
    await this.auth.deleteLogin(session.userId);
    await this.eraseData(session.userId);
  }

  /** Covers a deletion that this phone missed. A failed check is repeated at the next start or reconnection. */
  watchSignedOutAccounts({ state }: Pick<SessionManager, 'state'>): void {
    const { connectivity } = this.devices;
    const checkAccounts = (): void => {
      const current = state.getState();
      if (current.status !== 'loading' && connectivity.isOnline()) {
        this.eraseDeletedAccounts(
          current.status === 'signedIn' ? current.session.userId : null,
        ).catch(() => undefined);
      }
    };
    state.subscribe(checkAccounts);
    connectivity.subscribe(checkAccounts);
  }

  private async eraseDeletedAccounts(
    signedInUserId: string | null,
  ): Promise<void> {
    for (const userId of await listStoredUserIds(this.devices)) {
      if (userId !== signedInUserId && (await this.checkDeletion(userId))) {
        await this.eraseData(userId);
      }
    }
  }

  private async repeatPendingErasure(): Promise<void> {
    const userId = await this.deviceStorage.read(
      PENDING_ERASURE_KEY,
      z.string(),
    );
    if (userId !== undefined) {
      await this.eraseData(userId);
      await this.deviceStorage.removeMany([PENDING_ERASURE_KEY]);
    }
  }

  private async eraseData(userId: string): Promise<void> {
    await this.devices.openFileStore(userId).clear();
    await getAccountStorage(this.devices, userId).clear();
  }
}
