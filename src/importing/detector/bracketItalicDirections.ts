import type { ImportTask } from '../ImportTask';
import { getOwnText, type MarkedLine } from './markLines';
import { endsSentence, startsInLowerCase } from './textPatterns';

const MAX_PHRASES_PER_LINE = 100;

/** The part of an italic passage that is on one line. */
interface ItalicPiece {
  lineIndex: number;
  start: number;
  end: number;
}

type ItalicPassage = [ItalicPiece, ...ItalicPiece[]];

async function findPassages(
  lines: readonly MarkedLine[],
  isWrapped: boolean,
  task: ImportTask,
): Promise<ItalicPassage[]> {
  const passages: ItalicPassage[] = [];
  await task.forEach(lines, (line, lineIndex) => {
    const text = getOwnText(line);
    let end = 0;
    for (const phrase of line.role || line.heading
      ? []
      : (line.italicPhrases?.slice(0, MAX_PHRASES_PER_LINE) ?? [])) {
      const start = text.indexOf(phrase, end);
      if (start < 0) {
        continue;
      }
      end = start + phrase.length;
      const lastPiece = passages.at(-1)?.at(-1);
      const isContinuation =
        isWrapped &&
        start === 0 &&
        line.gapBefore === 0 &&
        !line.label &&
        lastPiece?.lineIndex === lineIndex - 1 &&
        lastPiece.end === getOwnText(lines[lineIndex - 1]).length;
      if (isContinuation) {
        passages.at(-1)!.push({ lineIndex, start, end });
      } else {
        passages.push([{ lineIndex, start, end }]);
      }
    }
  });
  return passages;
}

/** An italic passage between the sentences of a speech is a direction; any other is emphasis. */
function isInlineDirection(
  passage: ItalicPassage,
  lines: readonly MarkedLine[],
): boolean {
  const [first, last] = [passage[0], passage.at(-1)!];
  const text = passage
    .map(({ lineIndex, start, end }) =>
      getOwnText(lines[lineIndex]).slice(start, end),
    )
    .join(' ');
  const firstLine = lines[first.lineIndex]!;
  const textBefore = getOwnText(firstLine)
    .slice(Math.max(0, first.start - 5), first.start)
    .trimEnd();
  const textAfter = getOwnText(lines[last.lineIndex]).slice(
    last.end,
    last.end + 2,
  );
  const startsSentence = textBefore
    ? endsSentence(textBefore)
    : firstLine.label || !startsInLowerCase(text);
  const sharesLine = textBefore || textAfter || firstLine.label;
  return (
    Boolean(startsSentence && sharesLine) &&
    !/[()[\]!?]/.test(text) &&
    (endsSentence(text) || /^(?:$|\.|\s\p{Lu})/u.test(textAfter))
  );
}

/** Puts italic directions in square brackets, if the document prefers italics to brackets. */
export async function bracketItalicDirections(
  lines: readonly MarkedLine[],
  isWrapped: boolean,
  task: ImportTask,
): Promise<readonly MarkedLine[]> {
  const directions = (await findPassages(lines, isWrapped, task)).filter(
    passage => isInlineDirection(passage, lines),
  );
  if (
    directions.length === 0 ||
    directions.length <= lines.filter(({ text }) => /[([]/.test(text)).length
  ) {
    return lines;
  }
  const result = [...lines];
  const insertText = (
    lineIndex: number,
    position: number,
    insertion: string,
  ): void => {
    const line = result[lineIndex]!;
    const text =
      getOwnText(line).slice(0, position) +
      insertion +
      getOwnText(line).slice(position);
    result[lineIndex] = line.label
      ? { ...line, label: { ...line.label, speech: text } }
      : { ...line, text };
  };
  // Inserting from the end keeps the earlier positions valid.
  await task.forEach(directions.reverse(), passage => {
    const { lineIndex, end } = passage.at(-1)!;
    const hasRomanFullStop = getOwnText(lines[lineIndex])[end] === '.';
    insertText(lineIndex, end + Number(hasRomanFullStop), ']');
    insertText(passage[0].lineIndex, passage[0].start, '[');
  });
  return result;
}
