import { tokenizeWords, type Word } from './words';

/** A speech of more words than this is learnt in passages. */
const MAX_WORD_COUNT = 30;
const MIN_TAIL_WORD_COUNT = 3;

/** In order of preference. Each pattern matches from the end of a word to the split. */
const BOUNDARIES = [
  { pattern: /^[^[]*?[.!?…。！？]+(?:["'”’)」]|\s?»)*/, minWordCount: 5 },
  { pattern: /^[^[]*?[;:；]/, minWordCount: 8 },
  { pattern: /^[^[]*?[,—、，\n]["'”’]?/, minWordCount: 12 },
  { pattern: /^[^[]*?\s|^$/, minWordCount: 18 },
];

/** As in "Mr. Worthing" or "J. Smith", whose full stop ends no sentence. */
function isAbbreviation(word: Word, gap: string): boolean {
  const isSpelledOut = word.readings.length > 0 && !/\d/.test(word.text);
  return gap.startsWith('. ') && (isSpelledOut || /^[A-HJ-Z]$/.test(word.text));
}

function splitAtBoundaries(
  text: string,
  language: string,
  [boundary, ...weakerBoundaries]: typeof BOUNDARIES,
): string[] {
  const words = tokenizeWords(text, language);
  if (!boundary || words.length <= MAX_WORD_COUNT) {
    return [text.trim()];
  }
  const offsets = [0];
  let wordCount = 0;
  words.slice(0, -MIN_TAIL_WORD_COUNT).forEach((word, index) => {
    const gap = text.slice(word.end, words[index + 1]?.start);
    const match = isAbbreviation(word, gap) ? null : boundary.pattern.exec(gap);
    wordCount++;
    if (match && wordCount >= boundary.minWordCount) {
      offsets.push(word.end + match[0].length);
      wordCount = 0;
    }
  });
  return offsets
    .map((offset, index) => text.slice(offset, offsets[index + 1]))
    .flatMap(passage => splitAtBoundaries(passage, language, weakerBoundaries));
}

/** The texts that Learn goes through: each sentence of a long speech, then the whole. */
export function listPassages(text: string, language: string): string[] {
  const sentences = splitAtBoundaries(text, language, BOUNDARIES);
  return sentences.length > 1 ? [...sentences, text] : [text];
}
