import { Aligner } from './Aligner';
import { getSounds } from './pronunciation';
import { MISMATCH_COST, SOUND_COSTS } from './soundCosts';
import { appendRun, type WordRun } from './wordRuns';
import type { Word } from './words';

/** Words sound alike up to this share of the cost of mismatching every sound. */
const MAX_SOUND_DISTANCE = 0.4;

/** A longer run without one matching word is different text, not a recognition error. */
const MAX_RUN_WORD_COUNT = 12;

function listSounds(words: readonly Word[], language: string) {
  return words.flatMap(word =>
    getSounds(word, language).map(sound => ({ sound, word })),
  );
}

/** Splits a run of differing words into the parts that sound alike and those that do not. */
export function matchSoundAlikes(run: WordRun, language: string): WordRun[] {
  const wordCount = Math.max(run.expected.length, run.actual.length);
  if (run.isMatch || wordCount > MAX_RUN_WORD_COUNT) {
    return [run];
  }
  const expected = listSounds(run.expected, language).map(({ sound }) => sound);
  const actual = listSounds(run.actual, language).map(({ sound }) => sound);
  const cost = new Aligner(expected, SOUND_COSTS)
    .alignSequence(actual)
    .reduce((sum, step) => sum + step.cost, 0);
  const maxCost = MISMATCH_COST * Math.max(expected.length, actual.length);
  const runs: WordRun[] = [];
  appendRun(runs, { ...run, isMatch: cost <= MAX_SOUND_DISTANCE * maxCost });
  return runs;
}
