import { getDailyWork, selectDailyLines } from '../../../src/memory/dailyWork';
import { selectGuidedLines } from '../../../src/memory/guidedLines';
import { computeTotals } from '../../../src/memory/lineStatus';
import { getDueDay } from '../../../src/memory/reviewSchedule';
import { FIRST_DAY, applyResults } from '../../support/learning';

const PLAN = {
  startDay: FIRST_DAY,
  offBookDay: FIRST_DAY + 21,
  startPercent: 0,
};

function createStatuses(lineCount) {
  return Array.from({ length: lineCount }, (_, id) => ({
    line: { id },
    wordCount: 20,
    progress: undefined,
    isMemorized: false,
    dueDay: null,
  }));
}

function practiceLine(status, result, day = FIRST_DAY) {
  const progress = applyResults([result], { previous: status.progress, day });
  const dueDay = getDueDay(progress, PLAN.offBookDay);
  Object.assign(status, {
    progress,
    dueDay,
    isMemorized: progress.isMemorized,
  });
}

/** Recalls each day's lines of a 300-line part until the day before the off-book date. */
function simulatePlan() {
  const statuses = createStatuses(300);
  const days = [];
  for (let day = FIRST_DAY; day < PLAN.offBookDay; day++) {
    const morning = getDailyWork(computeTotals(statuses), PLAN, day);
    const lines = selectDailyLines(statuses, PLAN, day);
    lines.forEach(status => practiceLine(status, 'recalled', day));
    const evening = getDailyWork(computeTotals(statuses), PLAN, day);
    days.push({ morning, lineCount: lines.length, evening });
  }
  return { statuses, days };
}

describe('an actor who follows a three-week plan', () => {
  const { statuses, days } = simulatePlan();

  test('is off book by the date', () => {
    expect(computeTotals(statuses).memorizedPercent).toBe(100);
  });

  test('is never behind', () => {
    expect(days.map(({ morning }) => morning.status)).not.toContain('behind');
  });

  test('gets the lines that Library counted', () => {
    expect(days.map(({ lineCount }) => lineCount)).toEqual(
      days.map(({ morning }) => morning.newLineCount + morning.reviewCount),
    );
  });

  test('has nothing left each evening', () => {
    expect(days.filter(({ evening }) => evening.minutes > 0)).toEqual([]);
  });

  test('reviews every line in the last three days', () => {
    const lastDays = statuses.map(({ progress }) => progress.lastDay);
    expect(Math.min(...lastDays)).toBe(PLAN.offBookDay - 3);
  });
});

test.each([
  ['with no date', null, 0, { status: 'noDate', newLineCount: 10 }],
  ['on the first day', PLAN, 0, { status: 'onTrack', newLineCount: 17 }],
  ['after a missed week', PLAN, 7, { status: 'behind', newLineCount: 28 }],
  ['after the date', PLAN, 22, { status: 'overdue', newLineCount: 10 }],
  [
    'due tomorrow',
    { ...PLAN, offBookDay: FIRST_DAY + 1 },
    0,
    { status: 'behind', newLineCount: 300 },
  ],
])('daily work on an unstarted part %s', (_, plan, elapsedDays, expected) => {
  const totals = computeTotals(createStatuses(300));
  expect(getDailyWork(totals, plan, FIRST_DAY + elapsedDays)).toMatchObject(
    expected,
  );
});

test.each([
  [1, [9]],
  [160, [5, 9]],
  [240, [1, 5, 9]],
])(
  'a guided session of %i s takes weak, then due, then new lines',
  (seconds, expected) => {
    const statuses = createStatuses(10);
    practiceLine(statuses[0], 'recalled');
    practiceLine(statuses[5], 'again');
    practiceLine(statuses[9], 40);
    expect(
      selectGuidedLines(statuses, seconds, FIRST_DAY).map(
        ({ line }) => line.id,
      ),
    ).toEqual(expected);
  },
);
