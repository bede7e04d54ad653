import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { createAudioMode } from '../../src/device/native/createAudioMode';
import { createClipPlayer } from '../../src/device/native/createClipPlayer';
import { createSpeaker } from '../../src/device/native/createSpeaker';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 12,
  VoiceQuality: { Enhanced: 'Enhanced' },
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () =>
    [
      ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
      ['de-de-x-deb-local', 'de-DE'],
      ['en-us-x-iob-network', 'en-US'],
      ['en-us-x-sfg-local', 'en-US'],
    ].map(([name, language]) => ({ identifier: name, name, language })),
}));

const OPTIONS = { rate: 1.2, volume: 0.5 };
const flushPromises = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => jest.clearAllMocks());

test('the audio mode is the union of the usages still held', async () => {
  const audioMode = createAudioMode();
  const releaseRecording = audioMode.acquire('recording');
  audioMode.acquire('background');
  releaseRecording();
  await audioMode.waitUntilApplied();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      allowsRecording: false,
      shouldPlayInBackground: true,
    }),
  );
});

describe('the speaker', () => {
  const speakText = (text: string) =>
    createSpeaker(createAudioMode()).speak(
      { text, language: 'en', voiceIndex: 0 },
      OPTIONS,
    );

  test('uses a local, ordinary voice of the language', async () => {
    speakText('Hello.');
    await flushPromises();
    expect(Speech.speak).toHaveBeenCalledWith(
      'Hello.',
      expect.objectContaining({ ...OPTIONS, voice: 'en-us-x-sfg-local' }),
    );
  });

  test('finishes a long text only after its last chunk', async () => {
    const onResult = jest.fn();
    speakText('First one. Second one.').result.then(onResult);
    await flushPromises();
    const [[, firstChunk], [, lastChunk]] = jest.mocked(Speech.speak).mock
      .calls;
    firstChunk.onDone();
    await flushPromises();
    expect(onResult).not.toHaveBeenCalled();
    lastChunk.onDone();
    await flushPromises();
    expect(onResult).toHaveBeenCalledWith('finished');
  });

  test('stays silent when stopped while its voices load', async () => {
    speakText('Hello.').stop();
    await flushPromises();
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

describe('a clip', () => {
  async function playClip(endMs?: number) {
    const listeners = new Set<(status: object) => void>();
    const player = {
      isLoaded: true,
      duration: 3,
      play: jest.fn(),
      pause: jest.fn(),
      seekTo: jest.fn(),
      setPlaybackRate: jest.fn(),
      addListener(_: string, listener: (status: object) => void) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
    const emitStatus = (status: object) =>
      listeners.forEach(listener => listener({ duration: 3, ...status }));
    jest.mocked(createAudioPlayer).mockReturnValue(player);
    const clip = await createClipPlayer(createAudioMode()).load({
      uri: 'file:///cue.m4a',
      startMs: 500,
      endMs,
    });
    const { result } = clip.play(OPTIONS);
    await flushPromises();
    emitStatus({ playing: true, currentTime: 0.6 });
    return { clip, player, result, emitStatus };
  }

  test('plays between its offsets', async () => {
    const { clip, player, result, emitStatus } = await playClip(2000);
    emitStatus({ playing: true, currentTime: 2.01 });
    expect(await result).toBe('finished');
    expect(clip.durationMs).toBe(1500);
    expect(player.seekTo).toHaveBeenCalledWith(0.5, 0, 0);
    expect(player.pause).toHaveBeenCalled();
  });

  test.each([
    ['interrupted', { timeControlStatus: 'paused', currentTime: 1 }],
    ['finished', { timeControlStatus: 'paused', currentTime: 3 }],
    ['finished', { didJustFinish: true }],
    ['failed', { error: 'Decoder error' }],
  ])('is %s after the status %j', async (expected, status) => {
    const { result, emitStatus } = await playClip();
    emitStatus(status);
    expect(await result).toBe(expected);
  });
});
