import { format } from 'date-fns/format';
import type { Post } from '../../types/post';
import { toSafeFileName } from '../media/fileNames';
import {
  createUploadOperations,
  deleteMedia,
  isUploadOf,
} from '../media/mediaQueue';
import { resolveMediaUri } from '../media/resolveMedia';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type NewOperation,
} from '../sync/operations';
import { defineOwnPosts } from './feedQueries';

export const POST_FORMATS = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  clip: { extension: 'mp4', mimeType: 'video/mp4' },
};

type PostFile = Pick<Post, 'id' | 'kind' | 'mediaKey'>;

function createPostWrite(
  { userId }: Session,
  postId: string,
  summary: string,
  fields: Partial<Post>,
): NewOperation {
  return createWriteOperation(
    fields.caption ? `${summary}: ${fields.caption}` : summary,
    [createPatch(defineOwnPosts(userId), postId, fields)],
  );
}

/** The server publishes the post when `isUploaded` turns true. */
function createPostUpload(session: Session, post: PostFile): NewOperation[] {
  const summary = `Upload the ${post.kind} that you posted`;
  return createUploadOperations(session, {
    key: post.mediaKey,
    summary,
    followUps: [
      createPostWrite(session, post.id, summary, { isUploaded: true }),
    ],
  });
}

/** Queues a post whose file is in the account's FileStore. */
export function enqueuePost(
  session: Session,
  post: PostFile & Pick<Post, 'aspectRatio' | 'caption' | 'visibility'>,
): Promise<void> {
  const { id, ...fields } = post;
  return session.outbox.enqueue(
    createPostWrite(session, id, `Post your ${post.kind}`, {
      ...fields,
      authorId: session.userId,
      isUploaded: false,
      isDeleted: false,
      createdAt: session.devices.clock.now(),
    }),
    ...createPostUpload(session, post),
  );
}

export async function retryPostUpload(
  session: Session,
  post: PostFile,
): Promise<void> {
  const { outbox } = session;
  const upload = outbox.operations
    .getState()
    .find(operation => isUploadOf(post.mediaKey, operation));
  if (!upload) {
    await outbox.enqueue(...createPostUpload(session, post));
  } else if (upload.refusal === null) {
    outbox.retryNow();
  } else {
    await outbox.resubmit(upload);
  }
}

export function updatePost(
  session: Session,
  postId: string,
  fields: Partial<Pick<Post, 'caption' | 'visibility'>>,
): Promise<void> {
  return session.outbox.enqueue(
    createPostWrite(session, postId, 'Change your post', fields),
  );
}

export async function deletePost(
  session: Session,
  post: PostFile,
): Promise<void> {
  await session.outbox.enqueue(
    createPostWrite(session, post.id, 'Delete your post', {
      isDeleted: true,
      caption: '',
    }),
  );
  await deleteMedia(session, post.mediaKey);
}

export async function sharePost(session: Session, post: Post): Promise<void> {
  const { extension, mimeType } = POST_FORMATS[post.kind];
  const title = `Cuelight ${post.kind} ${format(post.createdAt, 'yyyy-MM-dd')}`;
  const uri = await resolveMediaUri(session, post.mediaKey, {
    keepOffline: true,
  });
  await session.devices.shareSheet.shareFiles([
    { uri, mimeType, name: toSafeFileName(title, extension) },
  ]);
}
