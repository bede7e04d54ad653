import type { LayoutLine } from '../layout/layoutDocument';
import { parseTail, type LabelTail } from './labelTail';
import { getNameKey, isUpperCaseName } from './names';
import {
  formatDirection,
  splitWords,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import {
  CONJUNCTION_PATTERN,
  DIRECTION_WORDS,
  HONORIFIC_PATTERN,
  INITIALLED_NAME_PATTERN,
  SENTENCE_WORD_PATTERN,
} from './vocabulary';

/** One way to read the start of a line as a speaker's name. */
export interface Label extends LabelTail {
  lineIndex: number;
  name: string;
  key: string;
  letterCase: 'upper' | 'title' | 'lower';
  /** Whether the label is marked as resuming a speech, as with (CONT'D). */
  isContinued: boolean;
  /** Whether bold or italic type sets the name apart. */
  isStyled?: boolean;
}

const MAX_LABEL_LENGTH = 70;
const MAX_NAME_WORD_COUNT = 5;
const MAX_CANDIDATE_COUNT = 4;
const BOUNDARY_PATTERN = /[.:：](?<!\d.(?=\d))|[,([（\t—–]|--| ?- | {2}|$/g;
const NON_NAME_PATTERN =
  /[!?;:…«»“”„<>=*|()[\]{}¿¡—，。！？、]|--|\.\.|^[\s\d.,'"#&/+-]*$|^[-–"'.,]/;
const DECORATION_PATTERN =
  /^@|^\d{1,3}[.)]\s+(?=\S.{0,30}:)|^[-–—] (.{1,60}) [-–—]$|^[【[]([^\]】a-zа-я]{1,20})[\]】](?= ?\s?\S)| ?\^$/g;
/** Japanese scripts quote each speech: 花子「…」. */
const CORNER_BRACKET_PATTERN = /^([^「:：]{1,20})「(.*?)」?$/;
/** "ANA V.O." for "ANA (V.O.)". */
const BARE_EXTENSION_PATTERN = / (V[./]?O\.?|O[./]?S\.?|O[./]C\.?)(?=$|:| \()/;
const CONTINUED_PATTERN =
  / ?\( ?(?:cont(?:inued|inuing|['’‘]?d|\.)?\.?|suite|forts\.|продолж\S*) ?\)| CONT['’]D\.?$/gi;
/** Two words in lower case start a label only before a colon or a dash. */
const MID_SENTENCE_PATTERN = /^\p{Ll}+ \p{Ll}[^:：—–\t-]*$/u;
const PARTICLE_PATTERN = /^(?:v\.|v[ao]n|d[eiu]) (?=\S+$)/;

function hasNameLength(name: string): boolean {
  return name.split(' ').length <= MAX_NAME_WORD_COUNT;
}

function isNameLike(name: string): boolean {
  if (NON_NAME_PATTERN.test(name)) {
    return false;
  }
  return (
    !name.includes(' ') ||
    (!SENTENCE_WORD_PATTERN.test(name) &&
      (hasNameLength(name) ||
        name.split(CONJUNCTION_PATTERN).every(hasNameLength)))
  );
}

/** Whether the full stop after `name` is inside a longer name, as both are in "MRS. R. VOSS". */
function continuesAfterPeriod(name: string, textAfter: string): boolean {
  return (
    (textAfter !== '' &&
      HONORIFIC_PATTERN.test(name) &&
      !/\D \d+$/.test(name)) ||
    (/ \p{Lu}$/u.test(name) && /^ \p{Lu}{3,}(?:[.:]| [([]|$)/u.test(textAfter))
  );
}

function createLabel(
  lineIndex: number,
  name: string,
  tail: LabelTail,
  isContinued: boolean,
): Label {
  const otherCase = startsInLowerCase(name.replace(PARTICLE_PATTERN, ''))
    ? 'lower'
    : 'title';
  return {
    lineIndex,
    name: name.replace(/\s+/g, ' '),
    key: getNameKey(name),
    letterCase:
      isUpperCaseName(name) && !INITIALLED_NAME_PATTERN.test(name)
        ? 'upper'
        : otherCase,
    isContinued,
    ...tail,
  };
}

/** Spells out what only style shows: the end of a bold name, or an italic direction after it. */
function markStyleBoundaries({
  text,
  styledPrefix,
  italicPhrases,
}: LayoutLine): string {
  if (!styledPrefix && !italicPhrases) {
    return text;
  }
  const direction = italicPhrases?.[0] ?? '';
  const start = text.indexOf(direction);
  const rest = text.slice(start + direction.length);
  const followsName =
    start > 0 && /^[^:\t([]{0,50}[^.:!?\t([—–-] $/.test(text.slice(0, start));
  const endsLabel = /[.:]$/.test(direction) || /^(?:$|\s?[.:\t—–-])/.test(rest);
  if (followsName && endsLabel && !startsWithBracket(direction)) {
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
function removePartialNames(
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

export function findLabelCandidates(
  line: LayoutLine,
  lineIndex: number,
): Label[] {
  if (MID_SENTENCE_PATTERN.test(line.text)) {
    return [];
  }
  const markedText = markStyleBoundaries(line)
    .replace(CORNER_BRACKET_PATTERN, '$1:$2')
    .replace(BARE_EXTENSION_PATTERN, ' ($1)')
    .replace(
      DECORATION_PATTERN,
      (_, dashedName?: string, boxedName?: string) =>
        dashedName ?? (boxedName ? `${boxedName}\t` : ''),
    );
  const text = markedText.replace(CONTINUED_PATTERN, '');
  const head = text.slice(0, MAX_LABEL_LENGTH);
  const isContinued = text !== markedText;
  const labels: Label[] = [];
  for (const { index } of head.matchAll(BOUNDARY_PATTERN)) {
    const name = text.slice(0, index).trim();
    if (index === MAX_LABEL_LENGTH || labels.length === MAX_CANDIDATE_COUNT) {
      break;
    }
    if (
      /[.,]$/.test(name) ||
      (text[index] === '.' && continuesAfterPeriod(name, text.slice(index + 1)))
    ) {
      continue;
    }
    if (!isNameLike(name)) {
      break;
    }
    const tail = parseTail(text.slice(index));
    if (tail && name !== labels.at(-1)?.name) {
      labels.push(createLabel(lineIndex, name, tail, isContinued));
    }
  }
  const upperCaseName =
    /^(?:\p{Lu}[\p{Lu}.'’-]* ){0,3}[\p{Lu}'’-]{2,}(?: #?\d)?(?= [\p{Lu}"“‘'¿¡….])/u.exec(
      head,
    )?.[0];
  if (upperCaseName && !labels.some(label => label.name === upperCaseName)) {
    const speech = text.slice(upperCaseName.length + 1);
    labels.push(
      createLabel(
        lineIndex,
        upperCaseName,
        { separator: 'space', placement: 'run-in', speech },
        isContinued,
      ),
    );
  }
  const prefixLength = line.styledPrefix?.text.length ?? Infinity;
  return prefixLength > MAX_LABEL_LENGTH
    ? labels
    : removePartialNames(labels, line).map(label => ({
        ...label,
        isStyled:
          prefixLength <= label.name.length + 2 ||
          label.directionStyle === 'bracket',
      }));
}

/** Reads a line that its format marks as a character's name. */
export function parseStatedLabel(
  { text, isVerbatim }: LayoutLine,
  lineIndex: number,
): Label {
  const cue = isVerbatim
    ? text
    : text.replace(CONTINUED_PATTERN, '').replace(/ ?\^$/, '');
  const extensionIndex = isVerbatim ? -1 : cue.indexOf('(', 1);
  const name = extensionIndex < 0 ? cue : cue.slice(0, extensionIndex);
  const speech = cue.slice(name.length).replace(/\([^()]*\)/g, formatDirection);
  return createLabel(
    lineIndex,
    name.replace(/: ?$/, '').trim() || text,
    { separator: 'none', placement: 'own-line', speech },
    false,
  );
}
