import maxBy from 'lodash/maxBy';
import { extractImages } from 'unpdf';
import '../../src/importing/readers/pdfPolyfills';

/** Returns the largest image of a PDF page as a PNG file, which needs no canvas. */
export async function extractScanImage(
  bytes: Uint8Array,
  pageNumber: number,
): Promise<Uint8Array | undefined> {
  const images = await extractImages(new Uint8Array(bytes), pageNumber, {
    format: 'png',
  });
  return maxBy(images, ({ width, height }) => width * height)?.data;
}
