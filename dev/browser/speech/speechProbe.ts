import { createRecognizer } from '../../../src/device/speech/createRecognizer';
import type {
  ClipSource,
  RecognitionEngine,
  SpeechDevices,
  Utterance,
} from '../../../src/device/speechDevices';
import { systemClock } from '../../../src/device/systemClock';
import { createPlayback } from '../../../src/rehearsal/createPlayback';
import type {
  Playback,
  PlaybackOptions,
  PlaybackResult,
} from '../../../src/types/speech';
import { ScriptedRecognition } from './ScriptedRecognition';

export interface SpeechProbeOptions {
  /** `microphone` keeps the browser's recognizer; an engine scripts it. */
  input: RecognitionEngine | 'microphone';
  isPermissionGranted: boolean;
  /** `instant` and `manual` are silent; `manual` lasts until `settlePlayback`. */
  playback: 'real' | 'instant' | 'manual';
}

interface PlaybackRecord
  extends PlaybackOptions, Partial<Utterance>, Partial<ClipSource> {
  kind: 'speech' | 'clip';
  durationMs?: number;
  /** The `performance.now()` of the request. */
  requestTime: number;
  result?: PlaybackResult;
}

interface SpeechProbe {
  recognition: ScriptedRecognition;
  playbacks: PlaybackRecord[];
  /** Set while a `manual` playback runs. */
  settlePlayback?(result: PlaybackResult): void;
}

declare global {
  interface Window {
    /** Set by an end-to-end test before the page loads. */
    speechProbeOptions?: SpeechProbeOptions;
    speechProbe: SpeechProbe;
  }
}

/** Wraps `devices` so that a test can script what is heard and read what was played. */
export function installSpeechProbe(
  devices: SpeechDevices,
  { input, isPermissionGranted, playback: playbackMode }: SpeechProbeOptions,
): SpeechDevices {
  const probe: SpeechProbe = {
    playbacks: [],
    recognition: new ScriptedRecognition(
      input === 'microphone' ? 'levels' : input,
      isPermissionGranted,
    ),
  };
  window.speechProbe = probe;

  const playSilently = (): Playback =>
    createPlayback(Promise.resolve(), (_, settle) => {
      if (playbackMode === 'instant') {
        // A message is a macrotask that still runs when a test freezes timers.
        const channel = new MessageChannel();
        channel.port1.onmessage = () => settle('finished');
        channel.port2.postMessage(null);
        return () => channel.port1.close();
      }
      probe.settlePlayback = settle;
      return () => delete probe.settlePlayback;
    });

  const recordPlayback = (
    fields: Omit<PlaybackRecord, 'requestTime'>,
    play: () => Playback,
  ): Playback => {
    const record = { ...fields, requestTime: performance.now() };
    const playback = playbackMode === 'real' ? play() : playSilently();
    probe.playbacks.push(record);
    void playback.result.then(result => Object.assign(record, { result }));
    return playback;
  };

  return {
    ...devices,
    recognizer:
      input === 'microphone'
        ? devices.recognizer
        : createRecognizer(probe.recognition, systemClock),
    speaker: {
      prepare(utterance) {
        if (playbackMode === 'real') {
          devices.speaker.prepare(utterance);
        }
      },
      speak: (utterance, options) =>
        recordPlayback({ kind: 'speech', ...utterance, ...options }, () =>
          devices.speaker.speak(utterance, options),
        ),
    },
    clipPlayer: {
      async load(source) {
        const clip = await devices.clipPlayer.load(source);
        const { durationMs } = clip;
        return {
          ...clip,
          play: options =>
            recordPlayback(
              { kind: 'clip', durationMs, ...source, ...options },
              () => clip.play(options),
            ),
        };
      },
    },
  };
}
