import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { getSpokenText } from '../../../../src/memory/lineText';
import { scoreLine, type WordDiff } from '../../../../src/memory/scoring';
import { tokenizeWords } from '../../../../src/memory/words';
import type { Answer } from '../../../../src/types/attempt';
import { excerptStart } from '../excerpts';
import type { TemplateValues } from '../templates';
import type { MistakeKind } from './adviceTexts';

/** Below this score, too little of the line is left to call the answer a paraphrase. */
const MIN_PARAPHRASE_SCORE = 25;

export interface Diagnosis {
  kind: MistakeKind;
  values?: TemplateValues;
  /** Another line that belongs in the same drill. */
  otherLineId?: string;
}

export function listNormalizedWords(text: string, language: string): string[] {
  return tokenizeWords(text, language).map(({ normalized }) => normalized);
}

/** Returns the longest run of consecutive errors. */
function findLongestErrorRun(diff: readonly WordDiff[]): WordDiff[] {
  const runs: WordDiff[][] = [[]];
  for (const entry of diff) {
    if (entry.kind === 'kept') {
      runs.push([]);
    } else {
      runs.at(-1)?.push(entry);
    }
  }
  return maxBy(runs, ({ length }) => length) ?? [];
}

function classifyErrorRun(
  run: readonly WordDiff[],
  diff: readonly WordDiff[],
  score: number,
): MistakeKind {
  if (run.every(({ kind }) => kind === 'added')) {
    return 'added-words';
  }
  if (run.some(({ kind }) => kind !== 'dropped')) {
    return score < MIN_PARAPHRASE_SCORE ? 'different-line' : 'paraphrase';
  }
  if (run.at(-1) === diff.at(-1)) {
    return 'dropped-ending';
  }
  return run[0] === diff[0] ? 'dropped-opening' : 'dropped-words';
}

/** Names the main way in which an answer differs from its line, if it does. */
export function diagnoseWording(
  { lineText, answerText, input }: Answer,
  language: string,
): Diagnosis | undefined {
  const { diff, score } = scoreLine(lineText, answerText, { language, input });
  const run = findLongestErrorRun(diff);
  if (run.length === 0) {
    return undefined;
  }
  const answerWords = listNormalizedWords(answerText, language);
  if (answerWords.length === 0) {
    return { kind: 'no-answer' };
  }
  const lineWords = listNormalizedWords(lineText, language);
  if (isEqual(answerWords.toSorted(), lineWords.toSorted())) {
    return { kind: 'word-order' };
  }
  return {
    kind: classifyErrorRun(run, diff, score),
    values: {
      answer: excerptStart(getSpokenText(answerText)),
      expected: excerptStart(
        getSpokenText(lineText.slice(run[0]?.start, run.at(-1)?.end)),
      ),
      actual: excerptStart(
        run.flatMap(({ actualText }) => actualText ?? []).join(' '),
      ),
    },
  };
}
