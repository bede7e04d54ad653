import inRange from 'lodash/inRange';
import range from 'lodash/range';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import {
  createPositionMatcher,
  getMatchRatio,
  getMedian,
  getPercentile,
  sampleEvenly,
} from '../statistics';
import type { Label } from './labelCandidates';
import {
  endsSentence,
  isUpperCase,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import {
  CONJUNCTION_PATTERN,
  INTERJECTION_PATTERN,
  JOINT_SPEAKER_PATTERN,
} from './vocabulary';

/** The ratio of examples from which a trait counts as a rule. */
export const RULE_RATIO = 0.85;
/** The ratio of examples from which a trait counts as an accepted variant. */
export const VARIANT_RATIO = 0.04;

const MIN_RUN_ON_LINE_COUNT = 20;
const MIN_CUE_INDENT = 18;
/** How far right of its dialogue a screenplay's cue starts. */
export const MIN_CUE_OFFSET = 5;

function getCenter(line: LayoutLine): number {
  return line.indent + line.width / 2;
}

/** Returns how far right of the next line a line starts. */
function getOffset(lines: readonly LayoutLine[], lineIndex: number): number {
  return lines[lineIndex]!.indent - (lines[lineIndex + 1]?.indent ?? 0);
}

/** Whether `name` can be the subject of an italic direction, as in "ANA _opens the door._" */
export function isItalicSubject(
  name: string,
  { text, isItalic }: LayoutLine,
): boolean {
  return isItalic === true && startsInLowerCase(text.slice(name.length + 1));
}

function createAlignmentTest(
  exampleLines: readonly LayoutLine[],
  tolerance: number,
): (line: LayoutLine) => boolean {
  const measureSpread = (positions: number[]) =>
    getPercentile(positions, 0.8) - getPercentile(positions, 0.2);
  const indents = exampleLines.map(line => line.indent);
  const centers = exampleLines.map(getCenter);
  const matchesIndent = createPositionMatcher(
    indents,
    tolerance,
    VARIANT_RATIO,
  );
  const matchesCenter = createPositionMatcher(centers, tolerance, 0.2);
  const medianIndent = getPercentile(indents, 0.5);
  const isCentered =
    medianIndent > 4 && measureSpread(centers) <= measureSpread(indents) + 0.5;
  // Text copied from a PDF shifts by a few columns from page to page.
  const isNearCueIndent = (indent: number) =>
    medianIndent >= MIN_CUE_INDENT && Math.abs(indent - medianIndent) <= 6;
  return line =>
    matchesIndent(line.indent) ||
    isNearCueIndent(line.indent) ||
    (isCentered && matchesCenter(getCenter(line)));
}

/** Whether the lines that continue a sentence start elsewhere than labels do. */
function hasHangingIndent(
  lines: readonly LayoutLine[],
  isAligned: (line: LayoutLine) => boolean,
): boolean {
  const runOnIndexes = sampleEvenly(range(1, lines.length)).filter(
    index =>
      lines[index]!.gapBefore === 0 && !endsSentence(lines[index - 1]!.text),
  );
  return (
    runOnIndexes.length >= MIN_RUN_ON_LINE_COUNT &&
    getMatchRatio(runOnIndexes, index => isAligned(lines[index]!)) <
      VARIANT_RATIO
  );
}

/** Returns a count of the ways in which a label's position and style differ from the examples'. */
export function createPositionTest(
  examples: readonly Label[],
  isAmbiguous: boolean,
  { lines, indentTolerance, isWrapped }: LayoutDocument,
): (label: Label) => number {
  const exampleLines = examples.map(label => lines[label.lineIndex]!);
  const hasGap = (line: LayoutLine) =>
    line.gapBefore > 0 || line.isPageStart || line === lines[0];
  const needsGap = getMatchRatio(exampleLines, hasGap) >= RULE_RATIO;
  const needsStyle =
    getMatchRatio(exampleLines, line => line.styledPrefix) >= RULE_RATIO;
  const allowsItalic =
    getMatchRatio(exampleLines, line => line.styledPrefix?.isItalic) >= 0.3;
  const hasItalicSpeeches =
    getMatchRatio(exampleLines, line => line.isItalic) >= 0.3;
  const isAligned = createAlignmentTest(exampleLines, indentTolerance);
  const hasLabelColumn =
    examples[0]!.placement === 'run-in' && hasHangingIndent(lines, isAligned);
  const wrapWidth = getPercentile(
    sampleEvenly(lines).map(line => line.width),
    0.95,
  );
  // A name with no punctuation has only its position to show that it is one.
  const alignmentWeight = examples[0]!.separator === 'none' ? 2 : 1;
  const cueOffset = getMedian(
    examples.map(label => getOffset(lines, label.lineIndex)),
  );
  // In copied text, a page can have its own margin, and its first line can lose its indent.
  const isAboveDialogue = (lineIndex: number): boolean =>
    cueOffset >= MIN_CUE_OFFSET &&
    lines[lineIndex + 1]?.gapBefore === 0 &&
    ((lines[lineIndex]!.isPageStart === true && !lines[lineIndex]!.page) ||
      inRange(getOffset(lines, lineIndex), MIN_CUE_OFFSET - 2, cueOffset + 4));

  return ({
    name,
    lineIndex,
    placement,
    separator,
    letterCase,
    directionStyle,
  }) => {
    const line = lines[lineIndex]!;
    const previousLine = lines[lineIndex - 1]!;
    // A typed speech often has no full stop, and "Bo:" after it is still a label.
    const canEndSentence =
      isAmbiguous || needsGap || separator === 'period' || separator === 'none';
    const isMidSentence =
      isWrapped &&
      canEndSentence &&
      !(hasLabelColumn && isAligned(line)) &&
      !hasGap(line) &&
      previousLine.width > wrapWidth * 0.75 &&
      !endsSentence(previousLine.text);
    const isInCueColumn =
      letterCase === 'upper' && isAligned(line) && isAboveDialogue(lineIndex);
    const isItalicSentence =
      line.isItalic === true &&
      !hasItalicSpeeches &&
      (placement === 'run-in'
        ? directionStyle !== 'bracket'
        : examples[0]!.placement === 'run-in' && isItalicSubject(name, line));
    const isShiftedByDirection =
      directionStyle === 'bracket' &&
      placement === 'own-line' &&
      Math.min(cueOffset, getOffset(lines, lineIndex)) >= MIN_CUE_OFFSET;
    // Screenplays set whole flashbacks in italics, cues included.
    const italicWeight = separator === 'none' && letterCase === 'upper' ? 1 : 2;
    const count =
      Number(needsGap && !hasGap(line) && !isInCueColumn) +
      Number(needsStyle && !line.styledPrefix) +
      Number(!allowsItalic && line.styledPrefix?.isItalic === true) *
        italicWeight +
      Number(isItalicSentence) +
      Number(!isAligned(line)) *
        (isAboveDialogue(lineIndex) || isShiftedByDirection
          ? 1
          : alignmentWeight) +
      Number(isMidSentence) * (isAmbiguous && placement === 'run-in' ? 2 : 1);
    // A punctuated name alone after a finished sentence is a label that was set wrongly.
    const isMisplaced =
      count === 2 &&
      placement === 'own-line' &&
      examples[0]!.placement === placement &&
      alignmentWeight === 1 &&
      !line.isItalic &&
      !hasGap(line) &&
      endsSentence(previousLine.text);
    return isMisplaced ? 1 : count;
  };
}

/** Whether `label` is a phrase between lines of lyrics in capitals, and aligned with them. */
export function isStanzaOpening(
  { name, lineIndex }: Label,
  lines: readonly LayoutLine[],
): boolean {
  const { text, indent } = lines[lineIndex]!;
  return (
    text === name &&
    [lines[lineIndex - 1], lines[lineIndex + 1]].every(
      line =>
        line &&
        Math.abs(line.indent - indent) < 1 &&
        isUpperCase(line.text) &&
        !startsWithBracket(line.text),
    ) &&
    (INTERJECTION_PATTERN.test(name) ||
      name
        .split(CONJUNCTION_PATTERN)
        .some(part => part.split(' ').length > 2)) &&
    !name.split(' ').some(word => JOINT_SPEAKER_PATTERN.test(word))
  );
}

/** Returns a test of whether the line under a name is laid out like the examples' speeches. */
export function createSpeechTest(
  examples: readonly Label[],
  { lines, isWrapped, indentTolerance }: LayoutDocument,
): (label: Label) => boolean {
  if (examples[0]!.placement === 'run-in') {
    return () => true;
  }
  const nextLines = examples.flatMap(label => lines[label.lineIndex + 1] ?? []);
  const isAttached =
    getMatchRatio(nextLines, line => line.gapBefore === 0) >= RULE_RATIO;
  const isUnmarked =
    getMatchRatio(
      examples,
      ({ lineIndex }) =>
        lines[lineIndex]!.gapBefore + lines[lineIndex]!.indent < 1,
    ) > 0.5;
  const isMeasurable = examples.length >= 8;
  const maxWidth =
    isWrapped &&
    isUnmarked &&
    isMeasurable &&
    examples[0]!.letterCase === 'upper'
      ? getPercentile(
          nextLines.map(line => line.width),
          0.98,
        ) * 1.2
      : Infinity;
  const matchesIndent = createPositionMatcher(
    nextLines.map(line => line.indent),
    indentTolerance + 1,
    0.15,
  );
  const matchesOffset = createPositionMatcher(
    examples.map(label => getOffset(lines, label.lineIndex)),
    indentTolerance,
    0.5,
  );
  const needsIndent = isMeasurable && examples[0]!.separator === 'none';
  return ({ lineIndex, placement }) => {
    const line = lines[lineIndex + 1];
    if (
      placement !== 'own-line' ||
      (line && (startsWithBracket(line.text) || line.isItalic))
    ) {
      return true;
    }
    // A verse that two characters share starts further right for the second.
    const canBeSharedVerse =
      lines[lineIndex]!.indent < MIN_CUE_INDENT &&
      getOffset(lines, lineIndex) < 0;
    return (
      line !== undefined &&
      line.width <= maxWidth &&
      (!isAttached || line.gapBefore === 0) &&
      (!needsIndent ||
        canBeSharedVerse ||
        matchesIndent(line.indent) ||
        matchesOffset(getOffset(lines, lineIndex)))
    );
  };
}
