import notifee from '@notifee/react-native';
import { requireNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { createListenDevices } from '../../src/device/native/createListenDevices';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({ exists: true, uri: 'file:///silence.wav' })),
}));

const NOW_PLAYING = {
  title: 'Act <1>',
  subtitle: 'The Ferry',
  isPlaying: true,
};
const ACTION_PRESS = 2;
const MEDIA_PLAYBACK = 2;

/** A player whose status the test changes, as the system would. */
function createFakePlayer() {
  const listeners = [];
  const player = {
    playing: false,
    currentTime: 30,
    get currentStatus() {
      const { playing, currentTime } = player;
      const timeControlStatus = playing ? 'playing' : 'paused';
      return { playing, currentTime, timeControlStatus, isLoaded: true };
    },
    play: jest.fn(() => (player.playing = true)),
    pause: () => (player.playing = false),
    seekTo: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    addListener: (_, listener) => listeners.push(listener),
    emitStatus(fields = {}) {
      Object.assign(player, fields);
      listeners.forEach(listener => listener(player.currentStatus));
    },
  };
  return player;
}

async function startSession(platform: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  const player = createFakePlayer();
  const audioRoute = { addListener: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  requireNativeModule.mockReturnValue(audioRoute);
  const devices = createListenDevices();
  const commands = [];
  const session = devices.openMediaSession(command => commands.push(command));
  session.update(NOW_PLAYING);
  player.emitStatus();
  await jest.advanceTimersByTimeAsync(0);
  return { devices, session, player, audioRoute, commands };
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

describe.each(['ios', 'android'])('on %s', platform => {
  test('a silent loop plays while the session does', async () => {
    const { player } = await startSession(platform);

    expect(player).toMatchObject({ playing: true, loop: true });
  });

  test('the system pausing the loop is a pause command', async () => {
    const { player, commands } = await startSession(platform);

    player.emitStatus({ playing: false });

    expect(commands).toEqual(['pause']);
  });

  test("the app's own pause is not a command", async () => {
    const { session, player, commands } = await startSession(platform);

    session.update({ ...NOW_PLAYING, isPlaying: false });
    player.emitStatus();

    expect(commands).toEqual([]);
  });
});

describe('on iOS', () => {
  test('the lock screen resuming the loop is a play command', async () => {
    const { session, player, commands } = await startSession('ios');
    session.update({ ...NOW_PLAYING, isPlaying: false });

    player.emitStatus({ playing: true });

    expect(commands).toEqual(['play']);
  });

  test('the seek buttons move by a line', async () => {
    const { player, commands } = await startSession('ios');

    [40.4, 41.4, 32].forEach(currentTime => player.emitStatus({ currentTime }));

    expect(commands).toEqual(['skip', 'back']);
  });

  test('returning the loop to its midpoint is not a button press', async () => {
    const { player, commands } = await startSession('ios');

    [35, 40, 45.5, 30].forEach(currentTime =>
      player.emitStatus({ currentTime }),
    );

    expect(player.seekTo).toHaveBeenCalledWith(30, 0, 0);
    expect(commands).toEqual([]);
  });

  test('the lock screen is activated once for all sessions', async () => {
    const { devices, session, player } = await startSession('ios');
    session.close();

    devices.openMediaSession(jest.fn()).update(NOW_PLAYING);

    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  test('the loop does not stay playing without a session', async () => {
    const { session, player } = await startSession('ios');
    session.close();

    player.emitStatus({ playing: true });

    expect(player.playing).toBe(false);
  });

  test('a refused audio session is a pause command', async () => {
    const { session, player, commands } = await startSession('ios');
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    session.update(NOW_PLAYING);

    expect(commands).toEqual(['pause']);
  });
});

describe('on Android', () => {
  test('a media playback service shows the scene and three buttons', async () => {
    await startSession('android');

    expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
      title: 'Act &lt;1&gt;',
      android: {
        smallIcon: 'ic_notification',
        asForegroundService: true,
        foregroundServiceTypes: [MEDIA_PLAYBACK],
        actions: [{ title: 'Back' }, { title: 'Pause' }, { title: 'Skip' }],
      },
    });
  });

  test.each(['onBackgroundEvent', 'onForegroundEvent'])(
    'a button press through %s is a command',
    async registration => {
      const { commands } = await startSession('android');
      const [[handleEvent]] = notifee[registration].mock.calls;

      await handleEvent({
        type: ACTION_PRESS,
        detail: { notification: { id: 'listen' }, pressAction: { id: 'skip' } },
      });

      expect(commands).toEqual(['skip']);
    },
  );

  test('pulled headphones are a pause command', async () => {
    const { audioRoute, commands } = await startSession('android');
    const [[, handleBecomingNoisy]] = audioRoute.addListener.mock.calls;

    handleBecomingNoisy();

    expect(commands).toEqual(['pause']);
  });

  test("closing ends the service's task", async () => {
    const { session } = await startSession('android');
    const [[runServiceTask]] = notifee.registerForegroundService.mock.calls;
    const task = runServiceTask();

    session.close();

    await expect(task).resolves.toBeUndefined();
  });

  test.each([
    [9, 0],
    [10, 1],
  ])(
    'a pause of %i minutes stops the service %i times',
    async (minutes, expected) => {
      const { session } = await startSession('android');

      session.update({ ...NOW_PLAYING, isPlaying: false });
      await jest.advanceTimersByTimeAsync(minutes * 60000);

      expect(notifee.stopForegroundService).toHaveBeenCalledTimes(expected);
    },
  );
});
