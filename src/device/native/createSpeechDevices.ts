import { createRecognizer } from '../speech/createRecognizer';
import type { SpeechDevices } from '../speechDevices';
import { systemClock } from '../systemClock';
import { createAudioMode } from './createAudioMode';
import { createClipPlayer } from './createClipPlayer';
import { createRecognitionBackend } from './createRecognitionBackend';
import { createSpeaker } from './createSpeaker';

export function createSpeechDevices(): SpeechDevices {
  const audioMode = createAudioMode();
  return {
    audioMode,
    speaker: createSpeaker(audioMode),
    clipPlayer: createClipPlayer(audioMode),
    recognizer: createRecognizer(
      createRecognitionBackend(audioMode),
      systemClock,
    ),
  };
}
