import { File, Paths } from 'expo-file-system';
import once from 'lodash/once';
import { Platform } from 'react-native';
import { createSilentWav } from '../listen/silentWav';
import type { ListenDevices, MediaCommand } from '../listenDevices';
import { createAndroidControls } from './listen/createAndroidControls';
import { createIosControls } from './listen/createIosControls';
import { SilentLoop } from './listen/SilentLoop';

/** The system may empty the cache at any time, so the file is checked on each use. */
function getSilenceUri(): string {
  const file = new File(Paths.cache, 'silence.wav');
  if (!file.exists) {
    file.write(createSilentWav());
  }
  return file.uri;
}

export function createListenDevices(): ListenDevices {
  let onSessionCommand: ((command: MediaCommand) => void) | null = null;

  const dispatchCommand = (command: MediaCommand): void => {
    if (onSessionCommand) {
      onSessionCommand(command);
    } else if (command === 'play') {
      // iOS's controls outlive the session, and have just restarted the loop.
      getLoop().setPlaying(false);
    }
  };
  const getLoop = once(() => new SilentLoop(getSilenceUri(), dispatchCommand));
  const controls =
    Platform.OS === 'android'
      ? createAndroidControls(dispatchCommand)
      : createIosControls(() => getLoop().player, dispatchCommand);

  return {
    getSilenceUri,
    openMediaSession(onCommand) {
      onSessionCommand = onCommand;
      return {
        update(nowPlaying) {
          controls.update(nowPlaying);
          getLoop().setPlaying(nowPlaying.isPlaying);
        },
        close() {
          onSessionCommand = null;
          getLoop().setPlaying(false);
          controls.close();
        },
      };
    },
  };
}
