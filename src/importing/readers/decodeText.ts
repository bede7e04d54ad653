import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { detect } from 'jschardet';

/**
 * The encodings that editors save without a byte-order mark. Rarer ones add wrong guesses:
 * jschardet takes some German in Windows-1252 for Greek, and some French for Hebrew.
 */
const ENCODINGS = [
  'UTF-8',
  'windows-1251',
  'windows-1252',
  'KOI8-R',
  'Big5',
  'EUC-KR',
  'GB2312',
  'SHIFT_JIS',
];

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = detect(latin1toString(bytes), {
    detectEncodings: ENCODINGS,
  });
  // `encoding` is null for ASCII.
  return legacyHookDecode(bytes, encoding ?? undefined);
}
