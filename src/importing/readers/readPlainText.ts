import type { ImportTask } from '../ImportTask';
import type {
  LayoutDocument,
  LayoutLine,
  TextRun,
} from '../layout/layoutDocument';
import { createStyledText, normalizeCharacters } from '../layout/styledText';
import { getMatchRatio, getPercentile } from '../statistics';
import { parseAsteriskEmphasis } from './emphasis';

const TAB_SPACES = ' '.repeat(8);
const MAX_WRAP_WIDTH = 125;
const MAX_ITALIC_LINE_COUNT = 40;
const UNDERSCORE_PATTERN = /(?<!_)_(?!_)/;
const TYPED_LABEL_PATTERN = /^\p{L}+(?: [\p{L}\d]+)?(?: \([^()]*\))? ?:/u;
/** Transcribers write bold, small capitals and letter-spacing as =Ana=, ~Ana~, ·Ana· and the like. */
const TRANSCRIBED_BOLD_PATTERN =
  /(?<![^\s([])([=+~·#$])\1?(\p{L}[^=+~·#$]{0,60}[^\s=+~·#$])\1{1,2}/gu;
/** Transcribers bracket a ligature or an accented letter inside a word: Ph[oe]be, R[=a]ma. */
const BRACKETED_LETTER_PATTERN =
  /\[(?:(?<=\p{L}.)|(?=..\]\p{L}))(?:([OAoa][Ee])|[=.')^~:]([A-Za-z])|([A-Za-z])[=.'])\]/gu;
const MARKDOWN_HEADING_PATTERN = /^#{1,6} /;
/** A column of unpaired braces joins simultaneous speeches. */
const BRACE_COLUMN_PATTERN =
  /\{(?<!\S.)(?!\S|.{0,200}\})|\}(?<!\S.|\{.{0,200})(?!\S)/g;
const MIN_DOUBLE_SPACED_LINE_COUNT = 4;

function hasClosingUnderscore(
  sourceLines: readonly string[],
  startIndex: number,
): boolean {
  const line = sourceLines
    .slice(startIndex, startIndex + MAX_ITALIC_LINE_COUNT)
    .find(text => text.includes('_') || text.trim() === '');
  // An underscore at the start of a word opens other italics.
  return /^[^_]*[^\s_([]_|^[^_]*_(?!\S)/.test(line ?? '');
}

/** Returns a parser of consecutive lines, since `_italics_` can span a paragraph. */
function createEmphasisParser(
  sourceLines: readonly string[],
): (text: string, lineIndex: number) => TextRun[] {
  let isItalicOpen = false;
  return (text, lineIndex) => {
    if (!isItalicOpen && !text.includes('_')) {
      return parseAsteriskEmphasis(text);
    }
    const parts = [
      ...(isItalicOpen ? [''] : []),
      ...text.split(UNDERSCORE_PATTERN),
    ];
    const isUnbalanced = parts.length % 2 === 0;
    isItalicOpen =
      isUnbalanced && hasClosingUnderscore(sourceLines, lineIndex + 1);
    if (isUnbalanced && !isItalicOpen) {
      parts.push(parts.splice(-2).join('_'));
    }
    return parts.flatMap((part, index) =>
      index % 2 === 0
        ? parseAsteriskEmphasis(part)
        : { text: part, isItalic: true },
    );
  };
}

function getCellIndents(text: string): number[] {
  return [...text.trimEnd().matchAll(/^ *(?=\S)| {3,}/g)].map(
    match => match.index + match[0].length,
  );
}

/** A speech that is typed on one line often has no full stop, though it is complete. */
function isTypedSpeech(line: LayoutLine, nextLine = line): boolean {
  return (
    TYPED_LABEL_PATTERN.test(nextLine.text) &&
    /\p{L}$/u.test(line.text.slice(-1))
  );
}

/** Hard-wrapped text has no long line, and breaks lines inside sentences. */
function isHardWrapped(lines: readonly LayoutLine[]): boolean {
  const maxWidth = getPercentile(
    lines.map(line => line.width),
    0.99,
  );
  const longLines = lines.filter(
    (line, index) =>
      line.width > Math.max(24, maxWidth / 2) &&
      !isTypedSpeech(line, lines[index + 1]),
  );
  return (
    maxWidth <= MAX_WRAP_WIDTH &&
    getMatchRatio(longLines, line => /[\p{L},]/u.test(line.text.slice(-1))) >
      0.2
  );
}

/** In double-spaced text, a blank line precedes even the lines that continue a sentence. */
function removeDoubleSpacing(lines: LayoutLine[]): LayoutLine[] {
  const runOnLines = lines.filter(
    ({ text }) => /^\p{Ll}/u.test(text) && !TYPED_LABEL_PATTERN.test(text),
  );
  const isDoubleSpaced =
    runOnLines.length >= MIN_DOUBLE_SPACED_LINE_COUNT &&
    getMatchRatio(runOnLines, line => line.gapBefore > 0) > 0.7;
  return isDoubleSpaced
    ? lines.map(line => ({
        ...line,
        gapBefore: Math.floor(line.gapBefore / 2),
      }))
    : lines;
}

export async function readPlainText(
  sourceLines: readonly string[],
  task: ImportTask,
): Promise<LayoutDocument> {
  const lines: LayoutLine[] = [];
  const parseEmphasis = createEmphasisParser(sourceLines);
  let gapBefore = 0;
  await task.forEach(sourceLines, (sourceLine, index) => {
    const text = normalizeCharacters(sourceLine)
      .replaceAll('\t', TAB_SPACES)
      .replace(MARKDOWN_HEADING_PATTERN, '')
      .replace(BRACE_COLUMN_PATTERN, ' ')
      .replace(BRACKETED_LETTER_PATTERN, '$1$2$3')
      .replace(TRANSCRIBED_BOLD_PATTERN, '**$2**');
    const styledText = createStyledText(parseEmphasis(text, index));
    if (styledText.text === '') {
      gapBefore++;
      return;
    }
    lines.push({
      indent: text.length - text.trimStart().length,
      width: text.trim().length,
      gapBefore,
      cellIndents: styledText.text.includes('\t')
        ? getCellIndents(text)
        : undefined,
      ...styledText,
    });
    gapBefore = 0;
  });
  const isWrapped = isHardWrapped(lines);
  return {
    lines: isWrapped ? removeDoubleSpacing(lines) : lines,
    isWrapped,
    indentTolerance: 1,
  };
}
