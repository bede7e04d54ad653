import memoize from 'lodash/memoize';
import { scriptFiles } from './browserFiles';

export const loadPdf = memoize(async (uri: string) => {
  const { getDocumentProxy } = await import('unpdf');
  return getDocumentProxy(await scriptFiles.readBytes(uri));
});

/** `pageNumber` is 1-based; `width` is in pixels. */
export async function renderPdfPage(
  uri: string,
  pageNumber: number,
  width: number,
): Promise<HTMLCanvasElement> {
  const page = await (await loadPdf(uri)).getPage(pageNumber);
  const scale = width / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
