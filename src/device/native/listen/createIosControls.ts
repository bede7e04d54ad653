import type { AudioPlayer } from 'expo-audio';
import once from 'lodash/once';
import { SILENCE_DURATION_MS } from '../../listen/silentWav';
import type { MediaCommand, MediaSession } from '../../listenDevices';

const SEEK_INTERVAL_SECONDS = 10;
const SEEK_TOLERANCE_SECONDS = 2;
const MIDPOINT_SECONDS = SILENCE_DURATION_MS / 2000;
/** Greater than any seek that counts as a button press. */
const MAX_DRIFT_SECONDS = 15;

/**
 * expo-audio handles the lock screen's seek buttons natively, so a press shows only
 * as a jump in the position. The position is kept mid-file, where no jump is clamped.
 */
function watchSeekButtons(
  player: AudioPlayer,
  onCommand: (command: MediaCommand) => void,
): void {
  let previousTime = 0;
  player.addListener('playbackStatusUpdate', ({ currentTime, isLoaded }) => {
    const jump = currentTime - previousTime;
    previousTime = currentTime;
    if (
      Math.abs(Math.abs(jump) - SEEK_INTERVAL_SECONDS) < SEEK_TOLERANCE_SECONDS
    ) {
      onCommand(jump > 0 ? 'skip' : 'back');
    }
    if (
      isLoaded &&
      Math.abs(currentTime - MIDPOINT_SECONDS) > MAX_DRIFT_SECONDS
    ) {
      void player.seekTo(MIDPOINT_SECONDS, 0, 0);
    }
  });
}

/** Now Playing controls, which act on the player that `getPlayer` returns. */
export function createIosControls(
  getPlayer: () => AudioPlayer,
  onCommand: (command: MediaCommand) => void,
): MediaSession {
  // Each activation adds handlers that expo-audio never removes, so a second would double every press.
  const activatePlayer = once(() => {
    const player = getPlayer();
    player.setActiveForLockScreen(true, undefined, {
      showSeekBackward: true,
      showSeekForward: true,
      // Hides the silent file's timeline.
      isLiveStream: true,
    });
    watchSeekButtons(player, onCommand);
    return player;
  });
  return {
    update: ({ title, subtitle }) =>
      activatePlayer().updateLockScreenMetadata({ title, artist: subtitle }),
    close: () =>
      getPlayer().updateLockScreenMetadata({ title: 'Cuelight', artist: '' }),
  };
}
