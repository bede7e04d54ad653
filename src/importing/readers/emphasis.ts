import type { TextRun } from '../layout/layoutDocument';

const ASTERISK_EMPHASIS_PATTERN = /(\*{1,3})([^\s*](?:[^*]{0,2000}[^\s*])?)\1/;

/** Splits text at `*italic*`, `**bold**` and `***bold italic***`. */
export function parseAsteriskEmphasis(text: string): TextRun[] {
  if (!text.includes('*')) {
    return [{ text }];
  }
  // The parts cycle through plain text, a delimiter and the text that it encloses.
  const parts = text.split(ASTERISK_EMPHASIS_PATTERN);
  return parts.flatMap((part, index): TextRun[] => {
    if (index % 3 === 0) {
      return [{ text: part }];
    }
    const { length } = parts[index - 1]!;
    return index % 3 === 1
      ? []
      : [{ text: part, isBold: length > 1, isItalic: length !== 2 }];
  });
}
