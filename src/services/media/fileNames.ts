import escapeRegExp from 'lodash/escapeRegExp';
import trim from 'lodash/trim';

/** File systems allow 255 bytes; the rest is left for a suffix and the extension. */
const MAX_STEM_BYTES = 200;
const DEFAULT_STEM = 'Cuelight';

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

/** Keeps the letters, digits and hyphens of `text`, joined by underscores. `extension` has no dot. */
export function toSafeFileName(text: string, extension: string): string {
  const words = text
    .normalize('NFC')
    .trim()
    .replace(new RegExp(`\\.${escapeRegExp(extension)}$`, 'i'), '')
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu);
  const stem = truncateToBytes(
    words?.join('_') ?? DEFAULT_STEM,
    MAX_STEM_BYTES,
  );
  return `${trim(stem, '_-')}.${extension}`;
}
