import type { ImportTask } from '../ImportTask';
import { isMarkedDirection, scoreBlocks } from './blockScores';
import type { DirectionModel } from './DirectionModel';
import type { LayoutProfile } from './layoutProfile';
import type { Block } from './segmentBlocks';
import { endsSentence, isBracketed, isUpperCase } from './textPatterns';
import { NOTES_HEADING_PATTERN } from './vocabulary';

/** A `parenthetical` is a direction that belongs inside the speech around it. */
type BlockKind = 'heading' | 'speech' | 'parenthetical' | 'action';

export interface ClassifiedBlock extends Block {
  kind: BlockKind;
  isDoubtful: boolean;
}

/** What precedes a block: no speaker yet, a name with no words yet, a speech, or action after one. */
type Context = 'no-speaker' | 'name' | 'speech' | 'marked-action' | 'action';

const DOUBTFUL_SCORE = 1;
/** One to four words that neither exclaim nor ask. */
const SETTING_PATTERN = /^[^\s!?]+(?: [^\s!?]+){0,3}$/;

/** Returns the log odds of action that the preceding block implies. */
function scoreContext(
  block: Block,
  previous: Block,
  context: Context,
  profile: LayoutProfile,
): number {
  const { gapBefore, isPageStart, isTechnicalCue, indent } = block.firstLine;
  const { hasGaps, indentTolerance } = profile;
  const isScreenplay =
    profile.isScreenplay ||
    (!hasGaps && Number.isFinite(profile.maxSpeechWidth));
  // With no gap above, text under a cue or a parenthetical is speech at any indent.
  if (
    profile.isScreenplay &&
    hasGaps &&
    gapBefore === 0 &&
    !isPageStart &&
    (context === 'name' ||
      (context === 'speech' && isMarkedDirection(previous)))
  ) {
    return -25;
  }
  if (context === 'name') {
    return -12;
  }
  if (isTechnicalCue) {
    return context === 'speech' ? 12 : 20;
  }
  // A screenplay repeats the cue after action.
  if (context === 'action' && profile.isScreenplay) {
    return 20;
  }
  const isSameIndent =
    Math.abs(indent - previous.firstLine.indent) <= indentTolerance;
  if (gapBefore > 0) {
    // Musicals print lyrics in capitals, with gaps between the stanzas.
    const isStanza =
      context === 'speech' &&
      isSameIndent &&
      isUpperCase(block.text) &&
      isUpperCase(previous.text.slice(-12));
    return isScreenplay ? 7 : isStanza ? -8 : 0.5;
  }

  if (context === 'action' && isSameIndent) {
    return isScreenplay ? 10 : hasGaps ? 3 : 0;
  }
  // A speech in italics, such as a song or a letter, stays in italics.
  if (
    context === 'speech' &&
    block.isItalic &&
    previous.isItalic &&
    !isMarkedDirection(previous) &&
    hasGaps
  ) {
    return -12;
  }
  if (isPageStart) {
    return 0;
  }
  if (isScreenplay) {
    if (isMarkedDirection(previous)) {
      return -8;
    }
    // Wrapped dialogue has no short line before its last.
    if (block.followsShortLine) {
      return hasGaps ? -4 : 8;
    }
    return hasGaps ? -8 : -1;
  }
  return (
    (hasGaps ? -2 : -0.5) -
    (context === 'speech' && !endsSentence(previous.text) ? 2 : 0)
  );
}

/** Away from a page break, a screenplay marks a cue (CONT'D) only after action. */
function scoreNextCue(
  next: Block | undefined,
  { isScreenplay, hasGaps, hasActionColumn }: LayoutProfile,
): number {
  const isResumed =
    next?.firstLine.label?.isContinued && !next.firstLine.isPageStart;
  return isResumed && isScreenplay && !hasGaps && !hasActionColumn ? 6 : 0;
}

/** A few words set apart just above a heading are the next scene's setting. */
function scoreNextHeading(block: Block, next: Block | undefined): number {
  const isSetting =
    next?.firstLine.heading &&
    block.firstLine.gapBefore > 0 &&
    SETTING_PATTERN.test(block.text);
  return isSetting ? 4 : 0;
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

/** Classifies a block that brackets, or italics under a name, mark as a direction. */
function getMarkedKind(
  block: Block,
  next: Block | undefined,
  context: Context,
  profile: LayoutProfile,
): BlockKind | undefined {
  const canResume =
    next &&
    !next.firstLine.label &&
    !next.firstLine.heading &&
    !(next.firstLine.isTechnicalCue && next.firstLine.isPageStart) &&
    !isMarkedDirection(next);
  if (isMarkedDirection(block)) {
    const isInsideSpeech =
      context === 'speech' && canResume && next.firstLine.gapBefore === 0;
    return context === 'name' || isInsideSpeech ? 'parenthetical' : 'action';
  }
  const isItalicDirection =
    context === 'name' && block.isItalic && canResume && !next.isItalic;
  return isItalicDirection && !profile.hasActionColumn
    ? 'parenthetical'
    : undefined;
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
      if (context === 'no-speaker' || NOTES_HEADING_PATTERN.test(block.text)) {
        return 'no-speaker';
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
  const scores = await scoreBlocks(blocks, profile, model, task);
  let context: Context = 'no-speaker';
  return task.map(blocks, (block, index) => {
    const certainKind =
      getStatedKind(block, context) ??
      getMarkedKind(block, blocks[index + 1], context, profile);
    const score = certainKind
      ? Infinity
      : scores[index]! +
        scoreNextCue(blocks[index + 1], profile) +
        scoreNextHeading(block, blocks[index + 1]) +
        scoreContext(block, blocks[index - 1]!, context, profile);
    const classifiedBlock = {
      kind: certainKind ?? (score > 0 ? 'action' : 'speech'),
      isDoubtful: Math.abs(score) < DOUBTFUL_SCORE,
      ...block,
    };
    context = getNextContext(classifiedBlock, context);
    return classifiedBlock;
  });
}

/** In a monologue, all is spoken except what is marked as a direction. */
export function classifyMonologueBlock(block: Block): ClassifiedBlock {
  const { heading, isTechnicalCue, role } = block.firstLine;
  const kind =
    isMarkedDirection(block) || isTechnicalCue || role ? 'action' : 'speech';
  return { ...block, kind: heading ? 'heading' : kind, isDoubtful: false };
}
