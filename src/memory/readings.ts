import * as german from 'n2words/de-DE';
import * as english from 'n2words/en-US';
import * as spanish from 'n2words/es-ES';
import * as french from 'n2words/fr-FR';
import * as italian from 'n2words/it-IT';
import * as japanese from 'n2words/ja-JP';
import * as dutch from 'n2words/nl-NL';
import * as polish from 'n2words/pl-PL';
import * as portuguese from 'n2words/pt-PT';
import * as russian from 'n2words/ru-RU';
import * as ukrainian from 'n2words/uk-UA';
import * as chinese from 'n2words/zh-Hans-CN';

interface NumberSpeller {
  toCardinal(value: string): string;
  toOrdinal(value: string): string;
}

const SPELLERS = new Map<string, NumberSpeller>([
  ['de', german],
  ['en', english],
  ['es', spanish],
  ['fr', french],
  ['it', italian],
  ['ja', japanese],
  ['nl', dutch],
  ['pl', polish],
  ['pt', portuguese],
  ['ru', russian],
  ['uk', ukrainian],
  [
    'zh',
    {
      // The default is the financial numerals of a cheque.
      toCardinal: value => chinese.toCardinal(value, { formal: false }),
      toOrdinal: value => chinese.toOrdinal(value, { formal: false }),
    },
  ],
]);

const ENGLISH_ABBREVIATIONS = new Map([
  ['&', ['and']],
  ['%', ['percent']],
  ['00', ["o'clock"]],
  ['dr', ['doctor']],
  ['mr', ['mister']],
  ['mrs', ['missus']],
  ['ms', ['miz']],
  ['ok', ['okay']],
  ['st', ['saint', 'street']],
]);

const ENGLISH_CURRENCIES = new Map([
  ['$', 'dollar'],
  ['£', 'pound'],
  ['€', 'euro'],
]);

const NUMERAL_PATTERN = /^(\d{1,12})(?:[.,](\d{1,6})|(st|nd|rd|th|er|e|o))?$/;
const GROUP_SEPARATOR_PATTERN = /[.,](?=\d{3}(?!\d))/g;

/** Returns the primary subtag of a BCP 47 tag: `en` for `en-GB`. */
export function getBaseLanguage(language: string): string {
  return language.toLowerCase().split('-')[0] ?? '';
}

/** Returns "a hundred and five" for 105, "nineteen oh five" for 1905, and the like. */
function listColloquialEnglishReadings(digits: string): string[] {
  const cardinal = english.toCardinal(digits);
  const withAnd = cardinal.replace(/(hundred|thousand) (\S+)$/, '$1 and $2');
  const readings = [cardinal, withAnd].flatMap(reading => [
    reading,
    reading.replace(/^one /, 'a '),
  ]);
  if (digits.length === 3 || digits.length === 4) {
    const hundreds = english.toCardinal(digits.slice(0, -2));
    const remainder = Number(digits.slice(-2));
    const ending = `${remainder < 10 ? 'oh ' : ''}${english.toCardinal(remainder)}`;
    const inPairs = `${hundreds} ${remainder === 0 ? 'hundred' : ending}`;
    const isYear = /^1[1-9]\d\d$/.test(digits);
    return isYear ? [inPairs, ...readings] : [...readings, inPairs];
  }
  return readings;
}

/**
 * Lists the ways to read a lowercase numeral or abbreviation aloud, the most
 * likely first. The list is empty for any other `token`.
 */
export function listReadings(token: string, baseLanguage: string): string[] {
  const isEnglish = baseLanguage === 'en';
  const expansions = isEnglish && ENGLISH_ABBREVIATIONS.get(token);
  if (expansions || !/\d/.test(token)) {
    return expansions || [];
  }
  const currency = isEnglish && ENGLISH_CURRENCIES.get(token.charAt(0));
  if (currency) {
    return listReadings(token.slice(1), baseLanguage).flatMap(amount => [
      `${amount} ${currency}s`,
      `${amount} ${currency}`,
    ]);
  }
  const speller = SPELLERS.get(baseLanguage);
  const [, digits, fraction, ordinalSuffix] =
    NUMERAL_PATTERN.exec(token.replace(GROUP_SEPARATOR_PATTERN, '')) ?? [];
  if (!speller || !digits) {
    return [];
  }
  if (fraction) {
    return [speller.toCardinal(`${digits}.${fraction}`)];
  }
  const ordinals = Number(digits) > 0 ? [speller.toOrdinal(digits)] : [];
  if (ordinalSuffix) {
    return ordinals;
  }
  // Other languages write an ordinal as bare digits: "am 3. Mai".
  return isEnglish
    ? listColloquialEnglishReadings(digits)
    : [speller.toCardinal(digits), ...ordinals];
}
