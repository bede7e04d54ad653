import type { StyledText, TextRun } from './layoutDocument';
import { LETTER_SPACED_PREFIX } from './letterSpacing';

const NON_ASCII_PATTERN = /[^\t -~]/;
const INVISIBLE_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f]/g;
const IDEOGRAPHIC_SPACE = '\u3000';
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;

/** Gives equivalent spellings of the same visible text one representation. */
export function normalizeCharacters(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text;
  }
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_PATTERN, ' ')
    .replaceAll(IDEOGRAPHIC_SPACE, '  ')
    .replace(LIGATURE_PATTERN, ligature => ligature.normalize('NFKC'))
    .normalize('NFC');
}

function normalizeLineText(text: string): string {
  return normalizeCharacters(text)
    .trim()
    .replace(/\s{3,}| ?\t\s?/g, '\t');
}

export function joinRuns(runs: readonly TextRun[]): string {
  return runs.reduce((text, run) => text + run.text, '');
}

/** Merges neighbours of equal style. Whitespace has no visible style. */
function mergeRuns(runs: readonly TextRun[]): TextRun[] {
  const mergedRuns: TextRun[] = [];
  for (const { text, isBold = false, isItalic = false } of runs) {
    const lastRun = mergedRuns.at(-1);
    const isBlank = text.trim() === '';
    if (
      lastRun &&
      (isBlank || (lastRun.isBold === isBold && lastRun.isItalic === isItalic))
    ) {
      lastRun.text += text;
    } else if (!isBlank) {
      mergedRuns.push({ text, isBold, isItalic });
    }
  }
  return mergedRuns.map(run => ({ ...run, text: normalizeLineText(run.text) }));
}

/** A number takes the style of the name after it, as in "2 _Guard._" */
function getFirstRun(
  [firstRun, secondRun]: readonly TextRun[],
  lineText: string,
): TextRun | undefined {
  return firstRun &&
    secondRun &&
    /^\d\.?$/.test(firstRun.text) &&
    lineText[firstRun.text.length] === ' '
    ? { ...secondRun, text: `${firstRun.text} ${secondRun.text}` }
    : firstRun;
}

export function createStyledText(runs: readonly TextRun[]): StyledText {
  const text = normalizeLineText(joinRuns(runs));
  const spacedPrefix = runs[0]?.isLetterSpaced
    ? LETTER_SPACED_PREFIX
    : undefined;
  if (!runs.some(run => run.isBold || run.isItalic)) {
    return { text, styledPrefix: spacedPrefix };
  }
  const mergedRuns = mergeRuns(runs);
  const firstRun = getFirstRun(mergedRuns, text);
  const italicPhrases = mergedRuns
    .filter(run => run.isItalic && /\p{L}/u.test(run.text))
    .map(run => run.text);
  return {
    text,
    italicPhrases,
    isItalic:
      italicPhrases.length > 0 &&
      mergedRuns.every(
        run => run.isItalic || !/[\p{Ll}\p{Lo}]/u.test(run.text),
      ),
    styledPrefix:
      firstRun?.isBold || firstRun?.isItalic ? firstRun : spacedPrefix,
  };
}
