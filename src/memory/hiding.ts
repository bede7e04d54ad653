import type { Word } from './words';

const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/gu;

/** Multiples of this number, modulo 1, are evenly spread for any count. */
const GOLDEN_RATIO = 0.6180339887;

function listLetters(word: Word): string[] {
  return word.text.match(LETTER_PATTERN) ?? [];
}

/**
 * Returns the indexes of the `words` that `hideLevel` (0 to 100) hides, longest
 * first. Raising the level never reveals a word. Words of equal length are
 * taken from all over the line, not from its start.
 */
export function selectHiddenIndexes(
  words: readonly Word[],
  hideLevel: number,
): Set<number> {
  const hiddenCount = Math.round((words.length * Math.max(0, hideLevel)) / 100);
  return new Set(
    words
      .map((word, index) => ({
        index,
        length: listLetters(word).length,
        tieBreaker: (index * GOLDEN_RATIO) % 1,
      }))
      .sort((a, b) => b.length - a.length || a.tieBreaker - b.tieBreaker)
      .slice(0, hiddenCount)
      .map(({ index }) => index),
  );
}

/** Returns the first letter of `word` as written, with its combining marks. */
export function getFirstLetter(word: Word): string {
  return listLetters(word)[0] ?? word.text;
}
