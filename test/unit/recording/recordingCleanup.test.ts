import { setImmediate as flushTasks } from 'node:timers/promises';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { startRecordingCleanup } from '../../../src/services/recording/recordingCleanup';
import { defineRecordings } from '../../../src/services/recording/recordingCollections';
import {
  defineOwnedScripts,
  defineSharedScripts,
} from '../../../src/services/scripts/scriptCollections';
import { openOfflineScript } from '../../support/offlineScript';
import { saveTestRecording } from '../../support/recordings';
import { SimulatedClock } from '../../support/SimulatedClock';

const DAY_MS = 24 * 60 * 60 * 1000;

let session, scriptId;

async function markSynced(...definitions) {
  for (const { key } of definitions) {
    await (await session.store.loadCache(key)).applyChanges([], { cursor: 0 });
  }
}

async function listKeysAfterCleanup() {
  startRecordingCleanup(session)();
  await flushTasks();
  return (await getFileStore(session).listFiles('')).map(({ key }) => key);
}

async function writeFile(key) {
  await getFileStore(session).writeText(key, 'audio');
  return key;
}

beforeEach(async () => {
  ({ session, scriptId } = await openOfflineScript());
  Object.assign(session.devices, createMemoryMediaDevices(), {
    openMediaStore: null,
    clock: new SimulatedClock(),
  });
});

test('deletes nothing before the first sync', async () => {
  const keys = [
    await writeFile(`owner/recordings/${scriptId}.a.m4a`),
    await writeFile('member/recordings/other.a.m4a'),
  ];
  expect(await listKeysAfterCleanup()).toEqual(keys);
});

describe('after a sync', () => {
  beforeEach(() =>
    markSynced(
      defineOwnedScripts('owner'),
      defineSharedScripts('owner'),
      defineRecordings(scriptId, 'owner'),
    ),
  );

  test('deletes a file that no record names', async () => {
    const { mediaKey } = await saveTestRecording(session, scriptId);
    await writeFile(`owner/recordings/${scriptId}.orphan.m4a`);
    expect(await listKeysAfterCleanup()).toEqual([mediaKey]);
  });

  test("deletes a member's downloads once the script is unshared", async () => {
    await writeFile('member/recordings/unshared.a.m4a');
    expect(await listKeysAfterCleanup()).toEqual([]);
  });

  test('keeps the only copy of a recording for 30 days after its script is unshared', async () => {
    const key = await writeFile('owner/recordings/unshared.a.m4a');
    expect(await listKeysAfterCleanup()).toEqual([key]);
    session.devices.clock.advanceBy(30 * DAY_MS);
    expect(await listKeysAfterCleanup()).toEqual([]);
  });
});
