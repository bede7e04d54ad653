import { LineListener } from '../../../src/rehearsal/LineListener';
import { TestTurn } from '../../../src/rehearsal/TestTurn';
import { SimulatedClock } from '../../support/SimulatedClock';

async function startTurn(playbackResult = 'finished') {
  const clock = new SimulatedClock();
  const turn = { answers: [], errors: [], microphone: undefined, clock };
  new TestTurn({
    line: { text: 'I thought you had them in your coat.' },
    cue: { text: 'Did you bring the tickets?' },
    language: 'en',
    holdsForPauses: false,
    isCueSaid: false,
    isFollowedByOwnLine: false,
    voice: {
      play: () => ({ result: Promise.resolve(playbackResult), stop() {} }),
    },
    listener: new LineListener(clock, (_, microphone) => {
      turn.microphone = microphone;
      return () => (turn.microphone = undefined);
    }),
    onTranscript() {},
    onAnswer: answer => turn.answers.push(answer),
    onError: error => turn.errors.push(error),
  }).run();
  await Promise.resolve();
  clock.advanceBy(1000);
  return turn;
}

test.each([
  [
    'the line',
    'I thought you had them in your coat',
    'I thought you had them in your coat',
  ],
  ['a wrong line', 'never again', 'never again'],
  [
    'the echo of the cue',
    'the tickets I thought you had them',
    'I thought you had them',
  ],
  ['a call for the line', 'line', ''],
])('answers after hearing %s', async (_, transcript, expected) => {
  const turn = await startTurn();
  turn.microphone.onTranscript(transcript);
  turn.clock.advanceBy(5000);
  expect(turn.answers).toEqual([expected]);
  expect(turn.microphone).toBeUndefined();
});

test('waits for an actor who has not spoken', async () => {
  const turn = await startTurn();
  turn.clock.advanceBy(60000);
  expect(turn.answers).toEqual([]);
});

test('listens when the cue cannot be played', async () => {
  expect((await startTurn('failed')).microphone).toBeDefined();
});

test('reports an interrupted cue', async () => {
  expect((await startTurn('interrupted')).errors).toEqual(['interrupted']);
});
