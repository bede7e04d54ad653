import type { ImportTask } from '../ImportTask';
import type { LayoutProfile } from './layoutProfile';
import type { MarkedLine } from './markLines';
import {
  endsSentence,
  isBracketed,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import { DIRECTION_START_PATTERN } from './vocabulary';

/** Consecutive lines that are all speech or all direction. */
export interface Block {
  firstLine: MarkedLine;
  /** The lines joined by line feeds, without a label or a heading. */
  text: string;
  lineCount: number;
  maxWidth: number;
  isItalic: boolean;
  italicPhrases: string[];
}

const MAX_BRACKET_LINE_COUNT = 40;
const BRACKET_PATTERN = /[()[\]]/;

function getOwnText(line: MarkedLine): string {
  return line.heading
    ? (line.heading.description ?? '')
    : (line.label?.speech ?? line.text);
}

/** Returns the index of the line that closes a bracket left open at `index`, or else `index`. */
function findClosingLine(lines: readonly MarkedLine[], index: number): number {
  let depth = 0;
  for (
    let current = index;
    current < index + MAX_BRACKET_LINE_COUNT;
    current++
  ) {
    const line = lines[current];
    const isNewParagraph =
      line && line.gapBefore > 0 && startsWithBracket(line.text);
    if (
      !line ||
      (current > index && (line.label || line.heading || isNewParagraph))
    ) {
      break;
    }
    depth += line.text.split(/[([]/).length - line.text.split(/[)\]]/).length;
    if (depth <= 0) {
      return current;
    }
  }
  return index;
}

function continuesBlock(
  block: Block,
  previous: MarkedLine,
  line: MarkedLine,
  profile: LayoutProfile,
): boolean {
  const { label, heading, isTechnicalCue } = block.firstLine;
  const isDirectionOnly =
    /[)\]]/.test(previous.text.slice(-3)) && isBracketed(block.text);
  if (!profile.isWrapped || block.text === '' || isDirectionOnly) {
    return false;
  }
  const isSameIndent =
    Math.abs(line.indent - previous.indent) <= profile.indentTolerance;
  const isMidSentence = !endsSentence(previous.text);
  if (line.gapBefore > 0) {
    return isSameIndent && isMidSentence && startsInLowerCase(line.text);
  }
  if (!isSameIndent) {
    if (label && block.lineCount === 1 && profile.isSpeechIndent(line.indent)) {
      return true;
    }
    return (
      !profile.hasActionColumn &&
      isMidSentence &&
      (startsInLowerCase(line.text) ||
        (block.isItalic && line.isItalic === true))
    );
  }
  if (startsInLowerCase(line.text)) {
    return true;
  }
  const firstWordWidth =
    (line.width * (line.text.indexOf(' ') + 1 || line.text.length)) /
    line.text.length;
  const isPreviousShort =
    previous.width + firstWordWidth < profile.speechWidth * 0.9;
  if (isMidSentence) {
    return !(
      isPreviousShort &&
      (heading || isTechnicalCue || line.isItalic !== previous.isItalic)
    );
  }
  const isWiderThanSpeech =
    line.width > profile.speechWidth * 1.15 &&
    block.maxWidth <= profile.speechWidth * 1.15;
  return !(
    isPreviousShort ||
    isWiderThanSpeech ||
    line.isPageStart ||
    DIRECTION_START_PATTERN.test(line.text) ||
    (profile.isScreenplay &&
      !profile.hasGaps &&
      !profile.hasActionColumn &&
      block.maxWidth <= profile.speechWidth * 1.15)
  );
}

export async function segmentBlocks(
  lines: readonly MarkedLine[],
  profile: LayoutProfile,
  task: ImportTask,
): Promise<Block[]> {
  const blocks: Block[] = [];
  let bracketEndIndex = -1;
  await task.forEach(lines, (line, index) => {
    const block = blocks.at(-1);
    const isMarked =
      line.label || line.heading || line.role || block?.firstLine.role;
    const isContinuation =
      block &&
      !isMarked &&
      (index <= bracketEndIndex ||
        (!line.isTechnicalCue &&
          continuesBlock(block, lines[index - 1]!, line, profile)));
    if (isContinuation) {
      block.text += `\n${line.text}`;
      block.lineCount++;
      block.maxWidth = Math.max(block.maxWidth, line.width);
      block.isItalic &&= line.isItalic ?? false;
      line.italicPhrases?.forEach(phrase => block.italicPhrases.push(phrase));
    } else {
      blocks.push({
        firstLine: line,
        text: getOwnText(line),
        lineCount: 1,
        maxWidth: line.width,
        isItalic: line.isItalic ?? false,
        italicPhrases: line.italicPhrases?.slice() ?? [],
      });
    }
    if (
      index >= bracketEndIndex &&
      !line.role &&
      BRACKET_PATTERN.test(line.text)
    ) {
      bracketEndIndex = findClosingLine(lines, index);
    }
  });
  return blocks;
}
