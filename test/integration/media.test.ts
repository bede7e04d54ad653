import { createMediaContext } from '../../dev/functions/createMediaContext';
import { buildTroupe } from '../../dev/headless/buildTroupe';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { createMemoryMediaDevices } from '../../dev/headless/memoryMedia';
import { createSignMediaUrl } from '../../functions/src/media/signMediaUrl';
import { mediaModule } from '../../src/services/media/mediaModule';
import { createUploadOperations } from '../../src/services/media/mediaQueue';
import { getFileStore } from '../../src/services/media/mediaStores';
import { resolveMediaUri } from '../../src/services/media/resolveMedia';
import {
  deleteRecordings,
  resolveRecordingClip,
  setRecordingsShared,
} from '../../src/services/recording/recordings';
import { deleteScript } from '../../src/services/scripts/editScript';
import { signMediaUrlCallable } from '../../src/types/media';
import { saveTestRecording } from '../support/recordings';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import {
  createTestUser,
  openTestSession,
  uploadTestScript,
  waitForAssertion,
} from '../support/sessions';

const { mediaHost } = createMediaContext();
const FORBIDDEN = { code: 'media-forbidden' };

let owner, member, stranger;

function createPhoneOptions() {
  return { devices: createMemoryMediaDevices(), extraModules: [mediaModule] };
}

async function fetchText(uri) {
  return (await fetch(uri)).text();
}

async function isHosted(key) {
  const expiresAt = Date.now() + 60000;
  return (
    await fetch(await mediaHost.signUrl({ method: 'GET', key, expiresAt }))
  ).ok;
}

async function isOnPhone(session, key) {
  return (await getFileStore(session).findFile(key)) !== null;
}

beforeAll(async () => {
  [owner, member, stranger] = await Promise.all(
    [1, 2, 3].map(() => createTestUser(createPhoneOptions())),
  );
});

describe('a take', () => {
  let key;

  function signUrl(session, fields = {}) {
    return session.backend.call(signMediaUrlCallable, {
      method: 'GET',
      key,
      sizeBytes: 5,
      ...fields,
    });
  }

  beforeAll(async () => {
    key = `${owner.userId}/takes/one.mp4`;
    await getFileStore(owner).writeText(key, 'video');
    await owner.outbox.enqueue(
      ...createUploadOperations(owner, { key, summary: 'Upload' }),
    );
    await waitForEmptyOutbox(owner);
  });

  test("plays on its owner's second phone", async () => {
    const secondPhone = await openTestSession(
      owner.login,
      createPhoneOptions(),
    );
    expect(await fetchText(await resolveMediaUri(secondPhone, key))).toBe(
      'video',
    );
  });

  test.each(['GET', 'PUT', 'DELETE'])(
    "refuses another user's request for a %s URL",
    async method => {
      await expect(signUrl(stranger, { method })).rejects.toMatchObject(
        FORBIDDEN,
      );
    },
  );

  test('has a URL that is refused five minutes after signing', async () => {
    const callable = createSignMediaUrl({
      ...admin,
      mediaHost,
      now: () => Date.now() - 300001,
    });
    const { url } = await invokeCallable(callable, owner.userId, {
      method: 'GET',
      key,
    });
    expect((await fetch(url)).status).toBe(403);
  });

  test.each([
    ['a longer lifetime', () => ({ ttlSeconds: 301 }), 'invalid-request'],
    [
      'a relative path',
      () => ({ key: `${owner.userId}/takes/../x` }),
      'invalid-request',
    ],
    [
      'a kind that stays on the phone',
      () => ({ key: `${owner.userId}/exports/x.mp4` }),
      'media-forbidden',
    ],
    [
      'a file over the limit',
      () => ({ method: 'PUT', sizeBytes: 2 ** 31 }),
      'media-too-large',
    ],
  ])('refuses %s', async (_, getFields, code) => {
    await expect(signUrl(owner, getFields())).rejects.toMatchObject({ code });
  });

  test('has no URL when the server has no signer', async () => {
    const callable = createSignMediaUrl({ ...admin, mediaHost: null });
    await expect(
      invokeCallable(callable, owner.userId, { method: 'GET', key }),
    ).rejects.toMatchObject({
      details: { refusal: 'media-unavailable' },
    });
  });
});

describe("a member's recording", () => {
  let scriptId, recording;

  async function setShared(isShared) {
    await setRecordingsShared(member, scriptId, isShared);
    await waitForEmptyOutbox(member);
  }

  beforeEach(async () => {
    scriptId = await uploadTestScript(owner);
    await buildTroupe(owner, [member], { scriptId });
    recording = await saveTestRecording(member, scriptId);
    await setShared(true);
  });

  test('is marked as uploaded', async () => {
    expect(
      await readServerDocument(
        `scripts/${scriptId}/recordings/${recording.id}`,
      ),
    ).toMatchObject({
      uploadedKey: recording.mediaKey,
    });
  });

  test('plays for the troupe without the host after one download', async () => {
    await resolveRecordingClip(owner, recording);
    await mediaHost.deleteKey(recording.mediaKey);
    expect(
      await fetchText((await resolveRecordingClip(owner, recording)).uri),
    ).toBe('audio');
  });

  test('is refused to a stranger', async () => {
    await expect(
      resolveRecordingClip(stranger, recording),
    ).rejects.toMatchObject(FORBIDDEN);
  });

  test.each([
    ['sharing is switched off', () => setShared(false)],
    [
      'its author is removed',
      () =>
        admin.firestore.doc(`scripts/${scriptId}`).update({ memberIds: [] }),
    ],
  ])('is refused to the troupe after %s', async (_, revokeAccess) => {
    await revokeAccess();
    await expect(resolveRecordingClip(owner, recording)).rejects.toMatchObject(
      FORBIDDEN,
    );
  });

  test.each([
    ['a retake', () => saveTestRecording(member, scriptId, 'retake')],
    ['its deletion', () => deleteRecordings(member, scriptId, [recording])],
    [
      "its script's deletion",
      () => deleteScript(owner, { id: scriptId, title: 'The Ferry' }),
    ],
  ])('leaves no media after %s', async (_, removeRecording) => {
    expect(await isHosted(recording.mediaKey)).toBe(true);

    await removeRecording();
    await Promise.all([owner, member].map(waitForEmptyOutbox));

    expect(await isHosted(recording.mediaKey)).toBe(false);
    await waitForAssertion(async () =>
      expect(await isOnPhone(member, recording.mediaKey)).toBe(false),
    );
  });
});
