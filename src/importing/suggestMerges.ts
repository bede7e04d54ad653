import { distance } from 'fastest-levenshtein';
import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';
import type { ParsedScript } from '../types/parsedScript';
import { formatName, getNameKey } from './detector/names';
import { splitWords, startsInLowerCase } from './detector/textPatterns';
import { NUMBER_WORDS } from './detector/vocabulary';
import { countValues } from './statistics';

interface MergeSuggestion {
  /** The name that would disappear. */
  sourceName: string;
  /** Another character, or the full name as the directions give it. */
  targetName: string;
  reason: 'abbreviation' | 'spelling';
}

interface Speaker {
  name: string;
  key: string;
  words: string[];
  lineCount: number;
}

const MAX_SPEAKER_COUNT = 200;
const MAX_DIRECTIONS_LENGTH = 60000;
/** Words that make a different character of the same name: Mrs. Tesman, Young Will, Cop 2. */
const DISTINGUISHING_WORD_PATTERN = new RegExp(
  `^(?:mrs|miss|ms|lady|madame?|mme|mlle|frau|senora|young(?:er)?|old(?:er)?|little|adult|teen|jr|junior|an?|other|another|${NUMBER_WORDS}|.)$`,
);
/** Below this number of lines, a part is too small for a similar word to be a slip of its name. */
const MIN_LEAD_LINE_COUNT = 10;

function listSpeakers(turns: readonly string[][]): Speaker[] {
  return [...countValues(turns.flat())]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_SPEAKER_COUNT)
    .map(([name, lineCount]) => ({
      name,
      key: getNameKey(name),
      words: name.split(/[ .]+/).map(getNameKey).filter(Boolean),
      lineCount,
    }));
}

/** Returns a test of whether two characters ever speak together or in turn. */
function createConversationTest(
  turns: readonly string[][],
): (a: Speaker, b: Speaker) => boolean {
  const partnersByName = new Map<string, Set<string>>();
  turns.forEach((names, index) => {
    for (const name of names) {
      const partners = partnersByName.get(name) ?? new Set();
      [...names, ...(turns[index + 1] ?? [])].forEach(partner =>
        partners.add(partner),
      );
      partnersByName.set(name, partners);
    }
  });
  return (a, b) =>
    partnersByName.get(a.name)!.has(b.name) ||
    partnersByName.get(b.name)!.has(a.name);
}

/** "Mrs. Fain" for "Mrs. Fainall", but not "Servant" for "Servants". */
function isTruncation(source: Speaker, target: Speaker): boolean {
  return (
    source.key.length > 1 &&
    source.words.length === target.words.length &&
    source.words.every((word, index) => {
      const targetWord = target.words[index]!;
      return (
        word === targetWord ||
        (targetWord.startsWith(word) &&
          !DISTINGUISHING_WORD_PATTERN.test(targetWord) &&
          !/^e?s$/.test(targetWord.slice(word.length)))
      );
    })
  );
}

/** A rare "Judge Brack" for the usual "Brack", but not "Will's Date" for "Will". */
function isRareFullName(source: Speaker, target: Speaker): boolean {
  return (
    source.words.length === target.words.length + 1 &&
    target.words.every(word => source.words.includes(word)) &&
    source.words.every(
      word =>
        target.words.includes(word) || !DISTINGUISHING_WORD_PATTERN.test(word),
    )
  );
}

function isMisspelling(source: Speaker, target: Speaker): boolean {
  const maxDistance = Math.min(2, Math.floor(target.key.length / 4));
  const getQualifiers = ({ words }: Speaker) =>
    words.filter(word => DISTINGUISHING_WORD_PATTERN.test(word)).join();
  return (
    Math.abs(source.key.length - target.key.length) <= maxDistance &&
    distance(source.key, target.key) <= maxDistance &&
    source.key.replace(/s$/, '') !== target.key.replace(/s$/, '') &&
    getQualifiers(source) === getQualifiers(target)
  );
}

function getReason(
  source: Speaker,
  target: Speaker,
): MergeSuggestion['reason'] | undefined {
  const isRare = source.lineCount * 3 <= target.lineCount;
  if (isTruncation(source, target)) {
    return 'abbreviation';
  }
  return isRare &&
    !isTruncation(target, source) &&
    (isRareFullName(source, target) || isMisspelling(source, target))
    ? 'spelling'
    : undefined;
}

/** In an edition that abbreviates its names, finds "Romeo" for "Rom" in the directions. */
function findFullNames(
  { scenes }: Pick<ParsedScript, 'scenes'>,
  speakers: readonly Speaker[],
): Map<string, string> {
  const directions = scenes
    .flatMap(scene => (scene.isSupplementary ? [] : scene.lines))
    .flatMap(line => (line.kind === 'action' ? line.text : []));
  const words = [
    ...countValues(
      splitWords(directions.join(' ').slice(0, MAX_DIRECTIONS_LENGTH)),
    ),
  ]
    .filter(([word]) => !startsInLowerCase(word))
    .map(([word, count]) => ({ word, key: word.toLowerCase(), count }));
  const fullNames = new Map<string, string>();
  for (const { name } of speakers) {
    const lastWord = name.split(' ').at(-1)!;
    const prefix = lastWord.toLowerCase();
    const match = maxBy(
      words.filter(({ key }) => key.startsWith(prefix)),
      'count',
    );
    if (match && prefix.length > 1 && match.key.length > prefix.length + 1) {
      fullNames.set(
        name,
        name.slice(0, -lastWord.length) + formatName(match.word),
      );
    }
  }
  const leads = speakers.slice(0, 6);
  return leads.filter(({ name }) => fullNames.has(name)).length >=
    leads.length / 2
    ? fullNames
    : new Map();
}

/** Whether `name` is a whole word in some line, as an abbreviation or a slip would not be. */
function isUsedInText(
  { scenes }: Pick<ParsedScript, 'scenes'>,
  name: string,
): boolean {
  const pattern = new RegExp(
    `(?:^|\\s)${escapeRegExp(name)}(?:$|[\\s.,;:!?])`,
    'i',
  );
  return scenes.some(({ lines }) =>
    lines.some(line => pattern.test(line.text)),
  );
}

/** Finds names that are probably another spelling of one character. */
export function suggestMerges(
  script: Pick<ParsedScript, 'scenes'>,
): MergeSuggestion[] {
  const turns = script.scenes.flatMap(({ lines }) => [
    ...lines
      .filter(line => line.kind === 'dialogue')
      .map(line => line.speakers),
    [],
  ]);
  const speakers = listSpeakers(turns);
  const areConversing = createConversationTest(turns);
  const fullNames = findFullNames(script, speakers);
  return speakers.flatMap((source): MergeSuggestion[] => {
    const fullName = fullNames.get(source.name);
    if (fullName) {
      return [
        {
          sourceName: source.name,
          targetName: fullName,
          reason: 'abbreviation',
        },
      ];
    }
    const suggestions = speakers.flatMap(target => {
      const reason = source === target ? undefined : getReason(source, target);
      return reason &&
        !areConversing(source, target) &&
        (target.lineCount >= MIN_LEAD_LINE_COUNT ||
          !isUsedInText(script, source.name))
        ? { sourceName: source.name, targetName: target.name, reason }
        : [];
    });
    return suggestions.length === 1 ? suggestions : [];
  });
}
