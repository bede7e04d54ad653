import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { IMPORT_LIMITS } from '../importLimits';
import type { ImportTask } from '../ImportTask';
import { assertSourceLineCount } from '../layout/sourceLimits';
import { hasFountainSyntax, readFountain } from './readFountain';
import { readPlainText } from './readPlainText';
import type { SourceDocument } from './sourceDocument';

const ENCODING_SAMPLE_BYTES = 16 * 1024;
const LINE_BREAK_PATTERN = /\r{0,2}\n|[\r\v\f\u0085\u2028\u2029]/;

export function decodeText(bytes: Uint8Array): string {
  // Detection cannot yield, so it gets a bounded sample, from where ASCII ends.
  const start = Math.max(0, bytes.findIndex(byte => byte > 0x7f) - 1024);
  const sample = bytes.subarray(start, start + ENCODING_SAMPLE_BYTES);
  const matches = analyse(sample);
  // chardet ranks Latin-1 above valid UTF-8 that has only a few accents.
  const match =
    matches.find(
      ({ name, confidence }) => name === 'UTF-8' && confidence >= 80,
    ) ?? matches[0];
  return new TextDecoder(match?.name).decode(bytes);
}

export async function readText(
  text: string,
  fileName: string,
  task: ImportTask,
): Promise<SourceDocument> {
  const sourceLines = text.split(
    LINE_BREAK_PATTERN,
    IMPORT_LIMITS.sourceLineCount + 1,
  );
  assertSourceLineCount(sourceLines.length);
  const isFountain =
    /\.(?:fountain|spmd)$/i.test(fileName) || hasFountainSyntax(text);
  const layout = isFountain ? await readFountain(sourceLines, task) : undefined;
  return layout
    ? { sourceType: 'fountain', layout }
    : { sourceType: 'text', layout: await readPlainText(sourceLines, task) };
}
