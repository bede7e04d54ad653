import type { LayoutLine } from '../layout/layoutDocument';
import type { Label } from './labelCandidates';
import { isInterjection, type LabelConvention } from './labelConvention';
import { canBeVocative, type LabelMatch } from './labelMatches';
import { isItalicSubject, isStanzaOpening } from './labelPosition';
import { getNameKey } from './names';
import {
  CONJUNCTION_PATTERN,
  JOINT_SPEAKER_PATTERN,
  MINOR_ROLE_PATTERN,
  SENTENCE_WORD_PATTERN,
} from './vocabulary';
import type { WordUsage } from './WordUsage';

export interface Evidence {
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

const MAX_RARE_NAME_WORD_COUNT = 4;
const MAX_TITLE_BLOCK_LINE_COUNT = 3;
const MIN_TITLED_LABEL_COUNT = 10;

export function isEstablished(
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
    (opensParagraph && hasDirection) ||
    (wordCount <= 2 && (isSetApart || hasDirection || opensParagraph)) ||
    JOINT_SPEAKER_PATTERN.test(name) ||
    usage.isPlausibleName(name)
  );
}

function startsItalicParagraph(
  { name, lineIndex, separator }: Label,
  lines: readonly LayoutLine[],
): boolean {
  return (
    separator === 'none' &&
    isItalicSubject(name, lines[lineIndex]!) &&
    lines[lineIndex + 1]?.isItalic === true
  );
}

/** Whether `label` is a title or an author, which open the document and never recur. */
function isTitleBlockLine(
  { key, name, lineIndex, letterCase, placement, separator }: Label,
  { lines, nameCounts, convention }: Evidence,
): boolean {
  const nextText = lines[lineIndex + 1]?.text ?? '';
  return (
    lineIndex < MAX_TITLE_BLOCK_LINE_COUNT &&
    lineIndex < convention.examples[0]!.lineIndex &&
    convention.examples.length >= MIN_TITLED_LABEL_COUNT &&
    (nameCounts.get(key) ?? 0) <= 1 &&
    letterCase === 'title' &&
    placement === 'own-line' &&
    separator === 'none' &&
    !MINOR_ROLE_PATTERN.test(name) &&
    !/[!?,]/.test(nextText) &&
    !SENTENCE_WORD_PATTERN.test(nextText)
  );
}

export function isAcceptable(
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
    isStanzaOpening(label, lines) ||
    startsItalicParagraph(label, lines) ||
    isTitleBlockLine(label, evidence)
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
