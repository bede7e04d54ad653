import { getDueDay } from '../../../src/memory/reviewSchedule';
import { FINGERPRINT, FIRST_DAY, applyResults } from '../../support/learning';

test.each([
  [[70], false],
  [[69], true],
  [[69, 90], true],
  [[69, 90, 90], false],
  [[69, 90, 89, 90], true],
  [[100, 69, 100], true],
  [[69, 'recalled', 'recalled'], true],
  [['again'], false],
])('after %j the line is weak: %s', (results, expected) => {
  expect(applyResults(results).isWeak).toBe(expected);
});

test.each([
  [[90], true],
  [[89], false],
  [['recalled'], true],
  [['assisted'], false],
  [['recalled', 'assisted'], true],
  [['recalled', 'again'], false],
  [['recalled', 89], false],
])('after %j the line is memorized: %s', (results, expected) => {
  expect(applyResults(results).isMemorized).toBe(expected);
});

test('a result on rewritten words does not inherit memorization', () => {
  const progress = applyResults(['assisted'], {
    previous: applyResults(['recalled']),
    fingerprint: { ...FINGERPRINT, textHash: 'rewritten' },
  });
  expect(progress).toMatchObject({ isMemorized: false, memory: null });
});

test('a result follows one from a clock that runs fast', () => {
  const previous = applyResults([100], { day: FIRST_DAY + 2 });
  expect(applyResults([50], { previous }).practicedAt).toBeGreaterThan(
    previous.practicedAt,
  );
});

test('repeating a line in one day does not postpone its review', () => {
  expect(applyResults(Array(20).fill('recalled')).memory).toEqual(
    applyResults(['recalled']).memory,
  );
});

test.each([
  ['again', 0],
  [69, 0],
  [70, 1],
  ['assisted', 1],
])('after %j the line is due in %i days', (result, expected) => {
  expect(getDueDay(applyResults([result]), undefined) - FIRST_DAY).toBe(
    expected,
  );
});

test('each recall on its due day lengthens the interval', () => {
  let previous = null;
  let day = FIRST_DAY;
  let interval = 0;
  for (let count = 0; count < 4; count++) {
    previous = applyResults(['recalled'], { previous, day });
    const dueDay = getDueDay(previous, undefined);
    expect(dueDay - day).toBeGreaterThan(interval);
    interval = dueDay - day;
    day = dueDay;
  }
});
