import type { SetCategoryOptions } from 'expo-speech-recognition';

/** iOS's audio session while a microphone is open. The libraries' own mode, `measurement`, lowers the playback volume. */
export const RECORDING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};
