import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import {
  countValues,
  createPositionMatcher,
  getMatchRatio,
  getPercentile,
} from '../statistics';
import type { Label } from './labelCandidates';
import { endsSentence } from './textPatterns';
import { INTERJECTION_PATTERN } from './vocabulary';

/** How one document writes its speakers' names. */
export interface LabelConvention extends Pick<
  Label,
  'placement' | 'separator' | 'letterCase'
> {
  /** The labels from which the convention was learned. */
  examples: readonly Label[];
  /** Whether ordinary sentences can have this form, as "Indeed. I agree." has. */
  isAmbiguous: boolean;
  /** Counts the ways in which `label` departs from the convention. */
  countMismatches: (label: Label) => number;
}

/** The ratio of examples from which a trait counts as a rule. */
const RULE_RATIO = 0.85;
const MIN_VARIANT_RATIO = 0.04;

function getFormKey({ placement, separator, letterCase }: Label): string {
  // People who type "name:" are loose about case.
  return `${placement} ${separator} ${separator === 'colon' ? '' : letterCase}`;
}

function isAmbiguousForm({ letterCase, separator }: Label): boolean {
  return (
    separator === 'space' ||
    (letterCase !== 'upper' && separator !== 'colon' && separator !== 'gap')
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

function countFormMismatches(label: Label, model: Label): number {
  const isSamePlacement =
    label.placement === model.placement || label.placement === 'unknown';
  const isSameSeparator =
    label.separator === model.separator ||
    (label.separator === 'none' && label.directionStyle !== undefined) ||
    (label.separator === 'gap' && model.separator === 'space');
  if (isSamePlacement && isSameSeparator) {
    return 0;
  }
  if (label.separator === 'space') {
    return model.separator === 'gap' ? 1 : Infinity;
  }
  // Under bare cues, "EDWARD. He is tall." and "EDWARD (40) enters." are action.
  const isBareCue = model.separator === 'none' && model.letterCase === 'upper';
  return isBareCue && !isSamePlacement && label.separator !== 'colon'
    ? Infinity
    : 1;
}

function createPositionTest(
  examples: readonly Label[],
  { lines, indentTolerance, isWrapped }: LayoutDocument,
): (label: Label) => number {
  const model = examples[0]!;
  const exampleLines = examples.map(label => lines[label.lineIndex]!);
  const hasGap = (line: LayoutLine) =>
    line.gapBefore > 0 || line.isPageStart || line === lines[0];
  const getCenter = (line: LayoutLine) => line.indent + line.width / 2;
  const needsGap = getMatchRatio(exampleLines, hasGap) >= RULE_RATIO;
  const needsStyle =
    getMatchRatio(exampleLines, line => line.styledPrefix) >= RULE_RATIO;
  const allowsItalic =
    getMatchRatio(exampleLines, line => line.styledPrefix?.isItalic) >=
    MIN_VARIANT_RATIO;
  const matchesIndent = createPositionMatcher(
    exampleLines.map(line => line.indent),
    indentTolerance,
    MIN_VARIANT_RATIO,
  );
  const matchesCenter = createPositionMatcher(
    exampleLines.map(getCenter),
    indentTolerance,
    0.3,
  );
  const wrapWidth = getPercentile(
    lines.map(line => Math.round(line.width)),
    0.95,
  );

  return ({ lineIndex, placement }) => {
    const line = lines[lineIndex]!;
    const previousLine = lines[lineIndex - 1];
    const isAligned =
      matchesIndent(line.indent) ||
      (placement !== 'run-in' && matchesCenter(getCenter(line)));
    const isMidSentence =
      isWrapped &&
      !hasGap(line) &&
      previousLine!.width > wrapWidth * 0.75 &&
      !endsSentence(previousLine!.text);
    return (
      Number(needsGap && !hasGap(line)) +
      Number(needsStyle && !line.styledPrefix) +
      Number(!allowsItalic && line.styledPrefix?.isItalic === true) * 2 +
      Number(!isAligned) * (model.separator === 'none' ? 2 : 1) +
      Number(isMidSentence) *
        (isAmbiguousForm(model) && placement === 'run-in' && !needsStyle
          ? 2
          : 1)
    );
  };
}

function createConvention(
  labels: readonly Label[],
  document: LayoutDocument,
): LabelConvention {
  const repeatedLabels = selectRepeatedLabels(labels);
  const examples = repeatedLabels.length >= 4 ? repeatedLabels : labels;
  const caseCounts = countValues(examples.map(label => label.letterCase));
  const model = maxBy(examples, label => caseCounts.get(label.letterCase))!;
  const countPositionMismatches = createPositionTest(examples, document);
  const countCaseMismatches = ({ letterCase, separator }: Label): number => {
    if (
      (caseCounts.get(letterCase) ?? 0) >=
      examples.length * MIN_VARIANT_RATIO
    ) {
      return 0;
    }
    return separator === 'colon' || letterCase === 'upper' ? 1 : Infinity;
  };
  const isStyled =
    getMatchRatio(
      examples,
      label => document.lines[label.lineIndex]!.styledPrefix,
    ) >= RULE_RATIO;
  return {
    placement: model.placement,
    separator: model.separator,
    letterCase: model.letterCase,
    examples,
    isAmbiguous: isAmbiguousForm(model) && !isStyled,
    countMismatches(label) {
      const count =
        countFormMismatches(label, model) + countCaseMismatches(label);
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
  await task.forEach(candidates, label => {
    const hasKnownForm =
      label.placement === 'own-line' ||
      (label.placement === 'run-in' && label.separator !== 'none');
    const isPlausible =
      label.letterCase !== 'lower' ||
      label.separator === 'colon' ||
      label.separator === 'dash';
    if (
      hasKnownForm &&
      isPlausible &&
      label.directionStyle !== 'comma' &&
      !INTERJECTION_PATTERN.test(label.name)
    ) {
      const labels = labelsByForm.get(getFormKey(label)) ?? [];
      if (labels.at(-1)?.lineIndex !== label.lineIndex) {
        labels.push(label);
      }
      labelsByForm.set(getFormKey(label), labels);
    }
  });
  const forms = await task.map(
    [...labelsByForm.values()],
    labels => ({ labels, support: measureSupport(labels) }),
    1,
  );
  const { labels = [], support = 0 } = maxBy(forms, 'support') ?? {};
  const paragraphCount = document.lines.filter(
    line => !document.isWrapped || line.gapBefore > 0,
  ).length;
  const isConvincing =
    labels.length > 0 &&
    (!isAmbiguousForm(labels[0]!) ||
      support >= 8 ||
      labels.length >=
        Math.max(2, paragraphCount * (support >= 3 ? 0.25 : 0.6)));
  return isConvincing ? createConvention(labels, document) : undefined;
}
