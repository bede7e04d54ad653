import type { ParsedLine, ParsedScene } from '../../types/parsedScript';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import type { MarkedLine } from './markLines';
import { formatTitleCase } from './names';
import { startsInLowerCase, startsWithBracket } from './textPatterns';
import { CAST_HEADING_PATTERN } from './vocabulary';

const TITLE_FIELD_PATTERNS = [
  /^title:\s?(.+)/i,
  /Project Gutenberg(?:'s)? E-?(?:text|book) of (.{1,80}?),? by /i,
];
const MAX_HEADER_LINE_COUNT = 400;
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

function formatTitle(text: string): string {
  return formatTitleCase(
    text
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^["“«](.*)["”»]$/, '$1')
      .replace(/(?<!\.)\.$/, ''),
  );
}

/** Takes the stated title, or else the first line, out of the front matter. */
export function extractTitle(
  document: LayoutDocument,
  licenceLines: readonly MarkedLine[],
  prefaceLines: readonly MarkedLine[],
): { title: string | undefined; frontLines: MarkedLine[] } {
  const lines = [...licenceLines, ...prefaceLines];
  const [fieldValue] = TITLE_FIELD_PATTERNS.flatMap(pattern =>
    lines
      .slice(0, MAX_HEADER_LINE_COUNT)
      .flatMap(line => pattern.exec(line.text)?.[1] ?? []),
  );
  const text =
    document.title ??
    fieldValue ??
    (isTitleLine(prefaceLines[0]) ? prefaceLines[0].text : undefined);
  const titleLine = lines.find(line => line.text === text);
  return {
    title:
      text === undefined || document.lines.at(-1)?.isVerbatim
        ? text
        : formatTitle(text),
    frontLines: lines.filter(line => line !== titleLine),
  };
}
