import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import type { ParsedLine, ParsedScript } from '../types/parsedScript';
import { createImportError } from './importErrors';
import { IMPORT_LIMITS } from './importLimits';
import type { ImportOptions } from './importOptions';
import type { OcrPage } from './ocrPage';

export interface ImportedFile {
  name: string;
  bytes: Uint8Array;
}

export async function importFile(
  { bytes }: ImportedFile,
  options: ImportOptions = {},
): Promise<ParsedScript> {
  if (bytes.length > IMPORT_LIMITS.fileBytes) {
    throw createImportError('import-too-large', `${bytes.length} bytes`);
  }
  const text = new TextDecoder(detect(bytes) ?? 'utf-8').decode(bytes);
  return importText(text, options);
}

export async function importText(
  text: string,
  _options: ImportOptions = {},
): Promise<ParsedScript> {
  const lines = text
    .split(/[\r\n]+/)
    .filter(line => line.trim() !== '')
    .map((line): ParsedLine => {
      const [, speaker, speech] = /^\s*([^:]{1,30}):\s*(\S.*)/.exec(line) ?? [];
      return speaker && speech
        ? { kind: 'dialogue', speakers: [speaker.trim()], text: speech }
        : { kind: 'action', speakers: [], text: line.trim() };
    });
  if (lines.length === 0) {
    throw createImportError('import-empty', 'text has no lines');
  }
  return {
    title: 'Untitled script',
    sourceType: 'text',
    language: 'en',
    scenes: [{ heading: 'Scene 1', lines }],
  };
}

export async function importOcrPages(
  pages: readonly OcrPage[],
  options: ImportOptions = {},
): Promise<ParsedScript> {
  const text = pages.flatMap(page => page.lines.map(line => line.text));
  const script = await importText(text.join('\n'), options);
  return { ...script, sourceType: 'photo' };
}
