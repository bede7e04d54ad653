import { AppError } from '../types/errors';
import { SCRIPT_LIMITS } from '../types/script';
import { IMPORT_LIMITS } from './importLimits';

/** A recognizer returns nothing for a bad picture, and also for some alphabets that it lacks. */
export const UNREAD_PICTURE_ADVICE =
  "Retake it flat, in good light, with the whole page in view. If it's already sharp, this phone can't read its alphabet from a picture: ask for a Word file or a PDF with selectable text, or paste the text.";

const USER_MESSAGES = {
  'import-cancelled': 'The import was cancelled.',
  'import-empty': "It's empty: there is no text in it.",
  'import-corrupt':
    "It's damaged or incomplete. Download it again, or ask for a new copy.",
  'import-password-protected':
    "It's password-protected. Save a copy without the password and import that.",
  'import-too-large':
    "It's over 20 MB. Save a smaller copy, or only the pages you need.",
  'import-too-many-photos': `You can import up to ${IMPORT_LIMITS.photoCount} photos at a time.`,
  'import-too-many-pages': `It has more than ${IMPORT_LIMITS.pdfPageCount} pages. Save only the pages you need.`,
  'import-too-many-lines': `It has more than ${SCRIPT_LIMITS.lineCount} lines. Import one play or one act at a time.`,
  'import-unpacked-too-large':
    'It holds over 50 MB of text and formatting. Save it as a PDF or as plain text.',
  'import-nested-too-deeply':
    'Its formatting is nested too deeply. Save it as a PDF or as plain text.',
  'import-legacy-word':
    "It's an old Word (.doc) file. In Word, save it as .docx or PDF.",
  'import-apple-pages':
    "It's a Pages file. In Pages, choose Export, then Word or PDF.",
  'import-unsupported':
    "It isn't a script file. Cuelight reads PDF, Word, ODT, RTF, Final Draft, Fountain, text and photos.",
  'import-ocr-unavailable':
    "It's a picture of text, and text recognition isn't available on this device.",
  'import-no-text-recognized': `No text could be read in the picture. ${UNREAD_PICTURE_ADVICE}`,
} as const;

type ImportErrorCode = keyof typeof USER_MESSAGES;

export function createImportError(
  code: ImportErrorCode,
  message: string,
): AppError {
  return new AppError(code, message, USER_MESSAGES[code]);
}
