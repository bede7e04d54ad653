import type { LayoutLine } from '../layout/layoutDocument';
import { countValues } from '../statistics';
import { endsSentence, splitWords } from './textPatterns';

const WORD = "\\p{Lu}[\\p{L}'’-]+";
const SPEECH_START = '(?= [\\p{Lu}(["“‘¿¡])';
const SHORT_NAME_PATTERN = new RegExp(
  `^(?:(?:Mrs?|Ms|Dr)\\. )?${WORD}${SPEECH_START}`,
  'u',
);
const LONG_NAME_PATTERN = new RegExp(`^${WORD} ${WORD}${SPEECH_START}`, 'u');
const MIN_NAME_COUNT = 3;
const MAX_SAMPLE_LINE_COUNT = 2000;

/** Returns the capitalized words before another capital, for each line that starts a sentence. */
function listLeadingNames(
  lines: readonly LayoutLine[],
): Map<LayoutLine, string> {
  const shortNames = lines.map(
    ({ text }) => SHORT_NAME_PATTERN.exec(text)?.[0] ?? '',
  );
  const longNames = lines.map(({ text }) => LONG_NAME_PATTERN.exec(text)?.[0]);
  const counts = countValues(shortNames);
  const extendedCounts = countValues(
    shortNames.filter((_, index) => longNames[index]),
  );
  // "Lady" nearly always has a second word, and "Ana" does not.
  const isIncomplete = (name: string) =>
    (extendedCounts.get(name) ?? 0) >= counts.get(name)! * 0.8;
  return new Map(
    shortNames.map((name, index) => [
      lines[index]!,
      isIncomplete(name) ? (longNames[index] ?? '') : name,
    ]),
  );
}

/**
 * Puts a tab after the name in "Ana Is it late?", which is how a bold name is pasted.
 * Returns undefined unless such names start many more lines than `labelCount`.
 */
export function separateBareNames(
  lines: readonly LayoutLine[],
  labelCount: number,
): LayoutLine[] | undefined {
  if (labelCount > lines.length * 0.1) {
    return undefined;
  }
  const firstLines = lines.filter(
    (line, index) =>
      !line.role &&
      (index === 0 ||
        line.gapBefore > 0 ||
        endsSentence(lines[index - 1]!.text)),
  );
  const namesByLine = listLeadingNames(firstLines);
  const counts = countValues([...namesByLine.values()]);
  const words = new Set(
    lines
      .slice(0, MAX_SAMPLE_LINE_COUNT)
      .flatMap(line => splitWords(line.text)),
  );
  const isName = (name = '') =>
    name !== '' &&
    counts.get(name)! >= MIN_NAME_COUNT &&
    !words.has(name.toLowerCase());
  const names = [...namesByLine.values()].filter(isName);
  if (
    new Set(names).size < 2 ||
    names.length < Math.max(firstLines.length * 0.4, labelCount * 3)
  ) {
    return undefined;
  }
  return lines.map(line => {
    const name = namesByLine.get(line);
    return name && isName(name)
      ? { ...line, text: `${name}\t${line.text.slice(name.length + 1)}` }
      : line;
  });
}
