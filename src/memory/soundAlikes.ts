import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { Aligner } from './Aligner';
import { getSounds } from './pronunciation';
import { MISMATCH_COST, SOUND_COSTS } from './soundCosts';
import { mergeRuns, type WordRun } from './wordRuns';
import type { Word } from './words';

/** Phrases sound alike up to this `getSoundDistance`. */
const MAX_SOUND_DISTANCE = 0.3;

/** If phrases are this much closer without a word, that word was really dropped or added. */
const MAX_TRIM_GAIN = 0.1;

/** A recognizer regroups sounds across no more words than this. */
const MAX_PHRASE_WORD_COUNT = 3;

/** A longer run without one matching word is different text, not a recognition error. */
const MAX_RUN_WORD_COUNT = 8;

const PRONOUNS = new Set(['he', 'she', 'we', 'me', 'they', 'him', 'them']);

/** The word counts of a run's first piece. */
interface Split {
  expectedCount: number;
  actualCount: number;
  /** 1 for an edit. A match costs only enough to prefer the closer of two. */
  cost: number;
}

const WORD_EDITS: readonly Split[] = [
  { expectedCount: 1, actualCount: 1, cost: 1 },
  { expectedCount: 1, actualCount: 0, cost: 1 },
  { expectedCount: 0, actualCount: 1, cost: 1 },
];

/** Entry `[a][e]` is the distance of the first `a + 1` actual words from the first `e + 1` expected. */
function measurePrefixDistances(
  expected: readonly Word[],
  actual: readonly Word[],
  language: string,
): number[][] {
  const expectedSounds: string[] = [];
  const endOffsets = expected.map(word =>
    expectedSounds.push(...getSounds(word, language)),
  );
  const aligner = new Aligner(expectedSounds, SOUND_COSTS);
  let row = aligner.createFirstRow();
  let soundCount = 0;
  return actual.map(word => {
    for (const sound of getSounds(word, language)) {
      row = aligner.computeNextRow(row, sound);
      soundCount++;
    }
    return endOffsets.map(
      offset => row[offset]! / ((MISMATCH_COST * (offset + soundCount)) / 2),
    );
  });
}

/** Returns 0 for phrases with the same sounds, and about 0.6 for unrelated ones. */
export function getSoundDistance(
  expected: readonly Word[],
  actual: readonly Word[],
  language: string,
): number {
  return (
    measurePrefixDistances(expected, actual, language).at(-1)?.at(-1) ??
    Infinity
  );
}

/** "Can" for "can't" or "he" for "she" sounds close, but the actor must be shown it. */
function changesMeaning(expected: string, actual: string): boolean {
  const isNegation = (word: string, stem: string) =>
    word.endsWith('nt') && (word === `${stem}nt` || word === `${stem}t`);
  return (
    isNegation(expected, actual) ||
    isNegation(actual, expected) ||
    (PRONOUNS.has(expected) && PRONOUNS.has(actual))
  );
}

/** Returns the least distance that is left without one of the phrases' outer words. */
function getTrimmedDistance(
  expected: readonly Word[],
  actual: readonly Word[],
  language: string,
): number {
  return Math.min(
    getSoundDistance(expected.slice(1), actual, language),
    getSoundDistance(expected.slice(0, -1), actual, language),
    getSoundDistance(expected, actual.slice(1), language),
    getSoundDistance(expected, actual.slice(0, -1), language),
  );
}

/** Lists the pairs of phrases at the start of `expected` and `actual` that sound alike. */
function listSoundAlikeSplits(
  expected: readonly Word[],
  actual: readonly Word[],
  language: string,
): Split[] {
  if (
    !expected[0] ||
    !actual[0] ||
    changesMeaning(expected[0].normalized, actual[0].normalized)
  ) {
    return [];
  }
  return measurePrefixDistances(
    expected.slice(0, MAX_PHRASE_WORD_COUNT),
    actual.slice(0, MAX_PHRASE_WORD_COUNT),
    language,
  ).flatMap((distances, actualIndex) =>
    distances.flatMap((distance, expectedIndex) => {
      const expectedCount = expectedIndex + 1;
      const actualCount = actualIndex + 1;
      const isMatch =
        distance <= MAX_SOUND_DISTANCE &&
        getTrimmedDistance(
          expected.slice(0, expectedCount),
          actual.slice(0, actualCount),
          language,
        ) >
          distance - MAX_TRIM_GAIN;
      return isMatch
        ? { expectedCount, actualCount, cost: distance / MAX_RUN_WORD_COUNT }
        : [];
    }),
  );
}

/** Splits a run of differing words into sound-alike phrases and as few edits as possible. */
export function matchSoundAlikes(run: WordRun, language: string): WordRun[] {
  const wordCount = Math.max(run.expected.length, run.actual.length);
  if (run.isMatch || wordCount > MAX_RUN_WORD_COUNT) {
    return [run];
  }
  const splitWords = memoize(
    (expected: Word[], actual: Word[]): (WordRun & { cost: number })[] => {
      const candidates = [
        ...listSoundAlikeSplits(expected, actual, language),
        ...WORD_EDITS,
      ]
        .filter(
          split =>
            split.expectedCount <= expected.length &&
            split.actualCount <= actual.length,
        )
        .map(({ expectedCount, actualCount, cost }) => [
          {
            cost,
            isMatch: cost < 1,
            expected: expected.slice(0, expectedCount),
            actual: actual.slice(0, actualCount),
          },
          ...splitWords(
            expected.slice(expectedCount),
            actual.slice(actualCount),
          ),
        ]);
      return minBy(candidates, runs => sumBy(runs, 'cost')) ?? [];
    },
    (expected, actual) => `${expected.length},${actual.length}`,
  );
  return mergeRuns(splitWords(run.expected, run.actual));
}
