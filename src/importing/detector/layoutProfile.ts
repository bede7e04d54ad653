import type { LayoutDocument } from '../layout/layoutDocument';
import {
  createPositionMatcher,
  getMatchRatio,
  getMedian,
  getPercentile,
} from '../statistics';
import type { MarkedLine } from './markLines';
import {
  endsSentence,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';

const MAX_SAMPLE_LINE_COUNT = 8000;
/** The range of widths that screenplay formats give to dialogue. */
const MIN_DIALOGUE_COLUMN_WIDTH = 35;
const MAX_DIALOGUE_COLUMN_WIDTH = 45;

/** How one document lays out its speeches. */
export interface LayoutProfile extends Pick<
  LayoutDocument,
  'isWrapped' | 'indentTolerance'
> {
  isScreenplay: boolean;
  isVerse: boolean;
  /** Whether vertical space separates speeches. */
  hasGaps: boolean;
  /** Whether action starts left of speeches, so that the indent tells them apart. */
  hasActionColumn: boolean;
  speechIndent: number;
  /** The width at which speeches wrap. */
  speechWidth: number;
  /** The width past which a line is too long to be speech. */
  maxSpeechWidth: number;
  isSpeechIndent: (indent: number) => boolean;
}

function isSpeechLine(line: MarkedLine, previous?: MarkedLine): boolean {
  const label = previous?.label;
  if (
    !label ||
    line.label ||
    line.heading ||
    line.role ||
    startsWithBracket(line.text)
  ) {
    return false;
  }
  return (
    label.placement === 'own-line' ||
    (label.placement === 'run-in' && line.gapBefore === 0)
  );
}

export function measureLayout(
  allLines: readonly MarkedLine[],
  { isWrapped, indentTolerance }: LayoutDocument,
): LayoutProfile {
  const lines = allLines
    .slice(0, MAX_SAMPLE_LINE_COUNT)
    .filter(line => !line.role);
  const labelLines = lines.filter(line => line.label);
  const speechLines = lines.filter((line, index) =>
    isSpeechLine(line, lines[index - 1]),
  );
  const runInLines = labelLines.filter(
    line => line.label?.placement === 'run-in',
  );
  const sampleLines =
    labelLines.length > 0 ? [...speechLines, ...runInLines] : lines;
  const speechIndent = getMedian(
    sampleLines.map(line => Math.round(line.indent)),
  );
  const isOutdented = (line: MarkedLine) =>
    !line.label &&
    !line.isItalic &&
    line.indent < speechIndent - 2 - indentTolerance;
  const runOnLines = lines.filter(
    (line, index) =>
      index > 0 &&
      !line.label &&
      line.gapBefore === 0 &&
      !lines[index - 1]!.label &&
      !endsSentence(lines[index - 1]!.text),
  );
  const isVerse =
    runOnLines.length > 1 &&
    getMatchRatio(runOnLines, line => startsInLowerCase(line.text)) < 0.5;
  const isScreenplay =
    lines.some(line => line.heading?.isSlugline) ||
    labelLines.some(
      line => line.label?.isContinued && line.label.separator === 'none',
    );
  const speechWidth = getPercentile(
    sampleLines.map(line => Math.round(line.width)),
    0.98,
  );
  // A speech that completes a verse starts far right, and the other speeches at the margin.
  const hasSharedVerses =
    isVerse && !isScreenplay && getMatchRatio(speechLines, isOutdented) > 0.2;
  const hangingIndents = runInLines.flatMap(
    line => line.cellIndents?.[1] ?? [],
  );
  const hasSpeechColumn = hangingIndents.length > runInLines.length * 0.8;
  return {
    isWrapped,
    indentTolerance,
    isScreenplay,
    isVerse,
    hasGaps:
      labelLines.length === 0 ||
      getMatchRatio(labelLines, line => line.gapBefore > 0) > 0.5,
    hasActionColumn:
      getMedian(labelLines.map(line => Math.round(line.indent))) >
        speechIndent + 3 &&
      lines.filter(isOutdented).length >=
        Math.max(1, labelLines.length * 0.05) &&
      !hasSharedVerses,
    speechIndent,
    speechWidth,
    maxSpeechWidth:
      isWrapped &&
      runInLines.length < speechLines.length &&
      getMatchRatio(labelLines, line => line.label?.letterCase === 'upper') >
        0.5 &&
      speechWidth < MAX_DIALOGUE_COLUMN_WIDTH &&
      !isVerse
        ? Math.max(speechWidth, MIN_DIALOGUE_COLUMN_WIDTH) * 1.1
        : Infinity,
    isSpeechIndent: createPositionMatcher(
      [
        ...sampleLines.map(line => line.indent),
        ...(hasSpeechColumn ? hangingIndents : []),
      ],
      indentTolerance,
      0.03,
    ),
  };
}
