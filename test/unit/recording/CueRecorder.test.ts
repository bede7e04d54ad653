import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { CueRecorder } from '../../../src/services/recording/CueRecorder';
import { defineRecordings } from '../../../src/services/recording/recordingCollections';
import { listUnavailableKeys } from '../../../src/services/recording/recordings';
import {
  listRecordableLines,
  planRun,
} from '../../../src/services/recording/recordingStatus';
import { buildReadings } from '../../support/levels';
import { openOfflineScript } from '../../support/offlineScript';

const WHOLE_LINE = [500, 2500, 2000];
const HALF_LINE = [500, 800];

let session, content, cueRecorder, listener, openRecorderCount;

async function startRecorder(newListener) {
  listener = newListener;
  openRecorderCount++;
  return {
    async stop() {
      openRecorderCount--;
      return {
        uri: URL.createObjectURL(new Blob(['audio'])),
        extension: 'm4a',
      };
    },
    cancel: async () => openRecorderCount--,
  };
}

/** Ben's lines: l3, l5 and l6. */
async function listLines(lines = content.lines) {
  const scriptId = content.script.id;
  const { records } = await session.store.loadCollection(
    defineRecordings(scriptId, session.userId),
  );
  return listRecordableLines(
    lines,
    new Map(records.map(recording => [recording.lineId, recording])),
    new Set(await listUnavailableKeys(session, scriptId)),
    'c2',
  );
}

async function listStatuses(lines?) {
  return (await listLines(lines)).map(({ status }) => status);
}

/** Each turn feeds levels to one recording, then ends it by hand if it has a reason. */
async function runTurns(turns, startIndex = 0) {
  const lineIds = [];
  await cueRecorder.recordLines({
    lines: planRun(await listLines(), startIndex),
    readerName: null,
    onLineStart(line) {
      const [durationsMs, reason] = turns[lineIds.length];
      lineIds.push(line.id);
      buildReadings(durationsMs).forEach(reading =>
        listener.onLevel(...reading),
      );
      if (reason) {
        cueRecorder.endLine(reason);
      }
    },
  });
  return lineIds;
}

beforeEach(async () => {
  ({ session, content } = await openOfflineScript());
  Object.assign(session.devices, createMemoryMediaDevices(), {
    audioMode: { waitUntilApplied: async () => undefined },
    recorder: { start: startRecorder },
  });
  cueRecorder = new CueRecorder(session, content.script);
  openRecorderCount = 0;
});

afterEach(() => expect(openRecorderCount).toBe(0));

test('records line after line from levels alone', async () => {
  await runTurns([[WHOLE_LINE], [WHOLE_LINE], [WHOLE_LINE]]);
  expect(await listStatuses()).toEqual(['recorded', 'recorded', 'recorded']);
});

test('a run skips a line that is already recorded', async () => {
  await runTurns([[WHOLE_LINE, 'stop']], 1);
  expect(await runTurns([[WHOLE_LINE], [WHOLE_LINE]])).toEqual(['l3', 'l6']);
});

test('a retake records one line and replaces its file', async () => {
  await runTurns([[WHOLE_LINE, 'stop']]);
  expect(await runTurns([[WHOLE_LINE]])).toEqual(['l3']);
  const [{ recording }] = await listLines();
  expect(await getFileStore(session).listFiles('')).toMatchObject([
    { key: recording.mediaKey },
  ]);
});

test.each([
  ['is cancelled', [HALF_LINE, 'cancel']],
  ['is interrupted', [HALF_LINE, 'interruption']],
  ['holds only silence', [[1000], 'stop']],
])('a retake that %s keeps the earlier recording', async (_, turn) => {
  await runTurns([[WHOLE_LINE, 'stop']]);
  const expected = await listLines();
  await runTurns([turn]);
  expect(await listLines()).toEqual(expected);
});

test('an interruption just after the last word keeps the line', async () => {
  await runTurns([[[500, 2500, 400], 'interruption']]);
  expect(await listStatuses()).toEqual(['recorded', 'missing', 'missing']);
});

test('Again repeats the line, and Back returns to the previous one', async () => {
  const turns = [
    [WHOLE_LINE],
    [HALF_LINE, 'again'],
    [[], 'back'],
    [[], 'cancel'],
  ];
  expect(await runTurns(turns)).toEqual(['l3', 'l5', 'l5', 'l3']);
});

test('an unavailable microphone is a typed error', async () => {
  session.devices.recorder.start = () => Promise.reject(new Error('Busy'));
  await expect(runTurns([])).rejects.toMatchObject({
    code: 'microphone-unavailable',
  });
  expect(cueRecorder.state.getState().phase).toBe('idle');
});

test.each([
  ['I thought you had them in your bag.', 'outdated'],
  ['[Coldly.] I thought you had them in your coat.', 'recorded'],
])('after the line becomes %j, its recording is %s', async (text, expected) => {
  await runTurns([[WHOLE_LINE, 'stop']]);
  expect(
    await listStatuses([{ ...content.linesById.get('l3'), text }]),
  ).toEqual([expected]);
});

test('a recording with no local or uploaded file is unavailable', async () => {
  await runTurns([[WHOLE_LINE, 'stop']]);
  await getFileStore(session).clear();
  expect(await listStatuses()).toEqual(['unavailable', 'missing', 'missing']);
});
