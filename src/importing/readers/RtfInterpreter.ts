import { TextDecoder } from '@exodus/bytes/encoding.js';
import {
  ParagraphCollector,
  type ParagraphFormat,
} from '../layout/ParagraphCollector';
import { assertNestingDepth } from '../layout/sourceLimits';
import {
  ENCODINGS,
  FORMAT_UPDATES_BY_CONTROL,
  HIDDEN_DESTINATIONS,
  TEXT_BY_CONTROL,
} from './rtfTables';

interface GroupState extends ParagraphFormat {
  isHidden: boolean;
  isDeleted: boolean;
  fontId: number;
  /** The number of fallback bytes that follow each `\u` character. */
  fallbackLength: number;
}

/** Applies RTF tokens to a paragraph collector. */
export class RtfInterpreter {
  readonly collector = new ParagraphCollector();
  private readonly outerStates: GroupState[] = [];
  private readonly encodingsByFontId = new Map<number, string | undefined>();
  private state: GroupState = {
    isHidden: false,
    isDeleted: false,
    fontId: 0,
    fallbackLength: 1,
  };
  private defaultEncoding: string | undefined;
  private pendingBytes: number[] = [];
  private remainingFallbackLength = 0;
  private isInRow = false;

  openGroup(): void {
    this.flushBytes();
    assertNestingDepth(this.outerStates.push(this.state));
    this.state = { ...this.state };
  }

  /** Returns the number of groups that remain open. */
  closeGroup(): number {
    this.flushBytes();
    this.remainingFallbackLength = 0;
    if (this.outerStates.length === 1) {
      this.collector.endParagraph(this.state);
    }
    this.state = this.outerStates.pop() ?? this.state;
    return this.outerStates.length;
  }

  addByte(byte: number): void {
    if (this.remainingFallbackLength > 0) {
      this.remainingFallbackLength--;
    } else if (!this.state.isHidden) {
      this.pendingBytes.push(byte);
    }
  }

  applyControl(name: string, parameter: number): void {
    this.flushBytes();
    const text = TEXT_BY_CONTROL.get(name);
    const getUpdate = FORMAT_UPDATES_BY_CONTROL.get(name);
    if (text) {
      this.addText(text);
    } else if (getUpdate) {
      Object.assign(this.state, getUpdate(parameter));
    } else if (HIDDEN_DESTINATIONS.has(name)) {
      this.state.isHidden = true;
    } else {
      this.applyCharacterControl(name, parameter);
      if (!this.state.isHidden) {
        this.applyStructureControl(name);
      }
    }
  }

  private applyCharacterControl(name: string, parameter: number): void {
    switch (name) {
      case 'u':
        this.addText(String.fromCharCode(parameter));
        this.remainingFallbackLength = this.state.fallbackLength;
        break;
      case 'uc':
        this.state.fallbackLength = parameter;
        break;
      case 'deleted':
        this.state.isDeleted = parameter !== 0;
        break;
      case 'f':
        this.state.fontId = parameter;
        break;
      case 'fcharset':
        this.encodingsByFontId.set(
          this.state.fontId,
          ENCODINGS.find(({ charset }) => charset === parameter)?.label,
        );
        break;
      case 'ansicpg':
        this.defaultEncoding = ENCODINGS.find(
          ({ codePage }) => codePage === parameter,
        )?.label;
        break;
    }
  }

  private applyStructureControl(name: string): void {
    switch (name) {
      case 'par':
      case 'sect':
      case '\n':
      case '\r':
        this.collector.endParagraph(this.state);
        break;
      case 'line':
      case 'page':
        this.collector.addLineBreak();
        break;
      case 'intbl':
        if (!this.isInRow) {
          this.isInRow = true;
          this.collector.startCell();
        }
        break;
      case 'cell':
        this.collector.endParagraph(this.state);
        this.collector.startCell();
        break;
      case 'row':
        this.isInRow = false;
        this.collector.endRow();
        break;
    }
  }

  private addText(text: string): void {
    if (this.state.isHidden || this.state.isDeleted) {
      return;
    }
    // TextEdit writes a line break as the Unicode line separator.
    if (text === '\u2028') {
      this.collector.addLineBreak();
    } else {
      this.collector.addText(text, this.state);
    }
  }

  private flushBytes(): void {
    if (this.pendingBytes.length > 0) {
      const encoding =
        this.encodingsByFontId.get(this.state.fontId) ??
        this.defaultEncoding ??
        'windows-1252';
      this.addText(
        new TextDecoder(encoding).decode(new Uint8Array(this.pendingBytes)),
      );
      this.pendingBytes = [];
    }
  }
}
