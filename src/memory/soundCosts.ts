import type { EditCosts } from './Aligner';

/** The cost of substituting an unrelated sound. Other costs are relative to it. */
export const MISMATCH_COST = 10;

const VOWELS = 'aeiouAEIOUWR';
const WEAK_SOUNDS = new Set(`${VOWELS}hwy`);

/** Phonetic classes, each with the cost of a substitution inside it. Later entries override. */
const SOUND_CLASSES: readonly (readonly [cost: number, classes: string[]])[] = [
  // Any two consonants.
  [MISMATCH_COST, ['pbtdkgfvTszSCjhmnNlrwy']],
  // The same manner or place of articulation.
  [6, ['pbtdkg', 'fvTszSh', 'lrwy', 'pbmfvw', 'tdTn', 'tdCj', 'lOUW', 'ln']],
  [5, [VOWELS]],
  [4, ['mnN', 'ptk', 'bdg', 'SCj', 'sS']],
  // Neighbouring vowels, and glides with their vowels.
  [
    3,
    ['aeiu', 'aou', 'iE', 'eAE', 'oOW', 'uUO', 'aIW', 'aA', 'iI', 'wU', 'yE'],
  ],
  // Pairs that differ only in voicing or length.
  [3, ['pb', 'td', 'kg', 'fv', 'Cj', 'rR']],
  [1, ['sz']],
];

const SUBSTITUTION_COSTS = new Map<string, Map<string, number>>();
for (const [cost, classes] of SOUND_CLASSES) {
  for (const sounds of classes) {
    for (const sound of sounds) {
      const costs = SUBSTITUTION_COSTS.get(sound) ?? new Map<string, number>();
      Array.from(sounds).forEach(other => costs.set(other, cost));
      SUBSTITUTION_COSTS.set(sound, costs);
    }
  }
}

/** Edit costs for the sounds of `getSounds`. */
export const SOUND_COSTS: EditCosts = {
  getSubstitutionCost: (expected, actual) =>
    expected === actual
      ? 0
      : (SUBSTITUTION_COSTS.get(expected)?.get(actual) ?? MISMATCH_COST),
  getGapCost: sound => (WEAK_SOUNDS.has(sound) ? 5 : 7),
};
