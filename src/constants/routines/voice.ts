import type { Routine } from '../../types/training';

export const VOICE_ROUTINES: Routine[] = [
  {
    id: 'first-sounds',
    category: 'voice',
    title: 'First sounds',
    purpose: 'Wake a cold voice without pushing it.',
    steps: [
      {
        seconds: 30,
        text: 'Yawn twice, and let each yawn fall away into a sigh.',
      },
      {
        seconds: 40,
        text: 'Hum one easy note until your lips tingle. Breathe whenever you need to.',
      },
      {
        seconds: 40,
        text: 'Keep humming and chew slowly, as if the sound were toffee.',
      },
      {
        seconds: 40,
        text: 'Open the hum into mah, may, mee, moh, moo. Keep the buzz at the front.',
      },
      {
        seconds: 30,
        text: 'Say what you will do today, in that same easy voice.',
      },
    ],
  },
  {
    id: 'breath-for-the-thought',
    category: 'voice',
    title: 'Breath for the thought',
    purpose: 'Reach the end of a long line with air to spare.',
    steps: [
      {
        seconds: 40,
        text: 'Rest your hands on your lower ribs. Breathe normally and feel them widen.',
      },
      {
        seconds: 45,
        text: 'Breathe out on a steady hiss. Stop before you run out, let the breath return, and repeat.',
      },
      {
        seconds: 50,
        text: 'Count aloud to four on one breath, then to six, then eight. Go only as far as stays easy.',
      },
      {
        seconds: 45,
        text: 'Speak a long sentence on one breath, and give its last word as much life as its first.',
      },
    ],
  },
  {
    id: 'crisp-consonants',
    category: 'voice',
    title: 'Crisp consonants',
    purpose: 'Be understood at speed, and at low volume.',
    steps: [
      {
        seconds: 30,
        text: 'With your lips closed, run your tongue around your teeth, one way and then the other.',
      },
      {
        seconds: 35,
        text: 'Repeat pah, tah, kah, then bah, dah, gah. Start slowly and keep your jaw loose.',
      },
      {
        seconds: 40,
        text: 'Say this three times, a little faster each time: the prompter packed the props in a black plastic crate.',
      },
      {
        seconds: 35,
        text: 'Mouth a line with no sound, clearly enough to be read through a window.',
      },
      {
        seconds: 40,
        text: 'Now say that line quietly. Finish every word, and add no volume.',
      },
    ],
  },
  {
    id: 'slides-and-sirens',
    category: 'voice',
    title: 'Slides and sirens',
    purpose: 'Use more notes than the three you talk on.',
    steps: [
      {
        seconds: 35,
        text: 'Blow through loose lips until they flutter, then add a note. A soft buzz works too.',
      },
      {
        seconds: 45,
        text: 'Slide that note up a little and down a little. Widen the slide while it stays comfortable.',
      },
      {
        seconds: 45,
        text: 'Hold the last sound of the word sing, and glide it quietly up and down like a distant siren.',
      },
      {
        seconds: 55,
        text: 'Say “I thought you had gone”, starting low, then in the middle, then high. Hear how the meaning moves.',
      },
    ],
  },
  {
    id: 'three-distances',
    category: 'voice',
    title: 'Three distances',
    purpose: 'Size your voice for a close-up, a room or a stage.',
    steps: [
      {
        seconds: 30,
        text: 'Hum gently with a hand on your chest, and choose one short line.',
      },
      {
        seconds: 35,
        text: 'Say it to someone at your shoulder. Keep it voiced, not whispered.',
      },
      {
        seconds: 35,
        text: 'Say it to someone across a table, and check that it reached them.',
      },
      {
        seconds: 45,
        text: 'Send it to the far wall. Use more breath and longer vowels, and do not shout.',
      },
      {
        seconds: 35,
        text: 'Return to the person at your shoulder, and keep the need you had at the wall.',
      },
    ],
  },
  {
    id: 'free-the-jaw',
    category: 'voice',
    title: 'Free the jaw',
    purpose: 'Make room for the sound when nerves clamp it.',
    steps: [
      {
        seconds: 30,
        text: 'Let your teeth part, and rub small circles into the muscles of your cheeks.',
      },
      {
        seconds: 30,
        text: 'Rest a finger on your chin. Say lah, lah, lah, moving only your tongue.',
      },
      {
        seconds: 30,
        text: 'Begin a yawn with your lips closed, and hum downwards through the space it makes.',
      },
      {
        seconds: 30,
        text: 'Say a line on its vowels alone. Then put the consonants back, and keep the space.',
      },
    ],
  },
];
