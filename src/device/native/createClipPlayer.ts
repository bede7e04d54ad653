import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import once from 'lodash/once';
import { createPlayback } from '../../rehearsal/createPlayback';
import type { Unsubscribe } from '../../types/clock';
import type { Playback, PlaybackResult } from '../../types/speech';
import type { AudioMode, Clip, ClipPlayer, ClipSource } from '../speechDevices';

/** Bounds how far playback overruns an end offset. */
const STATUS_INTERVAL_MS = 40;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        subscription.remove();
        reject(new Error(`Audio clip failed to load: ${status.error}`));
      } else if (status.isLoaded) {
        subscription.remove();
        resolve();
      }
    });
    if (player.isLoaded) {
      subscription.remove();
      resolve();
    }
  });
}

/** Uses the player's events only, because Android suspends timers when the screen locks. */
function watchPlayer(
  player: AudioPlayer,
  endMs: number,
  settle: (result: PlaybackResult) => void,
): Unsubscribe {
  let hasStarted = false;
  const subscription = player.addListener('playbackStatusUpdate', status => {
    const remainingMs = 1000 * (status.duration - status.currentTime);
    if (status.error) {
      settle('failed');
    } else if (status.didJustFinish || 1000 * status.currentTime >= endMs) {
      settle('finished');
    } else if (hasStarted && status.timeControlStatus === 'paused') {
      // iOS can report the pause at the end of a file before didJustFinish.
      settle(remainingMs <= STATUS_INTERVAL_MS ? 'finished' : 'interrupted');
    }
    hasStarted ||= status.playing;
  });
  return () => subscription.remove();
}

async function loadClip(
  { uri, startMs = 0, endMs = Infinity }: ClipSource,
  audioMode: AudioMode,
): Promise<Clip> {
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let playback: Playback | undefined;
  const seekToStart = (): Promise<void> => player.seekTo(startMs / 1000, 0, 0);
  const release = once(() => {
    playback?.stop();
    player.remove();
    player.release();
  });
  try {
    await waitUntilLoaded(player);
    await seekToStart();
  } catch (error) {
    release();
    throw error;
  }
  return {
    durationMs: Math.min(endMs, 1000 * player.duration) - startMs,
    release,
    play({ rate, volume }) {
      playback?.stop();
      const modeApplied = audioMode.waitUntilApplied();
      playback = createPlayback(
        playback ? modeApplied.then(seekToStart) : modeApplied,
        (_, settle) => {
          player.volume = volume;
          player.setPlaybackRate(rate);
          player.play();
          const stopWatching = watchPlayer(player, endMs, settle);
          return () => {
            stopWatching();
            player.pause();
            // expo-audio resumes an interrupted player by itself when a phone call ends.
            player.volume = 0;
          };
        },
      );
      return playback;
    },
  };
}

export function createClipPlayer(audioMode: AudioMode): ClipPlayer {
  return { load: source => loadClip(source, audioMode) };
}
