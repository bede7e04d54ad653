import type { Routine } from '../../types/training';

export const FOCUS_ROUTINES: Routine[] = [
  {
    id: 'in-the-waiting-room',
    category: 'focus',
    title: 'In the waiting room',
    purpose: 'Steady yourself before an audition, without anyone noticing.',
    steps: [
      {
        seconds: 25,
        text: 'Feel the floor under your feet and the chair taking your weight.',
      },
      {
        seconds: 45,
        text: 'Breathe in easily, and let each breath out last a little longer than the breath in.',
      },
      {
        seconds: 25,
        text: 'Find three things in the room that you had not noticed.',
      },
      {
        seconds: 25,
        text: 'Think of who your character is about to talk to, and the one thing they want.',
      },
    ],
  },
  {
    id: 'near-and-far',
    category: 'focus',
    title: 'Near and far',
    purpose: 'Listen instead of waiting for your cue.',
    steps: [
      {
        seconds: 40,
        text: 'Lower your eyes, and find the farthest sound you can hear.',
      },
      {
        seconds: 40,
        text: 'Come into the room. Pick one sound and follow every change in it.',
      },
      {
        seconds: 40,
        text: 'Come closer still, to the sound of your clothes and your breath.',
      },
      {
        seconds: 60,
        text: 'Hear all three distances together. Wait for the next new sound, without guessing what it will be.',
      },
    ],
  },
  {
    id: 'build-the-fourth-wall',
    category: 'focus',
    title: 'Build the fourth wall',
    purpose: 'Give your eyes something real to rest on.',
    steps: [
      {
        seconds: 40,
        text: 'Face a blank wall. Choose where your scene takes place, and the time of day.',
      },
      {
        seconds: 50,
        text: 'Put three things from that place on the wall: one left, one centre, one right. See their colours.',
      },
      {
        seconds: 40,
        text: 'Look away, then find each one again in exactly the same spot.',
      },
      {
        seconds: 50,
        text: 'Say a few lines. Let your eyes go to one of the three only when a thought takes them there.',
      },
    ],
  },
  {
    id: 'busy-hands',
    category: 'focus',
    title: 'Busy hands',
    purpose: 'Keep your lines when the blocking arrives.',
    steps: [
      {
        seconds: 40,
        text: 'Say a speech or a rhyme that you know well, plainly and without stopping.',
      },
      {
        seconds: 50,
        text: 'Say it again while you fold something or tidy a bag. Do the job properly.',
      },
      {
        seconds: 50,
        text: 'After each sentence, name something you can see, then carry on.',
      },
      {
        seconds: 40,
        text: 'Be still and say it once more. Give the spare attention to your listener.',
      },
    ],
  },
  {
    id: 'same-again',
    category: 'focus',
    title: 'Same again',
    purpose: 'Repeat an action exactly, take after take, and keep it fresh.',
    steps: [
      {
        seconds: 40,
        text: 'Make up three simple moves, such as lift a cup, look at the door, put the cup down.',
      },
      {
        seconds: 45,
        text: 'Repeat them exactly: the same hand, the same order, the same spot.',
      },
      {
        seconds: 45,
        text: 'Add a line, and fix the word on which each move happens.',
      },
      {
        seconds: 50,
        text: 'Keep every move on its word, and change who you expect at the door each time.',
      },
    ],
  },
  {
    id: 'dry-and-recover',
    category: 'focus',
    title: 'Dry and recover',
    purpose: 'Rehearse losing a line, so that it stops being frightening.',
    steps: [
      {
        seconds: 40,
        text: 'Start a speech that you know, and stop on purpose in the middle. Stay in character.',
      },
      {
        seconds: 35,
        text: 'Breathe out and look at your imagined partner. What do you still want from them?',
      },
      {
        seconds: 50,
        text: 'Go after it in your own words, until the written ones come back.',
      },
      {
        seconds: 55,
        text: 'Start again and stop somewhere new. Recover the same way, with no apology.',
      },
    ],
  },
];
