import type { LayoutLine } from '../layout/layoutDocument';
import { countValues, getMatchRatio } from '../statistics';
import { RULE_RATIO } from './labelPosition';
import { endsSentence, splitWords } from './textPatterns';
import { JOINT_SPEAKER_PATTERN } from './vocabulary';

const WORD = "\\p{Lu}[\\p{L}'’-]+";
const SPEECH_START = '(?= [\\p{Lu}(["“‘¿¡])';
const SHORT_NAME_PATTERN = new RegExp(
  `^(?:(?:Mrs?|Ms|Dr)\\. )?${WORD}${SPEECH_START}`,
  'u',
);
/** Two words, of which the second can be an initial: "Lady Voss" or "Sir E". */
const LONG_NAME_PATTERN = new RegExp(
  `^${WORD} (?:${WORD}|\\p{Lu})${SPEECH_START}`,
  'u',
);
const JOINT_NAME_PATTERN = new RegExp(
  `^(${WORD}) (?:&|and) (${WORD})${SPEECH_START}`,
  'u',
);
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
  const distinctNames = [...new Set(names)];
  if (
    distinctNames.length < 2 ||
    names.length < Math.max(firstLines.length * 0.4, labelCount * 3)
  ) {
    return undefined;
  }
  // Where a gap precedes each speech, "Ana Voss" at the start of a wrapped line is spoken.
  const needsGap =
    getMatchRatio(
      firstLines.filter(line => isName(namesByLine.get(line))),
      line => line.gapBefore > 0,
    ) >= RULE_RATIO;
  // "All", or "Georgina" for the usual "Geo".
  const isRareName = (name: string) =>
    JOINT_SPEAKER_PATTERN.test(name) ||
    (!words.has(name.toLowerCase()) &&
      distinctNames.some(commonName => name.startsWith(commonName)));
  const findName = (line: LayoutLine): string | undefined => {
    const name = namesByLine.get(line);
    if (
      name === undefined ||
      (needsGap &&
        line.gapBefore === 0 &&
        !line.isPageStart &&
        line !== lines[0])
    ) {
      return undefined;
    }
    const [jointName, ...parts] = JOINT_NAME_PATTERN.exec(line.text) ?? [];
    if (parts.some(isName)) {
      return jointName;
    }
    return isName(name) || (needsGap && isRareName(name)) ? name : undefined;
  };
  return lines.map(line => {
    const name = findName(line);
    return name
      ? { ...line, text: `${name}\t${line.text.slice(name.length + 1)}` }
      : line;
  });
}
