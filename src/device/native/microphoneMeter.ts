import { AudioModule } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import once from 'lodash/once';
import { Platform } from 'react-native';
import { measureInputLevel } from '../recording/inputLevel';
import type { MicrophoneMeter } from '../recordingDevices';
import { RECORDING_CATEGORY } from './recordingCategory';

/** The stream leaves iOS in `measurement` mode, and setAudioModeAsync sets only the category. */
function resetSessionMode(): void {
  try {
    if (Platform.OS === 'ios') {
      ExpoSpeechRecognitionModule.setCategoryIOS(RECORDING_CATEGORY);
    }
  } catch {
    // iOS refuses during a phone call. The next recording or recognition sets the mode.
  }
}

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
      resetSessionMode();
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
