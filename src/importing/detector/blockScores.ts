import clamp from 'lodash/clamp';
import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import { createPositionMatcher, incrementCount } from '../statistics';
import type { DirectionModel } from './DirectionModel';
import type { LayoutProfile } from './layoutProfile';
import type { Block } from './segmentBlocks';
import {
  endsSentence,
  findBracketEnd,
  isBracketed,
  startsWithBracket,
} from './textPatterns';
import { DIRECTION_START_PATTERN } from './vocabulary';

// Every score is the log odds that a block is action rather than speech.
const CLEAR_WORDING_SCORE = 1.5;
const RIGHT_ALIGNED_DISTANCE = 35;
const MIN_RIGHT_ALIGNED_DISTANCE = 8;
const MIN_STANZA_LINE_COUNT = 3;
const VERSE_START_PATTERN = /^['"‘“«]?\p{Lu}(?!\p{Lu})/u;

export function isMarkedDirection({ text }: Block): boolean {
  // Older editions leave "[Exit." open.
  return (
    startsWithBracket(text) &&
    (isBracketed(text) || (findBracketEnd(text) < 0 && !/[)\]]./.test(text)))
  );
}

function isUndecided({ firstLine: { heading, label, role } }: Block): boolean {
  return !heading && !label && !role;
}

/** Where speeches are narrower than action, the width at which a block wraps tells which it is. */
function scoreWidth(
  { maxWidth, lineCount }: Block,
  { maxSpeechWidth }: LayoutProfile,
): number {
  if (maxWidth > maxSpeechWidth) {
    return 6;
  }
  return Number.isFinite(maxSpeechWidth) && lineCount > 1 ? -6 : 0;
}

/** Whether every line starts with a capital, even inside a sentence, as in verse. */
function isStanza({ text, lineCount }: Block): boolean {
  if (lineCount < MIN_STANZA_LINE_COUNT) {
    return false;
  }
  const lines = text.split('\n');
  return (
    !DIRECTION_START_PATTERN.test(text) &&
    lines.every(line => VERSE_START_PATTERN.test(line)) &&
    !lines.slice(0, -1).every(endsSentence)
  );
}

/** Returns a test of whether a line starts, or if far indented ends, where `directionLines` do. */
function createDirectionPositionTest(
  directionLines: readonly LayoutLine[],
  { indentTolerance, speechIndent }: LayoutProfile,
): (line: LayoutLine) => boolean {
  const getRightEdge = (line: LayoutLine) => line.indent + line.width;
  const matchesIndent = createPositionMatcher(
    directionLines.map(line => line.indent),
    indentTolerance,
    0.15,
  );
  const matchesRightEdge = createPositionMatcher(
    directionLines.map(getRightEdge),
    indentTolerance,
    0.3,
  );
  return line =>
    matchesIndent(line.indent) ||
    (!line.cellIndents &&
      line.indent - speechIndent >= MIN_RIGHT_ALIGNED_DISTANCE &&
      matchesRightEdge(getRightEdge(line)));
}

function scoreLayout(
  block: Block,
  profile: LayoutProfile,
  isDirectionPosition: (line: LayoutLine) => boolean,
): number {
  const { indent, styledPrefix, gapBefore, followsRule } = block.firstLine;
  const distance = indent - profile.speechIndent;
  const isAligned = profile.isSpeechIndent(indent);
  if (profile.hasActionColumn) {
    if (distance < -6 || (distance < -3 && !isAligned)) {
      return 20;
    }
    return isAligned || distance < 3 ? -14 : 4;
  }
  const isSetApart =
    isDirectionPosition(block.firstLine) || distance > RIGHT_ALIGNED_DISTANCE;
  // Where directions have their own indent, italics in line with a speech are a quotation or a song.
  const italicScore = isAligned && !isSetApart && gapBefore === 0 ? 2 : 7;
  return (
    (isAligned ? 0 : isSetApart ? 6 : 1.5) +
    (block.isItalic || styledPrefix?.text === block.text ? italicScore : 0) +
    (followsRule ? 4 : 0) +
    (isStanza(block) ? -7 : 0) +
    scoreWidth(block, profile)
  );
}

/** Scores each block on its wording, its layout, and what such blocks mostly are in this document. */
export async function scoreBlocks(
  blocks: readonly Block[],
  profile: LayoutProfile,
  model: DirectionModel,
  task: ImportTask,
): Promise<number[]> {
  if (!blocks.some(isUndecided)) {
    return blocks.map(() => 0);
  }
  const isUnderName = (index: number) =>
    blocks[index - 1]?.firstLine.label?.placement === 'own-line';
  const getSituation = (index: number): string => {
    const followsSpeech =
      blocks[index - 1]?.firstLine.label !== undefined ||
      isUnderName(index - 1);
    return `${blocks[index]!.firstLine.gapBefore > 0} ${followsSpeech}`;
  };
  const actionCounts = new Map<string, number>();
  const speechCounts = new Map<string, number>();
  const directionLines: LayoutLine[] = [];
  let markedCount = 0;
  let hasSpeaker = false;

  const wordingScores = await task.map(blocks, (block, index) => {
    const { heading, label, indent } = block.firstLine;
    hasSpeaker = !heading && (hasSpeaker || label !== undefined);
    if (!isUndecided(block) || isUnderName(index) || profile.hasActionColumn) {
      return 0;
    }
    const isMarked = isMarkedDirection(block) || block.isItalic;
    const score = isMarkedDirection(block) ? 0 : model.scoreText(block.text);
    if (isMarked || score > CLEAR_WORDING_SCORE * 2) {
      directionLines.push(block.firstLine);
    }
    if (isMarked) {
      markedCount++;
    } else if (
      hasSpeaker &&
      Math.abs(score) > CLEAR_WORDING_SCORE &&
      profile.isSpeechIndent(indent)
    ) {
      incrementCount(
        score > 0 ? actionCounts : speechCounts,
        getSituation(index),
      );
    }
    return score;
  });

  const isDirectionPosition = createDirectionPositionTest(
    directionLines,
    profile,
  );
  return task.map(blocks, (block, index) => {
    if (!isUndecided(block)) {
      return 0;
    }
    const situation = getSituation(index);
    // Where directions are usually marked, unmarked text is more likely speech.
    const priorOdds =
      ((actionCounts.get(situation) ?? 0) + 1) /
      ((speechCounts.get(situation) ?? 0) + 1 + markedCount / 4);
    return (
      wordingScores[index]! +
      clamp(Math.log(priorOdds), -3, 3) +
      scoreLayout(block, profile, isDirectionPosition)
    );
  });
}
