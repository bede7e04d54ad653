import uniqBy from 'lodash/uniqBy';
import { createImportError } from '../importErrors';
import { IMPORT_LIMITS } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import type { LayoutDocument } from '../layout/layoutDocument';
import { layOutPages } from '../layout/layOutPages';
import type { TextFragment } from '../layout/pageRows';
import { assertLegible, isIllegible } from '../ocrLegibility';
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
  return uniqBy(fragments, 'baseline').length > MAX_STAMP_ROW_COUNT;
}

async function readPages(
  pdf: PdfDocument,
  task: ImportTask,
): Promise<LayoutDocument> {
  const { recognizePdfPage } = task.options;
  const pages = await extractPages(pdf, task);
  const isScan = getMatchRatio(pages, hasTextLayer) < 0.5;
  let hasRecognizedText = false;
  let illegibleCount = 0;
  if (recognizePdfPage) {
    for (const [index, fragments] of pages.entries()) {
      if (isScan ? !hasTextLayer(fragments) : fragments.length === 0) {
        task.reportProgress('recognizing', index + 1, pages.length);
        const page = await recognizePdfPage(index + 1);
        illegibleCount = isIllegible(page) ? illegibleCount + 1 : 0;
        if (
          isScan &&
          illegibleCount === Math.min(ILLEGIBLE_RUN_LENGTH, pages.length)
        ) {
          assertLegible(page, index + 1);
        }
        const recognizedFragments = convertOcrPage(page);
        if (fragments.length === 0 || hasTextLayer(recognizedFragments)) {
          pages[index] = recognizedFragments;
          hasRecognizedText ||= hasTextLayer(recognizedFragments);
        }
        await task.yieldControl();
      }
    }
  } else if (isScan && pages.some(fragments => fragments.length === 0)) {
    throw createImportError(
      'import-ocr-unavailable',
      'recognizePdfPage is not set',
    );
  }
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
