import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { toSearchText } from '../../../src/types/account';
import { searchPeopleCallable } from '../../../src/types/people';
import type { CoreContext } from '../shared/CoreContext';
import { createCallable, type Callable } from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import { readRelationships } from './relationships';

const MAX_RESULT_COUNT = 30;
/** Normalization can expand a character to 18, and the keys must fit in one document. */
const MAX_SEARCH_TEXT_LENGTH = 100;

function splitWords(text: string): string[] {
  return (
    toSearchText(text)
      .slice(0, MAX_SEARCH_TEXT_LENGTH)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Every prefix of the name from each word on, without spaces: "obri" and "brien" both find "Sam O'Brien". */
function listSearchKeys(displayName: string): string[] {
  return uniq(
    splitWords(displayName).flatMap((_, index, words) => {
      const characters = [...words.slice(index).join('')];
      return range(1, characters.length + 1).map(length =>
        characters.slice(0, length).join(''),
      );
    }),
  );
}

export function refreshNameIndex(
  { firestore }: CoreContext,
  userId: string,
): Promise<void> {
  const reference = firestore.doc(`nameIndex/${userId}`);
  return firestore.runTransaction(async transaction => {
    const profile = await transaction.get(firestore.doc(`profiles/${userId}`));
    if (profile.exists) {
      const searchKeys = listSearchKeys(profile.get('displayName'));
      transaction.set(reference, { searchKeys });
    } else {
      transaction.delete(reference);
    }
  });
}

export function createSearchPeople(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    searchPeopleCallable,
    async ({ text }, account) => {
      await enforceRateLimit(context, account.id, 'searchPeople');
      const { docs } = await firestore
        .collection('nameIndex')
        .where('searchKeys', 'array-contains', splitWords(text).join(''))
        .limit(MAX_RESULT_COUNT)
        .select()
        .get();
      const relationships = await readRelationships(
        firestore,
        docs
          .filter(({ id }) => id !== account.id)
          .map(({ id }) => ({ readerId: account.id, authorId: id })),
      );
      return {
        userIds: relationships
          .filter(({ isReachable }) => isReachable)
          .map(({ authorId }) => authorId),
      };
    },
  );
}
