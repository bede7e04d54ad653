import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import { countValues, getMatchRatio, sampleEvenly } from '../statistics';
import type { Label } from './labelCandidates';
import {
  isInterjection,
  learnConvention,
  type LabelConvention,
} from './labelConvention';
import {
  canBeVocative,
  countNames,
  matchCandidates,
  type LabelMatch,
} from './labelMatches';
import { isStanzaOpening } from './labelPosition';
import { getNameKey } from './names';
import { startsWithBracket } from './textPatterns';
import { CONJUNCTION_PATTERN, JOINT_SPEAKER_PATTERN } from './vocabulary';
import { WordUsage } from './WordUsage';

export interface AcceptedLabel extends Label {
  /** Whether the name recurs as a label. */
  isEstablished: boolean;
  isDoubtful: boolean;
}

interface Evidence {
  convention: LabelConvention;
  lines: readonly LayoutLine[];
  nameCounts: ReadonlyMap<string, number>;
  /** The number of labels that establishes a name. */
  minCount: number;
  usesCommaDirections: boolean;
  /** Whether nearly every paragraph of speech starts with a label, so that a rare one does too. */
  labelsEveryParagraph: boolean;
  /** Measured only for an ambiguous convention. */
  usage: WordUsage | undefined;
}

const MAX_CONVENTION_COUNT = 3;
const MAX_RARE_NAME_WORD_COUNT = 4;

function isEstablished(
  { key }: Label,
  { nameCounts, minCount }: Evidence,
): boolean {
  return (nameCounts.get(key) ?? 0) >= minCount;
}

function isPlausibleMixedCaseName(
  label: Label,
  { usage, lines, labelsEveryParagraph }: Evidence,
): boolean {
  const { name, lineIndex, placement } = label;
  const { text, gapBefore, indent } = lines[lineIndex]!;
  const wordCount = name.split(' & ', 1)[0]!.split(' ').length;
  if (
    canBeVocative(label) ||
    name.includes(',') ||
    wordCount > MAX_RARE_NAME_WORD_COUNT
  ) {
    return false;
  }
  const nextLine = lines[lineIndex + 1];
  const isSetApart =
    placement === 'own-line' &&
    nextLine?.gapBefore === 0 &&
    (gapBefore > 0 || Math.abs(nextLine.indent - indent) > 2);
  const hasDirection =
    text.startsWith(`${name} (`) && label.separator !== 'none';
  const opensParagraph =
    labelsEveryParagraph && gapBefore > 0 && placement === 'run-in';
  return (
    !usage ||
    (wordCount <= 2 && (isSetApart || hasDirection || opensParagraph)) ||
    JOINT_SPEAKER_PATTERN.test(name) ||
    usage.isPlausibleName(name)
  );
}

function isAcceptable(
  { label, isRegular }: LabelMatch,
  evidence: Evidence,
): boolean {
  const { convention, lines, nameCounts, usesCommaDirections } = evidence;
  if (
    label.directionStyle === 'comma' &&
    !(isRegular && (usesCommaDirections || !canBeVocative(label)))
  ) {
    return false;
  }
  if (
    isEstablished(label, evidence) ||
    (label.directionStyle === 'comma' &&
      convention.model.separator !== 'none' &&
      nameCounts.has(label.key))
  ) {
    return (
      label.separator !== 'none' ||
      lines[label.lineIndex]!.indent > 1 ||
      convention.hasSpeech(label)
    );
  }
  const isUnmistakable =
    label.separator === 'colon' &&
    (nameCounts.has(label.key) ||
      (label.letterCase === 'upper' && convention.model.separator === 'colon'));
  if (
    !(isRegular || isUnmistakable) ||
    !convention.hasSpeech(label) ||
    isInterjection(label) ||
    isStanzaOpening(label, lines)
  ) {
    return false;
  }
  const parts = label.name.split(CONJUNCTION_PATTERN);
  if (
    new Set(parts).size > 1 &&
    parts.every(part => nameCounts.has(getNameKey(part)))
  ) {
    return true;
  }
  return label.letterCase === 'upper'
    ? convention.model.separator !== 'none' ||
        (label.directionStyle !== 'comma' && !/, \S+ /.test(label.name))
    : isPlausibleMixedCaseName(label, evidence);
}

