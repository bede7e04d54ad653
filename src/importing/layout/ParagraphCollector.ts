import {
  POINTS_PER_COLUMN,
  type LayoutDocument,
  type LayoutLine,
  type LineRole,
  type TextRun,
  type TextStyle,
} from './layoutDocument';
import { assertSourceLineCount } from './sourceLimits';
import { createStyledText, joinRuns } from './styledText';
import {
  arrangeCells,
  joinStackedNames,
  parseHeaderRow,
  type TableColumns,
} from './tableRows';

/** Lengths are in points. */
export interface ParagraphFormat extends TextStyle {
  isUpperCase?: boolean;
  styleName?: string;
  alignment?: string;
  leftIndent?: number;
  firstLineIndent?: number;
  spaceBefore?: number;
  spaceAfter?: number;
}

const TAB_COLUMNS = 5;
const CELL_COLUMNS = 16;
const MAX_LABEL_CELL_LENGTH = 80;
const MIN_GAP_POINTS = 3;
/** Aligned paragraphs get one nominal indent, whatever their length. */
const INDENTS_BY_ALIGNMENT = new Map([
  ['center', 33],
  ['right', 60],
  ['end', 60],
]);
/** The element names of Final Draft, which word-processor templates share. */
const ROLES_BY_STYLE_NAME = new Map<string, LineRole>([
  ['newact', 'act'],
  ['sceneheading', 'scene'],
  ['slugline', 'scene'],
  ['action', 'action'],
  ['shot', 'action'],
  ['transition', 'action'],
  ['castlist', 'action'],
  ['endofact', 'action'],
  ['character', 'character'],
  ['charactername', 'character'],
  ['parenthetical', 'parenthetical'],
  ['dialogue', 'dialogue'],
  ['dialog', 'dialogue'],
  ['lyrics', 'dialogue'],
]);

function getIndent(
  text: string,
  format: ParagraphFormat,
  isFirstLine: boolean,
): number {
  const { alignment = '', leftIndent = 0, firstLineIndent = 0 } = format;
  const padding = text.slice(0, text.length - text.trimStart().length);
  return (
    INDENTS_BY_ALIGNMENT.get(alignment) ??
    (leftIndent + (isFirstLine ? firstLineIndent : 0)) / POINTS_PER_COLUMN +
      padding.replaceAll('\t', ' '.repeat(TAB_COLUMNS)).length
  );
}

/** In a paragraph with a hanging indent, the last tab moves to that indent. */
function getHangingIndents(
  text: string,
  indent: number,
  { leftIndent = 0 }: ParagraphFormat,
): number[] | undefined {
  const hangingIndent = leftIndent / POINTS_PER_COLUMN;
  return hangingIndent > indent
    ? text
        .match(/\t/g)
        ?.map(() => indent)
        .concat(hangingIndent)
    : undefined;
}

/** Builds a layout from the paragraphs and tables of a word-processor file. */
export class ParagraphCollector {
  private readonly lines: LayoutLine[] = [];
  private lineRuns: TextRun[][] = [[]];
  private blankLineCount = 0;
  private previousSpaceAfter = 0;
  /** The index in `lines` at which each cell of the current row starts. */
  private cellStartIndexes: number[] = [];
  private columns: TableColumns | undefined;

  addText(text: string, format: ParagraphFormat = {}): void {
    const { isBold, isItalic, isUpperCase } = format;
    this.lineRuns.at(-1)!.push({
      text: isUpperCase ? text.toUpperCase() : text,
      isBold,
      isItalic,
    });
  }

  addLineBreak(): void {
    this.lineRuns.push([]);
  }

  endParagraph(format: ParagraphFormat): void {
    const { styleName = '', spaceBefore = 0, spaceAfter = 0 } = format;
    const role = ROLES_BY_STYLE_NAME.get(
      styleName.toLowerCase().replaceAll(' ', ''),
    );
    const hasSpace = this.previousSpaceAfter + spaceBefore >= MIN_GAP_POINTS;
    this.lineRuns.forEach((runs, index) => {
      const styledText = createStyledText(runs);
      if (styledText.text === '') {
        this.blankLineCount++;
        return;
      }
      const indent = getIndent(joinRuns(runs), format, index === 0);
      this.lines.push({
        indent,
        cellIndents: getHangingIndents(styledText.text, indent, format),
        width: styledText.text.length,
        gapBefore: this.blankLineCount + Number(index === 0 && hasSpace),
        role,
        ...styledText,
      });
      this.blankLineCount = 0;
      assertSourceLineCount(this.lines.length);
    });
    this.lineRuns = [[]];
    this.previousSpaceAfter = spaceAfter;
  }

  startCell(): void {
    this.cellStartIndexes.push(this.lines.length);
  }

  /** Joins a short cell to the next with a tab, as a name is joined to its speech. */
  endRow(): void {
    const cells = this.cellStartIndexes
      .reverse()
      .map(startIndex => this.lines.splice(startIndex))
      .reverse();
    this.cellStartIndexes = [];
    const headerColumns = parseHeaderRow(cells);
    if (headerColumns) {
      this.columns = headerColumns;
      return;
    }
    const arrangedCells = joinStackedNames(arrangeCells(cells, this.columns));
    let labelLine: LayoutLine | undefined;
    arrangedCells.forEach((cellLines, cellIndex) => {
      cellLines.forEach((line, index) => {
        if (index === 0 && labelLine) {
          labelLine.text += `\t${line.text}`;
          labelLine.cellIndents = [0, cellIndex * CELL_COLUMNS];
          labelLine.italicPhrases = line.italicPhrases;
          labelLine.isItalic &&= line.isItalic;
        } else {
          const indent = line.indent + cellIndex * CELL_COLUMNS;
          this.lines.push({ ...line, indent, gapBefore: Number(index === 0) });
        }
      });
      const [firstLine] = cellLines;
      if (firstLine) {
        const isLabelCell =
          cellLines.length === 1 &&
          !firstLine.role &&
          firstLine.text.length <= MAX_LABEL_CELL_LENGTH;
        labelLine = isLabelCell ? this.lines.at(-1) : undefined;
      }
    });
  }

  createDocument(): LayoutDocument {
    // Style names are reliable only where they separate names from speeches.
    const hasRoles = ['character', 'dialogue'].every(role =>
      this.lines.some(line => line.role === role),
    );
    return {
      lines: hasRoles
        ? this.lines
        : this.lines.map(line => ({ ...line, role: undefined })),
      isWrapped: false,
      indentTolerance: 1,
    };
  }
}
