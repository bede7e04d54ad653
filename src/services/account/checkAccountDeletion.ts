import { httpsCallable, type Functions } from 'firebase/functions';
import { checkAccountDeletionCallable } from '../../types/accountData';

/**
 * Resolves to whether the account `userId` was deleted. Firebase Auth cannot tell:
 * it signs a phone out with the same error after a deletion and after a password change.
 */
export async function checkAccountDeletion(
  functions: Functions,
  userId: string,
): Promise<boolean> {
  const { name, response } = checkAccountDeletionCallable;
  const { data } = await httpsCallable(functions, name)({ userId });
  return response.parse(data).isDeleted;
}
