const WORD_START = '(?<![\\p{L}-])';
const WORD_END = '(?!\\p{L})';

/** Matches where a clause ends, to tell "No, thanks" from "No one came". */
export const CLAUSE_END = '(?=\\s?(?:[,.;:!…—–]|--|$))';

function compilePattern(source: string): RegExp {
  return new RegExp(source.replaceAll("'", "['’]"), 'iu');
}

/** Matches any of `alternatives`, which are regular expressions, as whole words. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return compilePattern(
    `${WORD_START}(?:${alternatives.join('|')})${WORD_END}(?!-\\p{L})`,
  );
}

/** Returns a builder of patterns that match at the start of a sentence, after any `interjections`. */
export function createOpeningPatternBuilder(
  interjections: string,
): (...alternatives: string[]) => RegExp {
  return (...alternatives) =>
    compilePattern(
      `^\\P{L}*(?:(?:${interjections})[,! ]+){0,2}(?:${alternatives.join('|')})${WORD_END}`,
    );
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
