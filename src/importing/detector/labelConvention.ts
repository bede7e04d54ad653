import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import { countValues, getMatchRatio, sampleEvenly } from '../statistics';
import type { Label } from './labelCandidates';
import {
  RULE_RATIO,
  VARIANT_RATIO,
  createPositionTest,
  createSpeechTest,
} from './labelPosition';
import type { Separator } from './labelTail';
import { isUpperCase, startsInLowerCase } from './textPatterns';
import { INITIALLED_NAME_PATTERN, INTERJECTION_PATTERN } from './vocabulary';

/** A refrain repeats as a name does, but goes on after a comma. */
const CLAUSE_PATTERN = /, \p{Ll}/u;
/** The full stop of "WALTER, JR.", "J.D." or "K." belongs to the name. */
const ABBREVIATED_END_PATTERN = /[ .](?:[JS][Rr]|\p{Lu})$|^(?![IVX])\p{Lu}$/u;

/** How one document writes its speakers' names. */
export interface LabelConvention {
  /** A label of the commonest form. */
  model: Label;
  /** The labels from which the convention was learned. */
  examples: readonly Label[];
  /** Whether ordinary sentences can have this form, as "Indeed. I agree." has. */
  isAmbiguous: boolean;
  /** Counts the ways in which `label` departs from the convention. */
  countMismatches: (label: Label) => number;
  hasSpeech: (label: Label) => boolean;
}

interface FormVariants {
  separators: Separator[];
  placements: Label['placement'][];
}

export function isInterjection({
  name,
  letterCase,
  placement,
  separator,
}: Label): boolean {
  // "WAIT. Your pardon, sir." abbreviates a name, and a shouted "RIGHT" would have punctuation.
  return (
    (letterCase !== 'upper' ||
      (placement === 'own-line' && separator !== 'none')) &&
    INTERJECTION_PATTERN.test(name)
  );
}

function getFormKey({ placement, separator, letterCase }: Label): string {
  // People who type "name:" are loose about case.
  return `${placement} ${separator} ${separator === 'colon' ? '' : letterCase}`;
}

function isAmbiguousForm({
  letterCase,
  separator,
  isStyled,
  placement,
}: Label): boolean {
  if (isStyled && placement === 'run-in') {
    return false;
  }
  return (
    separator === 'space' ||
    (letterCase !== 'upper' && separator !== 'colon' && separator !== 'gap')
  );
}

/** Whether `label` shows its form clearly enough to learn from. */
function isUsableExample(label: Label): boolean {
  const { placement, separator, letterCase, directionStyle } = label;
  return (
    (placement === 'own-line' ||
      (placement === 'run-in' && separator !== 'none')) &&
    (letterCase !== 'lower' || separator === 'colon' || separator === 'dash') &&
    (directionStyle !== 'comma' ||
      (letterCase === 'upper' && separator !== 'none')) &&
    !CLAUSE_PATTERN.test(label.name) &&
    !isInterjection(label)
  );
}

function selectRepeatedLabels(labels: readonly Label[]): Label[] {
  const counts = countValues(labels.map(label => label.key));
  const minCount = labels.length > 100 ? 3 : 2;
  return labels.filter(label => counts.get(label.key)! >= minCount);
}

/** Names that repeat and take turns are the evidence for a form. */
function measureSupport(labels: readonly Label[]): number {
  const turnCount = selectRepeatedLabels(labels).filter(
    (label, index, all) => label.key !== all[index - 1]?.key,
  ).length;
  return (
    turnCount +
    Math.min(
      10,
      sumBy(labels, label => (isAmbiguousForm(label) ? 0.1 : 0.6)),
    )
  );
}

/** Without much repetition, an ambiguous form must cover most paragraphs. */
function isConvincing(
  labels: readonly Label[],
  paragraphCount: number,
): boolean {
  const model = labels[0]!;
  const repeatedCount = selectRepeatedLabels(labels).length;
  if (!isAmbiguousForm(model)) {
    // A lone "The truth: I forgot." inside a monologue names nobody.
    return (
      model.letterCase === 'upper' ||
      model.lineIndex <= 1 ||
      repeatedCount > 0 ||
      labels.length >= paragraphCount * 0.4
    );
  }
  const coveredCount =
    labels.length *
    (model.placement === 'run-in' ? 1 : Math.min(2, repeatedCount));
  return (
    repeatedCount >= clamp(paragraphCount * 0.1, 4, 12) ||
    coveredCount >= Math.max(2, paragraphCount * 0.6)
  );
}

/** Returns the separators and placements that the examples' names often have; some editions mix two. */
function findVariants(
  examples: readonly Label[],
  model: Label,
  candidates: readonly Label[],
): FormVariants {
  const names = new Set(examples.map(label => label.name));
  const labels = candidates.filter(label => names.has(label.name));
  const selectCommonValues = <Value>(values: Value[]): Value[] =>
    [...countValues(values)]
      .filter(([, count]) => count >= examples.length * 0.2)
      .map(([value]) => value);
  return {
    separators: selectCommonValues(
      labels
        .filter(label => label.placement === model.placement)
        .map(label => label.separator),
    ),
    placements: selectCommonValues(
      labels
        .filter(label => label.separator === model.separator)
        .map(label => label.placement),
    ),
  };
}

