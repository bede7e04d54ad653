import type { SpeechDevices } from '../../src/device/speechDevices';

export function createSpeechDevices(): SpeechDevices {
  return {};
}
