import type { Devices } from '../../device/Devices';
import type { FileSource, TextSource } from '../../device/importDevices';
import {
  createImportError,
  UNREAD_PICTURE_ADVICE,
} from '../../importing/importErrors';
import { IMPORT_LIMITS } from '../../importing/importLimits';
import type {
  ImportOptions,
  ImportProgress,
} from '../../importing/importOptions';
import type { OcrPage } from '../../importing/ocrPage';
import { AppError } from '../../types/errors';
import type { ParsedScript } from '../../types/parsedScript';
import { createTimeSlicer } from '../timing';

/** Short enough for Cancel to feel immediate, long enough that the timer's one-frame delay costs little. */
const TIME_SLICE_MS = 50;

export type ImportSource =
  FileSource | TextSource | { kind: 'photos'; uris: readonly string[] };

interface ReadResult {
  script: ParsedScript;
  /** The copy of the file, or the photos; empty for text. */
  originalUris: readonly string[];
}

export interface ReadOptions {
  /** Aborting cancels the import, and deletes the copy of the file even after success. */
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

type ReadDevices = Pick<Devices, 'scriptFiles' | 'pageRecognizer' | 'clock'>;

const loadImporter = () => import('../../importing/importScript');

function throwFileError(cause: unknown): never {
  throw new AppError(
    'import-file-unavailable',
    `Opening the file failed: ${String(cause)}`,
    "It couldn't be opened. If it's in cloud storage or an email, save it to this phone and choose it again.",
  );
}

function throwRecognitionError(pageNumber: number, cause: unknown): never {
  throw new AppError(
    'import-recognition-failed',
    `OCR failed at pageNumber ${pageNumber}: ${String(cause)}`,
    `The picture of page ${pageNumber} couldn't be opened. Retake it, or use another copy.`,
  );
}

/** Returns the URI of a copy that lasts until `signal` aborts. */
async function copyFile(
  { scriptFiles }: ReadDevices,
  sourceUri: string,
  signal: AbortSignal,
): Promise<string> {
  try {
    const size = await scriptFiles.getFileSize(sourceUri).catch(throwFileError);
    if (size > IMPORT_LIMITS.fileBytes) {
      throw createImportError('import-too-large', `The file has ${size} bytes`);
    }
    const uri = await scriptFiles
      .createTemporaryCopy(sourceUri)
      .catch(throwFileError);
    if (signal.aborted) {
      scriptFiles.deleteTemporaryFile(uri);
      throw createImportError('import-cancelled', 'Aborted during the copy');
    }
    signal.addEventListener('abort', () =>
      scriptFiles.deleteTemporaryFile(uri),
    );
    return uri;
  } finally {
    scriptFiles.deleteTemporaryFile(sourceUri);
  }
}

async function readFile(
  devices: ReadDevices,
  source: FileSource,
  options: ImportOptions & ReadOptions,
): Promise<ReadResult> {
  const { scriptFiles, pageRecognizer } = devices;
  const uri = await copyFile(devices, source.uri, options.signal);
  const bytes = await scriptFiles.readBytes(uri).catch(throwFileError);
  const { importFile } = await loadImporter();
  const script = await importFile(
    { name: source.name, bytes },
    {
      ...options,
      recognizeImage: () =>
        pageRecognizer
          .recognizeImage(uri)
          .catch(error => throwRecognitionError(1, error)),
      recognizePdfPage: pageNumber =>
        pageRecognizer
          .recognizePdfPage(uri, pageNumber)
          .catch(error => throwRecognitionError(pageNumber, error)),
    },
  );
  return { script, originalUris: [uri] };
}

async function readPhotos(
  { pageRecognizer }: ReadDevices,
  uris: readonly string[],
  options: ImportOptions & ReadOptions,
): Promise<ReadResult> {
  const pages: OcrPage[] = [];
  for (const [index, uri] of uris.entries()) {
    const pageNumber = index + 1;
    if (options.signal.aborted) {
      throw createImportError(
        'import-cancelled',
        `Aborted at pageNumber ${pageNumber}`,
      );
    }
    options.onProgress({
      stage: 'recognizing',
      pageNumber,
      pageCount: uris.length,
    });
    const page = await pageRecognizer
      .recognizeImage(uri)
      .catch(error => throwRecognitionError(pageNumber, error));
    // Skipping an unreadable photo would silently drop a page of the scene.
    if (page.lines.length === 0) {
      throw new AppError(
        'import-blank-photo',
        `OCR found no lines at pageNumber ${pageNumber}`,
        `No text could be read on page ${pageNumber}. ${UNREAD_PICTURE_ADVICE}`,
      );
    }
    pages.push(page);
  }
  const { importOcrPages } = await loadImporter();
  return { script: await importOcrPages(pages, options), originalUris: uris };
}

export async function readSource(
  devices: ReadDevices,
  source: ImportSource,
  readOptions: ReadOptions,
): Promise<ReadResult> {
  const options = {
    ...readOptions,
    yieldToEventLoop: createTimeSlicer(devices.clock, TIME_SLICE_MS),
  };
  switch (source.kind) {
    case 'file':
      return readFile(devices, source, options);
    case 'photos':
      return readPhotos(devices, source.uris, options);
    case 'text': {
      const { importText } = await loadImporter();
      return {
        script: await importText(source.text, options),
        originalUris: [],
      };
    }
  }
}
