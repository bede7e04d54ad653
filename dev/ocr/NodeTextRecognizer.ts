import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { OcrPage } from '../../src/importing/ocrPage';
import { convertTesseractPage } from './convertTesseractPage';

/** Sauvola's local thresholding, which copes with a shadow across the page. */
const ADAPTIVE_THRESHOLDING = '2';

async function startWorker(): Promise<Worker> {
  const packageDirectory = dirname(require.resolve('@tesseract.js-data/eng'));
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(packageDirectory, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failed job also throws outside its promise.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    thresholding_method: ADAPTIVE_THRESHOLDING,
  });
  return worker;
}

/** Recognizes English text with tesseract.js, in place of the phone's recognizer. */
export class NodeTextRecognizer {
  private worker: Promise<Worker> | undefined;

  async recognizeImage(bytes: Uint8Array): Promise<OcrPage> {
    const worker = await (this.worker ??= startWorker());
    const { data } = await worker.recognize(
      Buffer.from(bytes),
      {},
      { blocks: true },
    );
    return convertTesseractPage(data);
  }

  async recognizePdfPage(
    bytes: Uint8Array,
    pageNumber: number,
  ): Promise<OcrPage> {
    const { extractScanImage } = await import('./extractScanImage');
    const image = await extractScanImage(bytes, pageNumber);
    return image ? this.recognizeImage(image) : { lines: [] };
  }

  async terminate(): Promise<void> {
    await (await this.worker)?.terminate();
  }
}
