import { Aligner, type EditCosts } from './Aligner';
import type { Word } from './words';

export interface TokenizedText {
  text: string;
  words: readonly Word[];
}

/** Consecutive words of two texts that either all match or all differ. */
export interface WordRun {
  isMatch: boolean;
  expected: Word[];
  actual: Word[];
}

/** Words that are aligned as one symbol. */
interface WordGroup {
  symbol: string;
  words: readonly Word[];
}

const MAX_COMPOUND_WORD_COUNT = 12;
const HYPHEN_PATTERN = /^[-‐‑.]$/;

// The extra 1 only breaks ties, toward the alignment that keeps more words.
const EDIT_COST = 2 ** 14;
const WORD_COSTS: EditCosts = {
  getSubstitutionCost: (expected, actual) =>
    expected === actual ? 0 : EDIT_COST + 1,
  getGapCost: () => EDIT_COST,
};

/** Maps each joined spelling of a hyphenated word, initialism or numeral to one symbol. */
function listCompounds({ text, words }: TokenizedText): [string, string][] {
  const compounds: [string, string][] = [];
  let joined = '';
  words.forEach((word, index) => {
    const separator = text.slice(words[index - 1]?.end, word.start);
    if (index > 0 && HYPHEN_PATTERN.test(separator)) {
      joined += word.normalized;
      compounds.push([joined, joined]);
    } else {
      joined = word.normalized;
    }
    word.readings.forEach(reading =>
      compounds.push([reading, word.normalized]),
    );
  });
  return compounds;
}

function groupCompounds(
  words: readonly Word[],
  symbolsBySpelling: ReadonlyMap<string, string>,
): WordGroup[] {
  const groups: WordGroup[] = [];
  for (let start = 0; start < words.length;) {
    const candidates = words.slice(start, start + MAX_COMPOUND_WORD_COUNT);
    let symbol = words[start]!.normalized;
    let wordCount = 1;
    let joined = '';
    candidates.forEach((word, index) => {
      joined += word.normalized;
      const compoundSymbol = symbolsBySpelling.get(joined);
      if (compoundSymbol !== undefined) {
        symbol = compoundSymbol;
        wordCount = index + 1;
      }
    });
    groups.push({ symbol, words: candidates.slice(0, wordCount) });
    start += wordCount;
  }
  return groups;
}

/** Finds the compounds that both texts contain, however each spells them: "to-day" and "today". */
function findSharedCompounds(texts: TokenizedText[]): Map<string, string> {
  const compounds = texts.flatMap(listCompounds);
  const symbolSets = texts.map(
    ({ words }) =>
      new Set(groupCompounds(words, new Map(compounds)).map(getSymbol)),
  );
  return new Map(
    compounds.filter(([, symbol]) => symbolSets.every(set => set.has(symbol))),
  );
}

function getSymbol(group: WordGroup): string {
  return group.symbol;
}

/** Adds `run` to `runs`, merging it into the last run when both are of one kind. */
export function appendRun(runs: WordRun[], run: WordRun): void {
  const lastRun = runs.at(-1);
  if (lastRun?.isMatch === run.isMatch) {
    lastRun.expected.push(...run.expected);
    lastRun.actual.push(...run.actual);
  } else {
    runs.push(run);
  }
}

/** Aligns the normalized words of two texts with the fewest edits. */
export function alignWords(
  expected: TokenizedText,
  actual: TokenizedText,
): WordRun[] {
  const compounds = findSharedCompounds([expected, actual]);
  const expectedGroups = groupCompounds(expected.words, compounds);
  const actualGroups = groupCompounds(actual.words, compounds);
  const aligner = new Aligner(expectedGroups.map(getSymbol), WORD_COSTS);
  const runs: WordRun[] = [];
  for (const step of aligner.alignSequence(actualGroups.map(getSymbol))) {
    appendRun(runs, {
      isMatch: step.cost === 0,
      expected: expectedGroups[step.expectedIndex ?? -1]?.words.slice() ?? [],
      actual: actualGroups[step.actualIndex ?? -1]?.words.slice() ?? [],
    });
  }
  return runs;
}
