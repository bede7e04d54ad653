import {
  accountSchema,
  ensureAccountCallable,
  profileSchema,
  toSearchText,
  type Account,
  type Profile,
} from '../../types/account';
import { quotaSchema, type Quota } from '../../types/quota';
import type { Session, SessionModule } from '../session/Session';
import {
  callPayloadSchema,
  createCallOperation,
  createPatch,
  type CollectionDefinition,
} from '../sync/operations';

export function defineAccountCollection(
  userId: string,
): CollectionDefinition<Account> {
  return {
    key: 'account',
    query: { path: 'users', documentId: userId },
    schema: accountSchema,
  };
}

export function defineQuotaCollection(
  userId: string,
): CollectionDefinition<Quota> {
  return {
    key: 'quota',
    query: { path: 'quotas', documentId: userId },
    schema: quotaSchema,
  };
}

/** The public profile of any user. */
export function defineProfileCollection(
  userId: string,
): CollectionDefinition<Profile> {
  return {
    key: `profiles/${userId}`,
    query: { path: 'profiles', documentId: userId },
    schema: profileSchema,
    mode: 'snapshot',
  };
}

/** Queues the creation of the account's documents, unless they exist or are queued. */
export async function ensureAccount(
  { userId, store, outbox }: Session,
  displayName: string,
): Promise<void> {
  const { records } = await store.loadCollection(
    defineAccountCollection(userId),
  );
  const isQueued = outbox.operations
    .getState()
    .some(
      ({ payload }) =>
        callPayloadSchema.safeParse(payload).data?.name ===
        ensureAccountCallable.name,
    );
  if (records.length > 0 || isQueued) {
    return;
  }
  await outbox.enqueue(
    createCallOperation(
      'Set up your account',
      ensureAccountCallable,
      { displayName },
      [
        // Empty patches make the outbox read these server-written documents back.
        createPatch(defineAccountCollection(userId), userId, {}),
        createPatch(defineQuotaCollection(userId), userId, {}),
        createPatch(defineProfileCollection(userId), userId, {
          displayName,
          searchName: toSearchText(displayName),
          avatarKey: null,
        }),
      ],
    ),
  );
}

export const accountModule: SessionModule = {
  start({ userId, store }) {
    const releaseCallbacks = [
      store.getCollection(defineAccountCollection(userId)).retain(),
      store.getCollection(defineQuotaCollection(userId)).retain(),
      store.getCollection(defineProfileCollection(userId)).retain(),
    ];
    return () => releaseCallbacks.forEach(release => release());
  },
};
