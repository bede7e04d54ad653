import { hasErrorCode } from '../../types/errors';
import {
  checkWriteLimitCallable,
  limitedCollectionSchema,
} from '../../types/writeLimits';
import type { OperationHandler } from './Session';

/** Rejects with `rate-limited` instead of `permission-denied` when a rate limit caused the denial. */
export const sendWriteOperation: OperationHandler = async (
  { backend },
  { patches },
) => {
  try {
    await backend.write(patches);
  } catch (error) {
    const collection = limitedCollectionSchema.safeParse(patches[0]?.path).data;
    if (!collection || !hasErrorCode(error, 'permission-denied')) {
      throw error;
    }
    await backend.call(checkWriteLimitCallable, { collection });
    // The limit's window may have ended between the denial and the check.
    await backend.write(patches);
  }
};
