import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import {
  LETTER_SPACED_PREFIX,
  removeLetterSpacing,
} from '../layout/letterSpacing';
import {
  PAGE_NUMBER_PATTERN,
  REVISION_HEADER_PATTERN,
} from '../layout/pageFurniture';
import { getMatchRatio } from '../statistics';
import { parseHeading } from './headings';
import { isUpperCase } from './textPatterns';

const CONTINUATION_PATTERN =
  /^(?:\( ?(?:MORE|[Mm]ore) ?\)|(?:\w{1,5}\s+)?\(?CONTINUED\)?:?(?:\s+\(\d+\))?(?:\s+\d\w{0,4})?)$/;
/** A scene's number from both margins, copied apart from its slugline. */
const SCENE_NUMBER_PAIR_PATTERN = /^([A-Z]?\d{1,3}[A-Z]?)\s+\1$/;
const RULE_PATTERN = /^[*_=~#•-][\s*_=~#•-]{2,}$|^\*$|^\[Illustration\]$/;
/** Where an audition starts and ends in sides. Without an arrow or "HERE", it can be a speech. */
const SIDES_MARK_PATTERN =
  /^(?:[<←][ <=-]*(?:START|END|STOP)(?: HERE)?|(?:START|END|STOP)(?: HERE)?[ >=-]*[>→]|(?:START|END) HERE)$/;
/** The same marks, in a cell of their own beside a line of the script. */
const SIDES_CELL_PATTERN =
  /^(?:START|BEGIN|END|STOP)(?: HERE)?(?: #?\d)?[ :>=→-]*\t|\t(?:[<←][ <=-]*(?:START|END|STOP)(?: HERE)?|(?:START|END) HERE)$/;
const MARGIN_MARK_PATTERN =
  /^(?:FTLN \d+\s+|\d{1,4}[.)]?\t)|(?:\t| {2})\d{1,4}$|\s\*$/g;
/** Some electronic editions repeat a copyright notice between acts. */
const LEGAL_NOTICE_PATTERN = /^<<THIS ELECTRONIC VERSION/;
const MIN_PAGE_LINE_COUNT = 12;
const MIN_WATERMARK_LENGTH = 5;
const MAX_HEADER_LENGTH = 100;

/** A bare number directly under a name is that character's speech. */
function isPageNumber(lines: readonly LayoutLine[], index: number): boolean {
  const line = lines[index];
  if (!line || line.page || !PAGE_NUMBER_PATTERN.test(line.text)) {
    return false;
  }
  const previousText = lines[index - 1]?.text ?? '';
  const isUnderName =
    previousText.endsWith(':') ||
    (isUpperCase(previousText) && /^[\p{L} ]{1,16}$/u.test(previousText));
  return (
    line.gapBefore > 0 ||
    !isUnderName ||
    !/^\d+\.?$/.test(line.text) ||
    PAGE_NUMBER_PATTERN.test(lines[index + 1]?.text ?? '')
  );
}

/** A production draft's header, which ends with the page number. */
function isRevisionHeader({ text }: LayoutLine): boolean {
  return (
    /\s\d{1,3}[A-Z]?\.$/.test(text.slice(-6)) &&
    REVISION_HEADER_PATTERN.test(text)
  );
}

/** Returns the difference between each value and the one before it. */
function listSteps(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!);
}

