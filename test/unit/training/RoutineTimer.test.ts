import { RoutineTimer } from '../../../src/services/training/RoutineTimer';
import { SimulatedClock } from '../../support/SimulatedClock';

const STEPS = [
  { seconds: 30, text: 'Yawn.' },
  { seconds: 40, text: 'Hum.' },
];
let clock;
let timer;

beforeEach(() => {
  clock = new SimulatedClock();
  timer = new RoutineTimer(STEPS, clock);
  timer.start();
});

test('moves to the next step when a step ends', () => {
  clock.advanceBy(31000);

  expect(timer.state.getState()).toEqual({
    phase: 'running',
    stepIndex: 1,
    remainingMs: 39000,
  });
});

test('finishes after the last step', () => {
  clock.advanceBy(70000);

  expect(timer.state.getState().phase).toBe('finished');
});

test('does not count paused time', () => {
  clock.advanceBy(10500);
  timer.pause();
  clock.advanceBy(60000);
  timer.start();
  clock.advanceBy(500);

  expect(timer.state.getState()).toEqual({
    phase: 'running',
    stepIndex: 0,
    remainingMs: 19000,
  });
});

test('goToStep gives the step its full duration', () => {
  clock.advanceBy(20000);
  timer.goToStep(0);
  clock.advanceBy(20000);

  expect(timer.state.getState()).toMatchObject({
    stepIndex: 0,
    remainingMs: 10000,
  });
});

test('goToStep leaves a paused timer paused', () => {
  timer.pause();
  timer.goToStep(1);
  clock.advanceBy(60000);

  expect(timer.state.getState()).toEqual({
    phase: 'paused',
    stepIndex: 1,
    remainingMs: 40000,
  });
});
