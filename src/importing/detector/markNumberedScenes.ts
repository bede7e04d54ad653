import type { LayoutLine } from '../layout/layoutDocument';
import { parseHeading } from './headings';
import { startsInLowerCase } from './textPatterns';

const NUMBERED_LINE_PATTERN =
  /^(\d{1,2}|[IVX]{1,5})(?:\.|\.\s+([^:.!?]{1,50}))?$/;
const ROMAN_UNITS = [
  '',
  'I',
  'II',
  'III',
  'IV',
  'V',
  'VI',
  'VII',
  'VIII',
  'IX',
];
/** Page numbers are printed further right. */
const MAX_INDENT = 45;

function isNumeralOf(numeral: string, value: number): boolean {
  return (
    numeral === String(value) ||
    numeral === 'X'.repeat(Math.floor(value / 10)) + ROMAN_UNITS[value % 10]
  );
}

/** Marks "1.", "2. The car park"… as scenes, in a script that has no other headings. */
export function markNumberedScenes(
  lines: readonly LayoutLine[],
): readonly LayoutLine[] {
  const numberedLines = lines.filter(
    line => !line.role && NUMBERED_LINE_PATTERN.test(line.text),
  );
  const headingsByLine = new Map<LayoutLine, string>();
  for (const [order, line] of numberedLines.entries()) {
    const [, numeral = '', title] = NUMBERED_LINE_PATTERN.exec(line.text)!;
    const nextLine = lines[lines.indexOf(line) + 1];
    if (
      !isNumeralOf(numeral, order + 1) ||
      !(line.gapBefore > 0 || line.styledPrefix || line === lines[0]) ||
      line.indent > MAX_INDENT ||
      !nextLine ||
      nextLine === numberedLines[order + 1] ||
      startsInLowerCase(nextLine.text) ||
      // A radio script numbers its cues: "1. ANA" directly above her speech.
      (title && nextLine.gapBefore === 0)
    ) {
      return lines;
    }
    headingsByLine.set(line, `Scene ${numeral}${title ? `: ${title}` : ''}`);
  }
  const [firstIndex = 0, secondIndex = 0] = numberedLines
    .slice(0, 2)
    .map(line => lines.indexOf(line));
  // A page of text precedes the first page number, but little precedes the first scene.
  if (firstIndex * 3 >= secondIndex || lines.some(parseHeading)) {
    return lines;
  }
  return lines.map(line => {
    const text = headingsByLine.get(line);
    return text ? { ...line, role: 'scene', text } : line;
  });
}
