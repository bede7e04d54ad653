import { clear, createStore, set, values } from 'idb-keyval';
import type {
  CapturePermissions,
  VideoCamera,
} from '../../../src/device/tapeDevices';
import { isPermissionGranted, requestMediaAccess } from '../media/mediaAccess';

/** Outlives a reload, as a phone's cache directory outlives a crash. */
const cacheStore = createStore('cuelight-camera-cache', 'recordings');

export function cacheRecording(video: Blob): Promise<void> {
  return set(crypto.randomUUID(), video, cacheStore);
}

async function getPermissions(): Promise<CapturePermissions> {
  return {
    hasCamera: await isPermissionGranted('camera'),
    hasMicrophone: await isPermissionGranted('microphone'),
  };
}

export const browserVideoCamera: VideoCamera = {
  canListenWhileFilming: true,
  fileExtension: 'mp4',
  getPermissions,
  async requestPermissions() {
    const { hasCamera, hasMicrophone } = await getPermissions();
    await requestMediaAccess({ video: !hasCamera, audio: !hasMicrophone });
    return getPermissions();
  },
  listCachedRecordings: async () =>
    (await values<Blob>(cacheStore)).map(video => URL.createObjectURL(video)),
  clearCachedRecordings: () => clear(cacheStore),
};
