import type { RecordingDevices } from '../recordingDevices';
import { microphoneMeter } from './microphoneMeter';
import { recorder } from './recorder';

export function createRecordingDevices(): RecordingDevices {
  return { microphoneMeter, recorder };
}
