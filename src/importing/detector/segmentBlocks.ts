import type { ImportTask } from '../ImportTask';
import type { LayoutProfile } from './layoutProfile';
import { getOwnText, type MarkedLine } from './markLines';
import {
  endsSentence,
  isBracketed,
  isUpperCase,
  splitWords,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import { DIRECTION_START_PATTERN, DIRECTION_WORDS } from './vocabulary';

/** Consecutive lines that are all speech or all direction. */
export interface Block {
  firstLine: MarkedLine;
  /** The lines joined by line feeds, without a label or a heading. */
  text: string;
  lineCount: number;
  maxWidth: number;
  followsShortLine: boolean;
  isItalic: boolean;
}

const MAX_BLOCK_LINE_COUNT = 200;
const MAX_BRACKET_LINE_COUNT = 40;
const MAX_SHORT_DIRECTION_WORD_COUNT = 6;
const BRACKET_PATTERN = /[()[\]]/;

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
      line &&
      line.gapBefore > 0 &&
      (line.isTechnicalCue || startsWithBracket(line.text));
    if (
      !line ||
      (current > index && (line.label || line.heading || isNewParagraph))
    ) {
      break;
    }
    const text = getOwnText(line);
    depth += text.split(/[([]/).length - text.split(/[)\]]/).length;
    if (depth <= 0) {
      return current;
    }
  }
  return index;
}

/** Whether the first word of `line` would have fitted on `previous`, so that the break is deliberate. */
function isShortLine(
  previous: MarkedLine,
  line: MarkedLine,
  profile: LayoutProfile,
): boolean {
  const firstWordLength = line.text.indexOf(' ') + 1 || line.text.length;
  return (
    previous.width + (line.width * firstWordLength) / line.text.length <
    profile.speechWidth * 0.9
  );
}

/** Whether `text` is a short statement with a word typical of directions, such as "She faints." */
function canBeDirection(text: string): boolean {
  if (!text.endsWith('.')) {
    return false;
  }
  const words = splitWords(text.toLowerCase());
  return (
    words.length <= MAX_SHORT_DIRECTION_WORD_COUNT &&
    words.some(word => DIRECTION_WORDS.has(word))
  );
}

function continuesBlock(
  block: Block,
  previous: MarkedLine,
  line: MarkedLine,
  profile: LayoutProfile,
): boolean {
  const { label, heading, isTechnicalCue } = block.firstLine;
  const isDirectionOnly =
    /[)\]]/.test(getOwnText(previous).slice(-3)) && isBracketed(block.text);
  if (
    !profile.isWrapped ||
    block.text === '' ||
    isDirectionOnly ||
    block.lineCount === MAX_BLOCK_LINE_COUNT
  ) {
    return false;
  }
  const isSameIndent =
    Math.abs(line.indent - previous.indent) <= profile.indentTolerance;
  const isMidSentence = !endsSentence(previous.text);
  const isLowerCase = startsInLowerCase(line.text);
  if (line.gapBefore > 0) {
    return isSameIndent && isMidSentence && isLowerCase;
  }
  if (
    !isMidSentence &&
    !isLowerCase &&
    Boolean(line.isItalic) !== Boolean(previous.isItalic)
  ) {
    return false;
  }
  if (!isSameIndent) {
    const isHangingLine =
      label &&
      block.lineCount === 1 &&
      isMidSentence &&
      profile.isSpeechIndent(line.indent);
    return (
      isHangingLine ||
      (!profile.hasActionColumn &&
        (isLowerCase || (block.isItalic && isMidSentence)))
    );
  }
  const isDeliberateBreak = isShortLine(previous, line, profile);
  if (isLowerCase || isMidSentence) {
    return (
      isLowerCase ||
      !(
        isDeliberateBreak &&
        (heading || isTechnicalCue || line.isItalic !== previous.isItalic)
      )
    );
  }
  // Copied from a PDF, a screenplay's action can start after any line of dialogue.
  const canEndDialogue =
    Number.isFinite(profile.maxSpeechWidth) &&
    !profile.hasGaps &&
    !profile.hasActionColumn &&
    block.maxWidth <= profile.maxSpeechWidth;
  return !(
    isDeliberateBreak ||
    canEndDialogue ||
    line.isPageStart ||
    (!profile.hasGaps && canBeDirection(line.text)) ||
    DIRECTION_START_PATTERN.test(line.text)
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
      // An italic direction can end with a name in upright capitals.
      block.isItalic &&= line.isItalic ?? isUpperCase(line.text);
    } else {
      blocks.push({
        firstLine: line,
        text: getOwnText(line),
        lineCount: 1,
        maxWidth: line.width,
        followsShortLine:
          profile.isWrapped &&
          index > 0 &&
          isShortLine(lines[index - 1]!, line, profile),
        isItalic: line.isItalic ?? false,
      });
    }
    if (
      index >= bracketEndIndex &&
      !line.role &&
      BRACKET_PATTERN.test(getOwnText(line))
    ) {
      bracketEndIndex = findClosingLine(lines, index);
    }
  });
  return blocks;
}
