import { SpeechTracker } from '../../../src/rehearsal/recording/SpeechTracker';
import { buildReadings } from '../../support/levels';

const LINE = 'Did you bring the tickets?';

function trackSpeech(durationsMs, { text = LINE, ...levels } = {}) {
  const tracker = new SpeechTracker(text, 'en');
  buildReadings(durationsMs, levels).forEach(reading =>
    tracker.addLevel(...reading),
  );
  return tracker;
}

test.each([
  ['after the silence that follows it', [1000, 1500, 1500], true],
  ['before any speech', [10000], false],
  ['in a breath', [1000, 1500, 800], false],
  ['in a pause that comes too early', [1000, 500, 2500], false],
  ['after a very quick reading', [1000, 500, 3500], true],
  ['after a cough', [1000, 200, 5000], false],
])('the line ends %s: %j is %s', (_, durationsMs, expected) => {
  expect(trackSpeech(durationsMs).hasEnded).toBe(expected);
});

test('waits through a written pause', () => {
  const text = 'Did you bring them? [She waits.] Well?';
  expect(trackSpeech([500, 1600, 2500], { text }).hasEnded).toBe(false);
});

test('times out when nobody speaks', () => {
  expect(trackSpeech([30000]).hasTimedOut).toBe(true);
});

test.each([
  ['a quiet room', {}],
  ['a noisy room', { roomDb: -38 }],
  ['a soft voice', { voiceDb: -45 }],
])('trims both ends in %s', (_, levels) => {
  expect(trackSpeech([4000, 1500, 1500], levels).findTrim()).toEqual({
    startMs: 3900,
    durationMs: 1750,
  });
});

test('trims a tap before and after the line', () => {
  const tracker = trackSpeech([400, 100, 3500, 1500, 800, 100]);
  expect(tracker.findTrim()).toEqual({ startMs: 3900, durationMs: 1750 });
});

test('keeps a short first word that a pause follows', () => {
  expect(trackSpeech([1000, 250, 1500, 1200, 1500]).findTrim().startMs).toBe(
    900,
  );
});

test('keeps long speech that starts with the file', () => {
  expect(trackSpeech([0, 6000, 1500]).findTrim()).toEqual({
    startMs: 0,
    durationMs: 6150,
  });
});

test("ignores the digital silence of a microphone's start-up", () => {
  const tracker = new SpeechTracker(LINE, 'en');
  for (const [levelDb, timeMs] of buildReadings([1000, 1500, 1500], {
    roomDb: -42,
  })) {
    tracker.addLevel(timeMs <= 600 ? -160 : levelDb, timeMs);
  }
  expect(tracker.findTrim()).toEqual({ startMs: 900, durationMs: 1750 });
});

test('finds speech between the digital silences of a noise gate', () => {
  const tracker = trackSpeech([1000, 1500, 1500], { roomDb: -160 });
  expect(tracker.hasEnded).toBe(true);
  expect(tracker.findTrim()).toEqual({ startMs: 900, durationMs: 1750 });
});

test('finds nothing to keep in silence', () => {
  expect(trackSpeech([3000]).findTrim()).toBeNull();
});
