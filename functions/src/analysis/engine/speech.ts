import { getSpokenText, splitLineText } from '../../../../src/memory/lineText';
import { tokenizeWords } from '../../../../src/memory/words';
import type { Lexicon } from '../data/types';
import { splitSentences } from '../excerpts';
import type { WindowLine } from './LineWindow';

const MAX_DIRECTION_COUNT = 20;

interface Direction {
  text: string;
  /** The spoken text on each side of the direction. */
  textBefore: string;
  textAfter: string;
}

export interface Speech {
  /** Undefined for a joint speech. */
  speaker: string | undefined;
  spokenText: string;
  sentences: string[];
  firstSentence: string;
  lastSentence: string;
  words: string[];
  directions: Direction[];
}

function listDirections(text: string): Direction[] {
  const segments = splitLineText(text);
  const joinSpoken = (start: number, end?: number): string =>
    segments
      .slice(start, end)
      .filter(
        ({ kind, text: part }) => kind === 'spoken' && /\p{L}/u.test(part),
      )
      .map(segment => getSpokenText(segment.text))
      .join(' ');
  return [...segments.entries()]
    .filter(([, { kind }]) => kind === 'direction')
    .slice(0, MAX_DIRECTION_COUNT)
    .map(([index, segment]) => ({
      text: getSpokenText(segment.text),
      textBefore: joinSpoken(0, index),
      textAfter: joinSpoken(index),
    }));
}

export function parseSpeech(
  { speakers, text }: WindowLine,
  language: string,
): Speech {
  const spokenText = getSpokenText(text);
  const sentences = splitSentences(spokenText);
  return {
    speaker: speakers.length === 1 ? speakers[0] : undefined,
    spokenText,
    sentences,
    firstSentence: sentences[0] ?? spokenText,
    lastSentence: sentences.at(-1) ?? spokenText,
    words: tokenizeWords(text, language).map(word => word.text),
    directions: listDirections(text),
  };
}

export function isQuestion(sentence: string): boolean {
  return /[?？؟][^\p{L}\p{N}]*$/u.test(sentence);
}

export function isExclamation(sentence: string): boolean {
  return /[!！][^\p{L}\p{N}]*$/u.test(sentence) && !isQuestion(sentence);
}

export function hasFinalEllipsis({ spokenText }: Speech): boolean {
  return /\p{L}\s?(?:…|\.{3,4})$/u.test(spokenText);
}

export function isUnfinished(
  speech: Speech,
  lexicon: Lexicon | undefined,
): boolean {
  return (
    /[\p{L},]\s?(?:[—–]+|-{2,})$/u.test(speech.spokenText) ||
    (lexicon?.isEllipsisInterruption === true && hasFinalEllipsis(speech))
  );
}
