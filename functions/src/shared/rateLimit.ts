import { millisecondsInMinute } from 'date-fns/constants';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { CommonRefusal } from '../../../src/types/callable';
import type { CoreContext } from './CoreContext';

/** For each user, in fixed windows. A key is the id of a counter in `users/{uid}/rateLimits`. */
export const RATE_LIMITS = {
  createTroupe: { maxCount: 20, windowMinutes: 60 },
  joinTroupe: { maxCount: 10, windowMinutes: 10 },
  shareScript: { maxCount: 100, windowMinutes: 10 },
  editScript: { maxCount: 1000, windowMinutes: 10 },
  publishComment: { maxCount: 200, windowMinutes: 10 },
  startCall: { maxCount: 10, windowMinutes: 5 },
  searchPeople: { maxCount: 200, windowMinutes: 5 },
  suggestPeople: { maxCount: 30, windowMinutes: 5 },
  synthesizeCue: { maxCount: 1000, windowMinutes: 60 },
  writeAdvice: { maxCount: 100, windowMinutes: 10 },
  redeemReceipt: { maxCount: 60, windowMinutes: 10 },
  exportAccountData: { maxCount: 2000, windowMinutes: 24 * 60 },
  uploadTake: { maxCount: 60, windowMinutes: 10 },
  uploadPost: { maxCount: 60, windowMinutes: 10 },
  uploadAvatar: { maxCount: 60, windowMinutes: 10 },
  uploadRecording: { maxCount: 1000, windowMinutes: 10 },
  // Collections that clients write, and whose triggers count the writes.
  posts: { maxCount: 120, windowMinutes: 60 },
  follows: { maxCount: 300, windowMinutes: 60 },
  blocks: { maxCount: 100, windowMinutes: 60 },
  reports: { maxCount: 100, windowMinutes: 60 },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

/** The app keeps queued work that gets this refusal, and retries it. */
export function createRateLimitError(message: string): HttpsError {
  const refusal: CommonRefusal = 'rate-limited';
  return new HttpsError('resource-exhausted', message, { refusal });
}

function getCounterReference(
  firestore: Firestore,
  userId: string,
  name: RateLimitName,
): DocumentReference {
  return firestore.doc(`users/${userId}/rateLimits/${name}`);
}

function isWindowOpen(counter: DocumentSnapshot, now: number): boolean {
  return counter.exists && now < counter.get('windowEndsAt');
}

/** Resolves to false past the limit. It reads and then writes in `transaction`. */
export async function tryCountRequest(
  { firestore, now }: CoreContext,
  transaction: Transaction,
  userId: string,
  name: RateLimitName,
): Promise<boolean> {
  const { maxCount, windowMinutes } = RATE_LIMITS[name];
  const counter = await transaction.get(
    getCounterReference(firestore, userId, name),
  );
  const isOpen = isWindowOpen(counter, now());
  const count = isOpen ? counter.get('count') + 1 : 1;
  if (count > maxCount) {
    return false;
  }
  transaction.set(counter.ref, {
    count,
    isExhausted: count === maxCount,
    windowEndsAt: isOpen
      ? counter.get('windowEndsAt')
      : now() + windowMinutes * millisecondsInMinute,
  });
  return true;
}

/** Counts one call by `userId`, and refuses with `rate-limited` past the limit. */
export async function enforceRateLimit(
  context: CoreContext,
  userId: string,
  name: RateLimitName,
): Promise<void> {
  const isWithinLimit = await context.firestore.runTransaction(transaction =>
    tryCountRequest(context, transaction, userId, name),
  );
  if (!isWithinLimit) {
    throw createRateLimitError(
      `${name}: more than ${RATE_LIMITS[name].maxCount} calls in one window`,
    );
  }
}

/** Counts nothing. firestore.rules has the same function. */
export async function isRateLimited(
  { firestore, now }: CoreContext,
  userId: string,
  name: RateLimitName,
): Promise<boolean> {
  const counter = await getCounterReference(firestore, userId, name).get();
  return isWindowOpen(counter, now()) && counter.get('isExhausted');
}
