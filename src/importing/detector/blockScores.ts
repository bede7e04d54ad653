import clamp from 'lodash/clamp';
import type { ImportTask } from '../ImportTask';
import { createPositionMatcher, incrementCount } from '../statistics';
import type { DirectionModel } from './DirectionModel';
import type { LayoutProfile } from './layoutProfile';
import type { Block } from './segmentBlocks';
import { findBracketEnd, isBracketed, startsWithBracket } from './textPatterns';

// Every score is the log odds that a block is action rather than speech.
const CLEAR_WORDING_SCORE = 1.5;
const RIGHT_ALIGNED_DISTANCE = 35;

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

function scoreLayout(
  block: Block,
  profile: LayoutProfile,
  isDirectionIndent: (indent: number) => boolean,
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
    isDirectionIndent(indent) || distance > RIGHT_ALIGNED_DISTANCE;
  // Where directions have their own indent, italics in line with a speech are a quotation or a song.
  const italicScore = isAligned && !isSetApart && gapBefore === 0 ? 2 : 7;
  return (
    (isAligned ? 0 : isSetApart ? 6 : 1.5) +
    (block.isItalic || styledPrefix?.text === block.text ? italicScore : 0) +
    (followsRule ? 4 : 0) +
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
  const directionIndents: number[] = [];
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
      directionIndents.push(indent);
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

  const isDirectionIndent = createPositionMatcher(
    directionIndents,
    profile.indentTolerance,
    0.15,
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
      scoreLayout(block, profile, isDirectionIndent)
    );
  });
}
