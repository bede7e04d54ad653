import { unlink } from '@dr.pogodin/react-native-fs';
import { AudioModule } from 'expo-audio';
import { recorder } from '../../src/device/native/recorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { audioQuality: 127 } } },
}));
jest.useFakeTimers();

let audioRecorder, listener;

beforeEach(() => {
  listener = { onLevel: jest.fn(), onInterrupted: jest.fn() };
  audioRecorder = {
    uri: 'file:///cache/a.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
    getStatus: () => ({ isRecording: true, metering: -20, durationMillis: 48 }),
  };
  AudioModule.AudioRecorder.mockImplementation(() => audioRecorder);
});

test("reports levels at the file's own time", async () => {
  const recording = await recorder.start(listener);
  jest.advanceTimersByTime(50);
  await recording.stop();
  jest.advanceTimersByTime(500);
  expect(listener.onLevel.mock.calls).toEqual([[-20, 48]]);
});

test('reports a pause by the system once', async () => {
  await recorder.start(listener);
  audioRecorder.getStatus = () => ({ isRecording: false });
  jest.advanceTimersByTime(500);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
});

test('stopping releases the recorder', async () => {
  const audio = await (await recorder.start(listener)).stop();
  expect(audio).toEqual({ uri: audioRecorder.uri, extension: 'm4a' });
  expect(audioRecorder.release).toHaveBeenCalled();
});

test('a failed start releases the recorder', async () => {
  audioRecorder.prepareToRecordAsync.mockRejectedValue(new Error('Busy'));
  await expect(recorder.start(listener)).rejects.toThrow('Busy');
  expect(audioRecorder.release).toHaveBeenCalled();
});

test('cancelling deletes the file', async () => {
  unlink.mockClear();
  await (await recorder.start(listener)).cancel();
  expect(unlink).toHaveBeenCalledWith('/cache/a.m4a');
});
