import { SILENCE_DURATION_MS } from '../../../src/device/listen/silentWav';
import { createPlayback } from '../../../src/rehearsal/createPlayback';
import { ListenPlayer } from '../../../src/rehearsal/listen/ListenPlayer';
import { connectMediaSession } from '../../../src/services/listen/connectMediaSession';
import { playSilence } from '../../../src/services/listen/playSilence';

const LINE_DURATION_MS = 2000;
const STEPS = ['cue', 'mine', 'reply', 'exit'].map(id => ({
  line: { id },
  isMine: id === 'mine',
  leadInLines: [],
}));

// No timer fires in these tests, as on a locked phone.
beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function createPlayer(settings = {}, startLineId = undefined) {
  /** Line ids and lengths of silence, in the order they start. */
  const sounds = [];
  let settleCurrent;
  const playSound = name =>
    createPlayback(Promise.resolve(), (_, settle) => {
      sounds.push(name);
      settleCurrent = settle;
      return () => {};
    });
  const devices = {
    getSilenceUri: () => 'silence.wav',
    clipPlayer: {
      load: async ({ startMs }) => ({
        play: () => playSound(SILENCE_DURATION_MS - startMs),
        release() {},
      }),
    },
  };
  const config = {
    steps: STEPS,
    settings: { myLinesMode: 'gap', rate: 1, gapScale: 1, ...settings },
    voice: { prepare() {}, play: step => playSound(step.line.id) },
    getLineDurationMs: () => LINE_DURATION_MS,
    playSilence: durationMs => playSilence(devices, durationMs),
  };
  const player = new ListenPlayer(config, startLineId);
  const settleSounds = async (count: number, result = 'finished') => {
    for (let index = 0; index < count; index++) {
      await flushPromises();
      settleCurrent(result);
    }
    await flushPromises();
  };
  return { player, config, sounds, settleSounds };
}

test.each([
  [{ myLinesMode: 'gap' }, ['cue', 2000, 'reply', 300, 'exit']],
  [{ myLinesMode: 'spoken' }, ['cue', 300, 'mine', 300, 'reply', 300, 'exit']],
  [{ myLinesMode: 'repeat' }, ['cue', 300, 'mine', 2000, 'reply', 300, 'exit']],
  [{ gapScale: 1.5 }, ['cue', 3000, 'reply', 300, 'exit']],
  [{ rate: 2 }, ['cue', 1000, 'reply', 150, 'exit']],
  [{ gapScale: 40 }, ['cue', 40000, 40000, 'reply', 300, 'exit']],
])(
  'plays a whole scene without a timer, given %j',
  async (settings, expected) => {
    const { player, sounds, settleSounds } = createPlayer(settings);

    player.play();
    await settleSounds(expected.length);

    expect(sounds).toEqual(expected);
    expect(player.state.getState().phase).toBe('finished');
  },
);

test('a loop returns to the first line after a pause', async () => {
  const { player, sounds, settleSounds } = createPlayer(
    { isLooping: true },
    'exit',
  );

  player.play();
  await settleSounds(2);

  expect(sounds).toEqual(['exit', 1500, 'cue']);
});

test('an interruption pauses on the same line', async () => {
  const { player, settleSounds } = createPlayer({}, 'mine');

  player.play();
  await settleSounds(1, 'interrupted');

  expect(player.state.getState()).toMatchObject({
    phase: 'paused',
    stepIndex: 1,
    error: 'interrupted',
  });
});

test('nothing plays after a pause', async () => {
  const { player, sounds, settleSounds } = createPlayer();
  player.play();
  await flushPromises();

  player.pause();
  await settleSounds(1);

  expect(sounds).toEqual(['cue']);
});

test('a change of mode restarts my line in that mode', async () => {
  const { player, config, sounds } = createPlayer({}, 'mine');
  player.play();
  await flushPromises();

  player.configure({
    ...config,
    settings: { ...config.settings, myLinesMode: 'spoken' },
  });
  await flushPromises();

  expect(sounds).toEqual([2000, 'mine']);
});

test('cutting an earlier line neither repeats nor skips a line', async () => {
  const { player, config, sounds, settleSounds } = createPlayer({}, 'reply');
  player.play();

  player.configure({ ...config, steps: STEPS.slice(1) });
  await settleSounds(2);

  expect(sounds).toEqual(['reply', 300, 'exit']);
});

test('cutting the current line moves on to the next', async () => {
  const { player, config, sounds } = createPlayer({}, 'reply');
  player.play();
  await flushPromises();

  player.configure({ ...config, steps: STEPS.toSpliced(2, 1) });
  await flushPromises();

  expect(sounds).toEqual(['reply', 'exit']);
});

describe('the media session', () => {
  function startConnectedPlayer() {
    const fixture = createPlayer({}, 'mine');
    const session = { update: jest.fn(), close: jest.fn() };
    const openMediaSession = jest.fn(() => session);
    connectMediaSession({ openMediaSession }, fixture.player, () => ({
      title: 'Scene',
    }));
    fixture.player.play();
    const [[sendCommand]] = openMediaSession.mock.calls;
    return { ...fixture, session, sendCommand };
  }

  test.each([
    ['pause', { phase: 'paused', stepIndex: 1 }],
    ['back', { phase: 'playing', stepIndex: 0 }],
    ['skip', { phase: 'playing', stepIndex: 2 }],
  ])('applies the %s command', (command, expected) => {
    const { player, sendCommand } = startConnectedPlayer();

    sendCommand(command);

    expect(player.state.getState()).toMatchObject(expected);
  });

  test('is updated only when what it shows changes', () => {
    const { session, sendCommand } = startConnectedPlayer();

    ['skip', 'pause', 'play'].forEach(sendCommand);

    expect(
      session.update.mock.calls.map(([{ isPlaying }]) => isPlaying),
    ).toEqual([true, false, true]);
  });

  test('closes when the scene ends', async () => {
    const { session, settleSounds } = startConnectedPlayer();

    await settleSounds(4);

    expect(session.close).toHaveBeenCalledTimes(1);
  });
});
