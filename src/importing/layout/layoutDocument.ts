/** Indents and widths are in columns: the width of a 12-point Courier character. */
export const POINTS_PER_COLUMN = 7.2;

/** What a line is, where its format says so. */
export type LineRole =
  | 'title-page'
  /** An outline entry, which counts only if it names an act or a scene. */
  | 'section'
  | 'act'
  | 'scene'
  | 'action'
  | 'character'
  | 'parenthetical'
  | 'dialogue';

export interface TextStyle {
  isBold?: boolean;
  isItalic?: boolean;
}

export interface TextRun extends TextStyle {
  text: string;
  isLetterSpaced?: boolean;
}

export interface StyledText {
  /** Trimmed. A tab stands for any wide gap. */
  text: string;
  /** Whether the whole text is italic, upper-case names aside. */
  isItalic?: boolean;
  italicPhrases?: readonly string[];
  /** The first run, if it is bold, italic or letter-spaced. */
  styledPrefix?: TextRun;
}

export interface LayoutLine extends StyledText {
  indent: number;
  width: number;
  /** The vertical space above the line, in blank lines. */
  gapBefore: number;
  /** The indent of each tab-separated part of `text`, if there are several. */
  cellIndents?: readonly number[];
  page?: number;
  /** After a page break, `gapBefore` is unknown. */
  isPageStart?: boolean;
  /** Whether a row of dashes or asterisks precedes the line. */
  followsRule?: boolean;
  role?: LineRole;
  /** Whether a name or heading is to be kept exactly as written. */
  isVerbatim?: boolean;
}

/** The output of every reader, and the input of the detector. */
export interface LayoutDocument {
  lines: readonly LayoutLine[];
  /** Whether a paragraph can span several lines. */
  isWrapped: boolean;
  /** The whole number of columns by which equal indents can differ. */
  indentTolerance: number;
  title?: string;
}

export function createRoleLine(role: LineRole, text: string): LayoutLine {
  return { role, text, indent: 0, width: text.length, gapBefore: 0 };
}
