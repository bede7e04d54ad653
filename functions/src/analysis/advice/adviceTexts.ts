/** In order of priority. `title` is for one line, and `pluralTitle` for several. */
export const ADVICE_TEXTS = {
  'similar-cues': {
    title: 'Two similar cues got crossed',
    pluralTitle: 'Similar cues get crossed',
    template:
      'After “{cue}” you need “{line}”, but you gave “{otherLine}”, which follows “{otherCue}”. Find what sets the two moments apart, and drill them together.',
  },
  'swapped-line': {
    title: 'You jumped to another line',
    pluralTitle: 'You jump to other lines',
    template:
      'You gave “{otherLine}” in place of “{line}”. Drill the two together, and tie each to what prompts it.',
  },
  recurring: {
    title: 'One line keeps slipping',
    pluralTitle: 'Some lines keep slipping',
    template:
      '“{line}” caught you out in an earlier test too. Work out why one thought leads to the next, then drill it today and again tomorrow.',
  },
  'dropped-ending': {
    title: 'You dropped the end of a line',
    pluralTitle: 'You drop the ends of lines',
    template:
      'In “{line}” you stopped before “{expected}”. Learn it from its last phrase backwards: those words may be someone’s cue.',
  },
  'no-answer': {
    title: 'You dried on a line',
    pluralTitle: 'Some lines didn’t come',
    template:
      '“{line}” didn’t come. Say what leads into it and your first words as one sentence, until one calls up the other.',
  },
  'different-line': {
    title: 'One line isn’t there yet',
    pluralTitle: 'Some lines aren’t there yet',
    template:
      'You gave “{answer}” for “{line}”. Read it aloud three times, then hide a few more words on each pass.',
  },
  paraphrase: {
    title: 'You put a line in your own words',
    pluralTitle: 'You put lines in your own words',
    template:
      'In “{line}” you gave “{actual}” for “{expected}”. Ask why your character puts it exactly that way.',
  },
  'dropped-opening': {
    title: 'You missed the start of a line',
    pluralTitle: 'You miss the starts of lines',
    template:
      'You began “{line}” without “{expected}”. Breathe in during your cue, and drill the way in.',
  },
  'dropped-words': {
    title: 'You skipped part of a line',
    pluralTitle: 'You skip words inside lines',
    template:
      'In “{line}” you left out “{expected}”. Say it slowly once, leaning on what went missing.',
  },
  'word-order': {
    title: 'Right words, wrong order',
    pluralTitle: 'Right words, wrong order',
    template:
      'You have every word of “{line}”, but not in order. Speak it while you walk, one phrase to a step.',
  },
  'added-words': {
    title: 'You added to a line',
    pluralTitle: 'You add words of your own',
    template: 'You added “{actual}” to “{line}”. Take a breath there instead.',
  },
};

export type MistakeKind = keyof typeof ADVICE_TEXTS;
