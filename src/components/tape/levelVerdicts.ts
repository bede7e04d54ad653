export const LEVEL_VERDICTS = {
  listening: {
    title: 'Listening',
    summary: 'Sound not checked',
    advice: 'Stand on your mark and say a line as you will play it.',
    lamp: 'off',
    color: 'quiet',
  },
  good: {
    title: 'Sound good',
    summary: 'Sound good',
    advice: 'Casting will hear you clearly. Try your loudest moment too.',
    lamp: 'go',
    color: 'accent',
  },
  quiet: {
    title: 'Too quiet',
    summary: 'Too quiet',
    advice: 'Move closer, and check that nothing covers the microphone.',
    lamp: 'standby',
    color: 'warning',
  },
  clipping: {
    title: 'Too loud: the sound is clipping',
    summary: 'Too loud',
    advice: 'It will crackle. Move the phone further away.',
    lamp: 'recording',
    color: 'danger',
  },
} as const;
