import { getFileStore } from '../../../src/services/media/mediaStores';
import { TakeRecorder } from '../../../src/services/tape/TakeRecorder';
import {
  createTapePhone,
  flushFileOperations,
  listTakes,
  TAKE_DETAILS,
  UNPLAYABLE_VIDEO,
} from '../../support/takes';

let phone, session, recorder, viewfinder, recording, onSaved;

beforeEach(async () => {
  phone = createTapePhone();
  session = await phone.startSession();
  recorder = new TakeRecorder(session);
  onSaved = jest.fn();
  viewfinder = {
    record: jest.fn(
      () => new Promise((resolve, reject) => (recording = { resolve, reject })),
    ),
    stop: jest.fn(),
  };
});

async function startTake(overrides = {}) {
  recorder.start({
    viewfinder,
    details: TAKE_DETAILS,
    quality: '1080p',
    expectedDurationMs: 120000,
    countdownSeconds: 0,
    prepareCues: async () => undefined,
    onSaved,
    ...overrides,
  });
  await flushFileOperations();
}

async function endRecording(video, outcome = 'resolve') {
  phone.cachedVideos.push(video);
  recording[outcome]();
  await flushFileOperations();
}

function setFreeBytes(freeBytes) {
  getFileStore(session).getFreeBytes = async () => freeBytes;
}

test('a stopped take moves from the cache to private storage', async () => {
  await startTake();
  recorder.stop('user');
  await endRecording('scene');

  const [take] = await listTakes(session);
  expect(await getFileStore(session).readText(take.mediaKey)).toBe('scene');
  expect(phone.cachedVideos).toEqual([]);
  expect(onSaved).toHaveBeenCalledWith(expect.anything(), false);
});

test.each([
  ['the system ends the recording', 'resolve'],
  ['the camera fails', 'reject'],
])('what was filmed is saved when %s', async (_, outcome) => {
  await startTake();
  await endRecording('half a scene', outcome);

  expect(await listTakes(session)).toHaveLength(1);
  expect(onSaved).toHaveBeenCalledWith(expect.anything(), true);
});

test('an unplayable recording is reported and makes no take', async () => {
  await startTake();
  await endRecording(UNPLAYABLE_VIDEO, 'reject');

  expect(recorder.state.getState().error.code).toBe('recording-failed');
  expect(await listTakes(session)).toEqual([]);
});

test('low space is caught before recording', async () => {
  setFreeBytes(250e6);
  await startTake();

  expect(recorder.state.getState().error.code).toBe('low-space');
  expect(viewfinder.record).not.toHaveBeenCalled();
});

test('the camera is told to stop before the phone is full', async () => {
  setFreeBytes(500e6);
  await startTake();
  expect(viewfinder.record).toHaveBeenCalledWith(400e6);
});

test('the countdown waits for the cues', async () => {
  await startTake({ prepareCues: () => new Promise(() => undefined) });
  expect(recorder.state.getState().phase).toBe('preparing');
});

test('recording starts when the countdown ends', async () => {
  await startTake({ countdownSeconds: 3 });
  phone.devices.clock.advanceBy(2999);
  expect(viewfinder.record).not.toHaveBeenCalled();
  phone.devices.clock.advanceBy(1);
  expect(viewfinder.record).toHaveBeenCalledTimes(1);
});

test('a cancelled countdown records nothing', async () => {
  await startTake({ countdownSeconds: 3 });
  recorder.stop('interruption');
  phone.devices.clock.advanceBy(5000);
  expect(viewfinder.record).not.toHaveBeenCalled();
});

test('a second start during a take is ignored', async () => {
  await startTake();
  await startTake();
  expect(viewfinder.record).toHaveBeenCalledTimes(1);
});

test('stop is repeated until the camera reports back', async () => {
  await startTake();
  recorder.stop('user');
  phone.devices.clock.advanceBy(500);
  await endRecording('scene');
  phone.devices.clock.advanceBy(5000);
  expect(viewfinder.stop).toHaveBeenCalledTimes(2);
});

test('a take is saved even if the camera never reports back', async () => {
  await startTake();
  recorder.stop('user');
  phone.cachedVideos.push('scene');
  phone.devices.clock.advanceBy(15000);
  await flushFileOperations();
  expect(await listTakes(session)).toHaveLength(1);
});
