import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import type { ImportTask } from '../ImportTask';
import { getMatchRatio, incrementCount } from '../statistics';
import { getRowText, type PageRow } from './pageRows';

export const PAGE_NUMBER_PATTERN =
  /^(?:(?:page|p\.|seite|página|pagina|стр\.?) ?)?[-–—[]? ?\d{1,4}[a-z]?\.? ?[-–—\]]?(?: ?(?:of|\/|von|de|sur|из) ?\d{1,4})?$/i;
export const REVISION_HEADER_PATTERN =
  /\b(?:rev\.?|revised|revisions?|draft)\W.{0,30}\d{1,2}[/.]\d{1,2}[/.]\d{2}/i;
const NUMBERED_HEADING_PATTERN = /^\S+ [\dIVX]+\.?$|\b(?:INT|EXT)\b/;
const MAX_EDGE_ROW_COUNT = 3;

interface PageMetrics {
  fontSize: number;
  /** The distance between baselines within a paragraph. */
  linePitch: number;
}

/** Returns the outermost rows that a gap separates from the rest of the page. */
function getEdgeRows(rows: readonly PageRow[], linePitch: number): PageRow[] {
  const edgeRows = rows.slice(0, MAX_EDGE_ROW_COUNT);
  const lastIndex = edgeRows.findLastIndex(
    (row, index) =>
      Math.abs(row.baseline - (rows[index + 1]?.baseline ?? Infinity)) >
      linePitch * 1.3,
  );
  return edgeRows.slice(0, lastIndex + 1);
}

/** Ignores numbers and extensions, so that "ANA (CONT'D)" matches each "ANA". */
function getRepetitionKey(row: PageRow): string {
  return getRowText(row).replace(/\([^()]*\)$|[\d\s]+/g, '');
}

function getPositionKey(row: PageRow): number {
  return Math.round(row.baseline / 4);
}

/** Finds running headers, footers and page numbers. */
export async function findPageFurniture(
  pages: readonly (readonly PageRow[])[],
  { fontSize, linePitch }: PageMetrics,
  task: ImportTask,
): Promise<Set<PageRow>> {
  const allRows = pages.flat();
  const totalCounts = new Map<string, number>();
  await task.forEach(allRows, row =>
    incrementCount(totalCounts, getRepetitionKey(row)),
  );
  const edges = pages.flatMap(rows => [
    getEdgeRows(rows, linePitch),
    getEdgeRows([...rows].reverse(), linePitch),
  ]);
  const edgeRows = [...new Set(edges.flat())];
  const edgeCounts = new Map<string, number>();
  await task.forEach(edgeRows, row =>
    incrementCount(edgeCounts, getRepetitionKey(row)),
  );

  const rowsByPosition = groupBy(allRows, getPositionKey);
  const edgeRowSet = new Set(edgeRows);
  // Text at a position where other pages have running text is in the body.
  const marginRatios = mapValues(rowsByPosition, rows =>
    getMatchRatio(
      rows,
      row => edgeRowSet.has(row) && edgeCounts.get(getRepetitionKey(row))! > 1,
    ),
  );

  const isFurniture = (row: PageRow, depth: number): boolean => {
    const text = getRowText(row).trim();
    const key = getRepetitionKey(row);
    const edgeCount = edgeCounts.get(key) ?? 0;
    const minCount = NUMBERED_HEADING_PATTERN.test(text)
      ? Math.max(4, pages.length * 0.9)
      : Math.max(
          2,
          Math.min(6, pages.length < 6 ? pages.length - 1 : pages.length * 0.4),
        );
    return (
      (depth === 0 && PAGE_NUMBER_PATTERN.test(text)) ||
      (depth === 0 && row.fontSize < fontSize * 0.7) ||
      REVISION_HEADER_PATTERN.test(text) ||
      // A title page can repeat the running header once.
      (key !== '' &&
        marginRatios[getPositionKey(row)]! > 0.7 &&
        edgeCount >= minCount &&
        edgeCount >= (totalCounts.get(key) ?? 0) * 0.9 - Number(edgeCount > 2))
    );
  };

  const furniture = new Set<PageRow>();
  await task.forEach(edges, rows => {
    const bodyIndex = rows.findIndex((row, depth) => !isFurniture(row, depth));
    rows
      .slice(0, bodyIndex < 0 ? rows.length : bodyIndex)
      .forEach(row => furniture.add(row));
  });
  // A header whose text changes, such as the act's name, keeps its position.
  for (const rows of Object.values(rowsByPosition)) {
    if (
      rows.length > 3 &&
      getMatchRatio(rows, row => furniture.has(row)) > 0.7
    ) {
      rows.slice(1).forEach(row => furniture.add(row));
    }
  }
  return furniture;
}
