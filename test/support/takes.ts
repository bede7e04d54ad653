import { setImmediate as flushTasks } from 'node:timers/promises';
import { createMemoryDevices } from '../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../dev/headless/memoryMedia';
import { mediaModule } from '../../src/services/media/mediaModule';
import { openSession } from '../../src/services/session/openSession';
import {
  beginTake,
  savePendingTake,
} from '../../src/services/tape/pendingTake';
import { defineTakes } from '../../src/services/tape/takes';
import { tapeModule } from '../../src/services/tape/tapeModule';
import { InMemoryBackend } from './InMemoryBackend';
import { SimulatedClock } from './SimulatedClock';

export const TAKE_DETAILS = {
  scriptId: 'ferry',
  sceneId: 's1',
  scriptTitle: 'The Ferry',
  sceneHeading: 'On the quay',
  roleName: 'Ben',
  isPortrait: false,
};
export const UNPLAYABLE_VIDEO = 'truncated';
const FLUSH_ROUND_COUNT = 30;

export function createTextUri(text: string) {
  return URL.createObjectURL(new Blob([text]));
}

export async function readTextUri(uri: string) {
  return (await fetch(uri)).text();
}

/** Reading a Blob takes several turns of the event loop. */
export async function flushFileOperations() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await flushTasks();
  }
}

export async function listTakes({ store, userId }) {
  return (await store.loadCollection(defineTakes(userId))).records;
}

/** A phone whose videos are text files, each 10 s long. Its storage outlives its sessions. */
export function createTapePhone() {
  const cachedVideos: string[] = [];
  const mediaStore = { put: jest.fn(), getUrl: jest.fn(), delete: jest.fn() };
  const backend = new InMemoryBackend('ana');
  const devices = createMemoryDevices({
    ...createMemoryMediaDevices(),
    openMediaStore: () => mediaStore,
    clock: new SimulatedClock(),
    videoCamera: {
      fileExtension: 'mov',
      listCachedRecordings: async () => cachedVideos.map(createTextUri),
      clearCachedRecordings: async () => void cachedVideos.splice(0),
    },
    videoEditor: {
      findDurationMs: async uri =>
        (await readTextUri(uri)) === UNPLAYABLE_VIDEO ? null : 10000,
    },
  });
  let session;

  return {
    devices,
    backend,
    mediaStore,
    cachedVideos,
    async startSession(userId = 'ana') {
      session?.close();
      const modules = [mediaModule, tapeModule];
      session = await openSession({ userId, devices, backend, modules });
      await flushFileOperations();
      return session;
    },
    async saveTake(video = 'video', details = {}) {
      await beginTake(session, { ...TAKE_DETAILS, ...details });
      cachedVideos.push(video);
      const take = await savePendingTake(session);
      await flushFileOperations();
      return take;
    },
  };
}
