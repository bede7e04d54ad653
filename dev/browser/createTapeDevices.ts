import type { TapeDevices, VideoEditor } from '../../src/device/tapeDevices';
import { browserVideoCamera } from './tape/browserVideoCamera';
import { BrowserViewfinder } from './tape/BrowserViewfinder';

async function loadVideoEditor(): Promise<VideoEditor> {
  return (await import('./tape/browserVideoEditor')).browserVideoEditor;
}

export function createTapeDevices(): TapeDevices {
  return {
    videoCamera: browserVideoCamera,
    Viewfinder: BrowserViewfinder,
    videoEditor: {
      findDurationMs: async uri =>
        (await loadVideoEditor()).findDurationMs(uri),
      createThumbnails: async (uri, timesMs) =>
        (await loadVideoEditor()).createThumbnails(uri, timesMs),
      render: async (clips, options) =>
        (await loadVideoEditor()).render(clips, options),
    },
  };
}
