import type { CoreDevices } from './coreDevices';
import type { ImportDevices } from './importDevices';
import type { SpeechDevices } from './speechDevices';

/** Everything that an entry point supplies for the hardware and the platform. */
export type Devices = CoreDevices & ImportDevices & SpeechDevices;
