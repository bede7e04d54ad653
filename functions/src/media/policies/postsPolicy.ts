import { MAX_POST_MEGABYTES, postSchema } from '../../../../src/types/post';
import { isPostAudience, readRelationships } from '../../feed/relationships';
import { parseSnapshot } from '../../shared/documents';
import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

export const postsPolicy: MediaPolicy = {
  maxSizeBytes: MAX_POST_MEGABYTES * MEBIBYTE,

  async canRead({ firestore }, { key, name, ownerId, userId }) {
    const [postId] = name.split('.');
    const [snapshot, [relationship]] = await Promise.all([
      firestore.doc(`posts/${postId}`).get(),
      readRelationships(firestore, [{ readerId: userId, authorId: ownerId }]),
    ]);
    const post = parseSnapshot(snapshot, postSchema);
    return (
      post?.mediaKey === key &&
      relationship !== undefined &&
      isPostAudience(post, relationship)
    );
  },
};
