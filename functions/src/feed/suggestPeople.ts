import union from 'lodash/union';
import {
  suggestPeopleCallable,
  type Suggestion,
} from '../../../src/types/people';
import type { CoreContext } from '../shared/CoreContext';
import { createCallable, type Callable } from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import { queryLivePosts, readRelationships } from './relationships';

const RECENT_POST_COUNT = 100;
const MAX_SUGGESTION_COUNT = 20;

/** Troupe mates, then the authors of recent public posts, whom the caller could follow. */
export function createSuggestPeople(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(context, suggestPeopleCallable, async (_, account) => {
    await enforceRateLimit(context, account.id, 'suggestPeople');
    const [troupes, posts] = await Promise.all([
      firestore
        .collection('troupes')
        .where('memberIds', 'array-contains', account.id)
        .get(),
      queryLivePosts(firestore, ['public'])
        .limit(RECENT_POST_COUNT)
        .select('authorId')
        .get(),
    ]);
    const troupeMemberIds = troupes.docs.flatMap<string>(troupe =>
      troupe.get('memberIds'),
    );
    const authorIds = posts.docs.map<string>(post => post.get('authorId'));
    const relationships = await readRelationships(
      firestore,
      union(troupeMemberIds, authorIds)
        .filter(authorId => authorId !== account.id)
        .map(authorId => ({ readerId: account.id, authorId })),
    );
    const suggestions = relationships
      .filter(({ isReachable, followStatus }) => isReachable && !followStatus)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map<Suggestion>(({ authorId }) => ({
        userId: authorId,
        source: troupeMemberIds.includes(authorId) ? 'troupe' : 'publicPost',
      }));
    return { suggestions };
  });
}
