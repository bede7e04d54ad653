import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import { countValues } from '../statistics';
import type { MarkedLine } from './markLines';
import { formatName, getNameKey } from './names';
import { CONJUNCTION_PATTERN } from './vocabulary';

/** The characters of one script, each under its commonest spelling. */
export class Cast {
  /** Each spelling in the source, commonest first. */
  readonly spellings: readonly string[];
  readonly getSpeakers = memoize((spelling: string) =>
    this.splitSpelling(spelling),
  );
  private readonly namesByKey = new Map<string, string>();

  constructor(lines: readonly MarkedLine[]) {
    const labels = lines.flatMap(line => line.label ?? []);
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

  /** Splits a joint label, provided that one of its characters also speaks alone. */
  private splitSpelling(spelling: string): string[] {
    const parts = spelling
      .split(CONJUNCTION_PATTERN)
      .filter(part => part.trim() !== '');
    const knownCount =
      parts.length > 1 ? parts.filter(part => this.hasName(part)).length : 0;
    const isJoint =
      knownCount === parts.length || (knownCount > 0 && !/[,/]/.test(spelling));
    return (isJoint && parts.length > 1 ? parts : [spelling]).map(
      part => this.namesByKey.get(getNameKey(part)) ?? formatName(part),
    );
  }
}
