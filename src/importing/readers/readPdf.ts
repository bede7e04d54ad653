import { createImportError } from '../importErrors';
import { IMPORT_LIMITS } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import { layOutPages } from '../layout/layOutPages';
import type { TextFragment } from '../layout/pageRows';
import { createIllegibleError, isIllegible } from '../ocrLegibility';
import type { OcrPage } from '../ocrPage';
import { getMatchRatio } from '../statistics';
import { openPdf, type PdfDocument } from './openPdf';
import { PdfTextExtractor } from './PdfTextExtractor';
import { convertOcrPage, layOutRecognizedPages } from './readOcrPages';

/** A scan can carry this many rows of real text: a stamp, a footer or a page number. */
const MAX_STAMP_ROW_COUNT = 2;
/** A scan is refused at this many illegible pages in a row. Fewer can be a cover or illustrations. */
const ILLEGIBLE_RUN_LENGTH = 3;

async function extractPages(
  pdf: PdfDocument,
  task: ImportTask,
): Promise<TextFragment[][]> {
  const extractor = new PdfTextExtractor();
  const pages: TextFragment[][] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    task.reportProgress('reading', pageNumber, pdf.numPages);
    const page = await pdf.getPage(pageNumber);
    pages.push(await extractor.extractFragments(page));
    page.cleanup();
    await task.yieldControl();
  }
  return pages;
}

function hasTextLayer(fragments: readonly TextFragment[]): boolean {
  const baselines = new Set(fragments.map(fragment => fragment.baseline));
  return baselines.size > MAX_STAMP_ROW_COUNT;
}

/** Replaces each of `pages` that has no text with its OCR, and returns whether any was legible. */
async function recognizePages(
  pages: TextFragment[][],
  isScan: boolean,
  recognizePage: (pageNumber: number) => Promise<OcrPage>,
  task: ImportTask,
): Promise<boolean> {
  const illegibleNumbers: number[] = [];
  let legibleCount = 0;
  for (const [index, fragments] of pages.entries()) {
    if (isScan ? hasTextLayer(fragments) : fragments.length > 0) {
      continue;
    }
    task.reportProgress('recognizing', index + 1, pages.length);
    const page = await recognizePage(index + 1);
    const recognizedFragments = convertOcrPage(page);
    if (isIllegible(page)) {
      illegibleNumbers.push(index + 1);
    } else if (hasTextLayer(recognizedFragments)) {
      legibleCount++;
    }
    const runStartNumber = illegibleNumbers.at(-ILLEGIBLE_RUN_LENGTH);
    if (isScan && runStartNumber === index + 2 - ILLEGIBLE_RUN_LENGTH) {
      throw createIllegibleError(runStartNumber);
    }
    if (fragments.length === 0 || hasTextLayer(recognizedFragments)) {
      pages[index] = recognizedFragments;
    }
    await task.yieldControl();
  }
  if (isScan && illegibleNumbers.length > legibleCount) {
    throw createIllegibleError(illegibleNumbers[0]!);
  }
  return legibleCount > 0;
}

async function readPages(
  pdf: PdfDocument,
  task: ImportTask,
): Promise<LayoutDocument> {
  const { recognizePdfPage } = task.options;
  const pages = await extractPages(pdf, task);
  const isScan = getMatchRatio(pages, hasTextLayer) < 0.5;
  if (
    !recognizePdfPage &&
    isScan &&
    pages.some(fragments => fragments.length === 0)
  ) {
    throw createImportError(
      'import-ocr-unavailable',
      'recognizePdfPage is not set',
    );
  }
  const hasRecognizedText =
    recognizePdfPage &&
    (await recognizePages(pages, isScan, recognizePdfPage, task));
  return isScan || hasRecognizedText
    ? layOutRecognizedPages(pages, task)
    : {
        lines: await layOutPages(pages, task),
        isWrapped: true,
        indentTolerance: 1,
      };
}

export async function readPdf(
  bytes: Uint8Array,
  task: ImportTask,
): Promise<LayoutDocument> {
  const pdf = await openPdf(bytes);
  try {
    if (pdf.numPages > IMPORT_LIMITS.pdfPageCount) {
      throw createImportError(
        'import-too-many-pages',
        `numPages ${pdf.numPages} exceeds ${IMPORT_LIMITS.pdfPageCount}`,
      );
    }
    return await readPages(pdf, task);
  } finally {
    await pdf.loadingTask.destroy();
  }
}
