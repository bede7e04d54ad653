import { ExpoSpeechRecognitionModule as Recognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { createAudioMode } from '../../src/device/native/createAudioMode';
import { createRecognitionBackend } from '../../src/device/native/createRecognitionBackend';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech-recognition', () => {
  const emitter = new (require('node:events'))();
  return {
    ExpoSpeechRecognitionModule: {
      start: jest.fn(),
      abort: jest.fn(),
      supportsOnDeviceRecognition: () => true,
      isRecognitionAvailable: () => true,
      getSupportedLocales: async () => ({
        locales: ['de-DE', 'en-AU', 'en-GB', 'fr-FR'],
        installedLocales: ['en-AU', 'en-GB', 'fr-FR'],
      }),
      emit: (name, event) => emitter.emit(name, event),
      removeAllListeners: () => emitter.removeAllListeners(),
      addListener(name, listener) {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
    },
  };
});

const OPTIONS = { engine: 'onDevice', language: 'en', hints: [] } as const;
const flushPromises = () => new Promise(resolve => setTimeout(resolve));
const createBackend = () => createRecognitionBackend(createAudioMode());
const createListener = () => ({
  onResult: jest.fn(),
  onLevel: jest.fn(),
  onEnd: jest.fn(),
});

async function startSession(backend = createBackend()) {
  const listener = createListener();
  const stopSession = backend.startSession(OPTIONS, listener);
  await flushPromises();
  return { listener, stopSession };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  Recognition.removeAllListeners();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'en-GB' });
});

test.each([
  ['ios', 'en', 'onDevice'],
  ['ios', 'fr', 'online'],
  ['ios', 'cy', 'levels'],
  ['android', 'fr', 'onDevice'],
  ['android', 'de', 'online'],
])('on an English %s phone, %s uses %s', async (os, language, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(await createBackend().findEngine(language)).toBe(expected);
});

test("starts on the device, in the phone's own region", async () => {
  await startSession();
  expect(Recognition.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'en-GB',
      requiresOnDeviceRecognition: true,
    }),
  );
});

test('converts the volume to dBFS', async () => {
  const { listener } = await startSession();
  Recognition.emit('volumechange', { value: -2 });
  Recognition.emit('volumechange', { value: 10 });
  expect(listener.onLevel.mock.calls).toEqual([[-60], [0]]);
});

test.each([
  ['no-speech', 'completed'],
  ['interrupted', 'interrupted'],
  ['network', 'failed'],
])('the error %s ends the session as %s', async (error, expected) => {
  const { listener } = await startSession();
  Recognition.emit('error', { error });
  Recognition.emit('end', null);
  expect(listener.onEnd).toHaveBeenCalledWith(expected);
});

test("an aborted session's late events never reach the next session", async () => {
  const backend = createBackend();
  (await startSession(backend)).stopSession();
  const { listener } = await startSession(backend);

  Recognition.emit('result', { results: [{ transcript: 'late' }] });
  Recognition.emit('end', null);
  await flushPromises();

  expect(Recognition.start).toHaveBeenCalledTimes(2);
  expect(listener.onResult).not.toHaveBeenCalled();
  expect(listener.onEnd).not.toHaveBeenCalled();
});
