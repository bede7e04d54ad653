import compact from 'lodash/compact';
import sum from 'lodash/sum';
import type { LayoutLine } from '../layout/layoutDocument';
import { countValues } from '../statistics';
import {
  DIRECTION_START_PATTERN,
  DIRECTION_WORDS,
  NON_SPEAKER_PATTERN,
} from './vocabulary';

const ENCLOSED_NAME_PATTERN =
  /^[{[<|^/%]{1,2}(\p{Lu}[\p{L}\d .'’&-]{0,30}?)[.:]?[}\]>|^/%]{1,2}[.:]?/u;
const MIN_NAME_COUNT = 3;
const MIN_LINE_RATIO = 0.1;

function isDirection(text: string): boolean {
  return (
    DIRECTION_START_PATTERN.test(text) ||
    NON_SPEAKER_PATTERN.test(text) ||
    text
      .toLowerCase()
      .split(' ')
      .some(word => DIRECTION_WORDS.has(word))
  );
}

/**
 * Rewrites "{Ana} Is it late?", "[Ana]" and "<Ana>" with a colon after the name.
 * Returns undefined unless such names repeat, and start many more lines than `labelCount`.
 */
export function separateEnclosedNames(
  lines: readonly LayoutLine[],
  labelCount: number,
): LayoutLine[] | undefined {
  const names = lines.map(({ text, role }) => {
    const name = role ? undefined : ENCLOSED_NAME_PATTERN.exec(text)?.[1];
    return name && !isDirection(name) ? name : undefined;
  });
  const counts = [...countValues(compact(names)).values()].filter(
    count => count >= MIN_NAME_COUNT,
  );
  if (
    counts.length < 2 ||
    sum(counts) < Math.max(lines.length * MIN_LINE_RATIO, labelCount * 3)
  ) {
    return undefined;
  }
  return lines.map((line, index) =>
    names[index]
      ? { ...line, text: line.text.replace(ENCLOSED_NAME_PATTERN, '$1:') }
      : line,
  );
}
