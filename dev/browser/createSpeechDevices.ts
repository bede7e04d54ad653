import noop from 'lodash/noop';
import { createRecognizer } from '../../src/device/speech/createRecognizer';
import type { AudioMode, SpeechDevices } from '../../src/device/speechDevices';
import { systemClock } from '../../src/device/systemClock';
import { browserClipPlayer } from './speech/browserClipPlayer';
import { browserRecognition } from './speech/browserRecognition';
import { createBrowserSpeaker } from './speech/browserSpeaker';
import { installSpeechProbe } from './speech/speechProbe';

/** A browser has no audio session to configure. */
const audioMode: AudioMode = {
  acquire: () => noop,
  restore: noop,
  waitUntilApplied: () => Promise.resolve(),
};

export function createSpeechDevices(): SpeechDevices {
  const devices: SpeechDevices = {
    audioMode,
    speaker: createBrowserSpeaker(),
    clipPlayer: browserClipPlayer,
    recognizer: createRecognizer(browserRecognition, systemClock),
  };
  return window.speechProbeOptions
    ? installSpeechProbe(devices, window.speechProbeOptions)
    : devices;
}
