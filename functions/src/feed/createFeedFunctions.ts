import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change, ParamsOf } from 'firebase-functions/v2';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import type { FunctionsContext } from '../FunctionsContext';
import { BULK_OPTIONS } from '../shared/globalOptions';
import { refreshCommentAudiences } from '../troupes/commentAudience';
import { handleBlockChange } from './blocks';
import {
  createAcceptFollower,
  createRemoveFollower,
  handleFollowChange,
} from './follows';
import { handlePostChange } from './posts';
import { handleReportChange } from './reports';
import { createSearchPeople, refreshNameIndex } from './searchPeople';
import { createSuggestPeople } from './suggestPeople';
import { countClientWrite, createCheckWriteLimit } from './writeLimits';

/** A failed event is delivered again, so `handleChange` must be idempotent and safe out of order. */
function createTrigger<Path extends string>(
  document: Path,
  handleChange: (
    change: Change<DocumentSnapshot>,
    params: ParamsOf<Path>,
  ) => Promise<void>,
): unknown {
  return onDocumentWritten(
    { ...BULK_OPTIONS, document, retry: true },
    ({ data, params }) => data && handleChange(data, params),
  );
}

export function createFeedFunctions(
  context: FunctionsContext,
): Record<string, unknown> {
  return {
    acceptFollower: createAcceptFollower(context),
    removeFollower: createRemoveFollower(context),
    searchPeople: createSearchPeople(context),
    suggestPeople: createSuggestPeople(context),
    checkWriteLimit: createCheckWriteLimit(context),
    onPostWritten: createTrigger('posts/{postId}', async change => {
      await handlePostChange(context, change);
      await countClientWrite(context, 'posts', change);
    }),
    onFollowWritten: createTrigger('follows/{followId}', async change => {
      await handleFollowChange(context, change);
      await countClientWrite(context, 'follows', change);
    }),
    onBlockWritten: createTrigger('blocks/{blockId}', async change => {
      await handleBlockChange(context, change);
      await countClientWrite(context, 'blocks', change);
    }),
    onReportWritten: createTrigger('reports/{reportId}', change =>
      handleReportChange(context, change),
    ),
    onProfileWritten: createTrigger('profiles/{userId}', (_, { userId }) =>
      refreshNameIndex(context, userId),
    ),
    onCommentWritten: createTrigger(
      'scripts/{scriptId}/comments/{commentId}',
      async ({ before, after }, params) => {
        const [previousStatus, status] = [before, after].map(
          comment => comment.get('status') ?? 'live',
        );
        if (status !== previousStatus) {
          await refreshCommentAudiences(context, params);
        }
      },
    ),
  };
}
