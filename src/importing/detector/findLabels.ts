import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import { countValues, getMatchRatio, sampleEvenly } from '../statistics';
import { isAcceptable, isEstablished, type Evidence } from './labelAcceptance';
import type { Label } from './labelCandidates';
import { learnConvention, type LabelConvention } from './labelConvention';
import { countNames, matchCandidates, type LabelMatch } from './labelMatches';
import { startsWithBracket } from './textPatterns';
import { WordUsage } from './WordUsage';

export interface AcceptedLabel extends Label {
  /** Whether the name recurs as a label. */
  isEstablished: boolean;
  isDoubtful: boolean;
}

const MAX_CONVENTION_COUNT = 3;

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
      !(isKnown && (hasSameGap || previous.isDoubtful));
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
    labelsEveryParagraph:
      convention.isAmbiguous && measureLabelledRatio(convention, lines) > 0.9,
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
