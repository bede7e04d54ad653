import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import type { ImportTask } from '../ImportTask';
import { getMatchRatio, getMedian } from '../statistics';
import type { MarkedLine } from './markLines';
import { formatTitleCase, getNameKey } from './names';
import { isUpperCase, splitWords, startsWithBracket } from './textPatterns';
import {
  BACK_MATTER_PATTERN,
  CAST_HEADING_PATTERN,
  DIRECTION_WORDS,
  NON_SPEAKER_PATTERN,
  SENTENCE_WORD_PATTERN,
  SETTING_WORDS,
} from './vocabulary';

const TITLE_PATTERN = /^\p{Lu}[^!?;:()[\]]{1,58}[\p{L}\d]\.?$/u;
const MAX_TITLE_WORD_COUNT = 8;
const NON_TITLE_PATTERNS = [
  BACK_MATTER_PATTERN,
  CAST_HEADING_PATTERN,
  NON_SPEAKER_PATTERN,
  SENTENCE_WORD_PATTERN,
  /^(?:he|she|they|all|everyone) /i,
];
/** The blank lines, beyond those above a name, that set a title apart. */
const MIN_EXTRA_GAP = 2;

function endsWithSetting({ text }: MarkedLine): boolean {
  return SETTING_WORDS.has(text.toLowerCase().split(/\s/).at(-1)!);
}

function canBeSceneTitle(
  lines: readonly MarkedLine[],
  index: number,
  nameKeys: ReadonlySet<string>,
): boolean {
  const line = lines[index]!;
  const { text, label, role, heading, isTechnicalCue } = line;
  const [previous, next] = [lines[index - 1], lines[index + 1]];
  if (role || heading || isTechnicalCue || !next || !TITLE_PATTERN.test(text)) {
    return false;
  }
  const isBold = line.styledPrefix?.isBold;
  const isFirstLineOfSpeech =
    previous?.label?.isEstablished && previous.label.placement === 'own-line';
  // A place above its description looks like a name above its speech.
  const isStandalone = label
    ? !label.isEstablished && label.speech === '' && endsWithSetting(line)
    : isBold ||
      next.gapBefore > 0 ||
      next.label !== undefined ||
      startsWithBracket(next.text);
  const words = splitWords(text.toLowerCase().replace(/\S+['’]s /g, ''));
  return (
    isStandalone &&
    !isFirstLineOfSpeech &&
    (previous ? isBold || line.gapBefore > 0 : endsWithSetting(line)) &&
    words.length <= MAX_TITLE_WORD_COUNT &&
    !words.some(
      word => DIRECTION_WORDS.has(word) || nameKeys.has(getNameKey(word)),
    ) &&
    !NON_TITLE_PATTERNS.some(pattern => pattern.test(text))
  );
}

/** Marks scenes that are titled only by a place, in a script that has no other scene headings. */
export async function markPlaceHeadings(
  lines: readonly MarkedLine[],
  task: ImportTask,
): Promise<readonly MarkedLine[]> {
  if (lines.some(line => line.heading?.scene)) {
    return lines;
  }
  const labelLines = lines.filter(line => line.label?.isEstablished);
  const nameKeys = new Set(labelLines.map(line => line.label!.key));
  const labelGap = getMedian(labelLines.map(line => line.gapBefore));
  const hasExtraGap = (index: number) =>
    lines[index]!.gapBefore >= labelGap + MIN_EXTRA_GAP;
  const candidateIndexes = await task.map(lines, (_, index) =>
    canBeSceneTitle(lines, index, nameKeys) ? [index] : [],
  );
  const indexesByStyle = groupBy(candidateIndexes.flat(), index => {
    const { text, styledPrefix } = lines[index]!;
    return `${isUpperCase(text)} ${styledPrefix?.isBold === true}`;
  });
  const selectWithDialogue = (indexes: number[]) =>
    indexes.filter((index, order) =>
      lines.slice(index + 1, indexes[order + 1]).some(line => line.label),
    );
  const series = Object.values(indexesByStyle).map(indexes => {
    // With a full stop and no extra gap, a line is more likely a direction.
    const openingIndexes = selectWithDialogue(
      indexes.filter(index => !lines[index]!.text.endsWith('.')),
    );
    const settingRatio = getMatchRatio(openingIndexes, index =>
      endsWithSetting(lines[index]!),
    );
    return settingRatio >= 0.5
      ? openingIndexes
      : selectWithDialogue(indexes.filter(hasExtraGap));
  });
  const titleIndexes = new Set(maxBy(series, 'length'));
  // One place for each act is only that act's setting.
  const actCount = lines.filter(line => line.heading).length;
  if (titleIndexes.size <= Math.max(1, actCount)) {
    return lines;
  }
  return lines.map((line, index) =>
    titleIndexes.has(index)
      ? {
          ...line,
          label: undefined,
          heading: {
            scene: formatTitleCase(
              line.text.replace(/\s+/g, ' ').replace(/\.$/, ''),
            ),
          },
        }
      : line,
  );
}
