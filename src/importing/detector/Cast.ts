import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import { countValues } from '../statistics';
import type { MarkedLine } from './markLines';
import { formatName, getNameKey } from './names';
import { splitWords } from './textPatterns';
import { CAST_HEADING_PATTERN, CONJUNCTION_PATTERN } from './vocabulary';

const DEFAULT_MONOLOGUE_SPEAKER = 'Speaker';
/** "Nina's monologue" or "VIOLA, from Twelfth Night". */
const MONOLOGUE_SPEAKER_PATTERN =
  /^(?!.*(?:Monolog|MONOLOG)\w*,? (?:from|in) )(\p{Lu}[\p{L}.]+(?: \p{Lu}\p{L}+)?)(?:['’][sS] (?:[Mm]onolog|MONOLOG)|(?:,| [-–—]) (?:from|in) )/u;
const MAX_CAST_LIST_LINE_COUNT = 100;
/** How many times commoner than a full name its short form must be to replace it. */
const MIN_SHORT_NAME_RATIO = 10;

function getWordKeys(text: string): string[] {
  return splitWords(text).map(getNameKey);
}

/** Returns the words of each name in the cast list, without its description. */
function readCastList(frontLines: readonly MarkedLine[]): string[][] {
  const start =
    frontLines.findLastIndex(({ text }) => CAST_HEADING_PATTERN.test(text)) + 1;
  return start === 0
    ? []
    : frontLines
        .slice(start, start + MAX_CAST_LIST_LINE_COUNT)
        .map(({ text }) => getWordKeys(text.split(/[,:(\t—–]| -/, 1)[0]!));
}

/** The characters of one script, each under its commonest spelling. */
export class Cast {
  /** Each spelling in the source, commonest first. */
  readonly spellings: readonly string[];
  /** Who speaks a text that has no labels. */
  readonly monologueSpeaker: string;
  readonly getSpeakers = memoize((spelling: string) =>
    this.splitSpelling(spelling),
  );
  private readonly namesByKey = new Map<string, string>();

  constructor(lines: readonly MarkedLine[], frontLines: readonly MarkedLine[]) {
    const labels = lines.filter(line => line.label).map(line => line.label!);
    const isVerbatim = lines.some(line => line.isVerbatim);
    this.spellings = [...countValues(labels.map(label => label.name))]
      .sort(([, a], [, b]) => b - a)
      .map(([spelling]) => spelling);
    for (const spelling of [...this.spellings].reverse()) {
      this.namesByKey.set(
        getNameKey(spelling),
        isVerbatim ? spelling : formatName(spelling),
      );
    }
    this.mergeFullNames(
      readCastList(frontLines),
      countValues(labels.map(label => label.key)),
    );
    const [speaker = DEFAULT_MONOLOGUE_SPEAKER] = frontLines.flatMap(
      ({ text }) => MONOLOGUE_SPEAKER_PATTERN.exec(text)?.[1] ?? [],
    );
    this.monologueSpeaker = formatName(speaker);
  }

  hasName(spelling: string): boolean {
    return this.namesByKey.has(getNameKey(spelling));
  }

  /** Returns the longest spelling, abbreviated or not, that `text` starts with. */
  findSpellingAtStart(text: string): string | undefined {
    const key = getNameKey(text);
    return maxBy(
      this.spellings.filter(
        spelling => spelling.length > 2 && key.startsWith(getNameKey(spelling)),
      ),
      'length',
    );
  }

  /** Makes a rare "Judge Brack" the usual "Brack", if the cast list has no other Brack. */
  private mergeFullNames(
    listedNames: readonly string[][],
    labelCounts: ReadonlyMap<string, number>,
  ): void {
    for (const words of listedNames) {
      const fullKey = words.join('');
      const minCount =
        (labelCounts.get(fullKey) ?? Infinity) * MIN_SHORT_NAME_RATIO;
      const shortKeys = words.filter(
        word => (labelCounts.get(word) ?? 0) >= minCount,
      );
      const [shortKey = ''] = shortKeys;
      if (
        shortKeys.length === 1 &&
        listedNames.filter(name => name.includes(shortKey)).length === 1
      ) {
        this.namesByKey.set(fullKey, this.namesByKey.get(shortKey)!);
      }
    }
  }

  /** Completes the bare numbers in "Guards 1 & 2". */
  private expandNumbers(parts: string[]): string[] {
    const [, stem] = /^(\D+?)s? #?\d+$/i.exec(parts[0] ?? '') ?? [];
    return stem &&
      parts.length > 1 &&
      parts.slice(1).every(part => /^#?\d+$/.test(part))
      ? parts.map(part => `${stem} ${part.replace(/\D/g, '')}`)
      : parts;
  }

  /** Splits a joint label, provided that its characters are numbered or one also speaks alone. */
  private splitSpelling(spelling: string): string[] {
    const parts = this.expandNumbers(
      spelling.split(CONJUNCTION_PATTERN).filter(part => part.trim() !== ''),
    );
    const knownCount = parts.filter(
      part => this.hasName(part) || /\D #?\d+$/.test(part),
    ).length;
    const isJoint =
      parts.length > 1 &&
      (knownCount === parts.length ||
        (knownCount > 0 && !/[,/]/.test(spelling)));
    return (isJoint ? parts : [spelling]).map(
      part => this.namesByKey.get(getNameKey(part)) ?? formatName(part),
    );
  }
}
