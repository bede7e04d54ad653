import type { Devices } from '../Devices';
import { createBillingDevices } from './createBillingDevices';
import { createCallDevices } from './createCallDevices';
import { createCoreDevices } from './createCoreDevices';
import { createFeedDevices } from './createFeedDevices';
import { createImportDevices } from './createImportDevices';
import { createListenDevices } from './createListenDevices';
import { createMediaDevices } from './createMediaDevices';
import { createRecordingDevices } from './createRecordingDevices';
import { createSpeechDevices } from './createSpeechDevices';
import { createTapeDevices } from './createTapeDevices';
import { createTroupeDevices } from './createTroupeDevices';

export function createNativeDevices(): Devices {
  return {
    ...createCoreDevices(),
    ...createImportDevices(),
    ...createSpeechDevices(),
    ...createMediaDevices(),
    ...createRecordingDevices(),
    ...createListenDevices(),
    ...createBillingDevices(),
    ...createTapeDevices(),
    ...createTroupeDevices(),
    ...createCallDevices(),
    ...createFeedDevices(),
  };
}
