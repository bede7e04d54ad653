import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { measureInputLevel } from '../../../src/device/recording/inputLevel';
import {
  compareReaderLevel,
  LevelAnalyzer,
} from '../../../src/rehearsal/tape/soundCheck';

/** `readingCount` readings of a tone, clipped at full scale. */
function measureTone(amplitude, readingCount) {
  const samples = Float32Array.from({ length: 2048 }, (_, index) =>
    clamp(amplitude * Math.sin(index / 10), -1, 1),
  );
  return times(readingCount, () => measureInputLevel(samples));
}

const ROOM = measureTone(0.0005, 20);
const LONG_SILENCE = measureTone(0.0005, 200);
const WHISPER = measureTone(0.005, 40);
const SPEECH = measureTone(0.1, 40);
const SHOUT = measureTone(2, 5);

test.each([
  ['a moment of room noise', [ROOM], 'listening'],
  ['a long silence', [LONG_SILENCE], 'quiet'],
  ['a distant voice', [ROOM, WHISPER], 'quiet'],
  ['speech', [ROOM, SPEECH], 'good'],
  ['speech, then a pause', [ROOM, SPEECH, LONG_SILENCE], 'good'],
  ['a shout', [ROOM, SPEECH, SHOUT, ROOM], 'clipping'],
  ['speech after a shout', [SHOUT, ROOM, SPEECH], 'good'],
])('the verdict on %s', (_, segments, expected) => {
  const analyzer = new LevelAnalyzer();
  const verdicts = segments.flat().map(reading => analyzer.addReading(reading));
  expect(verdicts.at(-1)).toBe(expected);
});

test.each([
  [-30, -24, { verdict: 'balanced', suggestedVolume: 0.8 }],
  [-18, -24, { verdict: 'readerLoud', suggestedVolume: 0.2 }],
  [-55, -24, { verdict: 'readerQuiet', suggestedVolume: 1 }],
  [-20, -60, { verdict: 'actorUnheard', suggestedVolume: 0.8 }],
])('reader at %d dB against actor at %d dB', (readerDb, actorDb, expected) => {
  expect(compareReaderLevel([-70, readerDb], [-70, actorDb], 0.8)).toEqual(
    expected,
  );
});
