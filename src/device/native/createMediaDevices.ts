import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import type { MediaDevices } from '../mediaDevices';
import { createShareSheet } from './createShareSheet';
import { NativeFileStore } from './NativeFileStore';
import { VideoPlayer } from './VideoPlayer';

/** Library/ exists only on iOS, where the Files app can expose Documents/. */
const MEDIA_DIRECTORY = `${LibraryDirectoryPath ?? DocumentDirectoryPath}/media`;

export function createMediaDevices(): MediaDevices {
  return {
    openFileStore: userId =>
      new NativeFileStore(`${MEDIA_DIRECTORY}/${userId}`),
    openMediaStore: null,
    shareSheet: createShareSheet(),
    VideoPlayer,
  };
}
