import {
  ensureAccountCallable,
  toSearchText,
} from '../../../src/types/account';
import { createInitialQuota } from '../../../src/types/quota';
import type { CoreContext } from '../shared/CoreContext';
import {
  createRefusal,
  createSignedInCallable,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp } from '../shared/documents';

export function createEnsureAccount({
  firestore,
  auth,
  now,
}: CoreContext): Callable {
  return createSignedInCallable(
    ensureAccountCallable,
    async ({ displayName }, { userId }) => {
      // An ID token stays valid for up to an hour after its user is deleted.
      const [user] = (await auth.getUsers([{ uid: userId }])).users;
      if (!user || user.disabled) {
        throw createRefusal(
          ensureAccountCallable,
          'account-inactive',
          `uid ${userId} is deleted or disabled`,
        );
      }
      await firestore.runTransaction(async transaction => {
        const accountReference = firestore.doc(`users/${userId}`);
        if ((await transaction.get(accountReference)).exists) {
          return;
        }
        transaction.create(
          accountReference,
          addTimestamp({
            status: 'active',
            plan: 'free',
            proRenewsAt: null,
            firstScriptId: null,
            createdAt: now(),
          }),
        );
        transaction.set(
          firestore.doc(`quotas/${userId}`),
          addTimestamp(createInitialQuota(now())),
        );
        transaction.set(
          firestore.doc(`profiles/${userId}`),
          addTimestamp({
            displayName,
            searchName: toSearchText(displayName),
            avatarKey: null,
          }),
        );
      });
      return {};
    },
  );
}
