import './pdfPolyfills';
import { getDocumentProxy } from 'unpdf';
import { createImportError } from '../importErrors';

export type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;
export type PdfPage = Awaited<ReturnType<PdfDocument['getPage']>>;

export async function openPdf(
  bytes: Uint8Array,
  options: Parameters<typeof getDocumentProxy>[1] = {},
): Promise<PdfDocument> {
  try {
    // PDF.js detaches the buffer that it is given.
    return await getDocumentProxy(new Uint8Array(bytes), {
      verbosity: 0,
      disableFontFace: true,
      ...options,
    });
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw createImportError('import-password-protected', error.message);
    }
    throw error;
  }
}
