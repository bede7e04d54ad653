import minBy from 'lodash/minBy';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import {
  countValues,
  getMatchRatio,
  getPercentile,
  incrementCount,
} from '../statistics';
import type { Label } from './labelCandidates';
import { learnConvention, type LabelConvention } from './labelConvention';
import { getNameKey } from './names';
import {
  CONJUNCTION_PATTERN,
  INTERJECTION_PATTERN,
  JOINT_SPEAKER_PATTERN,
} from './vocabulary';
import { WordUsage } from './WordUsage';

export interface AcceptedLabel extends Label {
  /** Whether the name recurs as a label. */
  isEstablished: boolean;
  isDoubtful: boolean;
}

interface Match {
  label: Label;
  mismatchCount: number;
}

const MAX_CONVENTION_COUNT = 3;

/** Drops "K" from "K. Hen. Speech" where a longer name nearly always follows it. */
function removeIncompleteNames(matchesByLine: readonly Match[][]): Match[][] {
  const counts = countValues(
    matchesByLine.flat().map(({ label }) => label.key),
  );
  const extendedCounts = new Map<string, number>();
  for (const matches of matchesByLine) {
    matches.slice(1).forEach(({ label, mismatchCount }, index) => {
      if (
        mismatchCount === 0 &&
        counts.get(label.key)! > 1 &&
        !INTERJECTION_PATTERN.test(label.name.split(' ').at(-1)!)
      ) {
        incrementCount(extendedCounts, matches[index]!.label.key);
      }
    });
  }
  return matchesByLine.map(matches =>
    matches.filter(
      ({ label }, index) =>
        index === matches.length - 1 ||
        (extendedCounts.get(label.key) ?? 0) < counts.get(label.key)! * 0.8,
    ),
  );
}

/** Counts each name's regular labels, other than a short speech under another label. */
function countNames(matchesByLine: readonly Match[][]): Map<string, number> {
  const counts = new Map<string, number>();
  const rawCounts = countValues(
    matchesByLine.map(([match]) => match!.label.key),
  );
  let speechIndex = -1;
  for (const matches of matchesByLine) {
    const label = matches.find(match => match.mismatchCount === 0)?.label;
    const isVocative =
      label?.directionStyle === 'comma' && label.letterCase !== 'upper';
    if (
      label &&
      !isVocative &&
      label.lineIndex !== speechIndex &&
      !INTERJECTION_PATTERN.test(label.name)
    ) {
      incrementCount(counts, label.key);
      if (
        label.placement === 'own-line' &&
        (rawCounts.get(label.key) ?? 0) > 2
      ) {
        speechIndex = label.lineIndex + 1;
      }
    }
  }
  return counts;
}

/** Returns a test of whether the line under a name is laid out like a speech. */
function createSpeechTest(
  { examples, placement }: LabelConvention,
  { lines, isWrapped }: LayoutDocument,
): (label: Label) => boolean {
  const speechLines = examples.flatMap(
    label => lines[label.lineIndex + 1] ?? [],
  );
  const isAttached =
    getMatchRatio(speechLines, line => line.gapBefore === 0) >= 0.6;
  const hasGaps =
    getMatchRatio(examples, label => lines[label.lineIndex]!.gapBefore > 0) >
    0.5;
  const maxWidth =
    isWrapped && !hasGaps
      ? getPercentile(
          speechLines.map(line => line.width),
          0.98,
        ) * 1.2
      : Infinity;
  return ({ lineIndex }) => {
    const line = lines[lineIndex + 1];
    return (
      placement === 'run-in' ||
      (line !== undefined &&
        line.width <= maxWidth &&
        (!isAttached || line.gapBefore === 0))
    );
  };
}

