import type { ParsedLine, ParsedScene } from '../../types/parsedScript';
import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import type { MarkedLine } from './markLines';
import { formatTitleCase } from './names';
import { startsInLowerCase, startsWithBracket } from './textPatterns';
import { CAST_HEADING_PATTERN } from './vocabulary';

const MAX_TITLE_LENGTH = 80;
const MIN_WRAPPED_WIDTH = 55;

/** Returns a scene of the text before or after the play, or none if there is no such text. */
export async function createSupplementaryScenes(
  heading: string,
  layoutLines: readonly LayoutLine[],
  isWrapped: boolean,
  task: ImportTask,
): Promise<ParsedScene[]> {
  const lines: ParsedLine[] = [];
  await task.forEach(
    layoutLines,
    ({ text: layoutText, page, gapBefore }, index) => {
      const text = layoutText.replace(/\s+/g, ' ');
      const previous = lines.at(-1);
      if (
        previous &&
        isWrapped &&
        gapBefore === 0 &&
        (startsInLowerCase(text) ||
          layoutLines[index - 1]!.width > MIN_WRAPPED_WIDTH)
      ) {
        previous.text += ` ${text}`;
      } else {
        lines.push({
          kind: 'action',
          speakers: [],
          text,
          ...(page && { page }),
        });
      }
    },
  );
  return lines.length > 0 ? [{ heading, lines, isSupplementary: true }] : [];
}

export function isTitleLine(line: MarkedLine | undefined): line is MarkedLine {
  return (
    line !== undefined &&
    (!line.role || line.role === 'title-page') &&
    !line.heading &&
    !line.isTechnicalCue &&
    line.text.length <= MAX_TITLE_LENGTH &&
    !startsWithBracket(line.text) &&
    !CAST_HEADING_PATTERN.test(line.text)
  );
}

/** Returns the value of a "Title:" field, or else the first line of the front matter. */
export function findTitle(
  frontLines: readonly MarkedLine[],
): string | undefined {
  const field = frontLines.find(({ text }) => /^title: ?\S/i.test(text));
  const title =
    field?.text.slice('title:'.length) ??
    (isTitleLine(frontLines[0]) ? frontLines[0].text : undefined);
  return (
    title &&
    formatTitleCase(
      title
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^["“«](.*)["”»]$/, '$1')
        .replace(/(?<!\.)\.$/, ''),
    )
  );
}
