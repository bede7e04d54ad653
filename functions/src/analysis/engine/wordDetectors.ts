import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import type { SpeechAct, WordClass, WordFeature } from '../data/types';
import { excerptStart } from '../excerpts';
import { findVocative, type LineContext } from './lineContext';
import { isQuestion, type Speech } from './speech';
import {
  isAnswer,
  quoteFirstSentence,
  type Detector,
} from './structureDetectors';

const MIN_CONTENT_WORD_LENGTH = 4;
/** Without a list of function words, only length tells a content word. */
const MIN_UNLISTED_WORD_LENGTH = 7;
/** In a longer speech, two uses of a word are chance. */
const MAX_PAIR_WORD_COUNT = 25;

function listContentWords(
  { words }: Speech,
  { lexicon, otherNames, window }: LineContext,
): string[] {
  const names = [...otherNames, ...window.line.speakers]
    .join(' ')
    .toLowerCase()
    .split(/\P{L}+/u);
  const minLength = lexicon
    ? MIN_CONTENT_WORD_LENGTH
    : MIN_UNLISTED_WORD_LENGTH;
  return words
    .map(word => (lexicon ? word.replace(lexicon.clitic, '') : word))
    .filter(
      word =>
        word.length >= minLength &&
        !/['’]/.test(word) &&
        !names.includes(word.toLowerCase()) &&
        !lexicon?.functionWords.has(word.toLowerCase()),
    );
}

function countWords(words: readonly string[]): Map<string, number> {
  return new Map(Object.entries(countBy(words, word => word.toLowerCase())));
}

function createSpeechActDetector(act: SpeechAct): Detector {
  return ({ speech, lexicon }) => {
    const sentence = speech.sentences.find(
      candidate =>
        !isQuestion(candidate) && lexicon?.speechActs[act].test(candidate),
    );
    return sentence !== undefined && { sentence: excerptStart(sentence) };
  };
}

/** For an act that responds to the cue, and so must open the line. */
function createResponseDetector(act: SpeechAct): Detector {
  return ({ speech: { firstSentence }, cue, partner, lexicon }) =>
    cue &&
    cue.speaker === partner &&
    !isQuestion(firstSentence) &&
    lexicon?.speechActs[act].test(firstSentence) && {
      sentence: excerptStart(firstSentence),
    };
}

function createWordClassDetector(wordClass: WordClass): Detector {
  return ({ speech, lexicon }) => {
    const word = lexicon?.wordClasses[wordClass].exec(speech.spokenText)?.[0];
    return word !== undefined && { word };
  };
}

const detectEvasion = createResponseDetector('evasion');

export const WORD_DETECTORS: Record<WordFeature, Detector> = {
  evasion: context => isAnswer(context) && detectEvasion(context),
  denial: createResponseDetector('denial'),
  agreement: createResponseDetector('agreement'),
  objection: createResponseDetector('objection'),
  refusal: createSpeechActDetector('refusal'),
  command: createSpeechActDetector('command'),
  plea: createSpeechActDetector('plea'),
  apology: createSpeechActDetector('apology'),
  thanks: createSpeechActDetector('thanks'),
  assurance: createSpeechActDetector('assurance'),
  desire: createSpeechActDetector('desire'),
  love: createWordClassDetector('love'),
  marriage: createWordClassDetector('marriage'),
  death: createWordClassDetector('death'),
  money: createWordClassDetector('money'),
  secrecy: createWordClassDetector('secrecy'),
  reputation: createWordClassDetector('reputation'),
  feeling: createWordClassDetector('feeling'),
  harshWord: createWordClassDetector('harshWord'),
  obligation: createWordClassDetector('obligation'),
  absolute: createWordClassDetector('absolute'),
  hedge: createWordClassDetector('hedge'),
  turn: ({ speech: { spokenText }, lexicon }) => {
    const index = lexicon?.turn.exec(spokenText)?.index;
    return (
      index !== undefined && {
        after: quoteFirstSentence(spokenText.slice(index)),
      }
    );
  },
  vocative: ({ speech, lexicon, otherNames }) => {
    const word = findVocative(speech, [
      ...otherNames,
      ...(lexicon?.addressTerms ?? []),
    ]);
    return word !== undefined && { word };
  },
  repetition: context => {
    const words = listContentWords(context.speech, context);
    const counts = countWords(words);
    const getCount = (word = ''): number => counts.get(word.toLowerCase()) ?? 0;
    const word = maxBy(words, getCount);
    const count = getCount(word);
    if (count > 2) {
      return { word, count: String(count) };
    }
    return (
      count === 2 &&
      context.speech.words.length <= MAX_PAIR_WORD_COUNT && { word }
    );
  },
  echo: context => {
    const { cue, speech } = context;
    if (!cue) {
      return undefined;
    }
    const cueCounts = countWords(
      listContentWords(cue, context).filter(word =>
        cue.lastSentence.includes(word),
      ),
    );
    const word = maxBy(
      listContentWords(speech, context).filter(
        candidate =>
          speech.firstSentence.includes(candidate) &&
          cueCounts.has(candidate.toLowerCase()),
      ),
      ({ length }) => length,
    );
    return word !== undefined && { word };
  },
};
