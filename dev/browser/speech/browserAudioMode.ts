import noop from 'lodash/noop';
import type { AudioMode } from '../../../src/device/speechDevices';

/** A browser has no audio session to configure. */
export const browserAudioMode: AudioMode = {
  acquire: () => noop,
  restore: noop,
  waitUntilApplied: () => Promise.resolve(),
};
