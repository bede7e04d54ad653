import type { Bbox, Page } from 'tesseract.js';
import type { OcrBox, OcrPage } from '../../src/importing/ocrPage';

function convertBox({ x0, y0, x1, y1 }: Bbox): OcrBox {
  return { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

/** `page` must come from a `recognize` call with the output `{ blocks: true }`. */
export function convertTesseractPage(page: Page): OcrPage {
  const lines = (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(line => ({
      text: line.text.trim(),
      confidence: line.confidence / 100,
      box: convertBox(line.bbox),
      words: line.words.map(({ text, bbox }) => ({
        text,
        box: convertBox(bbox),
      })),
    }));
  return { lines };
}
