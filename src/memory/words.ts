import { splitLineText } from './lineText';
import { getBaseLanguage, listReadings } from './readings';

export interface Word {
  /** The word as written: `lineText.slice(start, end)`. */
  text: string;
  start: number;
  end: number;
  /** Without case, accents or punctuation. A numeral or abbreviation is spelled out. */
  normalized: string;
  /** For a numeral or abbreviation, the normalized words of each way to read it. */
  readings: readonly string[][];
}

// Thai, Lao, Myanmar, Khmer, kana and Han have no spaces, so each letter is a word.
const UNSPACED_RANGES =
  '[\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff\\uff66-\\uff9f\\u{20000}-\\u{323af}]';
const SPACED_RUN = `(?:(?!${UNSPACED_RANGES})[\\p{L}\\p{N}]\\p{M}*)+`;
const WORD_JOINER = "(?:['’‘`´\\u00ad\\u200c\\u200d]|(?<=\\d)[.,](?=\\d))";
const WORD_PATTERN = new RegExp(
  `(?:[$£€](?=\\d))?${SPACED_RUN}(?:${WORD_JOINER}${SPACED_RUN})*|[\\p{L}\\p{N}]\\p{M}*|[&%]`,
  'gu',
);

// Apostrophes, invisible joiners, accents, and Hebrew and Arabic vowel points.
const IGNORED_PATTERN =
  /['’‘ʼ` \u00ad]|\u200c|\u200d|[\u0300-\u036f\u0591-\u05c7\u064b-\u0652]/g;
const LETTER_VARIANTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
};

function normalizeSpelling(text: string): string {
  const lowercase = text.toLowerCase();
  if (/^[a-z]*$/.test(lowercase)) {
    return lowercase;
  }
  return lowercase
    .normalize('NFKD')
    .replace(/и\u0306/g, 'й')
    .replace(IGNORED_PATTERN, '')
    .replace(/[ßæœıς]/g, letter => LETTER_VARIANTS[letter] ?? letter);
}

/** Replaces each [direction] with as many spaces, so that offsets stay valid. */
function blankDirections(text: string): string {
  return splitLineText(text.replace(/\[\]/g, '  '))
    .map(segment =>
      segment.kind === 'spoken'
        ? segment.text
        : ' '.repeat(segment.text.length + 2),
    )
    .join('');
}

/** Splits a line's stored text into its spoken words. A hyphen separates words. */
export function tokenizeWords(text: string, language: string): Word[] {
  const baseLanguage = getBaseLanguage(language);
  return Array.from(blankDirections(text).matchAll(WORD_PATTERN), match => {
    const spelling = normalizeSpelling(match[0]);
    const readings = listReadings(spelling, baseLanguage).map(reading =>
      reading.split(/[- ]/).map(normalizeSpelling),
    );
    return {
      text: match[0],
      start: match.index,
      end: match.index + match[0].length,
      normalized: readings[0]?.join('') ?? spelling,
      readings,
    };
  });
}

/** Replaces all but the last `wordCount` words of `text` with an ellipsis. */
export function truncateToLastWords(
  text: string,
  language: string,
  wordCount: number,
): string {
  const words = tokenizeWords(text, language);
  return words.length > wordCount
    ? `…${text.slice(words.at(-wordCount)?.start)}`
    : text;
}
