import { millisecondsInDay } from 'date-fns/constants';
import { createHttpError } from '../../../src/device/media/mediaErrors';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { getAccountStorage } from '../../../src/services/session/openSession';
import { beginTake } from '../../../src/services/tape/pendingTake';
import { clearCategory } from '../../../src/services/tape/storageUsage';
import { updateTake } from '../../../src/services/tape/takes';
import {
  createTapePhone,
  flushFileOperations,
  listTakes,
  TAKE_DETAILS,
} from '../../support/takes';

let phone, session;

beforeEach(async () => {
  phone = createTapePhone();
  session = await phone.startSession();
});

async function readStoredFiles(userId = 'ana') {
  const fileStore = phone.devices.openFileStore(userId);
  const files = await fileStore.listFiles('');
  return Promise.all(files.map(({ key }) => fileStore.readText(key)));
}

function updateOnAnotherPhone({ id }, fields) {
  return phone.backend.write([{ path: 'users/ana/takes', id, fields }]);
}

test('takes are numbered in each scene', async () => {
  await phone.saveTake();
  await phone.saveTake('video', { sceneId: 's2' });
  await phone.saveTake();
  const numbers = (await listTakes(session)).map(({ number }) => number);
  expect(numbers).toEqual([1, 1, 2]);
});

test.each([503, 413])(
  'a take survives an upload that fails with %d',
  async status => {
    phone.mediaStore.put.mockRejectedValue(createHttpError('key', status));
    await phone.saveTake('scene');
    session = await phone.startSession();

    expect(await listTakes(session)).toMatchObject([{ isUploaded: false }]);
    expect(await readStoredFiles()).toEqual(['scene']);
  },
);

test('a take whose record could not be stored is saved at the next start', async () => {
  jest.spyOn(session.outbox, 'enqueue').mockRejectedValue(new Error('full'));
  await expect(phone.saveTake('scene')).rejects.toThrow('full');
  expect(await listTakes(await phone.startSession())).toHaveLength(1);
});

test('a cached file that no take began is not recovered', async () => {
  await phone.saveTake('scene');
  phone.cachedVideos.push('stray');
  await phone.startSession();
  expect(await readStoredFiles()).toEqual(['scene']);
});

describe('a finished file that a crash left in the cache', () => {
  beforeEach(async () => {
    await beginTake(session, { ...TAKE_DETAILS, sceneId: 's2' });
    phone.cachedVideos.push('before the crash');
  });

  test('is recovered once, to its scene', async () => {
    await phone.startSession();
    session = await phone.startSession();
    expect(await listTakes(session)).toMatchObject([{ sceneId: 's2' }]);
    expect(await readStoredFiles()).toEqual(['before the crash']);
  });

  test('is not given to another account', async () => {
    expect(await listTakes(await phone.startSession('ben'))).toEqual([]);
    expect(await readStoredFiles('ben')).toEqual([]);
  });

  test('is recovered after another account has filmed', async () => {
    await phone.startSession('ben');
    await phone.saveTake("Ben's scene");
    expect(await listTakes(await phone.startSession())).toHaveLength(1);
    expect(await readStoredFiles()).toEqual(['before the crash']);
  });

  test('is deleted if its account was', async () => {
    await getAccountStorage(phone.devices, 'ana').clear();
    await phone.startSession('ben');
    expect([...phone.cachedVideos, ...(await readStoredFiles())]).toEqual([]);
  });
});

describe('a discarded take', () => {
  let take;

  async function restartAfterDays(dayCount) {
    phone.devices.clock.advanceBy(dayCount * millisecondsInDay);
    session = await phone.startSession();
  }

  beforeEach(async () => {
    take = await phone.saveTake('scene');
    await updateTake(session, take, { discardedAt: 0 });
    await flushFileOperations();
    session.close();
  });

  test('can be restored for a week', async () => {
    await restartAfterDays(6);
    expect(await readStoredFiles()).toEqual(['scene']);
  });

  test('is then deleted everywhere', async () => {
    await restartAfterDays(8);
    expect(await listTakes(session)).toEqual([]);
    expect(await readStoredFiles()).toEqual([]);
    expect(phone.mediaStore.delete).toHaveBeenCalledWith(take.mediaKey);
  });

  test('is not deleted if another phone has restored it', async () => {
    await updateOnAnotherPhone(take, { discardedAt: null });
    await restartAfterDays(8);
    expect(await readStoredFiles()).toEqual(['scene']);
  });
});

test('the file of a take deleted on another phone is deleted', async () => {
  await updateOnAnotherPhone(await phone.saveTake(), { isDeleted: true });
  await flushFileOperations();
  await phone.startSession();
  expect(await readStoredFiles()).toEqual([]);
});

test('clearing storage keeps every file that may be the only copy', async () => {
  await phone.saveTake('uploaded take');
  phone.mediaStore.put.mockRejectedValue(createHttpError('key', 413));
  await phone.saveTake('local take');
  const fileStore = getFileStore(session);
  await fileStore.writeText('ana/recordings/ferry.a.m4a', 'own cue');
  await fileStore.writeText('ben/recordings/ferry.b.m4a', "Ben's cue");
  await fileStore.writeText('ana/synthetic/c.mp3', 'synthetic cue');

  for (const category of ['uploadedTakes', 'synthetic', 'downloads']) {
    await clearCategory(session, category);
  }
  expect(await readStoredFiles()).toEqual(['local take', 'own cue']);
  expect(phone.mediaStore.delete).not.toHaveBeenCalled();
});
