import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import { countValues, incrementCount } from '../statistics';
import type { Label } from './labelCandidates';
import { isInterjection, type LabelConvention } from './labelConvention';
import { isStanzaOpening } from './labelPosition';
import { INTERJECTION_PATTERN } from './vocabulary';

const MIN_INTERJECTION_COUNT = 5;
const MIN_INTERJECTION_RATIO = 0.02;

/** A candidate that follows the convention, or departs from it in one way. */
export interface LabelMatch {
  label: Label;
  isRegular: boolean;
}

/** Whether `label` could be speech, as "Ana, come here." could be "Ana, aside." */
export function canBeVocative({
  directionStyle,
  letterCase,
  isStyled,
}: Label): boolean {
  return directionStyle === 'comma' && letterCase !== 'upper' && !isStyled;
}

/** Drops "K" from "K. Hen. Speech" where a longer name nearly always follows it. */
async function removeIncompleteNames(
  matchesByLine: readonly LabelMatch[][],
  task: ImportTask,
): Promise<LabelMatch[][]> {
  const counts = countValues(
    matchesByLine.flat().map(({ label }) => label.key),
  );
  const extendedCounts = new Map<string, number>();
  await task.forEach(matchesByLine, matches =>
    matches.slice(1).forEach(({ label, isRegular }, index) => {
      const lastWord = label.name.split(' ').at(-1)!;
      if (
        isRegular &&
        label.name.length > matches[index]!.label.name.length &&
        counts.get(label.key)! > 1 &&
        !INTERJECTION_PATTERN.test(lastWord)
      ) {
        incrementCount(extendedCounts, matches[index]!.label.key);
      }
    }),
  );
  const isComplete = ({ key }: Label) =>
    (extendedCounts.get(key) ?? 0) < counts.get(key)! * 0.8;
  return task.map(matchesByLine, matches =>
    matches.filter(
      match => match === matches.at(-1) || isComplete(match.label),
    ),
  );
}

/** Returns the matches of each line that has at least one. */
export async function matchCandidates(
  candidatesByLine: readonly (readonly Label[])[],
  convention: LabelConvention,
  task: ImportTask,
): Promise<LabelMatch[][]> {
  const matchesByLine = await task.map(candidatesByLine, candidates =>
    candidates.flatMap(label => {
      const mismatchCount = convention.countMismatches(label);
      return mismatchCount > 1 ? [] : { label, isRegular: mismatchCount === 0 };
    }),
  );
  return removeIncompleteNames(
    matchesByLine.filter(matches => matches.length > 0),
    task,
  );
}

/** Whether `label` is styled like the others, as a singer's is where a song is set further in. */
function isIndentedLabel(
  { isStyled, separator, placement, lineIndex }: Label,
  { model }: LabelConvention,
  lines: readonly LayoutLine[],
): boolean {
  const { gapBefore, isItalic } = lines[lineIndex]!;
  return (
    Boolean(isStyled && model.isStyled) &&
    separator === model.separator &&
    placement === 'run-in' &&
    gapBefore > 0 &&
    !isItalic
  );
}

/** Counts each name's regular labels, other than a short speech under another label. */
export async function countNames(
  matchesByLine: readonly LabelMatch[][],
  convention: LabelConvention,
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  const interjectionCounts = new Map<string, number>();
  const rawCounts = countValues(
    matchesByLine.map(([match]) => match!.label.key),
  );
  let speechIndex = -1;
  await task.forEach(matchesByLine, matches => {
    const label = matches.find(
      match =>
        match.isRegular || isIndentedLabel(match.label, convention, lines),
    )?.label;

    if (
      !label ||
      canBeVocative(label) ||
      label.lineIndex === speechIndex ||
      isStanzaOpening(label, lines) ||
      !convention.hasSpeech(label)
    ) {
      return;
    }
    if (isInterjection(label)) {
      incrementCount(interjectionCounts, label.key);
      return;
    }
    incrementCount(counts, label.key);
    if (label.placement === 'own-line' && (rawCounts.get(label.key) ?? 0) > 2) {
      speechIndex = label.lineIndex + 1;
    }
  });
  // "RIGHT" or "Well." is a name where it has as many speeches as a character.
  const minCount = Math.max(
    MIN_INTERJECTION_COUNT,
    convention.examples.length * MIN_INTERJECTION_RATIO,
  );
  return new Map([
    ...counts,
    ...[...interjectionCounts].filter(([, count]) => count >= minCount),
  ]);
}
