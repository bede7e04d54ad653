import { Aligner, type EditCosts } from './Aligner';
import type { Word } from './words';

interface TokenizedText {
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
  words: Word[];
}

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
      compounds.push([reading.join(''), word.normalized]),
    );
  });
  return compounds;
}

function groupCompounds(
  words: readonly Word[],
  symbolsBySpelling: ReadonlyMap<string, string>,
): WordGroup[] {
  const maxLength = Math.max(
    0,
    ...Array.from(symbolsBySpelling.keys(), key => key.length),
  );
  const groups: WordGroup[] = [];
  let start = 0;
  while (start < words.length) {
    let group = { symbol: words[start]!.normalized, words: [words[start]!] };
    let joined = '';
    for (
      let end = start;
      end < words.length && joined.length < maxLength;
      end++
    ) {
      joined += words[end]!.normalized;
      const symbol = symbolsBySpelling.get(joined);
      if (symbol !== undefined) {
        group = { symbol, words: words.slice(start, end + 1) };
      }
    }
    groups.push(group);
    start += group.words.length;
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

/** Merges neighbouring runs of one kind. */
export function mergeRuns(runs: readonly WordRun[]): WordRun[] {
  const merged: WordRun[] = [];
  for (const { isMatch, expected, actual } of runs) {
    if (merged.at(-1)?.isMatch !== isMatch) {
      merged.push({ isMatch, expected: [], actual: [] });
    }
    merged.at(-1)!.expected.push(...expected);
    merged.at(-1)!.actual.push(...actual);
  }
  return merged;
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
  return mergeRuns(
    aligner.alignSequence(actualGroups.map(getSymbol)).map(step => ({
      isMatch: step.cost === 0,
      expected: expectedGroups[step.expectedIndex ?? -1]?.words ?? [],
      actual: actualGroups[step.actualIndex ?? -1]?.words ?? [],
    })),
  );
}
