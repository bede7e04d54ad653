import type { LayoutLine } from '../layout/layoutDocument';
import { getMedian } from '../statistics';
import { MIN_CUE_OFFSET } from './labelPosition';
import { isUpperCase, startsWithBracket } from './textPatterns';

function splitPages(lines: readonly LayoutLine[]): LayoutLine[][] {
  const pages: LayoutLine[][] = [[]];
  for (const line of lines) {
    if (line.isPageStart) {
      pages.push([]);
    }
    pages.at(-1)!.push(line);
  }
  return pages;
}

/** Returns the indent of each line that is under a screenplay's cue. */
function listDialogueIndents(page: readonly LayoutLine[]): number[] {
  return page
    .filter(({ text, indent, gapBefore }, index) => {
      const cue = page[index - 1];
      return (
        cue &&
        gapBefore === 0 &&
        cue.indent - indent >= MIN_CUE_OFFSET &&
        isUpperCase(cue.text) &&
        !startsWithBracket(text)
      );
    })
    .map(line => line.indent);
}

/** Text copied from a PDF can lose the indent of a page that has only dialogue. This restores it. */
export function alignCopiedPages(
  lines: readonly LayoutLine[],
): readonly LayoutLine[] {
  if (lines[0]?.page || !lines.some(line => line.isPageStart)) {
    return lines;
  }
  const pages = splitPages(lines);
  const indentsByPage = pages.map(listDialogueIndents);
  const commonIndent = getMedian(indentsByPage.flat());
  return pages.flatMap((page, index) => {
    const indents = indentsByPage[index]!;
    const shift = indents.length === 0 ? 0 : commonIndent - getMedian(indents);
    return shift === 0
      ? page
      : page.map(line => ({
          ...line,
          indent: line.indent + shift,
          cellIndents: line.cellIndents?.map(indent => indent + shift),
        }));
  });
}
