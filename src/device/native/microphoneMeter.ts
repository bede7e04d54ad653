import { AudioModule } from 'expo-audio';
import once from 'lodash/once';
import { measureInputLevel } from '../recording/inputLevel';
import type { MicrophoneMeter } from '../recordingDevices';

export const microphoneMeter: MicrophoneMeter = {
  async start(onLevel) {
    const stream = new AudioModule.AudioStream({
      sampleRate: 48000,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener('audioStreamBuffer', ({ data }) =>
      onLevel(measureInputLevel(new Float32Array(data))),
    );
    const closeStream = once(() => {
      subscription.remove();
      stream.stop();
      stream.release();
    });
    try {
      await stream.start();
    } catch (error) {
      closeStream();
      throw error;
    }
    return closeStream;
  },
};
