import takeWhile from 'lodash/takeWhile';
import type { LayoutLine } from '../layout/layoutDocument';
import { parseHeading } from './headings';
import { SENTENCE_WORD_PATTERN } from './vocabulary';

const MAX_LINE_COUNT = 4;
const MAX_LINE_LENGTH = 100;
const BYLINE_PATTERN =
  /(?:^(?:\p{Lu}[\p{Ll} ]{0,24}(?:en|ed|lyrics|play) )?[Bb]y|\b[Ff]rom .+ by):? \p{Lu}[\p{L}.]* \p{Lu}/u;
const MONOLOGUE_PATTERN = /^[^:]*(?:mon[oó]log|монолог)/i;
/** A line that ends a sentence, or that starts with a name in capitals and a colon. */
const SPEECH_PATTERN = /[.!?,;…—]["”]?$|^[\p{Lu} ]+:.*\p{Ll}/u;

function isAttribution({ text }: LayoutLine): boolean {
  return (
    BYLINE_PATTERN.test(text) ||
    (MONOLOGUE_PATTERN.test(text) && !SENTENCE_WORD_PATTERN.test(text))
  );
}

/**
 * Marks the opening lines, down to a byline or "A monologue", as the title page.
 * In a short script, a title above its byline looks like a name above its speech.
 */
export function markTitleBlock(
  lines: readonly LayoutLine[],
): readonly LayoutLine[] {
  const openingLines = takeWhile(
    lines.slice(0, Math.min(MAX_LINE_COUNT, lines.length - 1)),
    line =>
      !line.role &&
      line.text.length <= MAX_LINE_LENGTH &&
      !SPEECH_PATTERN.test(line.text) &&
      !parseHeading(line),
  );
  const end = openingLines.findLastIndex(isAttribution) + 1;
  return lines
    .slice(0, end)
    .map((line): LayoutLine => ({ ...line, role: 'title-page' }))
    .concat(lines.slice(end));
}
