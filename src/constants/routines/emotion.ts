import type { Routine } from '../../types/training';

export const EMOTION_ROUTINES: Routine[] = [
  {
    id: 'one-line-four-actions',
    category: 'emotion',
    title: 'One line, four actions',
    purpose: 'Play what you do to someone, and let the feeling follow.',
    steps: [
      {
        seconds: 40,
        text: 'Invent a person in front of you. Say “You are early” to welcome them.',
      },
      { seconds: 35, text: 'Say it to accuse them. Watch how they take it.' },
      { seconds: 35, text: 'Say it to tease them.' },
      {
        seconds: 40,
        text: 'Say it to keep them from looking in the next room.',
      },
      {
        seconds: 30,
        text: 'Shake out your hands and let the person go. Which version surprised you?',
      },
    ],
  },
  {
    id: 'the-envelope',
    category: 'emotion',
    title: 'The envelope',
    purpose: 'Let news arrive as if for the first time.',
    steps: [
      {
        seconds: 40,
        text: 'Pick up any piece of paper. Invent a character who has waited a month for this letter, and decide why.',
      },
      {
        seconds: 30,
        text: 'Hold it unopened. Find the moment when they can wait no longer.',
      },
      { seconds: 40, text: 'Read it word by word. The answer is yes.' },
      {
        seconds: 45,
        text: 'Begin again, expecting that yes. This time the answer is not yet.',
      },
      {
        seconds: 25,
        text: 'Put the paper down. Say your own name and where you are.',
      },
    ],
  },
  {
    id: 'turn-the-dial',
    category: 'emotion',
    title: 'Turn the dial',
    purpose: 'Choose the size of a feeling, and come back from it.',
    steps: [
      {
        seconds: 35,
        text: 'Your character’s train is late. Wait for it with an impatience of two out of ten.',
      },
      {
        seconds: 40,
        text: 'They have an interview at the other end. Go to five, and notice your breath.',
      },
      {
        seconds: 35,
        text: 'The board adds twenty minutes. Go to seven, without raising your voice.',
      },
      {
        seconds: 40,
        text: 'The interviewer appears on the same platform. Keep seven inside, and show two.',
      },
      {
        seconds: 30,
        text: 'Count slowly down to zero, and leave the station behind.',
      },
    ],
  },
  {
    id: 'keep-the-lid-on',
    category: 'emotion',
    title: 'Keep the lid on',
    purpose: 'Play subtext by hiding something well.',
    steps: [
      {
        seconds: 35,
        text: 'Invent wonderful news that your character has promised not to tell.',
      },
      {
        seconds: 55,
        text: 'Explain aloud to their best friend how to make tea. Try truly to give nothing away.',
      },
      {
        seconds: 60,
        text: 'Change the secret: they have broken the friend’s favourite cup. Explain the tea again.',
      },
      {
        seconds: 30,
        text: 'Drop both secrets and stretch. Where did each one leak out?',
      },
    ],
  },
  {
    id: 'borrowed-object',
    category: 'emotion',
    title: 'Borrowed object',
    purpose: 'Give a prop a past that changes how you touch it.',
    steps: [
      {
        seconds: 30,
        text: 'Pick up something small and unbreakable. Study its weight and its marks.',
      },
      {
        seconds: 45,
        text: 'It is the first thing your character bought with their own wages. Handle it that way.',
      },
      {
        seconds: 40,
        text: 'Now they took it without asking, and the owner is on the stairs.',
      },
      {
        seconds: 40,
        text: 'Now it is a parting gift that they are about to give. Offer it.',
      },
      { seconds: 25, text: 'Put it back, and say aloud what it really is.' },
    ],
  },
  {
    id: 'the-moment-before',
    category: 'emotion',
    title: 'The moment before',
    purpose: 'Start a scene already in the middle of a life.',
    steps: [
      {
        seconds: 45,
        text: 'Your character has been laughing in the corridor. Imagine the joke, then enter and say “Sorry, go on”.',
      },
      {
        seconds: 45,
        text: 'This time they overheard their own name through the door. Enter with the same words.',
      },
      {
        seconds: 60,
        text: 'Take a scene of your own. Live the ten seconds before it, then say your first line.',
      },
      { seconds: 30, text: 'Go out once more, and come back in as yourself.' },
    ],
  },
];
