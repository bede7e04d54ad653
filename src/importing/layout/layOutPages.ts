import compact from 'lodash/compact';
import max from 'lodash/max';
import type { ImportTask } from '../ImportTask';
import { countValues, getMedian, getPercentile } from '../statistics';
import {
  POINTS_PER_COLUMN,
  type LayoutLine,
  type TextRun,
} from './layoutDocument';
import { findPageFurniture } from './pageFurniture';
import {
  groupIntoColumns,
  type PageRow,
  type RowCell,
  type TextFragment,
} from './pageRows';
import { createStyledText } from './styledText';

const PAGE_BATCH_SIZE = 5;
const WATERMARK_FONT_RATIO = 2.2;
/** Revision stars, scene and line numbers, and the START and END marks of sides. */
const MARGIN_MARK_PATTERN =
  /^(?:[* ]+|[A-Z]?\d{1,4}[A-Z]{0,2}\.?[* ]*|\W{0,5}(?:START|BEGIN|END|STOP)(?: HERE| SC\w*\.?)?[ #\d]{0,4}\W{0,5})$/i;
const ARROW_PATTERN = /[<>←→]/;

interface PageColumn {
  page: number;
  rows: PageRow[];
  /** The distance from the first column of the page. */
  offset: number;
}

function removeWatermarks(
  pages: readonly (readonly TextFragment[])[],
  fontSize: number,
): TextFragment[][] {
  const isLarge = (fragment: TextFragment) =>
    fragment.fontSize > fontSize * WATERMARK_FONT_RATIO;
  const counts = countValues(
    pages.flatMap(page => [
      ...new Set(page.filter(isLarge).map(({ text }) => text)),
    ]),
  );
  const minCount = Math.max(2, pages.length / 2);
  return pages.map(page =>
    page.filter(
      fragment =>
        !isLarge(fragment) || (counts.get(fragment.text) ?? 0) < minCount,
    ),
  );
}

function isMarginMark(cell: RowCell): boolean {
  return MARGIN_MARK_PATTERN.test(cell.text.trim());
}

function getLeftMargin(rows: readonly PageRow[]): number {
  const firstCells = compact(
    rows.map(row => row.cells.find(cell => !isMarginMark(cell))),
  );
  return getPercentile(
    firstCells.map(cell => Math.round(cell.left)),
    0.02,
  );
}

function removeMarginMarks(
  rows: readonly PageRow[],
  leftMargin: number,
): PageRow[] {
  const rightMargin =
    max(
      rows.map(row => row.cells.findLast(cell => !isMarginMark(cell))?.right),
    ) ?? 0;
  // A running header can widen the measured body, so an arrow overrides the position.
  const isInBody = (cell: RowCell) =>
    cell.right > leftMargin &&
    cell.left < rightMargin &&
    !ARROW_PATTERN.test(cell.text);
  const isKept = (cell: RowCell) => !isMarginMark(cell) || isInBody(cell);
  return rows
    .map(row =>
      row.cells.every(isKept)
        ? row
        : { ...row, cells: row.cells.filter(isKept) },
    )
    .filter(row => row.cells.length > 0);
}

function measureLinePitch(
  columns: readonly PageColumn[],
  fontSize: number,
): number {
  const distances = columns
    .flatMap(({ rows }) =>
      rows.slice(1).map((row, index) => row.baseline - rows[index]!.baseline),
    )
    .filter(distance => distance > fontSize * 0.8);
  return getPercentile(distances.map(Math.round), 0.1) || fontSize;
}

function joinCells(cells: readonly RowCell[]): TextRun[] {
  return cells
    .map(cell => cell.runs)
    .reduce((runs, nextRuns) => runs.concat({ text: '\t' }, nextRuns));
}

function createLines(
  { page, rows, offset }: PageColumn,
  leftMargin: number,
  linePitch: number,
): LayoutLine[] {
  return rows.map(({ cells, baseline }, index) => {
    const cellIndents = cells.map(
      cell => (cell.left - offset - leftMargin) / POINTS_PER_COLUMN,
    );
    const distance = baseline - (rows[index - 1]?.baseline ?? baseline);
    return {
      indent: cellIndents[0]!,
      width: (cells.at(-1)!.right - cells[0]!.left) / POINTS_PER_COLUMN,
      gapBefore: Math.max(0, Math.ceil(distance / linePitch - 1.3)),
      cellIndents: cells.length > 1 ? cellIndents : undefined,
      page,
      isPageStart: index === 0,
      ...createStyledText(joinCells(cells)),
    };
  });
}

/** Turns positioned text into lines in reading order, without page furniture. */
export async function layOutPages(
  pages: readonly (readonly TextFragment[])[],
  task: ImportTask,
): Promise<LayoutLine[]> {
  const fontSize = getMedian(pages.flat().map(fragment => fragment.fontSize));
  const pageColumns = await task.map(
    removeWatermarks(pages, fontSize),
    (fragments, pageIndex) =>
      groupIntoColumns(fragments).map((rows, index, [firstRows = []]) => ({
        page: pageIndex + 1,
        rows,
        offset:
          index === 0 ? 0 : getLeftMargin(rows) - getLeftMargin(firstRows),
      })),
    PAGE_BATCH_SIZE,
  );
  const leftMargin = getLeftMargin(
    pageColumns.flatMap(([firstColumn]) => firstColumn?.rows ?? []),
  );
  const columns = await task.map(
    pageColumns.flat(),
    column => ({
      ...column,
      rows: removeMarginMarks(column.rows, leftMargin + column.offset),
    }),
    PAGE_BATCH_SIZE,
  );
  const linePitch = measureLinePitch(columns, fontSize);
  const furniture = await findPageFurniture(
    columns.map(column => column.rows),
    { fontSize, linePitch },
    task,
  );
  const lines = await task.map(
    columns,
    column => {
      const rows = column.rows.filter(row => !furniture.has(row));
      return createLines({ ...column, rows }, leftMargin, linePitch);
    },
    PAGE_BATCH_SIZE,
  );
  return lines.flat().filter(line => line.text !== '');
}
