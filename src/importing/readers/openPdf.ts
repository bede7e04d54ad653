import './pdfPolyfills';
import { getDocumentProxy } from 'unpdf';
import { createImportError } from '../importErrors';

export type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
export type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;

export async function openPdf(bytes: Uint8Array): Promise<PdfDocument> {
  try {
    // PDF.js detaches the buffer that it is given.
    return await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: 0,
      disableFontFace: true,
      // Font names tell bold and italic text.
      fontExtraProperties: true,
      // Images are never decoded: they cost far more than the text.
      maxImageSize: 0,
    });
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw createImportError('import-password-protected', error.message);
    }
    throw error;
  }
}
