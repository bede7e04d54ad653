import type { CallableDefinition } from '../../../src/types/callable';
import type { CoreContext } from './CoreContext';
import { createRefusal } from './createCallable';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one call by `userId`, and refuses with `rate-limited` past the limit. */
export async function enforceRateLimit(
  { firestore, now }: CoreContext,
  definition: CallableDefinition,
  userId: string,
  { maxCount, windowMs }: RateLimit,
): Promise<void> {
  const reference = firestore.doc(
    `users/${userId}/rateLimits/${definition.name}`,
  );
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const isWindowOpen =
      snapshot.exists && now() < snapshot.get('windowEndsAt');
    if (!isWindowOpen) {
      transaction.set(reference, { count: 1, windowEndsAt: now() + windowMs });
    } else if (snapshot.get('count') < maxCount) {
      transaction.update(reference, { count: snapshot.get('count') + 1 });
    } else {
      throw createRefusal(
        definition,
        'rate-limited',
        `more than ${maxCount} calls in ${windowMs} ms`,
      );
    }
  });
}
