import type { Devices } from '../Devices';
import { createCoreDevices } from './createCoreDevices';
import { createImportDevices } from './createImportDevices';
import { createSpeechDevices } from './createSpeechDevices';

export function createNativeDevices(): Devices {
  return {
    ...createCoreDevices(),
    ...createImportDevices(),
    ...createSpeechDevices(),
  };
}
