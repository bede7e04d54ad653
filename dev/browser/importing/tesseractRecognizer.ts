import once from 'lodash/once';
import type { PageRecognizer } from '../../../src/device/importDevices';
import type { OcrPage } from '../../../src/importing/ocrPage';
import { convertTesseractPage } from '../../ocr/convertTesseractPage';
import { fetchBlob } from './browserFiles';
import { renderPdfPage } from './pdfPages';

const PAGE_WIDTH_PIXELS = 2000;

/** dev/server/importRouter.ts serves these paths, so tesseract.js contacts no CDN. */
const loadWorker = once(async () => {
  const { startTesseractWorker } =
    await import('../../ocr/startTesseractWorker');
  const baseUrl = `${window.location.origin}/ocr`;
  return startTesseractWorker({
    workerPath: `${baseUrl}/worker/worker.min.js`,
    corePath: `${baseUrl}/core`,
    langPath: `${baseUrl}/languages`,
  });
});

async function recognizeCanvas(canvas: HTMLCanvasElement): Promise<OcrPage> {
  const worker = await loadWorker();
  const { data } = await worker.recognize(canvas, {}, { blocks: true });
  return convertTesseractPage(data);
}

/** createImageBitmap applies the EXIF orientation. */
async function drawUprightImage(uri: string): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(await fetchBlob(uri));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas;
}

export const tesseractRecognizer: PageRecognizer = {
  recognizeImage: async uri => recognizeCanvas(await drawUprightImage(uri)),
  recognizePdfPage: async (uri, pageNumber) =>
    recognizeCanvas(await renderPdfPage(uri, pageNumber, PAGE_WIDTH_PIXELS)),
};
