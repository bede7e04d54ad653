import type { EditCosts } from './Aligner';

/** The cost of substituting an unrelated sound. Other costs are relative to it. */
export const MISMATCH_COST = 10;

const VOWELS = 'aeiouAEIOUWR';
const CONSONANT_GAP_COST = 7;

/** Sounds that are more easily lost or imagined than a consonant. */
const GAP_COSTS = new Map([
  ...Array.from(`${VOWELS}wy`, sound => [sound, 5] as const),
  ...Array.from('hD', sound => [sound, 3] as const),
]);

/** Phonetic classes, each with the cost of a substitution inside it. Later entries override. */
const SOUND_CLASSES: readonly (readonly [cost: number, classes: string[]])[] = [
  // The same manner or place of articulation.
  [6, ['pbtdDkg', 'fvTszSh', 'lrwy', 'pbmfvw', 'tdDTn', 'tdCj', 'lOUW', 'ln']],
  [5, [VOWELS]],
  [4, ['mnN', 'ptk', 'bdg', 'SCj', 'sS']],
  // Neighbouring vowels, and glides with their vowels.
  [
    3,
    ['aeiu', 'aou', 'iE', 'eAE', 'oOW', 'uUO', 'aIW', 'aA', 'iI', 'wU', 'yE'],
  ],
  // Pairs that differ only in voicing or length.
  [3, ['pb', 'td', 'kg', 'fv', 'Cj', 'rR']],
  [1, ['sz', 'tD', 'dD']],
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
  getGapCost: sound => GAP_COSTS.get(sound) ?? CONSONANT_GAP_COST,
};
