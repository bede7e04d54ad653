import type { RecordingDevices } from '../../src/device/recordingDevices';
import { browserRecorder } from './media/browserRecorder';
import { openMeteredMicrophone } from './media/openMeteredMicrophone';

export function createRecordingDevices(): RecordingDevices {
  return {
    microphoneMeter: {
      start: async onLevel => (await openMeteredMicrophone(onLevel)).close,
    },
    recorder: browserRecorder,
  };
}
