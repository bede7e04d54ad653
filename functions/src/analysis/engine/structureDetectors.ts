import intersectionBy from 'lodash/intersectionBy';
import { WINDOW_RADIUS } from '../../../../src/types/analysis';
import type { StructureFeature } from '../data/types';
import { excerptEnd, excerptStart, splitSentences } from '../excerpts';
import type { TemplateValues } from '../templates';
import { hasDirection, type LineContext } from './lineContext';
import type { WindowLine } from './LineWindow';
import {
  hasFinalEllipsis,
  isExclamation,
  isQuestion,
  isUnfinished,
  type Speech,
} from './speech';

const SHORT_WORD_COUNT = 5;
const LONG_WORD_COUNT = 45;
const MAX_MIRROR_WORD_COUNT = 8;
const MIN_SERIES_QUESTION_COUNT = 3;

/** Returns the values that the feature's forms quote, or a falsy value if the line lacks it. */
export type Detector = (
  context: LineContext,
) => TemplateValues | false | undefined;

export function quoteFirstSentence(text: string): string {
  return excerptStart(splitSentences(text)[0] ?? '');
}

function quoteLastSentence(text: string): string {
  return excerptEnd(splitSentences(text).at(-1) ?? '');
}

function isShort({ words }: Speech): boolean {
  return words.length <= SHORT_WORD_COUNT;
}

/** Counts spaces, because a script without them is tokenized letter by letter. */
function isLong({ spokenText }: Speech): boolean {
  return spokenText.split(' ').length >= LONG_WORD_COUNT;
}

export function isAnswer({ cue, partner }: LineContext): boolean {
  return (
    cue !== undefined && cue.speaker === partner && isQuestion(cue.lastSentence)
  );
}

/** True if both speeches are brief, and at least half of the line's words are its cue's. */
function isMirror({ words }: Speech, cue: Speech): boolean {
  const sharedWords = intersectionBy(words, cue.words, word =>
    word.toLowerCase(),
  );
  return (
    Math.max(words.length, cue.words.length) <= MAX_MIRROR_WORD_COUNT &&
    sharedWords.length >= Math.max(2, words.length / 2)
  );
}

function isSceneEdge(neighbors: readonly WindowLine[]): boolean {
  return (
    neighbors.length < WINDOW_RADIUS &&
    neighbors.every(({ kind }) => kind === 'action')
  );
}

function createDirectionDetector(position: {
  hasTextBefore: boolean;
  hasTextAfter: boolean;
}): Detector {
  return ({ speech, lexicon }) => {
    const direction = speech.directions.find(
      ({ text, textBefore, textAfter }) =>
        Boolean(textBefore) === position.hasTextBefore &&
        Boolean(textAfter) === position.hasTextAfter &&
        !lexicon?.pauseDirection.test(text) &&
        !lexicon?.asideDirection.test(text) &&
        !lexicon?.technicalDirection.test(text),
    );
    return (
      direction && {
        direction: quoteFirstSentence(direction.text),
        before: quoteLastSentence(direction.textBefore),
        after: quoteFirstSentence(direction.textAfter),
      }
    );
  };
}

export const STRUCTURE_DETECTORS: Record<StructureFeature, Detector> = {
  aside: ({ isAside }) => isAside && {},
  voiceOver: ({ speech, lexicon }) =>
    hasDirection(speech, lexicon?.voiceOverDirection) && {},
  soliloquy: ({ window: { before, line, after } }) =>
    [...before, ...after]
      .flatMap(({ speakers }) => speakers)
      .every(name => line.speakers.includes(name)) && {},
  mirror: ({ speech, cue }) =>
    cue &&
    isMirror(speech, cue) && {
      opening: excerptStart(speech.spokenText),
      cue: excerptStart(cue.spokenText),
    },
  counterQuestion: context =>
    isAnswer(context) && context.speech.sentences.every(isQuestion) && {},
  shortAnswer: context =>
    isAnswer(context) &&
    isShort(context.speech) &&
    !isUnfinished(context.speech, context.lexicon) &&
    !isExclamation(context.speech.lastSentence) &&
    !isQuestion(context.speech.lastSentence) && {
      opening: excerptStart(context.speech.spokenText),
    },
  longAnswer: context => isAnswer(context) && isLong(context.speech) && {},
  answer: context =>
    isAnswer(context) && !context.speech.sentences.some(isQuestion) && {},
  shortAfterLong: ({ cue, speech }) =>
    cue &&
    isLong(cue) &&
    isShort(speech) &&
    !isQuestion(speech.lastSentence) && {
      opening: excerptStart(speech.spokenText),
    },
  interruption: ({ cue, isAside, lexicon }) =>
    cue && !isAside && isUnfinished(cue, lexicon) && {},
  unfinished: ({ speech, lexicon }) => isUnfinished(speech, lexicon) && {},
  trailingOff: ({ speech }) => hasFinalEllipsis(speech) && {},
  pause: ({ speech, lexicon }) => {
    const pause = speech.directions.find(
      ({ text, textAfter }) => textAfter && lexicon?.pauseDirection.test(text),
    );
    return pause && { after: quoteFirstSentence(pause.textAfter) };
  },
  openingDirection: createDirectionDetector({
    hasTextBefore: false,
    hasTextAfter: true,
  }),
  innerDirection: createDirectionDetector({
    hasTextBefore: true,
    hasTextAfter: true,
  }),
  closingDirection: createDirectionDetector({
    hasTextBefore: true,
    hasTextAfter: false,
  }),
  precedingAction: ({ window: { before } }) =>
    before[0]?.kind === 'action' && {
      direction: excerptStart(
        splitSentences(before[0].text.replace(/[[\]\s]+/g, ' ')).at(-1) ?? '',
      ),
    },
  questionSeries: ({ speech }) => {
    const questions = speech.sentences.filter(isQuestion);
    return (
      questions.length >= MIN_SERIES_QUESTION_COUNT && {
        count: String(questions.length),
        sentence: excerptEnd(questions.at(-1) ?? ''),
      }
    );
  },
  question: ({ speech }) => {
    const sentence = speech.sentences.findLast(isQuestion);
    return sentence !== undefined && { sentence: excerptEnd(sentence) };
  },
  exclamation: ({ speech }) => {
    const sentence = speech.sentences.findLast(isExclamation);
    return sentence !== undefined && { sentence: excerptEnd(sentence) };
  },
  longSpeech: ({ speech }) =>
    isLong(speech) && speech.sentences.length > 2 && {},
  sceneOpening: ({ window }) => isSceneEdge(window.before) && {},
  sceneEnding: ({ window }) =>
    isSceneEdge(window.after) && !isSceneEdge(window.before) && {},
};
