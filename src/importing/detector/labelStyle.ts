import type { LayoutLine } from '../layout/layoutDocument';
import type { Label } from './labelCandidates';
import {
  splitWords,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import { DIRECTION_WORDS } from './vocabulary';

/** Spells out what only style shows: the end of a bold name, or an italic direction after it. */
export function markStyleBoundaries({
  text,
  styledPrefix,
  italicPhrases,
  isItalic,
}: LayoutLine): string {
  if (!styledPrefix && !italicPhrases) {
    return text;
  }
  const direction = italicPhrases?.[0] ?? '';
  const start = text.indexOf(direction);
  const rest = text.slice(start + direction.length);
  const followsName =
    start >= Math.max(1, styledPrefix?.text.length ?? 0) &&
    /^[^:\t([]{0,50}[^.:!?\t([—–-] $/.test(text.slice(0, start));
  const endsLabel = /[.:]$/.test(direction) || /^(?:$|\s?[.:\t—–-])/.test(rest);
  // "ANA _rises._ BO _follows her._" has no spoken words.
  const isNarration = isItalic && /^[^([\p{Ll}]*\p{Ll}/u.test(rest);
  if (
    followsName &&
    endsLabel &&
    !isNarration &&
    !startsWithBracket(direction)
  ) {
    const name = text.slice(0, start).replace(/, $/, ' ');
    return name + direction.replace(/^(.*?)([.:]?)$/, '[$1]$2') + rest;
  }
  const length = styledPrefix?.text.length ?? 0;
  return length > 0 &&
    /^[^.:,] [^\s([:—–-]/.test(text.slice(length - 1, length + 2))
    ? `${text.slice(0, length)}\t${text.slice(length + 1)}`
    : text;
}

/** Drops "K. Edw" where bold or italic type shows that the name is "K. Edw. Third". */
export function removePartialNames(
  labels: Label[],
  { styledPrefix }: LayoutLine,
): Label[] {
  const index = labels.findIndex(
    ({ name, placement }) =>
      placement === 'run-in' &&
      `${name}.` === styledPrefix?.text &&
      !splitWords(name).some(
        word =>
          startsInLowerCase(word) || DIRECTION_WORDS.has(word.toLowerCase()),
      ),
  );
  return labels.slice(Math.max(0, index));
}

/** Italics that do not directly follow a name are spoken, as in "ANA. It is _mine_." */
export function restoreEmphasis(
  markedLabels: readonly Label[],
  unmarkedLabels: readonly Label[],
): Label[] {
  return markedLabels.map(label =>
    label.directionStyle
      ? label
      : (unmarkedLabels.find(
          ({ name, separator }) =>
            name === label.name && separator === label.separator,
        ) ?? label),
  );
}
