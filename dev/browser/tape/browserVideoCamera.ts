import { clear, createStore, set, values } from 'idb-keyval';
import type {
  CapturePermissions,
  VideoCamera,
} from '../../../src/device/tapeDevices';

/** Outlives a reload, as a phone's cache directory outlives a crash. */
const cacheStore = createStore('cuelight-camera-cache', 'recordings');

export function cacheRecording(video: Blob): Promise<void> {
  return set(crypto.randomUUID(), video, cacheStore);
}

async function isGranted(name: PermissionName): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

async function getPermissions(): Promise<CapturePermissions> {
  return {
    hasCamera: await isGranted('camera'),
    hasMicrophone: await isGranted('microphone'),
  };
}

export const browserVideoCamera: VideoCamera = {
  canListenWhileFilming: true,
  fileExtension: 'mp4',
  getPermissions,
  async requestPermissions() {
    const { hasCamera, hasMicrophone } = await getPermissions();
    // A browser prompts only when a device is opened.
    const stream = await navigator.mediaDevices
      .getUserMedia({ video: !hasCamera, audio: !hasMicrophone })
      .catch(() => null);
    stream?.getTracks().forEach(track => track.stop());
    return getPermissions();
  },
  listCachedRecordings: async () =>
    (await values<Blob>(cacheStore)).map(video => URL.createObjectURL(video)),
  clearCachedRecordings: () => clear(cacheStore),
};
