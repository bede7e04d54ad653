import type { BillingDevices } from './billingDevices';
import type { CallDevices } from './callDevices';
import type { CoreDevices } from './coreDevices';
import type { FeedDevices } from './feedDevices';
import type { ImportDevices } from './importDevices';
import type { ListenDevices } from './listenDevices';
import type { MediaDevices } from './mediaDevices';
import type { RecordingDevices } from './recordingDevices';
import type { SpeechDevices } from './speechDevices';
import type { TapeDevices } from './tapeDevices';
import type { TroupeDevices } from './troupeDevices';

/** Everything that an entry point supplies for the hardware and the platform. */
export type Devices = CoreDevices &
  ImportDevices &
  SpeechDevices &
  MediaDevices &
  RecordingDevices &
  ListenDevices &
  BillingDevices &
  TapeDevices &
  TroupeDevices &
  CallDevices &
  FeedDevices;
