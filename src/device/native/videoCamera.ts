import {
  CachesDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import type { VideoCamera } from '../tapeDevices';
import { deletePath, toFileUri } from './filePaths';

/** Where expo-camera records on both platforms. It creates the directory for each recording. */
const RECORDING_DIRECTORY = `${CachesDirectoryPath}/Camera`;

export const videoCamera: VideoCamera = {
  // Android recognizes speech in another process, and gives the microphone to only one.
  canListenWhileFilming: Platform.OS === 'ios',
  fileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
  getPermissions: async () => ({
    hasCamera: (await Camera.getCameraPermissionsAsync()).granted,
    hasMicrophone: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  requestPermissions: async () => ({
    hasCamera: (await Camera.requestCameraPermissionsAsync()).granted,
    hasMicrophone: (await Camera.requestMicrophonePermissionsAsync()).granted,
  }),
  async listCachedRecordings() {
    const entries = (await exists(RECORDING_DIRECTORY))
      ? await readDir(RECORDING_DIRECTORY)
      : [];
    return entries.map(({ path }) => toFileUri(path));
  },
  clearCachedRecordings: () => deletePath(RECORDING_DIRECTORY),
};
