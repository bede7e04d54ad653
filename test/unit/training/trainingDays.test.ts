import range from 'lodash/range';
import { ROUTINES } from '../../../src/constants/routines';
import {
  countStreakDays,
  getDailyRoutine,
  listWeekMinutes,
} from '../../../src/services/training/trainingDays';
import { ROUTINE_CATEGORIES } from '../../../src/types/training';

const LOS_ANGELES = -8;
const NEW_YORK = -5;
const SYDNEY = 11;

function createDay(monthAndDay: string, utcOffsetHours = 0) {
  return { date: `2027-${monthAndDay}`, utcOffsetMinutes: utcOffsetHours * 60 };
}

describe('countStreakDays', () => {
  test.each([
    ['no training', [], 0],
    ['today', ['03-02'], 1],
    ['two routines on one day', ['03-02', '03-02'], 1],
    ['days across a month end, in any order', ['03-01', '02-28', '03-02'], 3],
    ['days up to yesterday', ['02-28', '03-01'], 2],
    ['a missed yesterday', ['02-27', '02-28'], 0],
    ['a gap', ['02-27', '03-01', '03-02'], 2],
    [
      'days logged while the clock was set ahead',
      ['03-02', '03-03', '09-09'],
      1,
    ],
  ])('%s', (_, dates, expected) => {
    expect(
      countStreakDays(
        dates.map(date => createDay(date)),
        createDay('03-02'),
      ),
    ).toBe(expected);
  });

  test('continues across the start of summer time', () => {
    const days = [createDay('03-27', 0), createDay('03-28', 1)];

    expect(countStreakDays(days, createDay('03-29', 1))).toBe(2);
  });

  test('continues over the date that a westward flight skips', () => {
    const days = [createDay('01-04', LOS_ANGELES), createDay('01-06', SYDNEY)];

    expect(countStreakDays(days, createDay('01-06', SYDNEY))).toBe(2);
  });

  test('keeps a day that an eastward flight puts in the future', () => {
    const days = [createDay('01-05', SYDNEY), createDay('01-06', SYDNEY)];

    expect(countStreakDays(days, createDay('01-05', LOS_ANGELES))).toBe(2);
  });

  test('ends on a day missed during a shorter flight', () => {
    expect(
      countStreakDays([createDay('01-04', NEW_YORK)], createDay('01-06')),
    ).toBe(0);
  });
});

test('six daily sets cover 24 distinct routines', () => {
  const routineIds = range(10, 16).flatMap(dayOfMonth =>
    ROUTINE_CATEGORIES.map(
      category => getDailyRoutine(category, createDay(`01-${dayOfMonth}`)).id,
    ),
  );

  expect(new Set(routineIds).size).toBe(24);
});

test.each(ROUTINES)('the steps of $id add up to whole minutes', ({ steps }) => {
  expect(steps.reduce((total, { seconds }) => total + seconds, 0) % 60).toBe(0);
});

test('listWeekMinutes totals each of the last seven days', () => {
  const logs = [
    { ...createDay('02-23'), routineId: 'first-sounds' },
    { ...createDay('02-24'), routineId: 'first-sounds' },
    { ...createDay('03-02'), routineId: 'first-sounds' },
    { ...createDay('03-02'), routineId: 'in-the-waiting-room' },
  ];

  expect(
    listWeekMinutes(logs, createDay('03-02')).map(day => day.minutes),
  ).toEqual([3, 0, 0, 0, 0, 0, 5]);
});
