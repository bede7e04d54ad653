import { deleteAccountCallable } from '../../../src/types/accountData';
import type { CoreContext } from '../shared/CoreContext';
import {
  createRefusal,
  createSignedInCallable,
  type Callable,
} from '../shared/createCallable';
import { createDeletionJob } from './deletionJob';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

export function createDeleteAccount(context: CoreContext): Callable {
  return createSignedInCallable(
    deleteAccountCallable,
    async ({ keepsSharedScripts }, { userId, authTimeMs }) => {
      if (context.now() - authTimeMs > MAX_SIGN_IN_AGE_MS) {
        throw createRefusal(
          deleteAccountCallable,
          'sign-in-required',
          `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms`,
        );
      }
      await createDeletionJob(context, userId, keepsSharedScripts);
      return {};
    },
  );
}
