import type { LayoutLine } from './layoutDocument';

type Cell = readonly LayoutLine[];

/** What a table's header row says of its columns. */
export interface TableColumns {
  count: number;
  speakerIndex: number;
  speechIndex: number;
}

/** In order of preference: beside "Character", a "Name" column names the performer. */
const SPEAKER_HEADER_PATTERNS = [
  /^(?:characters?|r[oô]le|part|personnage|rolle|personaje|personaggio|роль|персонаж)\W?$/i,
  /^(?:speaker|name|who(?: speaks| says it)?|wer|qui|quién|кто)\W?$/i,
];
const SPEECH_HEADER_PATTERNS = [
  /^(?:dialog(?:ue)?|speech|text[eo]?|words|script|says|what (?:\w+ )?says?|réplique|battuta|текст|реплика)\W?$/i,
  /^lines?\W?$/i,
];
const STACKED_NAME_PATTERN = /^\p{Lu}[\p{L}\d .'’-]{0,28}[\p{L}\d]:?$/u;

function findColumn(cells: readonly Cell[], patterns: RegExp[]): number {
  const indexes = patterns.map(pattern =>
    cells.findIndex(cell => cell.length === 1 && pattern.test(cell[0]!.text)),
  );
  return indexes.find(index => index >= 0) ?? -1;
}

export function parseHeaderRow(
  cells: readonly Cell[],
): TableColumns | undefined {
  const speakerIndex = findColumn(cells, SPEAKER_HEADER_PATTERNS);
  const speechIndex = findColumn(cells, SPEECH_HEADER_PATTERNS);
  return speakerIndex < 0 || speechIndex < 0
    ? undefined
    : { count: cells.length, speakerIndex, speechIndex };
}

/** Returns the name cell and the speech cell, with the other columns as directions after the speech. */
export function arrangeCells(
  cells: readonly Cell[],
  columns: TableColumns | undefined,
): readonly Cell[] {
  if (columns?.count !== cells.length) {
    return cells;
  }
  const { speakerIndex, speechIndex } = columns;
  const directions = cells
    .filter((_, index) => index !== speakerIndex && index !== speechIndex)
    .flat()
    .filter(({ text }) => /\p{L}/u.test(text))
    .map(line => ({
      ...line,
      text: /^[([]/.test(line.text) ? line.text : `(${line.text})`,
    }));
  return [cells[speakerIndex]!, [...cells[speechIndex]!, ...directions]];
}

/** Makes a joint label of names that are stacked in one cell beside a single speech. */
export function joinStackedNames(cells: readonly Cell[]): readonly Cell[] {
  const [nameLines = [], speechLines = []] = cells;
  const isStacked =
    nameLines.length > 1 &&
    speechLines.filter(({ text }) => !text.startsWith('(')).length === 1 &&
    nameLines.every(line => !line.role && STACKED_NAME_PATTERN.test(line.text));
  if (!isStacked) {
    return cells;
  }
  const text = nameLines.map(line => line.text.replace(/:$/, '')).join(' & ');
  return [[{ ...nameLines[0]!, text }], ...cells.slice(1)];
}
