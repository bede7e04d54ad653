import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import xor from 'lodash/xor';
import { commentSchema, type Comment } from '../../../src/types/comment';
import { scriptSchema } from '../../../src/types/script';
import type { CoreContext } from '../shared/CoreContext';
import { addTimestamp, parseSnapshot } from '../shared/documents';

const COMMENTS_PER_TRANSACTION = 200;

/** One comment, all of a script's, or those of every shared script that a user can read. */
type CommentScope =
  { scriptId: string; commentId?: string } | { userId: string };

/** Reads the script's members and their blocks, and returns a function of them. */
export async function createAudienceResolver(
  firestore: Firestore,
  transaction: Transaction,
  scriptId: string,
): Promise<(comment: Comment) => string[]> {
  const script = parseSnapshot(
    await transaction.get(firestore.doc(`scripts/${scriptId}`)),
    scriptSchema,
  );
  if (!script?.troupeId) {
    return () => [];
  }
  const readerIds = [script.ownerId, ...script.memberIds];
  // Both directions are queried because an author may have left the troupe.
  const blockSnapshots = await Promise.all(
    ['blockerId', 'blockedId'].map(field =>
      transaction.get(
        firestore.collection('blocks').where(field, 'in', readerIds),
      ),
    ),
  );
  const blockIds = new Set(
    blockSnapshots
      .flatMap(({ docs }) => docs)
      .filter(block => !block.get('isDeleted'))
      .map(({ id }) => id),
  );

  return ({ troupeId, authorId, status, isDeleted }) => {
    if (isDeleted || troupeId !== script.troupeId) {
      return [];
    }
    return readerIds.filter(readerId =>
      status === 'live'
        ? !blockIds.has(`${readerId}_${authorId}`) &&
          !blockIds.has(`${authorId}_${readerId}`)
        : readerId === authorId,
    );
  };
}

function updateAudiences(
  firestore: Firestore,
  scriptId: string,
  references: DocumentReference[],
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const resolveAudience = await createAudienceResolver(
      firestore,
      transaction,
      scriptId,
    );
    for (const snapshot of await transaction.getAll(...references)) {
      const comment = parseSnapshot(snapshot, commentSchema);
      if (comment && comment.publishedAt !== null) {
        const audienceIds = resolveAudience(comment);
        if (xor(audienceIds, comment.audienceIds).length > 0) {
          transaction.update(snapshot.ref, addTimestamp({ audienceIds }));
        }
      }
    }
  });
}

async function listSharedScriptIds(
  firestore: Firestore,
  userId: string,
): Promise<string[]> {
  const scripts = firestore.collection('scripts').select('troupeId');
  const snapshots = await Promise.all([
    scripts.where('ownerId', '==', userId).get(),
    scripts.where('memberIds', 'array-contains', userId).get(),
  ]);
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(script => script.get('troupeId') !== null)
    .map(({ id }) => id);
}

/** Recomputes `audienceIds` after a change of members, blocks or status. Idempotent. */
export async function refreshCommentAudiences(
  context: Pick<CoreContext, 'firestore'>,
  scope: CommentScope,
): Promise<void> {
  const { firestore } = context;
  if ('userId' in scope) {
    const scriptIds = await listSharedScriptIds(firestore, scope.userId);
    await Promise.all(
      scriptIds.map(scriptId => refreshCommentAudiences(context, { scriptId })),
    );
    return;
  }
  const comments = firestore.collection(`scripts/${scope.scriptId}/comments`);
  const references =
    scope.commentId === undefined
      ? (await comments.select().get()).docs.map(({ ref }) => ref)
      : [comments.doc(scope.commentId)];
  for (const batch of chunk(references, COMMENTS_PER_TRANSACTION)) {
    await updateAudiences(firestore, scope.scriptId, batch);
  }
}
