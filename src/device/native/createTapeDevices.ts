import type { TapeDevices } from '../tapeDevices';
import { createVideoEditor } from './createVideoEditor';
import { videoCamera } from './videoCamera';
import { Viewfinder } from './Viewfinder';

export function createTapeDevices(): TapeDevices {
  return { videoCamera, Viewfinder, videoEditor: createVideoEditor() };
}
