import deburr from 'lodash/deburr';
import { isUpperCase } from './textPatterns';
import { ACRONYMS, LOWER_CASE_WORDS } from './vocabulary';

/** Lower-case parts that an upper-case name can have: McCOY, 1st MAN, ANA and BO. */
const LOWER_CASE_PART_PATTERN =
  /\b(?:Ma?c|De|Di|La|Le)(?=[A-Z])|\d(?:st|nd|rd|th)|\b(?:and|et|und|de|von|Mrs?|Ms|Dr|Mme|Mlle)\b| [yи] |ß/g;
/** Older editions set only the name in capitals, as in "Sir TOBIAS". */
const RANK_PATTERN =
  /^(?:Sir|Lady|Lord|Miss|Madame?|Master|Dame|Don|Do[nñ]n?a|Old|Young|Capt(?:ain|\.)|Col(?:onel|\.)|Major|Doctor|Herr|Frau) (?=[A-Z]{3})/;
const ROMAN_NUMERAL_PATTERN = /^X{0,3}(?:IX|IV|V?I{0,3})$/;

/** Returns a key that is equal for spellings that differ in case, accents or punctuation. */
export function getNameKey(name: string): string {
  return deburr(name.toLowerCase())
    .replaceAll('ё', 'е')
    .replace(/[\s.'’#-]/g, '');
}

export function isUpperCaseName(name: string): boolean {
  return (
    isUpperCase(name) ||
    isUpperCase(
      name.replace(RANK_PATTERN, '').replace(LOWER_CASE_PART_PATTERN, ''),
    )
  );
}

function formatWord(word: string, precedingText: string): string {
  const lowerCaseWord = word.toLowerCase();
  const isSuffix = /\p{L}{2}['’]$/u.test(precedingText);
  if (
    isSuffix ||
    (word !== 'A' &&
      LOWER_CASE_WORDS.has(lowerCaseWord) &&
      /\p{L} $/u.test(precedingText))
  ) {
    return lowerCaseWord;
  }
  if (ACRONYMS.has(word) || ROMAN_NUMERAL_PATTERN.test(word)) {
    return word;
  }
  if (word.length > 1 && /\d$/.test(precedingText)) {
    return lowerCaseWord;
  }
  const prefix = /^(?:M[Cc]|Mac|De|Di|La|Le)(?=[A-Z]{2})/.exec(word)?.[0] ?? '';
  return [prefix, word.slice(prefix.length)]
    .map(part => part.charAt(0) + part.slice(1).toLowerCase())
    .join('');
}

/** Converts upper-case text to title case, and leaves other text as it is. */
export function formatTitleCase(text: string): string {
  return isUpperCaseName(text)
    ? text.replace(/[\p{L}\p{M}]+/gu, (word, index: number) =>
        formatWord(word, text.slice(Math.max(0, index - 3), index)),
      )
    : text;
}

export function formatName(name: string): string {
  return formatTitleCase(
    name === name.toLowerCase() ? name.toUpperCase() : name,
  );
}
