import { matchSoundAlikes } from './soundAlikes';
import { alignWords, type WordRun } from './wordRuns';
import { tokenizeWords } from './words';

export interface WordDiff {
  kind: 'kept' | 'dropped' | 'added' | 'changed';
  /** The word's offsets in the line's text. For an added word both are its insertion point. */
  start: number;
  end: number;
  /** The attempt's word, for an added or changed word. */
  actualText?: string;
}

interface LineScore {
  /** An integer from 0 to 100, rounded down so that 69.6 stays under 70. */
  score: number;
  /** Each word of the line and each added word, in reading order. */
  diff: WordDiff[];
}

export interface ScoreOptions {
  language: string;
  /** Spoken input also keeps the words that sound like the line's. */
  input: 'typed' | 'spoken';
}

function createDiff(runs: readonly WordRun[]): WordDiff[] {
  const diff: WordDiff[] = [];
  for (const { isMatch, expected, actual } of runs) {
    expected.forEach(({ start, end }, index) => {
      const actualText = actual[index]?.text;
      if (isMatch) {
        diff.push({ kind: 'kept', start, end });
      } else if (actualText === undefined) {
        diff.push({ kind: 'dropped', start, end });
      } else {
        diff.push({ kind: 'changed', start, end, actualText });
      }
    });
    const end = diff.at(-1)?.end ?? 0;
    for (const word of isMatch ? [] : actual.slice(expected.length)) {
      diff.push({ kind: 'added', start: end, end, actualText: word.text });
    }
  }
  return diff;
}

/** 100 × (1 − edit distance / the larger word count). */
function computeScore(diff: readonly WordDiff[]): number {
  const countOtherThan = (kind: WordDiff['kind']) =>
    diff.filter(entry => entry.kind !== kind).length;
  const editDistance = countOtherThan('kept');
  const wordCount = Math.max(
    countOtherThan('added'),
    countOtherThan('dropped'),
  );
  return wordCount === 0
    ? 100
    : Math.max(0, Math.floor((100 * (wordCount - editDistance)) / wordCount));
}

/**
 * Scores `attemptText` against a line's stored text, word by word. To compare
 * two drafts of a line, pass the newer one as typed input.
 */
export function scoreLine(
  lineText: string,
  attemptText: string,
  { language, input }: ScoreOptions,
): LineScore {
  const runs = alignWords(
    { text: lineText, words: tokenizeWords(lineText, language) },
    { text: attemptText, words: tokenizeWords(attemptText, language) },
  );
  const diff = createDiff(
    input === 'spoken'
      ? runs.flatMap(run => matchSoundAlikes(run, language))
      : runs,
  );
  return { score: computeScore(diff), diff };
}
