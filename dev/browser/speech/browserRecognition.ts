import {
  createMetering,
  type RecognitionBackend,
  type SessionEndReason,
} from '../../../src/device/speech/createRecognizer';
import { createRecordingDevices } from '../createRecordingDevices';
import { requestMediaAccess } from '../media/mediaAccess';
import { browserAudioMode } from './browserAudioMode';

/** The part of the Web Speech API that TypeScript's DOM library omits. */
interface WebSpeechRecognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  abort(): void;
}

const { webkitSpeechRecognition: Recognition } = window as {
  webkitSpeechRecognition?: new () => WebSpeechRecognition;
};

const startMetering = createMetering(
  createRecordingDevices().microphoneMeter,
  browserAudioMode,
);

export const browserRecognition: RecognitionBackend = {
  findEngine: async () => (Recognition ? 'online' : 'levels'),
  requestPermission: () => requestMediaAccess({ audio: true }),
  startMetering,
  startSession({ language }, listener) {
    if (!Recognition) {
      throw new Error('webkitSpeechRecognition is undefined');
    }
    let endReason: SessionEndReason = 'completed';
    const recognition = new Recognition();
    recognition.lang = language;
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.onresult = ({ results }) =>
      listener.onResult(
        Array.from(results, result => result[0]?.transcript.trim()).join(' '),
        false,
      );
    recognition.onerror = ({ error }) => {
      endReason = error === 'no-speech' ? 'completed' : 'failed';
    };
    recognition.onend = () => listener.onEnd(endReason);
    recognition.start();
    const stopMetering = startMetering({
      onLevel: listener.onLevel,
      onError: () => listener.onEnd('failed'),
    });
    return () => {
      recognition.onresult = null;
      recognition.onend = null;
      recognition.abort();
      stopMetering();
    };
  },
};
