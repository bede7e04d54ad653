import {
  commentBodySchema,
  commentSchema,
  publishCommentCallable,
  type Comment,
} from '../../types/comment';
import type { Session } from '../session/Session';
import {
  createPatch,
  type CollectionDefinition,
  type Operation,
} from '../sync/operations';

export const COMMENT_OPERATION_TYPE = 'writeComment';

export type CommentTarget = Pick<Comment, 'troupeId' | 'scriptId' | 'lineId'>;

export function defineComments(
  userId: string,
  scriptId: string,
): CollectionDefinition<Comment> {
  const path = `scripts/${scriptId}/comments`;
  return {
    key: path,
    query: { path, filters: [['audienceIds', 'array-contains', userId]] },
    schema: commentSchema,
    mode: 'snapshot',
  };
}

export async function sendCommentOperation(
  { backend }: Session,
  { patches, payload }: Operation,
): Promise<void> {
  await backend.write(patches);
  await backend.call(
    publishCommentCallable,
    publishCommentCallable.request.parse(payload),
  );
}

function enqueueComment(
  { userId, outbox }: Session,
  summary: string,
  { scriptId, id }: Pick<Comment, 'scriptId' | 'id'>,
  fields: Partial<Comment>,
): Promise<void> {
  return outbox.enqueue({
    type: COMMENT_OPERATION_TYPE,
    summary,
    payload: { scriptId, commentId: id },
    patches: [createPatch(defineComments(userId, scriptId), id, fields)],
  });
}

/** Shows the comment on this phone, queues it, and returns its id. */
export async function postComment(
  session: Session,
  { troupeId, scriptId, lineId }: CommentTarget,
  text: string,
): Promise<string> {
  const { userId, devices } = session;
  const body = commentBodySchema.parse(text);
  const id = devices.createId();
  await enqueueComment(
    session,
    `Post your comment: ${body}`,
    { scriptId, id },
    {
      troupeId,
      scriptId,
      lineId,
      authorId: userId,
      body,
      createdAt: devices.clock.now(),
    },
  );
  return id;
}

export function deleteComment(
  session: Session,
  comment: Pick<Comment, 'scriptId' | 'id'>,
): Promise<void> {
  return enqueueComment(session, 'Delete your comment', comment, {
    isDeleted: true,
    body: '',
  });
}
