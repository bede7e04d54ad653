import { buildTroupe } from '../../dev/headless/buildTroupe';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { createMemoryMediaDevices } from '../../dev/headless/memoryMedia';
import { mediaModule } from '../../src/services/media/mediaModule';
import { setRecordingsShared } from '../../src/services/recording/recordings';
import { postComment } from '../../src/services/troupes/comments';
import { troupesModule } from '../../src/services/troupes/troupesModule';
import { getCallPaths, getSignalId } from '../../src/types/call';
import { editScriptCallable } from '../../src/types/scriptEdits';
import {
  createBlockDocument,
  createFollowDocument,
  createLivePost,
} from './feed';
import { saveTestRecording } from './recordings';
import { admin } from './server';
import { createTestUser, uploadTestScript } from './sessions';

const PRIVATE_PATHS = [
  ...[
    'notes',
    'voices',
    'takes',
    'routineLogs',
    'readMarkers',
    'dismissedNotices',
    'hides',
    'syntheticCues',
    'rateLimits',
    'progress',
  ].map(name => `${name}/x`),
  ...[
    'lineProgress',
    'attempts',
    'attempts/x/answers',
    'analyses',
    'advice',
    'discardedReadings',
  ].map(name => `progress/x/${name}/x`),
];

function createUser() {
  return createTestUser({
    devices: createMemoryMediaDevices(),
    extraModules: [mediaModule, troupesModule],
  });
}

async function contributeToScript(session, troupeId, scriptId, cutLineId) {
  await session.backend.call(editScriptCallable, {
    scriptId,
    editId: session.devices.createId(),
    changes: [
      {
        target: 'lines',
        id: 'l2',
        baseVersion: 1,
        fields: { text: `Rewritten before cutting ${cutLineId}` },
      },
      {
        target: 'lines',
        id: cutLineId,
        baseVersion: 1,
        fields: { isDeleted: true },
      },
      {
        target: 'scenes',
        id: 's2',
        baseVersion: 1,
        fields: { isDeleted: cutLineId === 'l7' },
      },
    ],
  });
  await postComment(
    session,
    { troupeId, scriptId, lineId: 'l2' },
    'Slower here.',
  );
  await saveTestRecording(session, scriptId);
  await setRecordingsShared(session, scriptId, true);
  await waitForEmptyOutbox(session);
}

function createSocialDocuments(userId, memberId, strangerId) {
  return {
    ...Object.fromEntries(
      PRIVATE_PATHS.map(path => [
        `users/${userId}/${path}`,
        { text: 'private' },
      ]),
    ),
    ...createFollowDocument(userId, memberId),
    ...createFollowDocument(memberId, userId),
    ...createBlockDocument(userId, strangerId),
    ...createBlockDocument(strangerId, userId),
    [`posts/post-for-${memberId}`]: createLivePost(
      userId,
      `post-for-${memberId}`,
    ),
    [`users/${memberId}/timeline/post-for-${memberId}`]: {
      authorId: userId,
      postId: `post-for-${memberId}`,
    },
    [`users/${memberId}/voices/x`]: {
      voiceType: 'member',
      voiceMemberId: userId,
    },
    [`users/${strangerId}/hides/${userId}`]: { profileId: userId },
    [`reports/${userId}.${strangerId}`]: {
      kind: 'profile',
      reporterId: userId,
      profileId: strangerId,
      reason: 'spam',
      createdAt: 1,
    },
    [`reports/${strangerId}.${userId}`]: {
      kind: 'profile',
      reporterId: strangerId,
      profileId: userId,
      reason: 'spam',
      createdAt: 1,
    },
    [`reports/${memberId}.post`]: {
      kind: 'post',
      reporterId: memberId,
      postId: `post-for-${memberId}`,
      authorId: userId,
      reason: 'spam',
      createdAt: 1,
    },
    [`purchases/hash-${memberId}`]: { userId },
    [`spentReceipts/hash-${memberId}`]: {},
  };
}

function createCallDocuments(troupeId, userId, memberId) {
  const paths = getCallPaths(troupeId);
  const participant = { peerId: 'peer', hasCamera: true, joinedAt: Date.now() };
  return {
    [paths.call]: {
      callId: 'call',
      troupeId,
      startedBy: userId,
      state: 'active',
      participants: { [userId]: participant, [memberId]: participant },
      revision: 1,
    },
    [`${paths.presences}/${userId}`]: {
      isMuted: false,
      isSendingVideo: true,
      position: null,
      updatedAt: new Date(),
    },
    [`${paths.signals}/${getSignalId(memberId, userId)}`]: {
      senderId: memberId,
      recipientId: userId,
    },
  };
}

/** Creates a user whose id is in every collection, in their own data and in other people's. */
export async function populateAccount(mediaHost) {
  const [user, member, stranger] = await Promise.all([
    createUser(),
    createUser(),
    createUser(),
  ]);
  const privateScriptId = await uploadTestScript(user);
  const sharedScriptId = await uploadTestScript(user);
  const memberScriptId = await uploadTestScript(member);
  const { troupeId } = await buildTroupe(user, [member], {
    scriptId: sharedScriptId,
  });
  const memberTroupe = await buildTroupe(member, [user], {
    scriptId: memberScriptId,
  });
  await buildTroupe(user, []);
  for (const [session, cutLineId] of [
    [member, 'l6'],
    [user, 'l7'],
  ]) {
    await contributeToScript(session, troupeId, sharedScriptId, cutLineId);
    await contributeToScript(
      session,
      memberTroupe.troupeId,
      memberScriptId,
      cutLineId,
    );
  }

  const documents = {
    ...createSocialDocuments(user.userId, member.userId, stranger.userId),
    ...createCallDocuments(troupeId, user.userId, member.userId),
  };
  await Promise.all(
    Object.entries(documents).map(([path, fields]) =>
      admin.firestore.doc(path).set(fields),
    ),
  );

  const mediaKeys = ['takes/a.mp4', 'posts/a.jpg', 'avatars/a.jpg'].map(
    name => `${user.userId}/${name}`,
  );
  for (const key of mediaKeys) {
    await fetch(
      await mediaHost.signUrl({
        method: 'PUT',
        key,
        sizeBytes: 1,
        expiresAt: Date.now() + 60000,
      }),
      { method: 'PUT', body: 'x' },
    );
  }
  const recordings = await admin.firestore
    .collectionGroup('recordings')
    .where('authorId', '==', user.userId)
    .get();
  mediaKeys.push(
    ...recordings.docs.map(recording => recording.get('mediaKey')),
  );
  return {
    user,
    member,
    troupeId,
    privateScriptId,
    sharedScriptId,
    memberScriptId,
    mediaKeys,
  };
}