/** Of two names in a row, either the second is a speech or the first is no label. */
function appendLabel(
  labels: AcceptedLabel[],
  match: LabelMatch,
  evidence: Evidence,
): void {
  const { convention, lines, minCount } = evidence;
  const isKnown = isEstablished(match.label, evidence);
  const { lineIndex, placement } = match.label;
  const previous = labels.at(-1);
  if (
    previous?.placement === 'own-line' &&
    previous.lineIndex === lineIndex - 1
  ) {
    const hasSameGap =
      lines[lineIndex]!.gapBefore >=
      Math.max(1, lines[previous.lineIndex]!.gapBefore);
    const isRepeatedCue =
      previous.key === match.label.key && lines[lineIndex]!.isPageStart;
    const isSpeech =
      !isRepeatedCue &&
      placement !== 'run-in' &&
      previous.isEstablished &&
      !(isKnown && hasSameGap);
    if (!match.isRegular || isSpeech) {
      return;
    }
    if (previous.speech === '' && !isRepeatedCue) {
      labels.pop();
    }
  }
  labels.push({
    ...match.label,
    isEstablished: isKnown,
    isDoubtful:
      convention.isAmbiguous &&
      (!match.isRegular || (minCount > 2 && !isKnown)),
  });
}

/** Returns the ratio of unmarked paragraphs, between the first label and the last, that have one. */
function measureLabelledRatio(
  { examples }: LabelConvention,
  lines: readonly LayoutLine[],
): number {
  const names = uniq(examples.map(label => label.name));
  const firstLines = lines
    .slice(examples[0]!.lineIndex, examples.at(-1)!.lineIndex)
    .filter(
      line =>
        line.gapBefore > 0 && !line.isItalic && !startsWithBracket(line.text),
    );
  return getMatchRatio(sampleEvenly(firstLines, 200), ({ text }) =>
    names.some(name => text.startsWith(name)),
  );
}

async function applyConvention(
  convention: LabelConvention,
  candidatesByLine: readonly (readonly Label[])[],
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<AcceptedLabel[]> {
  const matchesByLine = await matchCandidates(
    candidatesByLine,
    convention,
    task,
  );
  const nameCounts = await countNames(matchesByLine, convention, lines, task);
  const commaRatio = getMatchRatio(
    matchesByLine.flat(),
    ({ label, isRegular }) =>
      isRegular &&
      label.directionStyle === 'comma' &&
      nameCounts.has(label.key),
  );
  const evidence: Evidence = {
    convention,
    lines,
    nameCounts,
    minCount: convention.examples.length > 100 ? 3 : 2,
    usesCommaDirections:
      convention.model.letterCase === 'upper' || commaRatio > 0.03,
    labelsEveryParagraph: measureLabelledRatio(convention, lines) > 0.9,
    usage: convention.isAmbiguous
      ? await WordUsage.measure(lines, task)
      : undefined,
  };
  const labels: AcceptedLabel[] = [];
  await task.forEach(matchesByLine, matches => {
    const bestMatch = maxBy(
      matches.filter(match => isAcceptable(match, evidence)),
      ({ label, isRegular }) =>
        Number(isRegular) * 2 + Number(isEstablished(label, evidence)),
    );
    if (bestMatch) {
      appendLabel(labels, bestMatch, evidence);
    }
  });
  return labels;
}

/** A further convention must be unmistakable, and used by several characters. */
function isSecondaryConvention(
  { examples, isAmbiguous, model }: LabelConvention,
  labelCount: number,
  { lines }: LayoutDocument,
): boolean {
  const counts = [...countValues(examples.map(label => label.key)).values()];
  return (
    !isAmbiguous &&
    model.separator !== 'none' &&
    (model.letterCase === 'upper' ||
      getMatchRatio(examples, label => lines[label.lineIndex]!.gapBefore) >
        0.5) &&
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
      (round > 0 && !isSecondaryConvention(convention, labels.size, document))
    ) {
      break;
    }
    for (const label of await applyConvention(
      convention,
      remaining,
      document.lines,
      task,
    )) {
      labels.set(label.lineIndex, label);
    }
  }
  return labels;
}
