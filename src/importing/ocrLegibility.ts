import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { AppError } from '../types/errors';
import type { OcrPage } from './ocrPage';

const MIN_MEAN_CONFIDENCE = 0.5;
/** Below this mean confidence, half as many malformed words make a page illegible. */
const MIN_RELIABLE_CONFIDENCE = 0.7;
const MAX_MALFORMED_WORD_COUNT = 3;
const MAX_MALFORMED_WORD_RATIO = 0.15;
/** A recognizer spells an alphabet that it lacks with lookalike characters. */
const MALFORMED_WORD_PATTERNS = [
  // Mixed cases: "npuBeT", but not "McCoy" or "CDs".
  /\p{Ll}(?<!Ma?c|D[ei]|L[ae])\p{Lu}|\p{Lu}{2}(?!s\b|ß)\p{Ll}/u,
  // Digits or symbols among letters: "3Haet" or "B£AELG", but not "3rd".
  /\p{Ll}\d|\d[\p{Lu}\p{Ll}]{3}|[\p{Lu}\p{Ll}][\d\p{S}]+[\p{Lu}\p{Ll}]/u,
  // Latin beside Cyrillic.
  /[a-z][а-я]|[а-я][a-z]/i,
];

/** Whether `page` is nonsense, as it is when the recognizer lacks its alphabet. */
export function isIllegible({ lines }: OcrPage): boolean {
  const meanConfidence =
    sumBy(lines, line => (line.confidence ?? 1) * line.text.length) /
    sumBy(lines, line => line.text.length);
  const words = uniq(lines.flatMap(line => line.text.split(' '))).filter(word =>
    /\p{L}{2}/u.test(word),
  );
  const malformedCount = words.filter(word =>
    MALFORMED_WORD_PATTERNS.some(pattern => pattern.test(word)),
  ).length;
  const weight = meanConfidence < MIN_RELIABLE_CONFIDENCE ? 2 : 1;
  return (
    meanConfidence < MIN_MEAN_CONFIDENCE ||
    malformedCount * weight >
      Math.max(
        MAX_MALFORMED_WORD_COUNT,
        words.length * MAX_MALFORMED_WORD_RATIO,
      )
  );
}

export function createIllegibleError(pageNumber: number): AppError {
  return new AppError(
    'import-illegible',
    `OCR output is illegible at pageNumber ${pageNumber}`,
    `Page ${pageNumber} is in an alphabet that this phone can't read from a picture, or it's too blurred. Ask for a Word file or a PDF with selectable text, or paste the text. If it's blurred, retake it.`,
  );
}

export function assertLegible(page: OcrPage, pageNumber: number): void {
  if (isIllegible(page)) {
    throw createIllegibleError(pageNumber);
  }
}
