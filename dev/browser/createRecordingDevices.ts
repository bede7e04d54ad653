import type { RecordingDevices } from '../../src/device/recordingDevices';

export function createRecordingDevices(): RecordingDevices {
  return {};
}
