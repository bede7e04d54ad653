import {
  findBracketEnd,
  formatDirection,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';

/** `gap` is a tab or a change of style; `space` is only a change of case. */
export type Separator = 'none' | 'period' | 'colon' | 'dash' | 'gap' | 'space';

/** What follows a name on its line. */
export interface LabelTail {
  separator: Separator;
  /** `unknown` where a direction runs on into the next line. */
  placement: 'own-line' | 'run-in' | 'unknown';
  directionStyle?: 'bracket' | 'comma';
  /** The rest of the line, starting with the label's direction. */
  speech: string;
}

const SEPARATOR_PATTERN =
  /^\s*(?:(\.?\s?[:：])|(\.?\s*(?:[—–]|--+)|\.-|\.? ?-(?= |$))|(,?\.(?!\.)))?\s*/;
const COMMA_DIRECTION_PATTERN = /^, ?([^.:—–!?]{2,200}?)(?=[.:—–]|--|$)/;

function parseSeparator(text: string): {
  separator: Separator;
  remainder: string;
} {
  const {
    0: match,
    1: colon,
    2: dash,
    3: period,
  } = SEPARATOR_PATTERN.exec(text)!;
  const remainder = text.slice(match.length);
  if (colon ?? dash ?? period) {
    return { separator: colon ? 'colon' : dash ? 'dash' : 'period', remainder };
  }
  return {
    separator: remainder && /\t| {2}/.test(match) ? 'gap' : 'none',
    remainder,
  };
}

export function parseTail(text: string): LabelTail | undefined {
  if (text.startsWith(',') && text[1] !== '.') {
    const bracketedText = text.replace(
      COMMA_DIRECTION_PATTERN,
      (_, direction: string) =>
        startsInLowerCase(direction) || startsWithBracket(direction)
          ? formatDirection(direction.trim())
          : ',',
    );
    const tail = bracketedText.startsWith(',')
      ? undefined
      : parseTail(bracketedText);
    return tail && { ...tail, directionStyle: 'comma' };
  }
  const { separator, remainder } = parseSeparator(text);
  if (!startsWithBracket(remainder)) {
    return remainder && separator === 'none'
      ? undefined
      : {
          separator,
          placement: remainder ? 'run-in' : 'own-line',
          speech: remainder,
        };
  }
  const end = findBracketEnd(remainder);
  if (end < 0) {
    return {
      separator,
      placement: 'unknown',
      directionStyle: 'bracket',
      speech: remainder,
    };
  }
  const after = parseSeparator(remainder.slice(end));
  const hasSpeech =
    after.remainder !== '' &&
    findBracketEnd(after.remainder) < after.remainder.length;
  return {
    separator:
      separator === 'none' || after.separator === 'colon'
        ? after.separator
        : separator,
    placement: hasSpeech ? 'run-in' : 'own-line',
    directionStyle: 'bracket',
    speech: `${remainder.slice(0, end)} ${after.remainder}`.trim(),
  };
}
