import { TextDecoder, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { createImportError } from '../importErrors';
import type { ImportTask } from '../ImportTask';
import { assertLegible } from '../ocrLegibility';
import { decodeText } from './decodeText';
import { readDocx } from './readDocx';
import { readFdx } from './readFdx';
import { convertOcrPage, layOutRecognizedPages } from './readOcrPages';
import { readOdt } from './readOdt';
import { readRtf } from './readRtf';
import { readText } from './readText';
import type { SourceDocument } from './sourceDocument';
import { listZipEntries, readZipEntries } from './zipArchive';

const HEADER_LENGTH = 1024;
/* eslint-disable no-control-regex */
const SIGNATURES = [
  ['zip', /^PK[\x03\x05]/],
  ['compound', /^\xd0\xcf\x11\xe0/],
  [
    'image',
    /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif1|avif))/,
  ],
  ['rtf', /^(?:\xef\xbb\xbf)?\s*\{\\rtf/],
  ['pdf', /%PDF-\d/],
] as const;
const BINARY_CHARACTER_PATTERN = /[\0-\x08\x0e-\x19\ufffd]/g;
/* eslint-enable no-control-regex */
const MARKUP_PATTERN = /^\s*<(?:\?xml|!doctype|html)/i;
const BINARY_FORMAT_EXTENSION_PATTERN = /\.(?:pdf|docx|odt)$/i;

async function readArchive(
  bytes: Uint8Array,
  task: ImportTask,
): Promise<SourceDocument> {
  const names = listZipEntries(bytes);
  const wordEntryName = names.find(name =>
    /^word\/document\d*\.xml$/.test(name),
  );
  if (wordEntryName) {
    return {
      sourceType: 'docx',
      layout: await readDocx(bytes, wordEntryName, task),
    };
  }
  if (names.includes('content.xml')) {
    const [manifest] = await readZipEntries(
      bytes,
      ['META-INF/manifest.xml'],
      task,
    );
    if (manifest?.includes('encryption-data')) {
      throw createImportError(
        'import-password-protected',
        'the ODT manifest has encryption data',
      );
    }
    return { sourceType: 'odt', layout: await readOdt(bytes, task) };
  }
  const isPages = names.some(name =>
    /\.iwa$|(?:^|\/)Index\.zip$|^index\.xml/.test(name),
  );
  throw createImportError(
    isPages ? 'import-apple-pages' : 'import-unsupported',
    'the archive is neither DOCX nor ODT',
  );
}

/** Word stores both .doc files and encrypted .docx files as compound files. */
function rejectCompoundFile(bytes: Uint8Array): never {
  const isEncrypted = new TextDecoder('utf-16le')
    .decode(bytes)
    .includes('EncryptedPackage');
  throw createImportError(
    isEncrypted ? 'import-password-protected' : 'import-legacy-word',
    'bytes are a compound file',
  );
}

async function readImage(task: ImportTask): Promise<SourceDocument> {
  const { recognizeImage } = task.options;
  if (!recognizeImage) {
    throw createImportError(
      'import-ocr-unavailable',
      'recognizeImage is not set',
    );
  }
  task.reportProgress('recognizing', 1, 1);
  const page = await recognizeImage();
  assertLegible(page, 1);
  return {
    sourceType: 'photo',
    layout: await layOutRecognizedPages([convertOcrPage(page)], task),
  };
}

function readTextFile(
  name: string,
  bytes: Uint8Array,
  task: ImportTask,
): Promise<SourceDocument> {
  // Only the header is decoded first, so that a large binary file is refused quickly.
  const sample = legacyHookDecode(bytes.subarray(0, HEADER_LENGTH), 'latin1');
  const binaryCount = sample.match(BINARY_CHARACTER_PATTERN)?.length ?? 0;
  if (binaryCount > sample.length * 0.03 || MARKUP_PATTERN.test(sample)) {
    throw createImportError(
      BINARY_FORMAT_EXTENSION_PATTERN.test(name)
        ? 'import-corrupt'
        : 'import-unsupported',
      'bytes match no supported format',
    );
  }
  return readText(decodeText(bytes), name, task);
}

/** Identifies the format from `bytes`, and runs its reader. */
export async function readFile(
  name: string,
  bytes: Uint8Array,
  task: ImportTask,
): Promise<SourceDocument> {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  switch (SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0]) {
    case 'pdf': {
      const { readPdf } = await import('./readPdf');
      return { sourceType: 'pdf', layout: await readPdf(bytes, task) };
    }
    case 'rtf':
      return { sourceType: 'rtf', layout: await readRtf(bytes, task) };
    case 'zip':
      return readArchive(bytes, task);
    case 'compound':
      return rejectCompoundFile(bytes);
    case 'image':
      return readImage(task);
    default:
      return header.replaceAll('\0', '').includes('<FinalDraft')
        ? {
            sourceType: 'fdx',
            layout: await readFdx(legacyHookDecode(bytes), task),
          }
        : readTextFile(name, bytes, task);
  }
}
