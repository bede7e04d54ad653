import inRange from 'lodash/inRange';
import once from 'lodash/once';
import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import { isUpperCaseName } from './names';
import { MIN_COLUMN_DISTANCE, readSpeechColumns } from './readSpeechColumns';
import { formatDirection, startsWithBracket } from './textPatterns';

/** Captures a name without its extensions and punctuation. */
const CUE_PATTERN = /^([^:!?()\t]{1,30}[^\s.:!?()])\.?(?: ?\([^()]*\))*[.:]?$/;
/** A row lacks a gap where its left speech fills the column, so the first row is not enough. */
const SAMPLE_ROW_COUNT = 3;
const MAX_ROW_COUNT = 80;

function parseCueName(text: string): string {
  return CUE_PATTERN.exec(text)?.[1] ?? '';
}

function isBareCue(text: string): boolean {
  return !/[.:]$/.test(text) && isUpperCaseName(parseCueName(text));
}

/** Whether `line` has the form of two or more names, a column apart. */
function isCueRow({ text, cellIndents }: LayoutLine): boolean {
  if (!cellIndents || cellIndents.length < 2) {
    return false;
  }
  const cells = text.split('\t');
  return (
    cells.length === cellIndents.length &&
    cellIndents
      .slice(1)
      .every(
        (indent, index) => indent - cellIndents[index]! >= MIN_COLUMN_DISTANCE,
      ) &&
    cells.every(parseCueName)
  );
}

/** Whether `line` is an ordinary cue, which starts between the first two names of `cueRow`. */
function isSingleCue(line: LayoutLine, cueRow: LayoutLine): boolean {
  const [leftIndent = 0, rightIndent = 0] = cueRow.cellIndents ?? [];
  return (
    inRange(line.indent, leftIndent + 3, rightIndent - 10) &&
    isBareCue(line.text)
  );
}

/** Returns the rows under the cue row at `cueIndex`, down to a gap, a cue or action. */
function findSpeechRows(
  lines: readonly LayoutLine[],
  cueIndex: number,
  hasKnownNames: (line: LayoutLine) => boolean,
): LayoutLine[] {
  const cueRow = lines[cueIndex]!;
  const rows: LayoutLine[] = [];
  let speechIndent = -Infinity;
  for (const line of lines.slice(cueIndex + 1, cueIndex + MAX_ROW_COUNT)) {
    const endsSpeeches =
      line.gapBefore > 0 ||
      line.isPageStart ||
      (!line.cellIndents && line.indent < speechIndent - 3) ||
      isSingleCue(line, cueRow);
    if (
      (rows.length > 0 && endsSpeeches) ||
      (isCueRow(line) && hasKnownNames(line))
    ) {
      break;
    }
    if (line.indent <= cueRow.indent && !/[()]/.test(line.text)) {
      speechIndent = line.indent;
    }
    rows.push(line);
  }
  return rows;
}

/** Whether two bare cues are offset from the cells of `row`, as the cells of a table are not. */
function hasScreenplayLayout(cueRow: LayoutLine, row: LayoutLine): boolean {
  return (
    cueRow.cellIndents?.length === 2 &&
    (row.indent < cueRow.indent + 1 || startsWithBracket(row.text)) &&
    row.cellIndents?.at(-1) !== cueRow.cellIndents[1] &&
    cueRow.text.split('\t').every(isBareCue)
  );
}

function createSpeeches(
  cueRow: LayoutLine,
  rows: readonly LayoutLine[],
): LayoutLine[] {
  const speeches = readSpeechColumns(rows, cueRow.cellIndents!);
  return cueRow.text.split('\t').flatMap((cue, index): LayoutLine[] => [
    { ...cueRow, role: 'character', text: cue.replace(/[.:]$/, '') },
    {
      ...cueRow,
      role: 'dialogue',
      text: speeches[index]!.replace(/\([^()]*\)/g, formatDirection),
    },
  ]);
}

/** Rewrites speeches printed side by side as one after the other. */
export async function splitDualDialogue(
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<LayoutLine[]> {
  const getKnownNames = once(
    () =>
      new Set(
        lines
          .filter(
            (line, index) =>
              line.gapBefore > 0 && lines[index + 1]?.gapBefore === 0,
          )
          .map(line => parseCueName(line.text)),
      ),
  );
  const hasKnownNames = ({ text }: LayoutLine) =>
    text.split('\t').every(cell => getKnownNames().has(parseCueName(cell)));
  const result: LayoutLine[] = [];
  let endIndex = 0;
  await task.forEach(lines, (line, index) => {
    if (index < endIndex) {
      return;
    }
    if (!isCueRow(line)) {
      result.push(line);
      return;
    }
    const rows = findSpeechRows(lines, index, hasKnownNames);
    const dividedRow = rows
      .slice(0, SAMPLE_ROW_COUNT)
      .find(row => row.text.includes('\t'));
    if (
      dividedRow &&
      (hasScreenplayLayout(line, dividedRow) || hasKnownNames(line))
    ) {
      endIndex = index + 1 + rows.length;
      result.push(...createSpeeches(line, rows));
    } else {
      result.push(line);
    }
  });
  return result;
}
