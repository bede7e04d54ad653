import {
  createRandom,
  drawNormal,
  generateTake,
} from '../../support/generatedTakes';
import { isVoicedAt, replayTake } from '../../support/speechReplay';

const TAKE_COUNT = 300;
const PARTIAL_DELAY_MS = 300;
const LEVEL_DELAY_MS = 100;

function measureGapMs(seed, roomDb, holdsForPauses) {
  const random = createRandom(seed);
  const take = generateTake(1 + (seed % 4), random);
  const partials = take.partials.map(([timeMs, text]) => [
    timeMs + PARTIAL_DELAY_MS,
    text,
  ]);
  const readLevel = timeMs =>
    Math.max(
      roomDb + 3 * drawNormal(random),
      isVoicedAt(take, timeMs - LEVEL_DELAY_MS)
        ? -25 + 6 * drawNormal(random)
        : -Infinity,
    );
  const cueMs = replayTake(
    { ...take, partials },
    { language: 'en', holdsForPauses, readLevel },
  );
  return (cueMs ?? Infinity) - take.voiced.at(-1)[1];
}

describe.each([
  { roomDb: -55, holdsForPauses: false },
  { roomDb: -40, holdsForPauses: false },
  { roomDb: -50, holdsForPauses: true },
])(
  'late partials and noisy levels, room $roomDb dB, hold $holdsForPauses',
  ({ roomDb, holdsForPauses }) => {
    let gaps;

    beforeAll(() => {
      gaps = Array.from({ length: TAKE_COUNT }, (_, seed) =>
        measureGapMs(seed, roomDb, holdsForPauses),
      );
    });

    test('cuts off under 1% of takes', () => {
      expect(gaps.filter(gapMs => gapMs < -150).length).toBeLessThan(
        0.01 * TAKE_COUNT,
      );
    });

    test('cues 95% of takes within 700 ms', () => {
      expect(gaps.filter(gapMs => gapMs > 700).length).toBeLessThan(
        0.05 * TAKE_COUNT,
      );
    });

    test('cues every take', () => {
      expect(gaps).not.toContain(Infinity);
    });
  },
);
