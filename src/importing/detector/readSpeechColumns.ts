import min from 'lodash/min';
import minBy from 'lodash/minBy';
import type { LayoutLine } from '../layout/layoutDocument';

export const MIN_COLUMN_DISTANCE = 15;

interface Cell {
  text: string;
  indent: number;
}

/** A left speech that comes near to `rightIndent` was read as one cell with the right speech. */
function splitCells(
  { text, indent, width, cellIndents }: LayoutLine,
  rightIndent: number,
): Cell[] {
  const distance = rightIndent - indent;
  const isMerged =
    !cellIndents && distance >= MIN_COLUMN_DISTANCE && distance < width;
  const expectedIndex = (distance / width) * text.length;
  const gutter =
    isMerged &&
    minBy([...text.matchAll(/ +/g)], match =>
      Math.abs(match.index + match[0].length - expectedIndex),
    );
  if (gutter) {
    return [
      { text: text.slice(0, gutter.index), indent },
      { text: text.slice(gutter.index).trimStart(), indent: rightIndent },
    ];
  }
  return text.split('\t').map((cellText, index) => ({
    text: cellText,
    indent: cellIndents?.[index] ?? indent,
  }));
}

/** Returns the text of `rows` under each of the names that start at `cueIndents`. */
export function readSpeechColumns(
  rows: readonly LayoutLine[],
  cueIndents: readonly number[],
): string[] {
  const completeRows = rows.filter(
    ({ cellIndents = [], indent }) =>
      cellIndents.length === cueIndents.length &&
      cellIndents[1]! - indent >= MIN_COLUMN_DISTANCE,
  );
  const speechIndents = cueIndents.map(
    (cueIndent, index) =>
      min(completeRows.map(row => row.cellIndents![index])) ?? cueIndent,
  );
  const boundaries = cueIndents
    .slice(1)
    .map((cueIndent, index) =>
      Math.min(
        (cueIndents[index]! + cueIndent) / 2,
        speechIndents[index + 1]! - 2,
      ),
    );
  const columns = cueIndents.map((): string[] => []);
  for (const { text, indent } of rows.flatMap(row =>
    splitCells(row, speechIndents[1]!),
  )) {
    const columnIndex = boundaries.filter(boundary => indent > boundary).length;
    columns[columnIndex]!.push(text);
  }
  return columns.map(texts => texts.join(' '));
}
