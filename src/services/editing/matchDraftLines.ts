import { diffArrays } from 'diff';
import groupBy from 'lodash/groupBy';

export interface ComparableLine {
  /** Normalized speaker names; empty for action. */
  speakerKey: string;
  /** Normalized words. */
  words: readonly string[];
}

export interface LineMatch {
  oldIndex: number;
  /** False when the line keeps its order relative to the other matched lines. */
  isMoved: boolean;
}

const MIN_SAME_SPEAKER_SIMILARITY = 0.4;
const MIN_OTHER_SPEAKER_SIMILARITY = 0.8;
const MIN_MOVED_WORD_COUNT = 3;
/** Bounds the cost of comparing two unrelated scripts. */
const MAX_LOOKAHEAD_LINE_COUNT = 60;

function getLineKey({ speakerKey, words }: ComparableLine): string {
  return `${speakerKey}:${words.join(' ')}`;
}

/** The mean of the shares of each line's words that the other has, so a shortened speech still matches. */
function getSimilarity(
  oldWords: ReadonlySet<string>,
  newWords: ReadonlySet<string>,
): number {
  const sharedCount = [...oldWords].filter(word => newWords.has(word)).length;
  return sharedCount === 0
    ? 0
    : (sharedCount / oldWords.size + sharedCount / newWords.size) / 2;
}

class DraftMatcher {
  readonly matches: (LineMatch | undefined)[];
  private readonly matchedOldIndexes = new Set<number>();
  private readonly oldKeys: string[];
  private readonly newKeys: string[];
  private readonly oldWordSets: Set<string>[];

  constructor(
    private readonly oldLines: readonly ComparableLine[],
    private readonly newLines: readonly ComparableLine[],
  ) {
    this.matches = newLines.map(() => undefined);
    this.oldKeys = oldLines.map(getLineKey);
    this.newKeys = newLines.map(getLineKey);
    this.oldWordSets = oldLines.map(({ words }) => new Set(words));
  }

  matchEqualLines(): void {
    // Leaving out lines that only one draft has keeps the diff's edit distance small.
    const listSharedIndexes = (
      keys: string[],
      otherKeys: Set<string>,
    ): number[] =>
      keys.flatMap((key, index) => (otherKeys.has(key) ? [index] : []));
    const oldIndexes = listSharedIndexes(this.oldKeys, new Set(this.newKeys));
    const newIndexes = listSharedIndexes(this.newKeys, new Set(this.oldKeys));
    const runs = diffArrays(
      oldIndexes.map(index => this.oldKeys[index]),
      newIndexes.map(index => this.newKeys[index]),
    );
    let oldOffset = 0;
    let newOffset = 0;
    for (const { added, removed, count } of runs) {
      for (let step = 0; step < count && !added && !removed; step++) {
        this.addMatch(
          newIndexes[newOffset + step]!,
          oldIndexes[oldOffset + step]!,
          false,
        );
      }
      oldOffset += added ? 0 : count;
      newOffset += removed ? 0 : count;
    }
  }

  /** A distinctive line found elsewhere has moved, and so have the equal lines around it. */
  matchMovedLines(): void {
    const candidatesByKey = groupBy(
      this.listUnmatchedOldIndexes(0, this.oldLines.length),
      index => this.oldKeys[index],
    );
    this.newLines.forEach(({ words }, newIndex) => {
      const oldIndex = candidatesByKey[this.newKeys[newIndex]!]?.find(index =>
        this.canMatchExactly(newIndex, index),
      );
      if (oldIndex === undefined || words.length < MIN_MOVED_WORD_COUNT) {
        return;
      }
      this.addMatch(newIndex, oldIndex, true);
      for (const direction of [-1, 1]) {
        for (
          let step = direction;
          this.canMatchExactly(newIndex + step, oldIndex + step);
          step += direction
        ) {
          this.addMatch(newIndex + step, oldIndex + step, true);
        }
      }
    });
  }

  matchRewordedLines(): void {
    let oldStartIndex = 0;
    let gapIndexes: number[] = [];
    [
      ...this.matches,
      { oldIndex: this.oldLines.length, isMoved: false },
    ].forEach((match, newIndex) => {
      if (!match) {
        gapIndexes.push(newIndex);
      } else if (!match.isMoved) {
        this.matchGap(
          gapIndexes,
          this.listUnmatchedOldIndexes(oldStartIndex, match.oldIndex),
        );
        oldStartIndex = match.oldIndex + 1;
        gapIndexes = [];
      }
    });
  }

  /** Takes the most similar pairs first, skipping any that would cross an earlier pair. */
  private matchGap(newIndexes: number[], oldIndexes: number[]): void {
    const isOneForOne = newIndexes.length === 1 && oldIndexes.length === 1;
    const pairs = newIndexes.flatMap((newIndex, rank) => {
      const newLine = this.newLines[newIndex]!;
      const newWords = new Set(newLine.words);
      const rankFromEnd = oldIndexes.length - newIndexes.length + rank;
      return oldIndexes
        .filter(
          (_, oldRank) =>
            Math.min(
              Math.abs(oldRank - rank),
              Math.abs(oldRank - rankFromEnd),
            ) <= MAX_LOOKAHEAD_LINE_COUNT,
        )
        .map(oldIndex => {
          const sameSpeakerThreshold = isOneForOne
            ? 0
            : MIN_SAME_SPEAKER_SIMILARITY;
          const threshold =
            this.oldLines[oldIndex]!.speakerKey === newLine.speakerKey
              ? sameSpeakerThreshold
              : MIN_OTHER_SPEAKER_SIMILARITY;
          return {
            newIndex,
            oldIndex,
            margin:
              getSimilarity(this.oldWordSets[oldIndex]!, newWords) - threshold,
          };
        })
        .filter(({ margin }) => margin >= 0);
    });
    const acceptedPairs: typeof pairs = [];
    for (const pair of pairs.sort((a, b) => b.margin - a.margin)) {
      const isFree =
        !this.matches[pair.newIndex] &&
        !this.matchedOldIndexes.has(pair.oldIndex);
      if (
        isFree &&
        acceptedPairs.every(
          other =>
            other.newIndex < pair.newIndex === other.oldIndex < pair.oldIndex,
        )
      ) {
        acceptedPairs.push(pair);
        this.addMatch(pair.newIndex, pair.oldIndex, false);
      }
    }
  }

  private canMatchExactly(newIndex: number, oldIndex: number): boolean {
    const key = this.newKeys[newIndex];
    return (
      key !== undefined &&
      key === this.oldKeys[oldIndex] &&
      !this.matches[newIndex] &&
      !this.matchedOldIndexes.has(oldIndex)
    );
  }

  private listUnmatchedOldIndexes(
    startIndex: number,
    endIndex: number,
  ): number[] {
    return Array.from(
      { length: endIndex - startIndex },
      (_, offset) => startIndex + offset,
    ).filter(index => !this.matchedOldIndexes.has(index));
  }

  private addMatch(newIndex: number, oldIndex: number, isMoved: boolean): void {
    this.matches[newIndex] = { oldIndex, isMoved };
    this.matchedOldIndexes.add(oldIndex);
  }
}

/** For each new line, finds the old line that it continues, if there is one. */
export function matchDraftLines(
  oldLines: readonly ComparableLine[],
  newLines: readonly ComparableLine[],
): (LineMatch | undefined)[] {
  const matcher = new DraftMatcher(oldLines, newLines);
  matcher.matchEqualLines();
  matcher.matchMovedLines();
  matcher.matchRewordedLines();
  return matcher.matches;
}
