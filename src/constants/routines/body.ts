import type { Routine } from '../../types/training';

export const BODY_ROUTINES: Routine[] = [
  {
    id: 'joint-by-joint',
    category: 'body',
    title: 'Joint by joint',
    purpose: 'Loosen up in a space no bigger than a dressing room.',
    steps: [
      {
        seconds: 30,
        text: 'Open and close your hands, then circle your wrists and elbows.',
      },
      {
        seconds: 35,
        text: 'Roll your shoulders slowly backwards, then forwards.',
      },
      {
        seconds: 35,
        text: 'Turn your head gently to look left, then right. Keep your chin level.',
      },
      {
        seconds: 45,
        text: 'Circle your hips. Then hold something steady and circle each ankle.',
      },
      {
        seconds: 35,
        text: 'Shake out your arms lightly, then be still and notice what has changed.',
      },
    ],
  },
  {
    id: 'find-neutral',
    category: 'body',
    title: 'Find neutral',
    purpose: 'Set your own habits aside before you put on a character’s.',
    steps: [
      {
        seconds: 35,
        text: 'Stand or sit as you usually do. Notice where your weight goes, and change nothing.',
      },
      {
        seconds: 45,
        text: 'Sway a little forwards and back, then side to side. Make it smaller until you reach the middle.',
      },
      {
        seconds: 45,
        text: 'Unlock your knees, let your arms hang, and let the back of your neck grow long.',
      },
      {
        seconds: 55,
        text: 'Cross the room and come back. Use only the effort it takes, and tell no story.',
      },
    ],
  },
  {
    id: 'what-leads',
    category: 'body',
    title: 'What leads?',
    purpose: 'Find a character in the way they move.',
    steps: [
      {
        seconds: 40,
        text: 'Move around the room with your forehead arriving first. Who moves like this?',
      },
      {
        seconds: 40,
        text: 'Now let your chest lead. Notice your pace, and where your eyes go.',
      },
      {
        seconds: 40,
        text: 'Now let your belly lead. Greet someone as this person.',
      },
      {
        seconds: 60,
        text: 'Pick the one nearest your role. Shrink it until only you would know, then say a line.',
      },
    ],
  },
  {
    id: 'hold-and-release',
    category: 'body',
    title: 'Hold and release',
    purpose: 'Find the tension that nerves hide, and let it go.',
    steps: [
      {
        seconds: 35,
        text: 'Sit down. Make soft fists for a count of five, then let go. Keep breathing, and repeat.',
      },
      {
        seconds: 35,
        text: 'Lift your shoulders for five, then let them sink.',
      },
      {
        seconds: 35,
        text: 'Scrunch your face small, open it wide, then let it rest.',
      },
      {
        seconds: 35,
        text: 'Press your feet into the floor for five, then release.',
      },
      {
        seconds: 40,
        text: 'Say a line, and notice which of those places tightens first. Soften it and say the line again.',
      },
    ],
  },
  {
    id: 'take-the-room',
    category: 'body',
    title: 'Take the room',
    purpose: 'Show status before you say a word.',
    steps: [
      {
        seconds: 45,
        text: 'Come in and settle as if you own the place. Keep your head still and take your time.',
      },
      {
        seconds: 45,
        text: 'Come in again as if you might be asked to leave. Take up as little room as you can.',
      },
      {
        seconds: 45,
        text: 'Come in as the second person pretending to be the first.',
      },
      {
        seconds: 45,
        text: 'Start as the owner. Halfway in, realise that it is the wrong room.',
      },
    ],
  },
  {
    id: 'still-for-the-lens',
    category: 'body',
    title: 'Still for the lens',
    purpose: 'Stay alive in a close-up without drifting out of it.',
    steps: [
      {
        seconds: 45,
        text: 'Tell the story of your last journey aloud, with all the gestures you like.',
      },
      {
        seconds: 45,
        text: 'Tell it again to one spot at eye level, with half the movement.',
      },
      {
        seconds: 50,
        text: 'Tell it with resting hands and a quiet head. Allow yourself one gesture, and choose its moment.',
      },
      {
        seconds: 40,
        text: 'Now only think it, to the same spot. Blink and breathe as usual.',
      },
    ],
  },
];
