import {
  createRecognizer,
  type SessionListener,
} from '../../../src/device/speech/createRecognizer';
import { SimulatedClock } from '../../support/SimulatedClock';

function startListening() {
  const clock = new SimulatedClock();
  const sessions: SessionListener[] = [];
  const backend = {
    findEngine: jest.fn(),
    requestPermission: jest.fn(),
    startMetering: jest.fn(),
    startSession(_: unknown, session: SessionListener) {
      sessions.push(session);
      return jest.fn();
    },
  };
  const listener = {
    onTranscript: jest.fn(),
    onLevel: jest.fn(),
    onLevelsOnly: jest.fn(),
    onError: jest.fn(),
  };
  const stopListening = createRecognizer(backend, clock).listen(
    { engine: 'onDevice', language: 'en', hints: [] },
    listener,
  );
  return { clock, sessions, backend, listener, stopListening };
}

test('a partial result replaces only the open segment', () => {
  const { sessions, listener } = startListening();
  sessions[0].onResult('to be', true);
  sessions[0].onResult(' or knot', false);
  sessions[0].onResult(' or not', false);
  expect(listener.onTranscript).toHaveBeenLastCalledWith('to be or not');
});

test('restarts a session that stops by itself, keeping what was heard', () => {
  const { clock, sessions, listener } = startListening();
  sessions[0].onResult('to be', false);
  clock.advanceBy(3000);
  sessions[0].onEnd('completed');
  sessions[1].onResult('or not', false);
  expect(listener.onTranscript).toHaveBeenLastCalledWith('to be or not');
});

test.each(['failed', 'completed'] as const)(
  'falls back to levels after three sessions end at once as %s',
  reason => {
    const { clock, sessions, backend, listener } = startListening();
    for (let index = 0; index < 3; index++) {
      sessions[index].onEnd(reason);
      clock.advanceBy(100);
    }
    expect(backend.startMetering).toHaveBeenCalledTimes(1);
    expect(listener.onLevelsOnly).toHaveBeenCalledTimes(1);
  },
);

test('reports an interruption and does not restart', () => {
  const { clock, sessions, listener } = startListening();
  sessions[0].onEnd('interrupted');
  clock.advanceBy(5000);
  expect(listener.onError).toHaveBeenCalledWith('interrupted');
  expect(sessions).toHaveLength(1);
});

test('stopping cancels a pending retry', () => {
  const { clock, sessions, stopListening } = startListening();
  sessions[0].onEnd('failed');
  stopListening();
  clock.advanceBy(5000);
  expect(sessions).toHaveLength(1);
});
