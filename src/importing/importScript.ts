import { AppError } from '../types/errors';
import type { ParsedScript } from '../types/parsedScript';
import { detectScript } from './detector/detectScript';
import { fitToLimits } from './fitToLimits';
import { createImportError } from './importErrors';
import { IMPORT_LIMITS } from './importLimits';
import type { ImportOptions } from './importOptions';
import { ImportTask } from './ImportTask';
import { assertLegible } from './ocrLegibility';
import type { OcrPage } from './ocrPage';
import { readFile } from './readers/readFile';
import { convertOcrPage, layOutRecognizedPages } from './readers/readOcrPages';
import { readText } from './readers/readText';
import type { SourceDocument } from './readers/sourceDocument';

const DEFAULT_TITLE = 'Untitled script';

interface ImportedFile {
  name: string;
  bytes: Uint8Array;
}

function assertInputSize(size: number): void {
  if (size > IMPORT_LIMITS.fileBytes) {
    throw createImportError(
      'import-too-large',
      `size ${size} exceeds ${IMPORT_LIMITS.fileBytes}`,
    );
  }
}

async function createParsedScript(
  { sourceType, layout }: SourceDocument,
  fileName: string,
  task: ImportTask,
): Promise<ParsedScript> {
  task.reportProgress('detecting');
  const { title, language, scenes } = await detectScript(layout, task);
  const fileTitle = fileName
    .replace(/\.\w+$/, '')
    .replaceAll('_', ' ')
    .trim();
  return fitToLimits(
    {
      title: title?.trim() || fileTitle || DEFAULT_TITLE,
      sourceType,
      language,
      scenes,
    },
    task,
  );
}

export async function importFile(
  { name, bytes }: ImportedFile,
  options: ImportOptions = {},
): Promise<ParsedScript> {
  assertInputSize(bytes.length);
  const task = new ImportTask(options);
  task.reportProgress('reading');
  const source = await readFile(name, bytes, task).catch((error: unknown) => {
    // The PDF, ZIP and decoding libraries throw their own errors on damaged bytes.
    throw error instanceof AppError
      ? error
      : createImportError('import-corrupt', String(error));
  });
  return createParsedScript(source, name, task);
}

export async function importText(
  text: string,
  options: ImportOptions = {},
): Promise<ParsedScript> {
  assertInputSize(text.length);
  const task = new ImportTask(options);
  return createParsedScript(await readText(text, '', task), '', task);
}

export async function importOcrPages(
  pages: readonly OcrPage[],
  options: ImportOptions = {},
): Promise<ParsedScript> {
  if (pages.length > IMPORT_LIMITS.photoCount) {
    throw createImportError(
      'import-too-many-photos',
      `${pages.length} pages exceed ${IMPORT_LIMITS.photoCount}`,
    );
  }
  pages.forEach((page, index) => assertLegible(page, index + 1));
  const task = new ImportTask(options);
  const layout = await layOutRecognizedPages(pages.map(convertOcrPage), task);
  return createParsedScript({ sourceType: 'photo', layout }, '', task);
}
