import sortBy from 'lodash/sortBy';
import { formatCount } from '../../../../src/constants/format';
import { PASS_SCORE } from '../../../../src/memory/lineResults';
import { getSpokenText } from '../../../../src/memory/lineText';
import type { AdviceItem } from '../../../../src/types/advice';
import type { Answer } from '../../../../src/types/attempt';
import { MAX_SCOPE_LINE_COUNT } from '../../../../src/types/progress';
import { excerptStart } from '../excerpts';
import { fillTemplate } from '../templates';
import { ADVICE_TEXTS } from './adviceTexts';
import { createSwapDiagnoser } from './diagnoseSwap';
import { diagnoseWording, type Diagnosis } from './diagnoseWording';

const MAX_ITEM_COUNT = 5;

interface Mistake extends Diagnosis {
  answer: Answer;
}

function diagnoseRecurrence({
  score,
  previousProgress,
}: Answer): Diagnosis | undefined {
  return score < PASS_SCORE && previousProgress?.isWeak
    ? { kind: 'recurring' }
    : undefined;
}

/** Lists the mistakes of the lowest-scoring answers first. */
function listMistakes(answers: readonly Answer[], language: string): Mistake[] {
  const diagnoseSwap = createSwapDiagnoser(answers, language);
  return sortBy(
    answers.filter(({ score }) => score < 100),
    ['score', 'answeredAt'],
  ).flatMap(answer =>
    [
      diagnoseSwap(answer) ?? diagnoseWording(answer, language),
      diagnoseRecurrence(answer),
    ].flatMap(diagnosis => (diagnosis ? { ...diagnosis, answer } : [])),
  );
}

/** Returns one item for each kind of mistake, quoting its worst line. */
export function generateAdvice(
  answers: readonly Answer[],
  language: string,
): AdviceItem[] {
  const allMistakes = listMistakes(answers, language);
  return Object.entries(ADVICE_TEXTS)
    .flatMap(([kind, { title, pluralTitle, template }]) => {
      const mistakes = allMistakes.filter(mistake => mistake.kind === kind);
      const [worst, ...others] = mistakes;
      if (!worst) {
        return [];
      }
      const detail = fillTemplate(template, {
        ...worst.values,
        line: excerptStart(getSpokenText(worst.answer.lineText)),
      });
      const lineIds = new Set(
        mistakes.flatMap(({ answer, otherLineId }) =>
          otherLineId ? [answer.id, otherLineId] : answer.id,
        ),
      );
      return {
        kind,
        title: others.length === 0 ? title : pluralTitle,
        detail:
          others.length === 0
            ? detail
            : `${detail} The same goes for ${formatCount(others.length, 'other line')}.`,
        lineIds: [...lineIds].slice(0, MAX_SCOPE_LINE_COUNT),
      };
    })
    .slice(0, MAX_ITEM_COUNT);
}
