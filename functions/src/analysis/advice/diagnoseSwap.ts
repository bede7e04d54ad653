import maxBy from 'lodash/maxBy';
import { PASS_SCORE } from '../../../../src/memory/lineResults';
import { getSpokenText } from '../../../../src/memory/lineText';
import { scoreLine } from '../../../../src/memory/scoring';
import type { Answer } from '../../../../src/types/attempt';
import { excerptEnd, excerptStart } from '../excerpts';
import { listNormalizedWords, type Diagnosis } from './diagnoseWording';

const MIN_SIMILAR_CUE_SCORE = 50;

/** The Dice coefficient, from 0 to 1. */
function computeOverlap(
  first: ReadonlySet<string>,
  second: ReadonlySet<string>,
): number {
  const sharedCount = [...first].filter(word => second.has(word)).length;
  return (2 * sharedCount) / (first.size + second.size);
}

/** Returns a function that tells whether an answer is really another of the lines in `answers`. */
export function createSwapDiagnoser(
  answers: readonly Answer[],
  language: string,
): (answer: Answer) => Diagnosis | undefined {
  const candidates = answers.map(answer => ({
    answer,
    words: new Set(listNormalizedWords(answer.lineText, language)),
  }));

  return ({ id, answerText, cueText, input, score }) => {
    if (score >= PASS_SCORE) {
      return undefined;
    }
    // Aligning against every line is slow, so word overlap selects the one to align.
    const answerWords = new Set(listNormalizedWords(answerText, language));
    const other = maxBy(
      candidates.filter(({ answer }) => answer.id !== id),
      ({ words }) => computeOverlap(answerWords, words),
    )?.answer;
    if (
      !other ||
      scoreLine(other.lineText, answerText, { language, input }).score <
        PASS_SCORE
    ) {
      return undefined;
    }
    const hasSimilarCue =
      cueText !== '' &&
      scoreLine(cueText, other.cueText, { language, input: 'typed' }).score >=
        MIN_SIMILAR_CUE_SCORE;
    return {
      kind: hasSimilarCue ? 'similar-cues' : 'swapped-line',
      otherLineId: other.id,
      values: {
        cue: excerptEnd(cueText),
        otherCue: excerptEnd(other.cueText),
        otherLine: excerptStart(getSpokenText(other.lineText)),
      },
    };
  };
}
