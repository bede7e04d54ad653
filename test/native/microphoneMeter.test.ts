import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { microphoneMeter } from '../../src/device/native/microphoneMeter';

jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioStream: jest.fn(() => ({
      addListener: () => ({ remove() {} }),
      start() {},
      stop() {},
      release() {},
    })),
  },
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { setCategoryIOS: jest.fn() },
}));

const setCategory = jest.mocked(ExpoSpeechRecognitionModule.setCategoryIOS);

test('stopping the meter takes iOS out of measurement mode', async () => {
  const stopMeter = await microphoneMeter.start(jest.fn());
  stopMeter();
  expect(setCategory).toHaveBeenLastCalledWith(
    expect.objectContaining({ mode: 'default' }),
  );
});

test('the meter stops while a phone call holds the audio session', async () => {
  const stopMeter = await microphoneMeter.start(jest.fn());
  setCategory.mockImplementationOnce(() => {
    throw new Error('insufficient priority');
  });
  expect(stopMeter).not.toThrow();
});
