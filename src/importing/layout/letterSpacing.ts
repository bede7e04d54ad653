import type { TextRun } from './layoutDocument';

/** Marks a line whose start was letter-spaced; where the spacing ended is not kept. */
export const LETTER_SPACED_PREFIX: TextRun = { text: '', isLetterSpaced: true };

/** Kerning can close one of the gaps, as in "Wa l t e r". */
const SPACED_WORD = '\\p{L}{1,2}(?: \\p{L}{1,2}){0,30}';
const WORD_BREAK =
  "(?:\\t| {2}| ?[-'’] ?| ?\\. {1,2}(?=\\p{L}{1,2} \\p{L} \\p{L}(?!\\p{L})))";
const SPACED_PREFIX_PATTERN = new RegExp(
  `^${SPACED_WORD}(?:${WORD_BREAK}${SPACED_WORD}){0,4}(?=$|\\t| ?[.:,([—–])`,
  'u',
);

function closeGaps(text: string): string {
  const lengths = text.split(/[\s.]+/).map(part => part.length);
  const letterCount = lengths.filter(length => length === 1).length;
  if (letterCount < Math.max(3, lengths.length * 0.7)) {
    return text;
  }
  return text
    .replace(/\s+/g, space => (space === ' ' ? '' : ' '))
    .replace(/([\p{Ll}.])(\p{Lu})/gu, '$1 $2');
}

/** Closes up a name or heading that is set l e t t e r - s p a c e d for emphasis. */
export function removeLetterSpacing(text: string): string {
  return /^\S\S? \S\S? \S/.test(text)
    ? text.replace(SPACED_PREFIX_PATTERN, closeGaps)
    : text;
}
