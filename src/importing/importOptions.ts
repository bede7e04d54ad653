import type { OcrPage } from './ocrPage';

export interface ImportProgress {
  stage: 'reading' | 'recognizing' | 'detecting';
  /** The 1-based page in progress; 0 for a format that has no pages. */
  pageNumber: number;
  pageCount: number;
}

export interface ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
  /** Aborting rejects the import with the code `import-cancelled`. */
  signal?: { readonly aborted: boolean };
  /** Awaited after each PDF page and each batch of lines. */
  yieldToEventLoop?: () => Promise<void>;
  /** Renders and recognizes a 1-based PDF page that has no text layer. */
  recognizePdfPage?: (pageNumber: number) => Promise<OcrPage>;
  /** Recognizes the imported file itself, when its bytes are an image. */
  recognizeImage?: () => Promise<OcrPage>;
}
