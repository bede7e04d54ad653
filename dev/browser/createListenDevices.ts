import once from 'lodash/once';
import { createSilentWav } from '../../src/device/listen/silentWav';
import type {
  ListenDevices,
  MediaCommand,
  MediaSession,
} from '../../src/device/listenDevices';

const COMMANDS_BY_ACTION = new Map<MediaSessionAction, MediaCommand>([
  ['play', 'play'],
  ['pause', 'pause'],
  ['previoustrack', 'back'],
  ['nexttrack', 'skip'],
]);

function openMediaSession(
  onCommand: (command: MediaCommand) => void,
): MediaSession {
  const { mediaSession } = navigator;
  COMMANDS_BY_ACTION.forEach((command, action) =>
    mediaSession.setActionHandler(action, () => onCommand(command)),
  );
  return {
    update({ title, subtitle, isPlaying }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle });
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused';
    },
    close() {
      COMMANDS_BY_ACTION.forEach((_, action) =>
        mediaSession.setActionHandler(action, null),
      );
      mediaSession.metadata = null;
      mediaSession.playbackState = 'none';
    },
  };
}

export function createListenDevices(): ListenDevices {
  return {
    openMediaSession,
    getSilenceUri: once(() =>
      URL.createObjectURL(new Blob([createSilentWav()], { type: 'audio/wav' })),
    ),
  };
}