/** Finds, in text copied from a PDF, the lines that repeat with each page number. */
async function findRunningHeaders(
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<Set<number>> {
  const indexesByKey = new Map<string, number[]>();
  await task.forEach(lines, ({ text, page, role }, index) => {
    if (!page && !role && text.length <= MAX_HEADER_LENGTH) {
      const key = text.replace(/\d+/g, '0').replace(/\t| {2}/g, ' ');
      const indexes = indexesByKey.get(key) ?? [];
      indexes.push(index);
      indexesByKey.set(key, indexes);
    }
  });
  const getEdgeNumber = (index: number) =>
    parseInt(/\d+\W?$|^\d+/.exec(lines[index]!.text)?.[0] ?? '', 10);
  const isHeader = (indexes: number[]): boolean => {
    if (
      getMatchRatio(listSteps(indexes), step => step >= MIN_PAGE_LINE_COUNT) <
      0.7
    ) {
      return false;
    }
    const { text } = lines[indexes[0]!]!;
    const countsPages =
      indexes.length > 2 &&
      // Three or four short lines that count up can be numbered characters.
      (indexes.length > 4 || text.includes('\t') || text.length > 12) &&
      getMatchRatio(listSteps(indexes.map(getEdgeNumber)), step => step === 1) >
        0.7;
    const isBesidePageNumbers =
      !/\(cont/i.test(text) &&
      (indexes.length > 2 || text.length > 12) &&
      getMatchRatio(
        indexes,
        index =>
          isPageNumber(lines, index - 1) || isPageNumber(lines, index + 1),
      ) > 0.7;
    return (
      (countsPages || isBesidePageNumbers) && !parseHeading(lines[indexes[0]!]!)
    );
  };
  return new Set([...indexesByKey.values()].filter(isHeader).flat());
}

/** Copied from a PDF, a diagonal watermark comes as one letter a line. */
function findWatermarkLetters(lines: readonly LayoutLine[]): Set<number> {
  const runs: number[][] = [];
  lines.forEach(({ text, role }, index) => {
    if (role || text.length > 2 || !/^\p{L}+$/u.test(text)) {
      return;
    }
    if (runs.at(-1)?.at(-1) !== index - 1) {
      runs.push([]);
    }
    runs.at(-1)!.push(index);
  });
  const isWatermark = (run: number[]) =>
    run.length >= MIN_WATERMARK_LENGTH &&
    getMatchRatio(run, index => lines[index]!.text.length === 1) > 0.7;
  return new Set(runs.filter(isWatermark).flat());
}

function cleanLine(line: LayoutLine): LayoutLine {
  const bodyText = line.cellIndents
    ? line.text.replace(SIDES_CELL_PATTERN, '')
    : line.text;
  const unmarkedText = bodyText.replace(MARGIN_MARK_PATTERN, '').trim();
  const text = removeLetterSpacing(unmarkedText);
  if (text === line.text || text === '') {
    return line;
  }
  const hadLeadingMark = !line.text.startsWith(unmarkedText);
  const cellIndents = line.cellIndents
    ?.slice(Number(hadLeadingMark))
    .slice(0, text.split('\t').length);
  return {
    ...line,
    text,
    indent: cellIndents?.[0] ?? line.indent,
    width: line.cellIndents ? text.length : line.width,
    cellIndents: cellIndents?.length === 1 ? undefined : cellIndents,
    styledPrefix:
      text === unmarkedText ? line.styledPrefix : LETTER_SPACED_PREFIX,
  };
}

/** Removes what printing added: page numbers, (MORE), line numbers and revision stars. */
export async function removeArtifacts(
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<LayoutLine[]> {
  const headerIndexes = await findRunningHeaders(lines, task);
  const watermarkIndexes = findWatermarkLetters(lines);
  const keptLines: LayoutLine[] = [];
  let inheritedProperties: Partial<LayoutLine> | undefined;
  let isInNotice = false;
  await task.forEach(lines, (line, index) => {
    isInNotice =
      (isInNotice && line.gapBefore === 0 && isUpperCase(line.text)) ||
      LEGAL_NOTICE_PATTERN.test(line.text);
    if (line.role) {
      keptLines.push(line);
    } else if (
      headerIndexes.has(index) ||
      watermarkIndexes.has(index) ||
      CONTINUATION_PATTERN.test(line.text) ||
      SCENE_NUMBER_PAIR_PATTERN.test(line.text) ||
      isRevisionHeader(line) ||
      isPageNumber(lines, index)
    ) {
      inheritedProperties = { isPageStart: true, gapBefore: 0 };
    } else if (
      isInNotice ||
      RULE_PATTERN.test(line.text) ||
      SIDES_MARK_PATTERN.test(line.text)
    ) {
      inheritedProperties = {
        gapBefore: 2,
        followsRule: RULE_PATTERN.test(line.text),
      };
    } else {
      keptLines.push(
        cleanLine(
          inheritedProperties ? { ...line, ...inheritedProperties } : line,
        ),
      );
      inheritedProperties = undefined;
    }
  });
  return keptLines;
}
