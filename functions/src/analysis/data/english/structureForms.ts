import type { FeatureForms, StructureFeature } from '../types';

// A name may be plural or of any gender, so it takes no pronoun and no present-tense verb.
export const ENGLISH_STRUCTURE_FORMS: FeatureForms<StructureFeature> = {
  aside: {
    want: '“{opening}” is not meant for the others. Who are you telling, and what do you need from that listener?',
    stakes:
      'You keep “{opening}” from the others. What would happen if you were overheard?',
  },
  voiceOver: {
    want: '“{opening}” is in voice-over. Picture one listener: who is it, and what must that person understand?',
    momentBefore:
      'We hear “{opening}” in voice-over. Where are you as you say it, and what do you know by then?',
  },
  soliloquy: {
    want: 'Nobody else speaks around “{opening}”. Who is it for: yourself, the audience, or someone who stays silent?',
    obstacle:
      'No reply comes to “{ending}”. What are you up against: that silence, or a part of yourself?',
  },
  mirror: {
    want: 'Your “{opening}” takes up the words of “{cue}”. Are you matching {cueSpeaker}, doubting, or going one better?',
    subtext:
      '{cueSpeaker} said “{cue}”, and you return “{opening}”. What do the same words mean in your mouth?',
  },
  counterQuestion: {
    want: '{cueSpeaker} asked “{cue}”, and you come back with a question of your own. Do you need the answer, or the time?',
    subtext:
      'You meet “{cue}” with another question: “{opening}”. What would a straight answer give away?',
  },
  shortAnswer: {
    want: '{cueSpeaker} asked “{cue}”, and all you say is “{opening}”. Do you want the questions to stop, or to be asked more?',
    subtext:
      '{cueSpeaker} asked “{cue}”, and got only “{opening}”. What would the long answer be?',
  },
  longAnswer: {
    want: '{cueSpeaker} asked “{cue}”, and you reply with a whole speech. What are you after that a short answer would not get you?',
    obstacle:
      'It takes you a whole speech to deal with “{cue}”. What do you see in {cueSpeaker} that keeps you talking?',
  },
  answer: {
    want: '{cueSpeaker} asked “{cue}”. What do you want your answer to settle, or to start?',
    subtext:
      '{cueSpeaker} asked “{cue}”. What do you think is really being asked, and is that the question you answer?',
    momentBefore:
      '{cueSpeaker} just asked “{cue}”. Did you see that question coming, or do you find “{opening}” on the spot?',
  },
  shortAfterLong: {
    subtext:
      '{cueSpeaker} spoke at length, and you say only “{opening}”. What happens to everything else you could have said?',
    momentBefore:
      '{cueSpeaker} spoke at length before your “{opening}”. At which word did you first want to come in, and why did you wait?',
  },
  interruption: {
    stakes:
      '{cueSpeaker} got as far as “{cue}”. What would it mean for you if that sentence were finished?',
    momentBefore:
      '{cueSpeaker} left “{cue}” unfinished. Do you cut in, or fill a silence? Which word sets you off?',
  },
  unfinished: {
    subtext:
      'Your line breaks off at “{ending}”. Finish the sentence for yourself: what were you about to say?',
    obstacle:
      'You get no further than “{ending}”. What stops you: someone else, or the thought itself?',
  },
  trailingOff: {
    subtext:
      'Your line trails off with “{ending}”. Where does the thought go once the words stop?',
  },
  pause: {
    subtext:
      'The script holds you back for a moment before “{after}”. What do you nearly say instead?',
    obstacle:
      '“{after}” does not come straight away. What do you have to get past in that silence?',
  },
  openingDirection: {
    emotion:
      'The direction reads “{direction}”. What has to be going on in you for that to ring true?',
    subtext:
      'Before “{opening}”, the script gives you “{direction}”. Does that tell the same story as the words, or a different one?',
  },
  innerDirection: {
    emotion:
      'The direction “{direction}” falls just before “{after}”. What shifts in you there?',
    want: 'After “{before}” comes the direction “{direction}”. Are you still after the same thing when you go on?',
  },
  closingDirection: {
    obstacle:
      'Your words end, and the script adds “{direction}”. Does that bring you closer to what you want, or get in the way?',
    emotion:
      '“{before}” leads into the direction “{direction}”. What are you left with as that happens?',
  },
  precedingAction: {
    momentBefore:
      'Just before you speak, the script says “{direction}”. How does that moment bring you to “{opening}”?',
  },
  questionSeries: {
    want: 'You ask {count} questions here, the last being “{sentence}”. Which one do you most need answered?',
    emotion:
      'You ask {count} questions in one speech, ending with “{sentence}”. What grows in you from one to the next?',
  },
  question: {
    want: 'You ask “{sentence}”. What answer are you hoping for, and what would you do with it?',
    stakes:
      'You ask “{sentence}”. What is the worst answer {partner} could give?',
    subtext:
      'Do you already know the answer to “{sentence}”? If you do, why ask?',
  },
  exclamation: {
    emotion:
      '“{sentence}” is written as an exclamation. What is breaking through, and how would it sound if you kept your voice down?',
  },
  longSpeech: {
    obstacle:
      'You travel from “{opening}” to “{ending}”. Where does your first approach fail, so that you have to try another?',
    emotion:
      'You start at “{opening}” and arrive at “{ending}”. What do you feel by the end that you did not at the start?',
  },
  sceneOpening: {
    momentBefore:
      'You speak first in this scene, with “{opening}”. Where have you just been, and what do you bring in with you?',
  },
  sceneEnding: {
    stakes:
      'You have the last words of the scene: “{ending}”. What have you won or lost since it began?',
  },
};
