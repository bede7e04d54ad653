import { createRecognizer } from '../../src/device/speech/createRecognizer';
import type { SpeechDevices } from '../../src/device/speechDevices';
import { systemClock } from '../../src/device/systemClock';
import { browserAudioMode } from './speech/browserAudioMode';
import { browserClipPlayer } from './speech/browserClipPlayer';
import { browserRecognition } from './speech/browserRecognition';
import { createBrowserSpeaker } from './speech/browserSpeaker';
import { installSpeechProbe } from './speech/speechProbe';

export function createSpeechDevices(): SpeechDevices {
  const devices: SpeechDevices = {
    audioMode: browserAudioMode,
    speaker: createBrowserSpeaker(),
    clipPlayer: browserClipPlayer,
    recognizer: createRecognizer(browserRecognition, systemClock),
  };
  return window.speechProbeOptions
    ? installSpeechProbe(devices, window.speechProbeOptions)
    : devices;
}
