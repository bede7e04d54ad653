import memoize from 'lodash/memoize';
import { getBaseLanguage } from './readings';
import type { Word } from './words';

type SpellingRule = readonly [pattern: RegExp, sounds: string];

/*
 * A sound is one character. Capitals stand for sounds that have no letter:
 * A E I O U as in bay, bee, buy, bow, boo; W as in how; R as in her;
 * C chin, S shin, T thin, N sing; D is the t or d that speech often drops from
 * "and" or "last". Rules apply in order.
 */
const ENGLISH_RULES: readonly SpellingRule[] = [
  [/^(any|some|every|no)?one(?=s?$)/, '$1wun'],
  [/^once$/, 'wuns'],
  [/^(t|d|wh|int)w?o$/, '$1U'],
  [/^wh(?=U|o[lms])/, 'h'],
  [/^(?:eye|aye?$|i(?=(?:m|d|ll|ve)?$))/, 'I'],
  [/^of$/, 'uv'],
  [/^(ha|gi|li|ar)(v?)e$/, '$1$2'],
  [/^([tw]h)e(?:re|ir|yre)/, '$1Ar'],
  [/^were$/, 'wR'],
  [/ould/, 'ud'],
  [/^[kgp]n|gn(?=s?$|ed$)/, 'n'],
  [/^wr/, 'r'],
  [/m[bn]$/, 'm'],
  [/wh/g, 'w'],
  [/ph/g, 'f'],
  [/(la|^[rt]o|eno|^co)ugh/, '$1f'],
  [/[ao]ught/g, 'ot'],
  [/eigh/g, 'A'],
  [/igh/g, 'I'],
  [/(.)gh/g, '$1'],
  [/al(?=[kf])/g, 'a'],
  [/a(?=ll|l[tdrwms])/g, 'o'],
  [/ch(?=r)|(?<=s)ch|ck/g, 'k'],
  [/t?ch|t(?=ure|ua)/g, 'C'],
  [/sh|(?<=.)(?:ss|[tsc])i(?=[ao]|en)|ss?(?=ure)/g, 'S'],
  [/th/g, 'T'],
  [/dg|g(?=e(?:[sdn]|$)|y)/g, 'j'],
  [/s?c(?=[eiy])/g, 's'],
  [/qu/g, 'kw'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/gu(?=[aei])/g, 'g'],
  [/ng|n(?=k)/g, 'N'],
  // A final e, or a suffix that replaced it, lengthens the vowel before it.
  [/(?<![aeiou])a(?=[^aeiouwy](?:e[sd]?|ely|iN)$|Son)/, 'A'],
  [/(?<![aeiou])[iy](?=[^aeiouwy](?:e[sd]?|ely|iN)$|[nl]d$)/, 'I'],
  [/(?<![aeiou])o(?=[^aeiouwyrmv](?:e[sd]?|ely|iN)$|ld|h?$)/, 'O'],
  [/(?<![aeiou])u(?=[^aeiouwy](?:e[sd]?|ely|iN)$)/, 'U'],
  [/([^aeiouAIOUl])le(?=[sd]?$)/, '$1ul'],
  [/^([^aeiouAEIOU]+)e$/, '$1E'],
  [/^([^aeiouAEIOU]+)(?:y|ie)(?=[sd]?$|self|iN)/, '$1I'],
  [/ee|ea|ie|ei/g, 'E'],
  [/a[iy]|(?<=^T)ey/g, 'A'],
  [/(?<=[aeiouAEIOU].*)(?:e$|(?<![td])e(?=d$)|(?<![szSCj])e(?=s$))/, ''],
  [/oo|ew|ue|ui|(?<=y)ou/g, 'U'],
  [/oa|ow$/g, 'O'],
  [/ou(?=s$)/, 'u'],
  [/o[uw]/g, 'W'],
  [/a[uw]/g, 'o'],
  [/y(?![aeiouAEIOUW])/g, 'E'],
  [/[eiu]r+(?![aeiouE])|(?<=w)or/g, 'R'],
  [/(?<=.)h(?![aeiouAEIOUWR])/g, ''],
  [/(?<=[^aeiouAEIOUWRr])[td](?=s?$)/, 'D'],
];

const GERMAN_RULES: readonly SpellingRule[] = [
  [/sch|^s(?=[pt])/g, 'S'],
  [/([aeiout])h/g, '$1'],
  [/ch/g, 'h'],
  [/ph|v/g, 'f'],
  [/w/g, 'v'],
  [/ck?|q/g, 'k'],
  [/t?z/g, 'ts'],
  [/[ae][iy]/g, 'I'],
  [/ie/g, 'E'],
];

const RULES_BY_LANGUAGE = new Map([
  ['en', ENGLISH_RULES],
  ['de', GERMAN_RULES],
]);

const CYRILLIC_LETTERS = 'абвгґдеєжзиіїйклмнопрстуфхцчшщыэюя';
const CYRILLIC_SOUNDS = 'abvggdeejziiiyklmnoprstUfhsCSSieUa';

function convertToSounds(spelling: string, language: string): string[] {
  const rules = RULES_BY_LANGUAGE.get(getBaseLanguage(language)) ?? [];
  const sounds = rules
    .reduce((text, rule) => text.replace(rule[0], rule[1]), spelling)
    .replace(/[а-яґєії]/g, letter =>
      CYRILLIC_SOUNDS.charAt(CYRILLIC_LETTERS.indexOf(letter)),
    )
    .replace(/(\D)\1/g, '$1');
  return Array.from(sounds || spelling);
}

/**
 * Approximates the sounds of a word from its spelling. In a language without
 * rules, each letter is a sound.
 */
export const getSounds = memoize(
  (word: Word, language: string): readonly string[] =>
    (word.readings[0] ?? [word.normalized]).flatMap(spelling =>
      convertToSounds(spelling, language),
    ),
  (word, language) => `${language} ${word.text}`,
);
