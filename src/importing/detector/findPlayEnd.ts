import { getPercentile } from '../statistics';
import { isEstablishedLabel, type MarkedLine } from './markLines';
import {
  BACK_MATTER_PATTERN,
  CURTAIN_PATTERN,
  SENTENCE_WORD_PATTERN,
} from './vocabulary';

const EPILOGUE_PATTERN = /^(?:the )?[eé]pilog/i;
const MIN_BOOK_LABEL_COUNT = 100;
const MIN_SECTION_GAP = 4;
const MIN_UNTITLED_LINE_COUNT = 8;

function findBackMatterHeading(
  lines: readonly MarkedLine[],
  minIndex: number,
): number {
  const index = lines.findIndex(
    ({ text, role }, lineIndex) =>
      lineIndex > minIndex &&
      !role &&
      lines[lineIndex - 1]!.label?.placement !== 'own-line' &&
      BACK_MATTER_PATTERN.test(text) &&
      /^\p{Lu}/u.test(text),
  );
  return index < 0 || index === lines.length - 1 ? lines.length : index;
}

/** Whether the section at `index` opens as a scene, an epilogue or a speech does. */
function continuesPlay(lines: readonly MarkedLine[], index: number): boolean {
  const previous = lines[index - 1]!;
  return (
    previous.heading !== undefined ||
    previous.label?.placement === 'own-line' ||
    lines.slice(index, index + 3).some(({ heading, label, text }, offset) => {
      const speech =
        label?.placement === 'own-line'
          ? lines[index + offset + 1]!.text
          : label?.speech;
      return (
        heading ??
        (EPILOGUE_PATTERN.test(text) ||
          SENTENCE_WORD_PATTERN.test(speech ?? ''))
      );
    })
  );
}

/** A book's advertisements and notes follow its last speech, after the curtain, a rule or a wide gap. */
function findUntitledBackMatter(
  lines: readonly MarkedLine[],
  labelIndexes: readonly number[],
): number {
  if (labelIndexes.length < MIN_BOOK_LABEL_COUNT) {
    return lines.length;
  }
  const speechGap = getPercentile(
    labelIndexes.map(index => lines[index]!.gapBefore),
    0.9,
  );
  const minGap = Math.max(MIN_SECTION_GAP, speechGap + 2);
  for (
    let index = labelIndexes.at(-1)! + 1;
    index <= lines.length - MIN_UNTITLED_LINE_COUNT;
    index++
  ) {
    const { gapBefore, heading, page, followsRule } = lines[index]!;
    if (heading?.isSlugline) {
      break;
    }
    const startsSection =
      CURTAIN_PATTERN.test(lines[index - 1]!.text) ||
      followsRule ||
      (!page && gapBefore >= minGap);
    if (startsSection && !continuesPlay(lines, index)) {
      return index;
    }
  }
  return lines.length;
}

/** Returns the index of the first line of back matter, or else the number of lines. */
export function findPlayEnd(
  lines: readonly MarkedLine[],
  start: number,
): number {
  const labelIndexes = lines.flatMap((line, index) =>
    isEstablishedLabel(line) ? index : [],
  );
  const minIndex = Math.max(
    start,
    labelIndexes[Math.floor(labelIndexes.length * 0.97)] ?? Infinity,
  );
  return Math.min(
    findBackMatterHeading(lines, minIndex),
    findUntitledBackMatter(
      lines,
      labelIndexes.filter(index => index >= start),
    ),
  );
}
