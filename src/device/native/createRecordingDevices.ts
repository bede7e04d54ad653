import type { RecordingDevices } from '../recordingDevices';

export function createRecordingDevices(): RecordingDevices {
  return {};
}
