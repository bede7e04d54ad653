import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { emulatorEnvironment } from '../../dev/ports';

export function createAccount(status: string) {
  return {
    status,
    plan: 'free',
    proRenewsAt: null,
    firstScriptId: null,
    createdAt: 0,
  };
}

/** The fields that an author writes. */
export function createPostFields(authorId: string, postId: string) {
  return {
    authorId,
    kind: 'photo',
    mediaKey: `${authorId}/posts/${postId}.jpg`,
    aspectRatio: 1,
    caption: 'Opening night',
    visibility: 'public',
    isUploaded: true,
    isDeleted: false,
    createdAt: 1000,
  };
}

export function createLivePost(authorId: string, postId: string, fields = {}) {
  return {
    ...createPostFields(authorId, postId),
    status: 'live',
    publishedAt: 2000,
    ...fields,
  };
}

export function createFollowDocument(
  followerId: string,
  followeeId: string,
  fields = {},
) {
  return {
    [`follows/${followerId}_${followeeId}`]: {
      followerId,
      followeeId,
      status: 'accepted',
      isDeleted: false,
      createdAt: 1000,
      ...fields,
    },
  };
}

export function createBlockDocument(
  blockerId: string,
  blockedId: string,
  isDeleted = false,
) {
  return {
    [`blocks/${blockerId}_${blockedId}`]: { blockerId, blockedId, isDeleted },
  };
}

/** The Admin SDK on a project for which the Functions emulator runs no trigger. */
export function openIsolatedProject(projectId: string) {
  Object.assign(process.env, emulatorEnvironment);
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  return {
    firestore,
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
