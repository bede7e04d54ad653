import type { TextRun } from './layoutDocument';

/** Marks a line whose start was letter-spaced; where the spacing ended is not kept. */
export const LETTER_SPACED_PREFIX: TextRun = { text: '', isLetterSpaced: true };

/** Letters with single spaces between them, and words with wider ones, up to punctuation. */
const SPACED_PREFIX_PATTERN =
  /^\p{L}(?: \p{L}){1,30}(?:(?:\t| {2}| ?[-'’] ?| ?\. {1,2}(?=\p{L} \p{L} ))\p{L}(?: \p{L}){0,30}){0,4}(?=$|\t| ?[.:,([—–])/u;

/** Closes up a name or heading that is set l e t t e r - s p a c e d for emphasis. */
export function removeLetterSpacing(text: string): string {
  return text[1] === ' ' && text[3] === ' '
    ? text
        .replace(SPACED_PREFIX_PATTERN, prefix =>
          prefix
            .replace(/\s+/g, space => (space === ' ' ? '' : ' '))
            .replace(/([\p{Ll}.])(\p{Lu})/gu, '$1 $2'),
        )
        .replace(/^([^.:]+) (?=[.:])/, '$1')
    : text;
}
