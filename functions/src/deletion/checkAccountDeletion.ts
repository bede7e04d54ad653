import { onCall } from 'firebase-functions/v2/https';
import { checkAccountDeletionCallable as definition } from '../../../src/types/accountData';
import type { CoreContext } from '../shared/CoreContext';
import { createRefusal, type Callable } from '../shared/createCallable';
import { createThrottle } from '../shared/createThrottle';
import { getTombstonePath } from './deletionJob';

/** Needs no sign-in, because the phone that asks has lost its login. */
export function createCheckAccountDeletion({
  firestore,
}: CoreContext): Callable {
  const throttleAddress = createThrottle(definition.name);
  return onCall<unknown, Promise<unknown>>(
    { maxInstances: 2 },
    async ({ data, rawRequest }) => {
      throttleAddress(rawRequest.ip ?? '');
      const { data: request, error } = definition.request.safeParse(data);
      if (error) {
        throw createRefusal(definition, 'invalid-request', error.message);
      }
      const tombstone = await firestore
        .doc(getTombstonePath(request.userId))
        .get();
      return { isDeleted: tombstone.exists };
    },
  );
}
