import isEqual from 'lodash/isEqual';
import type {
  ListenDevices,
  MediaCommand,
  MediaSession,
  NowPlaying,
} from '../../device/listenDevices';
import type { ListenPlayer } from '../../rehearsal/listen/ListenPlayer';
import type { Step } from '../../rehearsal/runningOrder';
import type { Unsubscribe } from '../../types/clock';

/** Mirrors `player` on the lock screen without React, which may not render while locked. */
export function connectMediaSession(
  devices: Pick<ListenDevices, 'openMediaSession'>,
  player: ListenPlayer,
  describeStep: (step: Step) => Omit<NowPlaying, 'isPlaying'>,
): Unsubscribe {
  const handlers: Record<MediaCommand, () => void> = {
    play: () => player.play(),
    pause: () => player.pause(),
    back: () => player.skipBack(),
    skip: () => player.skipForward(),
  };
  let session: MediaSession | null = null;
  let lastNowPlaying: NowPlaying | null = null;

  const closeSession = (): void => {
    session?.close();
    session = null;
    lastNowPlaying = null;
  };
  const unsubscribe = player.state.subscribe(({ phase, steps, stepIndex }) => {
    const step = steps[stepIndex];
    if (!step || phase === 'finished') {
      closeSession();
      return;
    }
    const nowPlaying = {
      ...describeStep(step),
      isPlaying: phase === 'playing',
    };
    if (nowPlaying.isPlaying) {
      session ??= devices.openMediaSession(command => handlers[command]());
    }
    if (!isEqual(nowPlaying, lastNowPlaying)) {
      lastNowPlaying = nowPlaying;
      session?.update(nowPlaying);
    }
  });

  return () => {
    unsubscribe();
    closeSession();
  };
}
