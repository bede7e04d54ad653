import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import { isUpperCaseName } from './names';
import { formatDirection } from './textPatterns';

const CUE_PATTERN = /^([^:!?()]{1,30}[^\s.:!?()])(?: ?\([^()]*\))*$/;
const MIN_COLUMN_DISTANCE = 15;

function isDualCue(
  { text, cellIndents = [] }: LayoutLine,
  nextLine?: LayoutLine,
): boolean {
  const [leftIndent = 0, rightIndent = 0] = cellIndents;
  return (
    cellIndents.length === 2 &&
    rightIndent - leftIndent >= MIN_COLUMN_DISTANCE &&
    nextLine !== undefined &&
    nextLine.indent < leftIndent + 1 &&
    nextLine.text.includes('\t') &&
    nextLine.cellIndents?.at(-1) !== rightIndent &&
    text.includes('\t') &&
    text
      .split('\t')
      .every(cell => isUpperCaseName(CUE_PATTERN.exec(cell)?.[1] ?? ''))
  );
}

function continuesSpeeches(
  line: LayoutLine | undefined,
  previous: LayoutLine,
  cue: LayoutLine,
): boolean {
  if (!line || line.gapBefore > 0 || line.isPageStart) {
    return false;
  }
  const followsLeftSpeech =
    previous.indent < cue.indent && !/[()]/.test(previous.text);
  const isAction =
    followsLeftSpeech && !line.cellIndents && line.indent < previous.indent - 3;
  return !isAction;
}

function createSpeeches(
  cue: LayoutLine,
  rows: readonly LayoutLine[],
): LayoutLine[] {
  const [leftIndent = 0, rightIndent = 0] = cue.cellIndents ?? [];
  const cells = rows.flatMap(row =>
    row.text.split('\t').map((text, index) => ({
      text,
      side: Number(
        (row.cellIndents?.[index] ?? row.indent) >
          (leftIndent + rightIndent) / 2,
      ),
    })),
  );
  return cue.text.split('\t').flatMap((name, side): LayoutLine[] => [
    { ...cue, role: 'character', text: name },
    {
      ...cue,
      role: 'dialogue',
      text: cells
        .flatMap(cell => (cell.side === side ? cell.text : []))
        .join(' ')
        .replace(/\([^()]*\)/g, formatDirection),
    },
  ]);
}

/** Rewrites two speeches printed side by side as one after the other. */
export async function splitDualDialogue(
  lines: readonly LayoutLine[],
  task: ImportTask,
): Promise<LayoutLine[]> {
  const result: LayoutLine[] = [];
  let endIndex = 0;
  await task.forEach(lines, (line, index) => {
    if (index < endIndex) {
      return;
    }
    if (!line.cellIndents || !isDualCue(line, lines[index + 1])) {
      result.push(line);
      return;
    }
    endIndex = index + 2;
    while (continuesSpeeches(lines[endIndex], lines[endIndex - 1]!, line)) {
      endIndex++;
    }
    result.push(...createSpeeches(line, lines.slice(index + 1, endIndex)));
  });
  return result;
}
