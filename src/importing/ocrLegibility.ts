import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { AppError } from '../types/errors';
import type { OcrPage } from './ocrPage';
import { getMatchRatio } from './statistics';

const MIN_MEAN_CONFIDENCE = 0.5;
const MIN_JUDGED_WORD_COUNT = 8;
const MAX_MALFORMED_WORD_RATIO = 0.3;
/** A Latin model spells Cyrillic with lookalike capitals and digits: "npuBeT", "3Haet". */
const MALFORMED_WORD_PATTERN =
  /[a-z][A-Z]|[A-Z]{2}[a-z]|[A-Za-z]\d|\d[A-Za-z]{3}/;

/** Whether `page` is nonsense, as it is when the recognizer lacks its alphabet. */
export function isIllegible({ lines }: OcrPage): boolean {
  const meanConfidence =
    sumBy(lines, line => (line.confidence ?? 1) * line.text.length) /
    sumBy(lines, line => line.text.length);
  const words = uniq(lines.flatMap(line => line.text.split(' '))).filter(word =>
    /\p{L}{2}/u.test(word),
  );
  return (
    meanConfidence < MIN_MEAN_CONFIDENCE ||
    (words.length >= MIN_JUDGED_WORD_COUNT &&
      getMatchRatio(words, word => MALFORMED_WORD_PATTERN.test(word)) >
        MAX_MALFORMED_WORD_RATIO)
  );
}

export function assertLegible(page: OcrPage, pageNumber: number): void {
  if (isIllegible(page)) {
    throw new AppError(
      'import-illegible',
      `OCR output is illegible at pageNumber ${pageNumber}`,
      `Page ${pageNumber} is in an alphabet that this phone can't read from a picture, or it's too blurred. Ask for a Word file or a PDF with selectable text, or paste the text. If it's blurred, retake it.`,
    );
  }
}
