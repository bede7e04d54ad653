import {
  ExpoSpeechRecognitionModule as Recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import memoize from 'lodash/memoize';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../../types/clock';
import {
  createMetering,
  type RecognitionBackend,
  type SessionEndReason,
  type SessionListener,
} from '../speech/createRecognizer';
import type { AudioMode, RecognitionOptions } from '../speechDevices';
import { microphoneMeter } from './microphoneMeter';
import {
  findRecognitionSupport,
  requestRecognitionPermission,
} from './recognitionSupport';
import { RECORDING_CATEGORY } from './recordingCategory';

const ANDROID_13_API_LEVEL = 33;
/** Apple's limit for contextualStrings. */
const MAX_HINT_COUNT = 100;
const LEVEL_INTERVAL_MS = 50;
const ABORT_TIMEOUT_MS = 1000;

const END_REASONS: Partial<
  Record<ExpoSpeechRecognitionErrorCode, SessionEndReason>
> = {
  'no-speech': 'completed',
  'speech-timeout': 'completed',
  interrupted: 'interrupted',
};

/** iOS scales -60 to 0 dBFS onto -2 to 10, the range of Android's uncalibrated level. */
function convertVolumeToDb(volume: number): number {
  return 5 * (volume - 10);
}

function buildNativeOptions(
  { engine, hints }: RecognitionOptions,
  locale: string,
): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    requiresOnDeviceRecognition: engine === 'onDevice',
    contextualStrings: hints.slice(0, MAX_HINT_COUNT),
    volumeChangeEventOptions: {
      enabled: true,
      intervalMillis: LEVEL_INTERVAL_MS,
    },
    // The library resolves extras by reflection, which throws for one that the system lacks.
    androidIntentOptions:
      Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL
        ? { EXTRA_MASK_OFFENSIVE_WORDS: false }
        : undefined,
    iosTaskHint: 'dictation',
    iosCategory: RECORDING_CATEGORY,
  };
}

function subscribeToSession(listener: SessionListener): Unsubscribe {
  let endReason: SessionEndReason = 'completed';
  const subscriptions = [
    Recognition.addListener('result', ({ results, isFinal }) =>
      listener.onResult(results[0]?.transcript ?? '', isFinal),
    ),
    Recognition.addListener('volumechange', ({ value }) =>
      listener.onLevel(convertVolumeToDb(value)),
    ),
    Recognition.addListener('error', ({ error }) => {
      endReason = END_REASONS[error] ?? 'failed';
    }),
    Recognition.addListener('end', () => listener.onEnd(endReason)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Resolves after the session's last event. */
function abortSession(): Promise<void> {
  return new Promise(resolve => {
    const finishAbort = (): void => {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    };
    const timer = setTimeout(finishAbort, ABORT_TIMEOUT_MS);
    const subscription = Recognition.addListener('end', finishAbort);
    Recognition.abort();
  });
}

export function createRecognitionBackend(
  audioMode: AudioMode,
): RecognitionBackend {
  const getSupport = memoize(findRecognitionSupport);
  // Events carry no session id, so a session starts only after the previous one has ended.
  let lastAbort = Promise.resolve();
  return {
    async findEngine(language) {
      // A language can be installed while the app runs.
      getSupport.cache.delete(language);
      return (await getSupport(language)).engine;
    },
    requestPermission: requestRecognitionPermission,
    startMetering: createMetering(microphoneMeter, audioMode),
    startSession(options, listener) {
      let status: 'pending' | 'running' | 'ended' = 'pending';
      let unsubscribe: Unsubscribe | undefined;
      const endSession = (reason: SessionEndReason): void => {
        if (status !== 'ended') {
          status = 'ended';
          listener.onEnd(reason);
        }
      };
      Promise.all([
        getSupport(options.language),
        audioMode.waitUntilApplied(),
        lastAbort,
      ])
        .then(([{ locale }]) => {
          if (status === 'pending') {
            status = 'running';
            unsubscribe = subscribeToSession({
              ...listener,
              onEnd: endSession,
            });
            Recognition.start(buildNativeOptions(options, locale));
          }
        })
        .catch(() => endSession('failed'));
      return () => {
        unsubscribe?.();
        if (status === 'running') {
          lastAbort = abortSession();
        }
        status = 'ended';
      };
    },
  };
}
