import { signInWithEmailAndPassword } from 'firebase/auth';
import { defineAccountCollection } from '../../../src/services/account/accountRecords';
import {
  createAttemptHeader,
  saveAnswer,
} from '../../../src/services/learning/attempts';
import { loadPart } from '../../../src/services/learning/loadPart';
import { createScript } from '../../../src/services/scripts/createScript';
import {
  createPatch,
  createWriteOperation,
} from '../../../src/services/sync/operations';
import { defineTakes } from '../../../src/services/tape/takes';
import { defineTroupes } from '../../../src/services/troupes/troupeCollections';
import { SHORT_SCRIPT } from '../../support/scripts';
import { TAKE_DETAILS } from '../../support/takes';

const USER_ID = 'ben';
const TROUPE_ID = 'troupe';
const TAKE_KEY = `${USER_ID}/takes/take.mov`;

/** Serves both of Firebase Auth's sign-in requests. */
const AUTH_RESPONSE = {
  localId: USER_ID,
  idToken: 'token',
  refreshToken: 'token',
  expiresIn: '3600',
  users: [{ localId: USER_ID, email: 'ben@cuelight.test' }],
};

export async function signIn({ firebase, sessions }) {
  const createResponse = async () => Response.json(AUTH_RESPONSE);
  jest
    .mocked(fetch)
    .mockImplementationOnce(createResponse)
    .mockImplementationOnce(createResponse);
  const openedSession = new Promise(resolve =>
    sessions.state.subscribe(({ session }) => session && resolve(session)),
  );
  await signInWithEmailAndPassword(firebase.auth, 'ben@cuelight.test', 'pass');
  return openedSession;
}

/** Stores a Pro account with a script, a test result, a take and a troupe. Returns their ids. */
export async function storeSampleRecords(session) {
  const scriptId = await createScript(session, SHORT_SCRIPT, ['Ben']);
  const part = await loadPart(session, scriptId);
  const line = part.content.lines[2];
  const attempt = {
    ...createAttemptHeader(session.devices, { kind: 'script' }, 'All lines'),
    lineCount: 1,
    isFinished: true,
  };
  await saveAnswer(session, part, attempt, line, {
    answerText: 'I thought you had them',
    input: 'typed',
  });
  await session.devices.openFileStore(USER_ID).writeText(TAKE_KEY, 'video');
  await session.outbox.enqueue(
    createWriteOperation('Save the samples', [
      createPatch(defineAccountCollection(USER_ID), USER_ID, {
        status: 'active',
        plan: 'pro',
        proRenewsAt: 2 * Date.now(),
        firstScriptId: scriptId,
        createdAt: 0,
      }),
      createPatch(defineTroupes(USER_ID), TROUPE_ID, {
        name: 'Quay Players',
        ownerId: USER_ID,
        memberIds: [USER_ID],
        inviteCode: 'ABCD2345',
        codeExpiresAt: 2 * Date.now(),
      }),
      createPatch(defineTakes(USER_ID), 'take', {
        ...TAKE_DETAILS,
        scriptId,
        sceneId: line.sceneId,
        number: 1,
        mediaKey: TAKE_KEY,
        isUploaded: false,
        sizeBytes: 5,
        durationMs: 10000,
        trimStartMs: 0,
        trimEndMs: 10000,
        isKept: true,
        note: '',
        createdAt: Date.now(),
        discardedAt: null,
      }),
    ]),
  );
  return {
    userId: USER_ID,
    troupeId: TROUPE_ID,
    scriptId,
    sceneId: line.sceneId,
    attemptId: attempt.id,
  };
}
