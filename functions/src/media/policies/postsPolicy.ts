import { MAX_POST_MEGABYTES, postSchema } from '../../../../src/types/post';
import { isPostAudience, readRelationships } from '../../feed/relationships';
import { parseSnapshot } from '../../shared/documents';
import { MEBIBYTE, type MediaPolicy } from './MediaPolicy';

function getPostPath(fileName: string): string {
  const [postId] = fileName.split('.');
  return `posts/${postId}`;
}

export const postsPolicy: MediaPolicy = {
  maxSizeBytes: MAX_POST_MEGABYTES * MEBIBYTE,
  uploadRateLimit: 'uploadPost',

  async canRead({ firestore }, { key, name, ownerId, userId }) {
    const [snapshot, [relationship]] = await Promise.all([
      firestore.doc(getPostPath(name)).get(),
      readRelationships(firestore, [{ readerId: userId, authorId: ownerId }]),
    ]);
    const post = parseSnapshot(snapshot, postSchema);
    return (
      post?.mediaKey === key &&
      relationship !== undefined &&
      isPostAudience(post, relationship)
    );
  },

  async isPublished({ firestore }, { name }) {
    const post = await firestore.doc(getPostPath(name)).get();
    return post.get('publishedAt') !== undefined;
  },
};
