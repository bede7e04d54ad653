import { decode } from 'jpeg-js';
import { setImmediate as flushTasks } from 'node:timers/promises';
import { waitForEmptyOutbox } from '../../../dev/headless/headlessSession';
import { createMemoryDevices } from '../../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { createHttpError } from '../../../src/device/media/mediaErrors';
import {
  createPost,
  loadTakeSource,
  pickGallerySource,
} from '../../../src/services/feed/createPost';
import { changeAvatar } from '../../../src/services/feed/photos';
import { deletePost, retryPostUpload } from '../../../src/services/feed/posts';
import { mediaModule } from '../../../src/services/media/mediaModule';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { openSession } from '../../../src/services/session/openSession';
import {
  createLocatedJpeg,
  inspectJpegLocation,
} from '../../support/locatedPhoto';
import { SimulatedClock } from '../../support/SimulatedClock';

const NO_LOCATION = { hasCoordinates: false, hasPlaceName: false };
const TAKE = {
  mediaKey: 'ana/takes/one.mp4',
  trimStartMs: 1000,
  trimEndMs: 4000,
};

const createUri = content => URL.createObjectURL(new Blob([content]));

let documents, mediaStore, session;

async function startSession(overrides = {}) {
  session?.close();
  session = await openSession({
    userId: 'ana',
    modules: [mediaModule],
    devices: createMemoryDevices({
      ...createMemoryMediaDevices(),
      clock: new SimulatedClock(),
      openMediaStore: () => mediaStore,
      // The worst case: an encoder that keeps all of the source's metadata.
      encodePhoto: async uri => ({ uri, width: 40, height: 20 }),
      videoEditor: {
        render: async clips =>
          createUri(`${clips[0].startMs}-${clips[0].endMs}`),
      } as never,
      ...overrides,
    }),
    backend: {
      read: async ({ path }) => [documents[path]],
      async write([{ path, id, fields }]) {
        documents[path] = {
          ...documents[path],
          ...fields,
          id,
          updatedAt: performance.now(),
        };
      },
    } as never,
  });
}

function postSource(
  source = { kind: 'photo', uri: createUri(createLocatedJpeg()) },
) {
  return createPost(
    session,
    {
      source: source as never,
      clipAspectRatio: 1,
      caption: '',
      visibility: 'private',
    },
    { signal: new AbortController().signal, onProgress() {} },
  );
}

const listFileKeys = async () =>
  (await getFileStore(session).listFiles('ana/')).map(({ key }) => key);

beforeEach(async () => {
  documents = {
    profiles: { displayName: 'Ana', searchName: 'ana', avatarKey: null },
  };
  mediaStore = { put: jest.fn(), delete: jest.fn() };
  await startSession();
});

test('a posted photo keeps its pixels and loses its location', async () => {
  const original = createLocatedJpeg();
  await postSource();
  await waitForEmptyOutbox(session);

  const posted = await getFileStore(session).readBytes(
    documents.posts.mediaKey,
  );
  expect(inspectJpegLocation(original)).toEqual({
    hasCoordinates: true,
    hasPlaceName: true,
  });
  expect(inspectJpegLocation(posted)).toEqual(NO_LOCATION);
  expect(decode(posted).data).toEqual(decode(original).data);
});

test('a post has its own trimmed copy of a take, and deleting it keeps the take', async () => {
  await getFileStore(session).writeText(TAKE.mediaKey, 'video');
  await postSource(await loadTakeSource(session, TAKE as never));
  await waitForEmptyOutbox(session);
  expect(await getFileStore(session).readText(documents.posts.mediaKey)).toBe(
    '1000-4000',
  );

  await deletePost(session, documents.posts);
  await waitForEmptyOutbox(session);
  expect(await listFileKeys()).toEqual([TAKE.mediaKey]);
  expect(mediaStore.delete.mock.calls).toEqual([[documents.posts.mediaKey]]);
});

test.each([503, 413])(
  'after an upload fails with status %i, a retry marks the post uploaded',
  async status => {
    mediaStore.put.mockRejectedValueOnce(createHttpError('key', status));
    await postSource();
    await flushTasks();
    expect(documents.posts.isUploaded).toBe(false);

    await retryPostUpload(session, documents.posts);
    await waitForEmptyOutbox(session);
    expect(documents.posts.isUploaded).toBe(true);
  },
);

test('without a MediaStore a post stays on the phone, and is never marked uploaded', async () => {
  await startSession({ openMediaStore: null });
  await postSource();
  await waitForEmptyOutbox(session);

  expect(documents.posts.isUploaded).toBe(false);
  expect(await listFileKeys()).toEqual([documents.posts.mediaKey]);
});

test.each([
  [null, 'clip-unreadable'],
  [181000, 'clip-too-long'],
])(
  'a gallery clip with durationMs %p is refused with %s',
  async (durationMs, code) => {
    await startSession({
      mediaPicker: { pickFromGallery: async () => [{ uri: 'clip' }] },
      videoEditor: { findDurationMs: async () => durationMs },
    });
    await expect(pickGallerySource(session, 'clip')).rejects.toMatchObject({
      code,
    });
  },
);

test('an unreadable photo stores and queues nothing', async () => {
  await startSession({
    encodePhoto: () => Promise.reject(new Error('Not an image')),
  });
  await expect(postSource()).rejects.toMatchObject({
    code: 'photo-unreadable',
  });
  expect(await listFileKeys()).toEqual([]);
  expect(documents.posts).toBeUndefined();
});

test('a profile names a new avatar only once it is uploaded', async () => {
  mediaStore.put.mockRejectedValueOnce(createHttpError('key', 503));
  await changeAvatar(session, createUri(createLocatedJpeg()));
  await flushTasks();
  expect(documents.profiles.avatarKey).toBeNull();

  session.outbox.retryNow();
  await waitForEmptyOutbox(session);
  const avatar = await getFileStore(session).readBytes(
    documents.profiles.avatarKey,
  );
  expect(inspectJpegLocation(avatar)).toEqual(NO_LOCATION);
});

test('a new avatar deletes the previous one', async () => {
  await changeAvatar(session, createUri(createLocatedJpeg()));
  await waitForEmptyOutbox(session);
  const previousKey = documents.profiles.avatarKey;

  await changeAvatar(session, createUri(createLocatedJpeg()));
  await waitForEmptyOutbox(session);
  expect(await listFileKeys()).toEqual([documents.profiles.avatarKey]);
  expect(mediaStore.delete.mock.calls).toEqual([[previousKey]]);
});
