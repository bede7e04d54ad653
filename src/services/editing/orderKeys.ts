import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

/** Returns the order key for a record inserted at `index` of the sorted `siblings`. */
export function createOrderKeyAt(
  siblings: readonly { order: string }[],
  index: number,
): string {
  const lowerKey = siblings[index - 1]?.order ?? null;
  // Two devices that insert at one index produce equal keys, which have no key between them.
  const upper = siblings
    .slice(index)
    .find(({ order }) => lowerKey === null || order > lowerKey);
  return generateKeyBetween(lowerKey, upper?.order ?? null);
}

/** Returns strictly increasing keys, keeping each given key that is greater than the one kept before it. */
export function fillOrderKeys(
  existingKeys: readonly (string | undefined)[],
): string[] {
  const keys: string[] = [];
  const fillKeysUpTo = (index: number, upperKey: string | null): void => {
    for (const key of generateNKeysBetween(
      keys.at(-1) ?? null,
      upperKey,
      index - keys.length,
    )) {
      keys.push(key);
    }
  };
  existingKeys.forEach((key, index) => {
    if (key !== undefined && key > (keys.at(-1) ?? '')) {
      fillKeysUpTo(index, key);
      keys.push(key);
    }
  });
  fillKeysUpTo(existingKeys.length, null);
  return keys;
}