function countFormMismatches(
  label: Label,
  model: Label,
  { separators, placements }: FormVariants,
): number {
  const isSamePlacement =
    placements.includes(label.placement) || label.placement === 'unknown';
  const isSameSeparator =
    separators.includes(label.separator) ||
    (label.directionStyle !== undefined &&
      (label.separator === 'none' || label.separator === 'gap')) ||
    (label.separator === 'gap' && model.separator === 'space') ||
    (label.separator === 'period' &&
      ['none', 'space', 'gap'].includes(model.separator) &&
      !startsInLowerCase(label.speech) &&
      ABBREVIATED_END_PATTERN.test(label.name));
  if (isSamePlacement && isSameSeparator) {
    return 0;
  }
  if (label.separator === 'space') {
    const lacksSeparator =
      isSamePlacement &&
      model.letterCase === 'upper' &&
      model.separator !== 'none' &&
      /^\p{Lu}[\p{Ll} '’]/u.test(label.speech);
    return model.separator === 'gap' || lacksSeparator ? 1 : Infinity;
  }
  // Under bare cues, "EDWARD. He is tall." and "EDWARD (40) enters." are action.
  const isBareCue = model.separator === 'none' && model.letterCase === 'upper';
  return isBareCue && !isSamePlacement && label.separator !== 'colon'
    ? Infinity
    : 1;
}

function createConvention(
  labels: readonly Label[],
  candidates: readonly Label[],
  document: LayoutDocument,
): LabelConvention {
  const repeatedLabels = selectRepeatedLabels(labels);
  const examples = repeatedLabels.length >= 4 ? repeatedLabels : labels;
  // The refrains of lyrics in capitals repeat as names do, but only capitals follow them.
  const spokenExamples = examples.filter(
    label =>
      label.placement === 'run-in' ||
      !isUpperCase(document.lines[label.lineIndex + 1]?.text ?? ''),
  );
  const sample = sampleEvenly(
    spokenExamples.length >= examples.length * 0.2 ? spokenExamples : examples,
  );
  const caseCounts = countValues(sample.map(label => label.letterCase));
  const model = maxBy(sample, label => caseCounts.get(label.letterCase))!;
  const variants = findVariants(examples, model, candidates);
  const isStyled = getMatchRatio(sample, label => label.isStyled) >= RULE_RATIO;
  const isAmbiguous = isAmbiguousForm(model) && !isStyled;
  const countPositionMismatches = createPositionTest(
    sample,
    isAmbiguous,
    document,
  );
  const countCaseMismatches = ({
    letterCase,
    separator,
    placement,
    name,
    lineIndex,
  }: Label): number => {
    if (
      INITIALLED_NAME_PATTERN.test(name) ||
      (caseCounts.get(letterCase) ?? 0) >= sample.length * VARIANT_RATIO
    ) {
      return 0;
    }
    const { gapBefore, isItalic } = document.lines[lineIndex]!;
    // A transcriber sometimes misses the small capitals of a name that starts a paragraph.
    const isCaseSlip =
      letterCase === 'title' &&
      separator === model.separator &&
      placement === model.placement &&
      (placement === 'run-in' || separator === 'none') &&
      gapBefore > 0 &&
      !isItalic;
    return separator === 'colon' || letterCase === 'upper' || isCaseSlip
      ? 1
      : Infinity;
  };
  return {
    model,
    examples,
    isAmbiguous,
    hasSpeech: createSpeechTest(sample, document),
    countMismatches(label) {
      const count =
        countFormMismatches(label, model, variants) +
        countCaseMismatches(label);
      return count > 1 ? count : count + countPositionMismatches(label);
    },
  };
}

/** Returns the form of label with the most evidence, if any has enough. */
export async function learnConvention(
  candidates: readonly Label[],
  document: LayoutDocument,
  task: ImportTask,
): Promise<LabelConvention | undefined> {
  const labelsByForm = new Map<string, Label[]>();
  await task.forEach(candidates, (label, index) => {
    const isInitial =
      label.name.length === 1 &&
      candidates[index + 1]?.lineIndex === label.lineIndex &&
      candidates[index + 1]?.placement === 'run-in';
    const formKey = getFormKey(label);
    const labels = labelsByForm.get(formKey) ?? [];
    if (
      !isInitial &&
      isUsableExample(label) &&
      labels.at(-1)?.lineIndex !== label.lineIndex
    ) {
      labels.push(label);
      labelsByForm.set(formKey, labels);
    }
  });
  const paragraphCount = document.lines.filter(
    (line, index) =>
      !document.isWrapped || line.gapBefore > 0 || index % 8 === 0,
  ).length;
  const forms = await task.map(
    [...labelsByForm.values()],
    labels => ({ labels, support: measureSupport(labels) }),
    1,
  );
  const convincingForms = forms.filter(({ labels }) =>
    isConvincing(labels, paragraphCount),
  );
  const bestForm = maxBy(convincingForms, 'support');
  return bestForm && createConvention(bestForm.labels, candidates, document);
}
