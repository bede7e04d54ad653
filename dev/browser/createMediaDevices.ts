import memoize from 'lodash/memoize';
import type { MediaDevices } from '../../src/device/mediaDevices';
import { createHostedMediaStore } from '../media/createHostedMediaStore';
import { browserShareSheet } from './media/browserShareSheet';
import { BrowserVideoPlayer } from './media/BrowserVideoPlayer';
import { createIndexedDbFileStore } from './media/createIndexedDbFileStore';
import { putFile } from './media/putFile';

export function createMediaDevices(): MediaDevices {
  return {
    openFileStore: memoize(createIndexedDbFileStore),
    openMediaStore: signUrl => createHostedMediaStore(signUrl, putFile),
    shareSheet: browserShareSheet,
    VideoPlayer: BrowserVideoPlayer,
  };
}
