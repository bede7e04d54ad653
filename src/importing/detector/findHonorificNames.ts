import groupBy from 'lodash/groupBy';
import type { LayoutLine } from '../layout/layoutDocument';
import { getNameKey } from './names';

/** Captures an abbreviated title and the word after it. */
const TITLED_START_PATTERN =
  /^(dr|prof|rev|sgt|lt|det|fr|st|mme|sra?|v)\. ([^\s.,:;!?]+)/i;
const MIN_DISTINCT_WORD_COUNT = 8;
const MIN_DISTINCT_WORD_RATIO = 0.4;

/**
 * Returns the keys of titles that are whole names, as in "Dr. Sit down."
 * Many different words follow such a name, whereas few surnames follow a title.
 */
export function findHonorificNames(lines: readonly LayoutLine[]): Set<string> {
  const matches = lines
    .map(({ text }) => TITLED_START_PATTERN.exec(text))
    .filter(match => match !== null);
  return new Set(
    Object.entries(groupBy(matches, ([, title]) => getNameKey(title!)))
      .filter(
        ([, group]) =>
          new Set(group.map(([, , word]) => word)).size >=
          Math.max(
            MIN_DISTINCT_WORD_COUNT,
            group.length * MIN_DISTINCT_WORD_RATIO,
          ),
      )
      .map(([key]) => key),
  );
}
