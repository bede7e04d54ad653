/** In pixels, from the top left corner of the upright image. */
export interface OcrBox {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface OcrWord {
  text: string;
  box: OcrBox;
}

export interface OcrLine extends OcrWord {
  /** From 0 to 1, where the recognizer reports it. */
  confidence?: number;
  /** Word boxes let the importer correct skew and separate columns. */
  words?: readonly OcrWord[];
}

/** The recognized lines of one image, in any order. */
export interface OcrPage {
  lines: readonly OcrLine[];
}
