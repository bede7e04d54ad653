import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { getSoundDistance } from '../../memory/soundAlikes';
import type { Word } from '../../memory/words';
import type { LinePosition } from './LineFollower';
import type { ScriptedLine } from './ScriptedLine';

/**
 * How sure it is that the line is over:
 * - `matched`: its last words were heard, at its end.
 * - `similar`: they were heard but for a sound, which may be still to come.
 * - `aligned`: they were misheard, but the speech clearly aligns through to the end.
 * - `probable`: the end explains the speech a little better than a pause does.
 * - `uncertain`: a pause explains it a little better, or the recognizer missed speech.
 * - `unfinished`: words are plainly missing.
 */
export type Completion =
  'matched' | 'similar' | 'aligned' | 'probable' | 'uncertain' | 'unfinished';

const ENDING_WORD_COUNT = 3;
const MAX_SIMILAR_DISTANCE = 0.1;

// In the units of SOUND_COSTS, where one wrong sound costs 10.
const MIN_ALIGNED_MARGIN = 12;
const MIN_UNCERTAIN_MARGIN = -25;
/** Speech that costs more is an aside, which aligns with the script only by its length. */
const MAX_OFF_SCRIPT_COST = 55;

/** About twice the usual speed of speech. */
const MIN_MS_PER_SOUND = 45;

/** Returns the least time in which an actor could say `line` from word `wordIndex` on. */
export function getMinDurationMs(
  line: ScriptedLine,
  wordIndex: number,
): number {
  return (
    MIN_MS_PER_SOUND *
    sumBy(line.words.slice(wordIndex), word => word.sounds.length)
  );
}

/** The recognizer may write the same sounds as fewer or more words. */
function getEndingDistance(
  line: ScriptedLine,
  heardWords: readonly Word[],
): number {
  const ending = line.words.slice(-ENDING_WORD_COUNT);
  return Math.min(
    ...range(1, 2 * ENDING_WORD_COUNT).map(count =>
      getSoundDistance(ending, heardWords.slice(-count), line.language),
    ),
  );
}

export function assessCompletion(
  line: ScriptedLine,
  heardWords: readonly Word[],
  { spokenWordCount, endMargin, offScriptCost }: LinePosition,
): Completion {
  const distance =
    spokenWordCount === line.words.length
      ? getEndingDistance(line, heardWords)
      : Infinity;
  if (distance <= MAX_SIMILAR_DISTANCE) {
    return distance === 0 ? 'matched' : 'similar';
  }
  if (endMargin >= 0 && offScriptCost <= MAX_OFF_SCRIPT_COST) {
    return endMargin >= MIN_ALIGNED_MARGIN ? 'aligned' : 'probable';
  }
  return endMargin >= MIN_UNCERTAIN_MARGIN ? 'uncertain' : 'unfinished';
}