async function applyConvention(
  convention: LabelConvention,
  candidatesByLine: readonly (readonly Label[])[],
  document: LayoutDocument,
  task: ImportTask,
): Promise<AcceptedLabel[]> {
  const allMatches = await task.map(candidatesByLine, candidates =>
    candidates
      .map(label => ({
        label,
        mismatchCount: convention.countMismatches(label),
      }))
      .filter(match => match.mismatchCount <= 1),
  );
  const matchesByLine = removeIncompleteNames(
    allMatches.filter(matches => matches.length > 0),
  );
  await task.yieldControl();
  const counts = countNames(matchesByLine);
  const usage = convention.isAmbiguous
    ? await WordUsage.measure(document.lines, task)
    : undefined;
  const hasSpeech = createSpeechTest(convention, document);
  const minCount = convention.examples.length > 100 ? 3 : 2;
  const isEstablished = (key: string) => (counts.get(key) ?? 0) >= minCount;
  const usesCommaDirections =
    convention.letterCase === 'upper' ||
    getMatchRatio(
      matchesByLine,
      ([match]) =>
        match!.label.directionStyle === 'comma' &&
        match!.mismatchCount === 0 &&
        isEstablished(match!.label.key),
    ) > 0.03;

  const isAcceptable = ({ label, mismatchCount }: Match): boolean => {
    if (
      label.directionStyle === 'comma' &&
      (!usesCommaDirections || mismatchCount > 0)
    ) {
      return false;
    }
    if (isEstablished(label.key)) {
      return (
        label.separator !== 'none' ||
        document.lines[label.lineIndex]!.indent > 0 ||
        hasSpeech(label)
      );
    }
    const parts = label.name.split(CONJUNCTION_PATTERN);
    if (parts.length > 1 && parts.every(part => counts.has(getNameKey(part)))) {
      return mismatchCount === 0 && hasSpeech(label) && new Set(parts).size > 1;
    }
    if (
      mismatchCount >
        Number(label.separator === 'colon' && label.letterCase === 'upper') ||
      !hasSpeech(label) ||
      INTERJECTION_PATTERN.test(label.name)
    ) {
      return false;
    }
    if (label.letterCase === 'upper') {
      return true;
    }
    return (
      label.directionStyle !== 'comma' &&
      !label.name.includes(',') &&
      (JOINT_SPEAKER_PATTERN.test(label.name) ||
        (usage?.isPlausibleName(label.name) ??
          label.name.split(' ').length <= 3))
    );
  };

  const labels: AcceptedLabel[] = [];
  await task.forEach(matchesByLine, matches => {
    const match = minBy(
      matches.filter(isAcceptable),
      ({ label, mismatchCount }) =>
        mismatchCount * 2 + Number(!isEstablished(label.key)),
    );
    if (!match) {
      return;
    }
    const label = {
      ...match.label,
      isEstablished: isEstablished(match.label.key),
      isDoubtful:
        convention.isAmbiguous &&
        (match.mismatchCount > 0 ||
          (minCount > 2 && !isEstablished(match.label.key))),
    };
    const previous = labels.at(-1);
    // Of two names in a row, either the second is a speech or the first is no label.
    if (
      previous?.placement === 'own-line' &&
      previous.lineIndex === label.lineIndex - 1 &&
      label.placement !== 'run-in'
    ) {
      const hasGap =
        document.lines[label.lineIndex]!.gapBefore >=
        document.lines[previous.lineIndex]!.gapBefore;
      if (
        match.mismatchCount > 0 ||
        (previous.isEstablished && !(label.isEstablished && hasGap))
      ) {
        return;
      }
      if (previous.speech === '') {
        labels.pop();
      }
    } else if (
      previous?.placement === 'own-line' &&
      previous.lineIndex === label.lineIndex - 1 &&
      match.mismatchCount > 0
    ) {
      return;
    }
    labels.push(label);
  });
  return labels;
}

/** A further convention must be unmistakable, and used by several characters. */
function isSecondaryConvention(
  { examples, isAmbiguous, separator }: LabelConvention,
  labelCount: number,
): boolean {
  const counts = [...countValues(examples.map(label => label.key)).values()];
  return (
    !isAmbiguous &&
    separator !== 'none' &&
    examples.length >= labelCount * 0.1 &&
    counts.filter(count => count >= 3).length >= 2
  );
}

/** Chooses the candidates that are speakers' names, by line index. */
export async function findLabels(
  candidatesByLine: readonly (readonly Label[])[],
  document: LayoutDocument,
  task: ImportTask,
): Promise<Map<number, AcceptedLabel>> {
  const labels = new Map<number, AcceptedLabel>();
  for (let round = 0; round < MAX_CONVENTION_COUNT; round++) {
    const remaining = candidatesByLine.filter(
      (candidates, index) =>
        candidates.length > 0 &&
        !labels.has(index) &&
        labels.get(index - 1)?.placement !== 'own-line',
    );
    const convention = await learnConvention(remaining.flat(), document, task);
    if (
      !convention ||
      (round > 0 && !isSecondaryConvention(convention, labels.size))
    ) {
      break;
    }
    for (const label of await applyConvention(
      convention,
      remaining,
      document,
      task,
    )) {
      labels.set(label.lineIndex, label);
    }
  }
  return labels;
}
