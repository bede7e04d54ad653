/** Returns the value at `fraction` (0 to 1) of the sorted values, or 0 if there is none. */
export function getPercentile(
  values: readonly number[],
  fraction: number,
): number {
  const counts = countValues(values);
  let remainingCount = Math.round(fraction * (values.length - 1));
  for (const value of [...counts.keys()].sort((a, b) => a - b)) {
    remainingCount -= counts.get(value)!;
    if (remainingCount < 0) {
      return value;
    }
  }
  return 0;
}

export function getMedian(values: readonly number[]): number {
  return getPercentile(values, 0.5);
}

/** Returns the fraction of `items` that match, or 0 if there is none. */
export function getMatchRatio<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => unknown,
): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

/** Bounds the cost of a measurement on a long document. */
export function sampleEvenly<Item>(
  items: readonly Item[],
  maxCount = 2000,
): Item[] {
  const count = Math.min(maxCount, items.length);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)]!,
  );
}

export function incrementCount<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export function countValues<Value>(
  values: readonly Value[],
): Map<Value, number> {
  const counts = new Map<Value, number>();
  values.forEach(value => incrementCount(counts, value));
  return counts;
}

/** Returns a test for positions within `tolerance` of at least `minRatio` of `samples`. */
export function createPositionMatcher(
  samples: readonly number[],
  tolerance: number,
  minRatio: number,
): (position: number) => boolean {
  const counts = countValues(samples.map(Math.round));
  const minCount = Math.max(
    samples.length < 8 ? 1 : 2,
    samples.length * minRatio,
  );
  return position => {
    let count = 0;
    for (let offset = -tolerance; offset <= tolerance; offset++) {
      count += counts.get(Math.round(position) + offset) ?? 0;
    }
    return count >= minCount;
  };
}
