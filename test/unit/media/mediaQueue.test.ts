import { setImmediate as flushTasks } from 'node:timers/promises';
import { createMemoryDevices } from '../../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { createHttpError } from '../../../src/device/media/mediaErrors';
import { mediaModule } from '../../../src/services/media/mediaModule';
import {
  createUploadOperations,
  deleteMedia,
} from '../../../src/services/media/mediaQueue';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { resolveMediaUri } from '../../../src/services/media/resolveMedia';
import { getTransfers } from '../../../src/services/media/transfers';
import { openSession } from '../../../src/services/session/openSession';
import { createWriteOperation } from '../../../src/services/sync/operations';
import { SimulatedClock } from '../../support/SimulatedClock';

const KEY = 'ana/takes/one.mp4';

let mediaStore, backend, devices, session;

async function restartSession() {
  session?.close();
  session = await openSession({
    userId: 'ana',
    devices,
    backend,
    modules: [mediaModule],
  });
  await flushTasks();
}

async function uploadFile(key = KEY) {
  await getFileStore(session).writeText(key, 'video');
  await session.outbox.enqueue(
    ...createUploadOperations(session, {
      key,
      summary: 'Upload a take',
      followUps: [createWriteOperation('Mark it uploaded', [])],
    }),
  );
  await flushTasks();
}

function stallNextUpload() {
  mediaStore.put.mockImplementationOnce(
    (_key, _file, { signal, onProgress }) => {
      onProgress(0.25);
      return new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    },
  );
}

beforeEach(async () => {
  mediaStore = { put: jest.fn(), getUrl: jest.fn(), delete: jest.fn() };
  backend = { write: jest.fn() };
  devices = createMemoryDevices({
    ...createMemoryMediaDevices(),
    openMediaStore: () => mediaStore,
    clock: new SimulatedClock(),
  });
  await restartSession();
});

test('sends the follow-up when an earlier attempt already stored the file', async () => {
  mediaStore.put.mockRejectedValueOnce(createHttpError(KEY, 412));
  await uploadFile();
  expect(backend.write).toHaveBeenCalledTimes(1);
});

test('sends the follow-up only after a failed upload is retried', async () => {
  mediaStore.put.mockRejectedValueOnce(createHttpError(KEY, 503));
  await uploadFile();
  expect(backend.write).not.toHaveBeenCalled();

  devices.clock.advanceBy(500);
  await flushTasks();

  expect(backend.write).toHaveBeenCalledTimes(1);
});

test('keeps a refused file on the phone', async () => {
  mediaStore.put.mockRejectedValueOnce(createHttpError(KEY, 413));
  await uploadFile();

  expect(session.outbox.operations.getState()).toMatchObject([
    { refusal: expect.any(String) },
  ]);
  expect(await getFileStore(session).findFile(KEY)).not.toBeNull();
});

test('resumes an upload after a restart', async () => {
  stallNextUpload();
  await uploadFile();
  await restartSession();
  expect(backend.write).toHaveBeenCalledTimes(1);
});

test('reports progress', async () => {
  stallNextUpload();
  await uploadFile();
  expect(getTransfers(session).uploadFractions.getState()).toEqual({
    [KEY]: 0.25,
  });
});

test('a slow take does not delay another kind', async () => {
  stallNextUpload();
  await uploadFile();
  await uploadFile('ana/avatars/one.jpg');
  expect(backend.write).toHaveBeenCalledTimes(1);
});

test('deleting cancels an upload in progress', async () => {
  stallNextUpload();
  await uploadFile();

  await deleteMedia(session, KEY);
  await flushTasks();

  expect(backend.write).not.toHaveBeenCalled();
  expect(mediaStore.delete).toHaveBeenCalledWith(KEY);
  expect(session.outbox.operations.getState()).toEqual([]);
});

test('deletes only exports at start-up', async () => {
  await getFileStore(session).writeText('ana/exports/one.mp4', 'video');
  await uploadFile();
  await restartSession();
  expect(await getFileStore(session).listFiles('')).toMatchObject([
    { key: KEY },
  ]);
});

describe('without a MediaStore', () => {
  beforeEach(() => {
    devices.openMediaStore = null;
  });

  test('a file is never reported as uploaded', async () => {
    await uploadFile();
    expect(backend.write).not.toHaveBeenCalled();
    expect(session.outbox.operations.getState()).toEqual([]);
  });

  test('a local file resolves', async () => {
    await uploadFile();
    expect(
      await (await fetch(await resolveMediaUri(session, KEY))).text(),
    ).toBe('video');
  });

  test('a missing file is a typed error', async () => {
    await expect(resolveMediaUri(session, KEY)).rejects.toMatchObject({
      code: 'media-missing',
    });
  });
});
