import type { FeatureForms, WordFeature } from '../types';

// A word may be negated, quoted or ironic, so a form claims only that it is said.
export const ENGLISH_WORD_FORMS: FeatureForms<WordFeature> = {
  evasion: {
    subtext:
      '{cueSpeaker} asked “{cue}”, and “{sentence}” commits you to very little. Do you know more than you say?',
    stakes:
      '{cueSpeaker} asked “{cue}”, and you begin with “{sentence}”. What would a definite answer cost you?',
  },
  denial: {
    want: 'Your first move is a no: “{sentence}”. What do you want {partner} to think instead?',
    stakes:
      'After “{cue}”, you begin with a no. What would follow if you said yes?',
  },
  agreement: {
    subtext:
      '“{sentence}” begins by going along with {partner}. How much of you really does?',
    want: 'You meet “{cue}” with a yes. What do you hope that buys you?',
  },
  objection: {
    obstacle:
      '{cueSpeaker} said “{cue}”, and you come back with “{sentence}”. What exactly can you not let pass?',
  },
  refusal: {
    stakes:
      'You draw a line with “{sentence}”. What are you protecting, and what might it cost you?',
    obstacle:
      'You say “{sentence}”. What could {partner} do that would make you give way?',
  },
  command: {
    want: '“{sentence}” tells someone what to do. If you get your way, what does that give you?',
    obstacle:
      'You say “{sentence}”. What right do you have to be obeyed, and why might {partner} resist?',
    stakes: 'You say “{sentence}”. Where does it leave you if you are ignored?',
  },
  plea: {
    subtext:
      '“{sentence}” is put as a request. Are you begging, being polite, or giving an order?',
    stakes:
      'You make a request: “{sentence}”. What will you do if it is refused?',
  },
  apology: {
    want: 'You say “{sentence}”. Do you want to be forgiven, or only to move on?',
    subtext: 'You say “{sentence}”. What, if anything, do you really regret?',
  },
  thanks: {
    subtext:
      'You say “{sentence}”. How much is gratitude, and how much is manners?',
  },
  assurance: {
    obstacle:
      'You insist: “{sentence}”. What makes you think you might not be believed?',
  },
  desire: {
    want: 'You say it outright: “{sentence}”. Is that the real want, or the one you can admit to?',
  },
  love: {
    emotion:
      'You use the word “{word}”. Does it come easily to you, and whose face goes with it?',
    stakes:
      'You say “{word}” in front of {partner}. What does that word expose you to?',
  },
  marriage: {
    stakes:
      'With “{word}”, marriage is in the conversation. What do you stand to gain or lose by it?',
    subtext:
      'You say “{word}”. What do you privately think of marriage, and how much of that shows?',
  },
  death: {
    stakes:
      'You use the word “{word}”. How literally do you mean it, and how near has death come to you?',
    emotion:
      'What do you picture when you say “{word}”? Do you stay with it, or hurry past?',
  },
  money: {
    stakes:
      'You mention “{word}”. What does that stand for in your life: safety, freedom or power?',
    subtext:
      'You say “{word}”. How comfortable are you talking about such things with {partner}?',
  },
  secrecy: {
    subtext:
      'You use the word “{word}”. How honest are you being yourself at this moment?',
    stakes:
      'You say “{word}”. What do you know that would do harm if it came out?',
  },
  reputation: {
    stakes:
      'You use the word “{word}”. Whose good opinion could you not bear to lose?',
    obstacle:
      'You say “{word}”. What would you do here if nobody were going to judge you?',
  },
  feeling: {
    emotion:
      'You name a feeling: “{word}”. Is it yours at this moment, or is something else going on underneath?',
  },
  harshWord: {
    emotion:
      '“{word}” is a hard word. Does it slip out, or do you choose it and enjoy it?',
    want: 'You could have found a gentler word than “{word}”. What do you want it to do to {partner}?',
  },
  obligation: {
    stakes:
      'You say “{word}”, as if there were no choice. What happens otherwise?',
    obstacle:
      'You say “{word}”. Whose rule is that, and what is pulling the other way?',
  },
  absolute: {
    subtext:
      'You reach for a word as big as “{word}”. What exception would you rather not think about?',
    obstacle:
      'You go as far as “{word}”. What doubt, yours or someone else’s, calls for so big a word?',
  },
  hedge: {
    subtext:
      'You leave yourself room with “{word}”. Are you unsure, or surer than you care to show?',
    obstacle:
      'Try the line without “{word}”. What keeps you from being that direct?',
  },
  turn: {
    want: 'The line turns at “{after}”. Which side of that turn is the thing you came to say?',
    obstacle:
      'You change course at “{after}”. What do you notice, or remember, that makes you turn?',
    emotion: 'There is a turn at “{after}”. What changes in you there?',
  },
  vocative: {
    want: 'You address your listener as “{word}”. Is that to draw closer, or to set the distance between you?',
    emotion: 'Say “{word}” on its own. What history between you does it carry?',
  },
  repetition: {
    obstacle: 'You say “{word}” more than once. Why is once not enough?',
    emotion:
      'The word “{word}” comes {count} times. How is the last different from the first?',
    subtext:
      'You come back to the word “{word}”. Does it mean the same thing each time?',
  },
  echo: {
    subtext:
      '{cueSpeaker} said “{word}”, and you use the same word. Are you sharing it, questioning it or throwing it back?',
    momentBefore:
      'You pick up the word “{word}” from {cueSpeaker}. What did it do to you when you heard it?',
  },
};
