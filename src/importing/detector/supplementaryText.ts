import type { ParsedLine, ParsedScene } from '../../types/parsedScript';
import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import type { MarkedLine } from './markLines';
import { formatTitleCase } from './names';
import { startsInLowerCase, startsWithBracket } from './textPatterns';
import { CAST_HEADING_PATTERN } from './vocabulary';

const TITLE_FIELD_PATTERNS = [
  /^title:\s?(.+)/i,
  /Project Gutenberg(?:'s)? E-?(?:text|book) of (.{1,80}?),? by /i,
];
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

/** Returns the title that the front matter states, or else its first line. */
export function findTitle(
  licenceLines: readonly MarkedLine[],
  frontLines: readonly MarkedLine[],
): string | undefined {
  const [statedTitle] = TITLE_FIELD_PATTERNS.flatMap(pattern =>
    [...licenceLines, ...frontLines]
      .slice(0, 400)
      .flatMap(({ text }) => pattern.exec(text)?.[1] ?? []),
  );
  const title =
    statedTitle ??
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
