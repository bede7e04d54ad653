import { dirname, join } from 'node:path';
import type { Worker } from 'tesseract.js';
import type { OcrPage } from '../../src/importing/ocrPage';
import { convertTesseractPage } from './convertTesseractPage';
import { startTesseractWorker } from './startTesseractWorker';

const LANGUAGE_DIRECTORY = join(
  dirname(require.resolve('@tesseract.js-data/eng')),
  '4.0.0_best_int',
);

/** Recognizes English text with tesseract.js, in place of the phone's recognizer. */
export class NodeTextRecognizer {
  private worker: Promise<Worker> | undefined;

  async recognizeImage(bytes: Uint8Array): Promise<OcrPage> {
    this.worker ??= startTesseractWorker({ langPath: LANGUAGE_DIRECTORY });
    const worker = await this.worker;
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
