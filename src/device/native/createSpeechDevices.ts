import type { SpeechDevices } from '../speechDevices';

export function createSpeechDevices(): SpeechDevices {
  return {};
}
