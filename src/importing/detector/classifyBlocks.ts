import clamp from 'lodash/clamp';
import type { ImportTask } from '../ImportTask';
import type { DirectionModel } from './DirectionModel';
import type { LayoutProfile } from './layoutProfile';
import type { Block } from './segmentBlocks';
import { findBracketEnd, isBracketed, startsWithBracket } from './textPatterns';

/** A `parenthetical` is a direction that belongs inside the speech around it. */
type BlockKind = 'heading' | 'speech' | 'parenthetical' | 'action';

export interface ClassifiedBlock extends Block {
  kind: BlockKind;
  isDoubtful: boolean;
}

/** What precedes a block: no speaker yet, a name with no words yet, a speech, or action after one. */
type Context = 'no-speaker' | 'name' | 'speech' | 'marked-action' | 'action';

const CLEAR_SCORE = 1.5;
const DOUBTFUL_SCORE = 1;

function isMarkedDirection({ text }: Block): boolean {
  // Older editions leave "[Exit." open.
  return (
    startsWithBracket(text) &&
    (isBracketed(text) || (findBracketEnd(text) < 0 && !/[)\]]./.test(text)))
  );
}

function isDetached({ firstLine }: Block): boolean {
  return firstLine.gapBefore > 0;
}

/** Returns the log odds of action among the blocks whose wording is clear. */
function estimatePrior(scores: readonly number[]): number {
  const actionCount = scores.filter(score => score > CLEAR_SCORE).length;
  const speechCount = scores.filter(score => score < -CLEAR_SCORE).length;
  return clamp(Math.log((actionCount + 1) / (speechCount + 1)), -3, 3);
}

function scoreLayout(block: Block, profile: LayoutProfile): number {
  const { indent } = block.firstLine;
  const isAligned = profile.isSpeechIndent(indent);
  if (profile.hasActionColumn) {
    return isAligned ? -14 : indent < profile.speechIndent ? 20 : 4;
  }
  const isTooWide =
    profile.isWrapped &&
    !profile.isVerse &&
    block.maxWidth > profile.speechWidth * 1.25;
  return (isAligned ? 0 : 2.5) + (block.isItalic ? 6 : 0) + (isTooWide ? 5 : 0);
}

function scoreContext(
  block: Block,
  context: Context,
  profile: LayoutProfile,
): number {
  if (context === 'name') {
    return -12;
  }
  if (isDetached(block)) {
    return profile.isScreenplay ? 6 : 0.5;
  }
  if (block.firstLine.isPageStart) {
    return 0;
  }
  if (context === 'action') {
    return profile.isScreenplay ? 10 : profile.hasGaps ? 3 : 0;
  }
  return profile.hasGaps ? (profile.isScreenplay ? -8 : -2.5) : -0.5;
}

function getStatedKind(
  { firstLine: { heading, label, role } }: Block,
  context: Context,
): BlockKind | undefined {
  if (heading) {
    return 'heading';
  }
  if (label || (role === 'dialogue' && context !== 'no-speaker')) {
    return 'speech';
  }
  if (role === 'parenthetical' && context !== 'no-speaker') {
    return 'parenthetical';
  }
  return role || context === 'no-speaker' ? 'action' : undefined;
}

function getNextContext(block: ClassifiedBlock, context: Context): Context {
  switch (block.kind) {
    case 'heading':
      return 'no-speaker';
    case 'parenthetical':
      return context;
    case 'speech':
      return block.firstLine.label?.placement === 'own-line' ||
        isBracketed(block.text)
        ? 'name'
        : 'speech';
    case 'action':
      if (context === 'no-speaker') {
        return context;
      }
      return isMarkedDirection(block) || block.isItalic
        ? 'marked-action'
        : 'action';
  }
}

/** Decides whether each block is spoken, from its layout, its wording and what precedes it. */
export async function classifyBlocks(
  blocks: readonly Block[],
  profile: LayoutProfile,
  model: DirectionModel,
  task: ImportTask,
): Promise<ClassifiedBlock[]> {
  const wordingScores = await task.map(blocks, (block, index) => {
    const isUnderName =
      blocks[index - 1]?.firstLine.label?.placement === 'own-line';
    const isSettled =
      profile.hasActionColumn ||
      isUnderName ||
      getStatedKind(block, 'speech') ||
      isMarkedDirection(block);
    return isSettled ? 0 : model.scoreText(block.text);
  });
  const getPrior = (hasGap: boolean) =>
    estimatePrior(
      wordingScores.filter(
        (score, index) =>
          score !== 0 &&
          isDetached(blocks[index]!) === hasGap &&
          scoreLayout(blocks[index]!, profile) === 0,
      ),
    );
  const [attachedPrior, detachedPrior] = [getPrior(false), getPrior(true)];

  let context: Context = 'no-speaker';
  return task.map(blocks, (block, index) => {
    let kind = getStatedKind(block, context);
    let isDoubtful = false;
    const nextBlock = blocks[index + 1];
    const canResume =
      nextBlock && !nextBlock.firstLine.label && !nextBlock.firstLine.heading;
    if (
      !kind &&
      (isMarkedDirection(block) ||
        (context === 'name' &&
          block.isItalic &&
          canResume &&
          !nextBlock.isItalic &&
          !profile.hasActionColumn))
    ) {
      const isInsideSpeech =
        context === 'speech' &&
        canResume &&
        !isDetached(nextBlock) &&
        !isMarkedDirection(nextBlock);
      kind = context === 'name' || isInsideSpeech ? 'parenthetical' : 'action';
    } else if (!kind) {
      const score =
        wordingScores[index]! +
        (isDetached(block) ? detachedPrior : attachedPrior) +
        (block.firstLine.isTechnicalCue && context !== 'name' ? 12 : 0) +
        scoreLayout(block, profile) +
        scoreContext(block, context, profile);
      kind = score > 0 ? 'action' : 'speech';
      isDoubtful = Math.abs(score) < DOUBTFUL_SCORE;
    }
    const classifiedBlock = { ...block, kind, isDoubtful };
    context = getNextContext(classifiedBlock, context);
    return classifiedBlock;
  });
}

/** In a monologue, all is spoken except what is marked as a direction. */
export function classifyMonologueBlock(block: Block): ClassifiedBlock {
  const { heading, isTechnicalCue } = block.firstLine;
  const kind = isMarkedDirection(block) || isTechnicalCue ? 'action' : 'speech';
  return { ...block, kind: heading ? 'heading' : kind, isDoubtful: false };
}
