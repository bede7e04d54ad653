const SENTENCE_END_PATTERN =
  /(?<!Mrs?|Ms|Dr)[.!?…:;—–。！？؟।)\]）-]["'”’»« ]{0,3}$/;
const CLOSERS_BY_OPENER = new Map([
  ['(', ')'],
  ['[', ']'],
  ['（', '）'],
  ['{', '}'],
]);

export function endsSentence(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(-4));
}

export function startsInLowerCase(text: string): boolean {
  const initial = text.charAt(0);
  return initial !== initial.toUpperCase();
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function startsWithBracket(text: string): boolean {
  return CLOSERS_BY_OPENER.has(text.charAt(0));
}

/** Returns the index after the bracket that closes the one at index 0, or -1. */
export function findBracketEnd(text: string): number {
  const opener = text.charAt(0);
  const closer = CLOSERS_BY_OPENER.get(opener);
  let depth = 0;
  for (let index = 0; closer && index < text.length; index++) {
    if (text[index] === opener) {
      depth++;
    } else if (text[index] === closer && --depth === 0) {
      return index + 1;
    }
  }
  return -1;
}

/** Whether `text` is one bracketed phrase, trailing punctuation aside. */
export function isBracketed(text: string): boolean {
  const end = findBracketEnd(text);
  return end > 0 && /^[.:;, ]*$/.test(text.slice(end));
}

export function removeEnclosingBrackets(text: string): string {
  return isBracketed(text)
    ? text.slice(1, findBracketEnd(text) - 1).trim()
    : text;
}

/** Stored directions cannot nest, so inner square brackets are dropped. */
export function formatDirection(text: string): string {
  return `[${removeEnclosingBrackets(text).replace(/[[\]]/g, '')}]`;
}

export function splitWords(text: string): string[] {
  return (
    text.match(/[^\s!-@[-`{-¿\u2000-\u206f\u3000-\u303f\uff01-\uff20]+/g) ?? []
  );
}
