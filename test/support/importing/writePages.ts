import { strToU8 } from 'fflate';
import chunk from 'lodash/chunk';
import type { OcrPage } from '../../../src/importing/ocrPage';
import type { Paragraph, Run } from './conventions';

const PAGE_WIDTH = 62;
const PAGE_ROW_COUNT = 52;

/** In points from the bottom left corner; `angle` is in radians. */
interface PdfText extends Run {
  x: number;
  y: number;
  size?: number;
  angle?: number;
}

interface Row {
  indent: number;
  runs: Run[];
}

function getText(runs: Run[]): string {
  return runs.map(run => run.text).join('');
}

function wrapParagraph({
  runs,
  hasGap,
  indent = 0,
  width = PAGE_WIDTH,
  isCentered,
}: Paragraph): Row[] {
  const rows: Run[][] = [[]];
  for (const { text, style } of runs) {
    for (const word of text.replaceAll('\t', '     ').match(/\S+ *| +/g) ??
      []) {
      const rowText = getText(rows.at(-1));
      if (
        rowText.endsWith(' ') &&
        rowText.length + word.trim().length > width
      ) {
        rows.push([]);
      }
      const lastRun = rows.at(-1).at(-1);
      if (lastRun && lastRun.style === style) {
        lastRun.text += word;
      } else {
        rows.at(-1).push({ text: word, style });
      }
    }
  }
  return [...(hasGap ? [[]] : []), ...rows].map(rowRuns => ({
    runs: rowRuns,
    indent: isCentered
      ? Math.max(0, Math.floor((PAGE_WIDTH - getText(rowRuns).length) / 2))
      : indent,
  }));
}

export function writeText(paragraphs: Paragraph[]): Uint8Array {
  const markRun = ({ text, style }: Run) =>
    style
      ? text.replace(/\S(?:.*\S)?/, style === 'bold' ? '**$&**' : '_$&_')
      : text;
  const lines = paragraphs
    .flatMap(wrapParagraph)
    .map(({ indent, runs }) => ' '.repeat(indent) + runs.map(markRun).join(''));
  return strToU8(lines.join('\n'));
}

function writePdfText({
  text,
  style,
  x,
  y,
  size = 12,
  angle = 0,
}: PdfText): string {
  const matrix = [
    Math.cos(angle),
    Math.sin(angle),
    -Math.sin(angle),
    Math.cos(angle),
    x,
    y,
  ];
  const literal = text.replace(/[()\\]/g, '\\$&').replaceAll('—', '\x97');
  return `BT /${style ?? 'regular'} ${size} Tf ${matrix.map(value => value.toFixed(3)).join(' ')} Tm (${literal}) Tj ET`;
}

export function writePdfPages(
  pages: PdfText[][],
  trailerEntries = '',
): Uint8Array {
  const fonts = Object.entries({
    regular: '',
    bold: '-Bold',
    italic: '-Oblique',
  }).map(
    ([name, suffix]) =>
      `/${name}<</Type/Font/Subtype/Type1/BaseFont/Courier${suffix}/Encoding/WinAnsiEncoding>>`,
  );
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, index) => `${4 + index * 2} 0 R`).join(' ')}]>>`,
    `<</Font<<${fonts.join('')}>>>>`,
    ...pages.flatMap((texts, index) => {
      const stream = texts.map(writePdfText).join('\n');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources 3 0 R/Contents ${5 + index * 2} 0 R>>`,
        `<</Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailerEntries}>>`;
  return Buffer.from(
    `${file}${table}${trailer}\nstartxref\n${file.length}\n%%EOF`,
    'latin1',
  );
}

/** Sets paragraphs on pages with a running header and a page number. */
export function paginate(paragraphs: Paragraph[]): PdfText[][] {
  return chunk(paragraphs.flatMap(wrapParagraph), PAGE_ROW_COUNT).map(
    (rows, pageIndex) => [
      { text: 'Rehearsal copy', x: 90, y: 756 },
      { text: `${pageIndex + 1}.`, x: 300, y: 40 },
      ...rows.flatMap(({ indent, runs }, rowIndex) =>
        runs.map((run, index) => ({
          ...run,
          x: 90 + (indent + getText(runs.slice(0, index)).length) * 7.2,
          y: 720 - rowIndex * 12,
        })),
      ),
    ],
  );
}

export function writePdf(paragraphs: Paragraph[]): Uint8Array {
  return writePdfPages(paginate(paragraphs));
}

/** Returns what a recognizer reports for a photo of the page, tilted by `angle` radians. */
export function photographPage(
  texts: PdfText[],
  scale: number,
  angle: number,
): OcrPage {
  const createWord = (text: string, x: number, y: number) => ({
    text,
    box: {
      left: (x * Math.cos(angle) - (792 - y) * Math.sin(angle)) * scale,
      top: (x * Math.sin(angle) + (792 - y) * Math.cos(angle)) * scale,
      width: text.length * 7.2 * scale,
      height: 10 * scale,
    },
  });
  return {
    lines: texts.map(({ text, x, y }) => ({
      ...createWord(text.trimEnd(), x, y),
      words: [...text.matchAll(/\S+/g)].map(match =>
        createWord(match[0], x + match.index * 7.2, y),
      ),
    })),
  };
}
