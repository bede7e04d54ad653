import type { LayoutLine } from '../layout/layoutDocument';
import {
  markStyleBoundaries,
  removePartialNames,
  restoreEmphasis,
} from './labelStyle';
import { parseTail, type LabelTail } from './labelTail';
import { getNameKey, isUpperCaseName } from './names';
import { formatDirection, startsInLowerCase } from './textPatterns';
import {
  CONJUNCTION_PATTERN,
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
/** "ANA;" is a typing or OCR error for a punctuated name. */
const SEMICOLON_NAME_PATTERN = /^(\p{Lu}[\p{Lu} .'’]{1,30});/u;
const CONTINUED_PATTERN =
  / ?\( ?(?:cont(?:inued|inuing|['’‘]?d|\.)?\.?|suite|forts\.|продолж\S*) ?\)| CONT['’]D\.?$/gi;
/** Two words in lower case start a label only before a colon or a dash. */
const MID_SENTENCE_PATTERN = /^\p{Ll}+ \p{Ll}[^:：—–\t-]*$/u;
/** A name that only its capitals separate from the speech: "ANA", "1ST MAN", "McCOY" or "DR. J". */
const UNSEPARATED_NAME_PATTERN =
  /^(?:(?:MRS?|MS|DR)\.? \p{Lu}|(?:\d(?:ST|ND|RD|TH|st|nd|rd|th) )?(?:\p{Lu}[\p{Lu}.'’-]* ){0,3}(?:Ma?c)?[\p{Lu}'’-]{2,}(?: #?\d)?)(?= [\p{Lu}"“‘'¿¡….])/u;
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

function parseCandidates(
  lineText: string,
  lineIndex: number,
  honorificKeys?: ReadonlySet<string>,
): Label[] {
  const markedText = lineText
    .replace(CORNER_BRACKET_PATTERN, '$1:$2')
    .replace(SEMICOLON_NAME_PATTERN, '$1.')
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
      (text[index] === '.' &&
        continuesAfterPeriod(name, text.slice(index + 1)) &&
        !honorificKeys?.has(getNameKey(name)))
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
  const upperCaseName = UNSEPARATED_NAME_PATTERN.exec(head)?.[0];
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
  return labels;
}

export function findLabelCandidates(
  line: LayoutLine,
  lineIndex: number,
  honorificKeys?: ReadonlySet<string>,
): Label[] {
  if (MID_SENTENCE_PATTERN.test(line.text)) {
    return [];
  }
  const markedText = markStyleBoundaries(line);
  const markedLabels = parseCandidates(markedText, lineIndex, honorificKeys);
  const labels =
    markedText === line.text
      ? markedLabels
      : restoreEmphasis(
          markedLabels,
          parseCandidates(line.text, lineIndex, honorificKeys),
        );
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
