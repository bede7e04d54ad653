import maxBy from 'lodash/maxBy';
import { getMatchRatio, getPercentile } from '../statistics';
import type { TextRun } from './layoutDocument';
import { joinRuns } from './styledText';

/** Positions are in points, from the top left corner of the page. */
export interface TextFragment extends TextRun {
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** Text with no wide gap in it. */
export interface RowCell {
  text: string;
  runs: TextRun[];
  left: number;
  right: number;
}

export interface PageRow {
  cells: RowCell[];
  baseline: number;
  fontSize: number;
}

// Distances, as multiples of the font size.
const BASELINE_TOLERANCE = 0.45;
const MIN_SPACE_WIDTH = 0.12;
const MIN_CELL_GAP = 1.6;
const MIN_LINE_NUMBER_GAP = 0.7;

const MIN_COLUMN_ROW_COUNT = 8;
const LINE_NUMBER_PATTERN = /^\d{0,3}[05]$/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function getRowText(row: PageRow): string {
  return row.cells.map(cell => cell.text).join('\t');
}

/** Some producers make text bold by printing it twice, slightly apart. */
function removeOverprint(fragment: TextFragment, cell: RowCell): TextRun {
  const { text, left, right } = fragment;
  const length = Math.round(
    ((cell.right - left) / (right - left)) * text.length,
  );
  const isRepeated =
    length > 0 && joinRuns(cell.runs.slice(-8)).includes(text.slice(0, length));
  return isRepeated ? { ...fragment, text: text.slice(length) } : fragment;
}

function createRow(fragments: readonly TextFragment[]): PageRow {
  const { baseline, fontSize } = maxBy(fragments, ({ text }) => text.length)!;
  const isFootnoteMark = (fragment: TextFragment) =>
    fragment.fontSize < fontSize * 0.8 &&
    fragment.baseline < baseline - 1 &&
    /^\d+$/.test(fragment.text);
  // A long line can nearly touch its number, which is in smaller type.
  const isLineNumber = (fragment: TextFragment) =>
    fragment.fontSize < fontSize * 0.92 &&
    LINE_NUMBER_PATTERN.test(fragment.text);
  const cells: RowCell[] = [];
  for (const fragment of fragments
    .filter(item => !isFootnoteMark(item))
    .sort((a, b) => a.left - b.left)) {
    const { text, left, right } = fragment;
    const cell = cells.at(-1);
    const gap = cell ? (left - cell.right) / fontSize : Infinity;
    const minGap = isLineNumber(fragment) ? MIN_LINE_NUMBER_GAP : MIN_CELL_GAP;
    // The arrow of a "START -->" mark can nearly touch the text.
    if (cell && gap < minGap && !/->$|→$/.test(cell.runs.at(-1)!.text)) {
      const space = gap > MIN_SPACE_WIDTH ? ' ' : '';
      const run = removeOverprint(fragment, cell);
      cell.text += space + run.text;
      cell.runs.push({ text: space }, run);
      cell.right = Math.max(cell.right, right);
    } else {
      cells.push({ text, runs: [fragment], left, right });
    }
  }
  return { cells, baseline, fontSize };
}

function groupByBaseline(fragments: readonly TextFragment[]): PageRow[] {
  const groups: TextFragment[][] = [];
  for (const fragment of [...fragments].sort(
    (a, b) => a.baseline - b.baseline,
  )) {
    const group = groups.at(-1);
    const distance = fragment.baseline - (group?.[0]?.baseline ?? -Infinity);
    if (group && distance < fragment.fontSize * BASELINE_TOLERANCE) {
      group.push(fragment);
    } else {
      groups.push([fragment]);
    }
  }
  return groups.map(createRow);
}

/** Returns the position between two columns of running text, if the page has them. */
function findGutter(rows: readonly PageRow[]): number | undefined {
  const cells = rows.flatMap(row => row.cells);
  const left = getPercentile(
    cells.map(cell => cell.left),
    0.05,
  );
  const width =
    getPercentile(
      cells.map(cell => cell.right),
      0.95,
    ) - left;
  const isWide = (cell: RowCell) => cell.right - cell.left > width / 5;
  const rightCells = cells.filter(
    cell => cell.left > left + width * 0.48 && isWide(cell),
  );
  const gutter =
    getPercentile(
      rightCells.map(cell => cell.left),
      0,
    ) - 1;
  const leftCells = cells.filter(cell => cell.right < gutter && isWide(cell));
  const crossingCells = cells.filter(
    cell => cell.left < gutter && cell.right > gutter && isWide(cell),
  );
  if (
    Math.min(leftCells.length, rightCells.length) < MIN_COLUMN_ROW_COUNT ||
    crossingCells.length > 2
  ) {
    return undefined;
  }
  return (
    (getPercentile(
      leftCells.map(cell => cell.right),
      1,
    ) +
      gutter) /
    2
  );
}

/** Mirrors a right-to-left page, so that indents and reading order run left to right. */
function orientFragments(
  fragments: readonly TextFragment[],
): readonly TextFragment[] {
  const isRightToLeft =
    getMatchRatio(fragments, ({ text }) => RIGHT_TO_LEFT_PATTERN.test(text)) >=
    0.5;
  return isRightToLeft
    ? fragments.map(item => ({ ...item, left: -item.right, right: -item.left }))
    : fragments;
}

/** Returns the rows of each column of a page, in reading order. */
export function groupIntoColumns(
  pageFragments: readonly TextFragment[],
): PageRow[][] {
  const fragments = orientFragments(pageFragments);
  const rows = groupByBaseline(fragments);
  const gutter = findGutter(rows);
  return gutter === undefined
    ? [rows]
    : [
        groupByBaseline(fragments.filter(({ left }) => left < gutter)),
        groupByBaseline(fragments.filter(({ left }) => left >= gutter)),
      ];
}
