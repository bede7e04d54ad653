import {
  advanceScrollOffset,
  buildPacedTimings,
} from '../../../src/rehearsal/tape/pacing';

const RANGE = { start: 500, end: 700, pointsPerMs: 0.02 };
const STEPS = [{ line: { id: 'l1', text: 'Get your coat.' } }];

function scrollFor(durationMs, startOffset, frameMs = 10) {
  let offset = startOffset;
  for (let timeMs = 0; timeMs < durationMs; timeMs += frameMs) {
    offset = advanceScrollOffset(offset, RANGE, frameMs);
  }
  return offset;
}

test.each([8, 40])('scrolls at the same speed with %d ms frames', frameMs => {
  expect(scrollFor(2000, RANGE.start, frameMs)).toBeCloseTo(540);
});

test('catches up with the reader within half a second', () => {
  expect(scrollFor(500, 300)).toBeGreaterThan(RANGE.start - 2);
});

test('waits at the end of the current speech', () => {
  expect(scrollFor(60000, RANGE.start)).toBe(RANGE.end);
});

test.each([
  ['as rehearsed', { l1: { durationMs: 5000, textLength: 14 } }, 1, 5000],
  [
    'divided by the speed',
    { l1: { durationMs: 5000, textLength: 14 } },
    2,
    2500,
  ],
  [
    'estimated once rewritten',
    { l1: { durationMs: 5000, textLength: 9 } },
    1,
    2000,
  ],
])("a line's duration is %s", (_, timings, speed, expected) => {
  expect(buildPacedTimings(STEPS, timings, 'en', speed).l1.durationMs).toBe(
    expected,
  );
});
