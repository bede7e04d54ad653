import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { createImportError } from '../importErrors';
import { IMPORT_LIMITS } from '../importLimits';
import type { ImportTask } from '../ImportTask';

const CHUNK_BYTES = 8 * 1024;

function assertUnpackedSize(byteCount: number): void {
  if (byteCount > IMPORT_LIMITS.unpackedBytes) {
    throw createImportError(
      'import-unpacked-too-large',
      `byteCount ${byteCount} exceeds ${IMPORT_LIMITS.unpackedBytes}`,
    );
  }
}

export function listZipEntries(bytes: Uint8Array): string[] {
  const names: string[] = [];
  unzipSync(bytes, {
    filter({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

/** Returns the UTF-8 text of each entry in `names`, or '' for a missing one. */
export async function readZipEntries(
  bytes: Uint8Array,
  names: readonly string[],
  task: ImportTask,
): Promise<string[]> {
  const texts = names.map(() => '');
  let unpackedBytes = 0;
  const unzip = new Unzip(entry => {
    const index = names.indexOf(entry.name);
    if (index < 0) {
      return;
    }
    assertUnpackedSize(entry.originalSize ?? 0);
    const decoder = new TextDecoder();
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      // The declared size can be absent or false.
      unpackedBytes += chunk.length;
      assertUnpackedSize(unpackedBytes);
      texts[index] += decoder.decode(chunk, { stream: !isFinal });
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    await task.yieldControl();
  }
  return texts;
}
