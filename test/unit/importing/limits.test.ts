import { IMPORT_LIMITS } from '../../../src/importing/importLimits';
import {
  importFile,
  importOcrPages,
  importText,
} from '../../../src/importing/importScript';
import { parsedScriptSchema } from '../../../src/types/parsedScript';
import { SCRIPT_LIMITS } from '../../../src/types/script';
import { printScreenplay } from '../../support/importing/conventions';
import { SCREENPLAY_WRITERS } from '../../support/importing/formats';
import { generatePlay } from '../../support/importing/generatePlay';
import { listLines, listSpeeches } from '../../support/importing/summaries';
import {
  writeDocxBody,
  writeZip,
} from '../../support/importing/writeDocuments';
import { paginate, writePdfPages } from '../../support/importing/writePages';

const COMPOUND_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const PDF_ENCRYPTION = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O<${'ab'.repeat(32)}>/U<${'cd'.repeat(32)}>>>`;
const paragraphs = printScreenplay(generatePlay(1));

test.each([
  ['no bytes', 'import-empty', () => Buffer.alloc(0)],
  ['only whitespace', 'import-empty', () => Buffer.from(' \n\t\n')],
  ['a DOCX with no text', 'import-empty', () => writeDocxBody('<w:p/>')],
  [
    'over 20 MB',
    'import-too-large',
    () => Buffer.alloc(IMPORT_LIMITS.fileBytes + 1),
  ],
  [
    'an encrypted PDF',
    'import-password-protected',
    () => writePdfPages([[]], PDF_ENCRYPTION),
  ],
  [
    'an encrypted DOCX',
    'import-password-protected',
    () =>
      Buffer.concat([
        COMPOUND_HEADER,
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
  ],
  [
    'an encrypted ODT',
    'import-password-protected',
    () =>
      writeZip({
        'content.xml': '',
        'META-INF/manifest.xml': '<manifest:encryption-data/>',
      }),
  ],
  ['a .doc file', 'import-legacy-word', () => COMPOUND_HEADER],
  [
    'a Pages file',
    'import-apple-pages',
    () => writeZip({ 'Index/Document.iwa': '' }),
  ],
  [
    'a spreadsheet',
    'import-unsupported',
    () => writeZip({ 'xl/workbook.xml': '' }),
  ],
  [
    'an audio file',
    'import-unsupported',
    () => Buffer.from('ID3\x03\0\0\0\0\x01\x02'),
  ],
  [
    'a scan with no recognizer',
    'import-ocr-unavailable',
    () => writePdfPages([[]]),
  ],
  [
    'too many pages',
    'import-too-many-pages',
    () => writePdfPages(Array(IMPORT_LIMITS.pdfPageCount + 1).fill([])),
  ],
  [
    'too many source lines',
    'import-too-many-lines',
    () => Buffer.from('a\n'.repeat(IMPORT_LIMITS.sourceLineCount)),
  ],
  [
    'a ZIP bomb',
    'import-unpacked-too-large',
    () => writeDocxBody(' '.repeat(IMPORT_LIMITS.unpackedBytes)),
  ],
  [
    'deep XML',
    'import-nested-too-deeply',
    () => writeDocxBody('<w:p>'.repeat(IMPORT_LIMITS.nestingDepth)),
  ],
  [
    'deep RTF',
    'import-nested-too-deeply',
    () => Buffer.from(`{\\rtf1${'{'.repeat(IMPORT_LIMITS.nestingDepth)}`),
  ],
])('%s is refused with %s', async (_, code, createBytes) => {
  await expect(
    importFile({ name: 'script', bytes: createBytes() }),
  ).rejects.toMatchObject({ code });
});

test.each(['pdf', 'docx', 'odt', 'rtf', 'fdx'])(
  'a truncated %s file is refused as damaged',
  async format => {
    const bytes = SCREENPLAY_WRITERS[format](paragraphs);

    await expect(
      importFile({
        name: 'script',
        bytes: bytes.subarray(0, bytes.length / 2),
      }),
    ).rejects.toMatchObject({ code: 'import-corrupt' });
  },
);

test.each([
  [IMPORT_LIMITS.photoCount + 1, 'import-too-many-photos'],
  [1, 'import-no-text-recognized'],
])('%i blank photos are refused with %s', async (photoCount, code) => {
  await expect(
    importOcrPages(Array(photoCount).fill({ lines: [] })),
  ).rejects.toMatchObject({ code });
});

test('more speeches than a script can hold are refused', async () => {
  await expect(
    importText('A: Go.\nB: No.\n'.repeat(SCRIPT_LIMITS.lineCount / 2 + 1)),
  ).rejects.toMatchObject({ code: 'import-too-many-lines' });
});

test('an overlong speech is split without losing a word', async () => {
  const speech = 'I go on and on. '.repeat(3000).trim();

  const script = parsedScriptSchema.parse(await importText(`ANA: ${speech}`));

  expect(listSpeeches(script)).toEqual([`Ana: ${speech}`]);
});

test('an overlong heading keeps its full text as action', async () => {
  const heading = 'A room '.repeat(50).trim();

  const script = parsedScriptSchema.parse(
    await importText(`.${heading}\n\n@Ana\nHi.`),
  );

  expect(listLines(script)).toEqual([`!${heading}`, 'Ana: Hi.']);
});

test('a PDF reports each page, then the detection', async () => {
  const pages = paginate(paragraphs);
  const onProgress = jest.fn();

  await importFile(
    { name: 'script', bytes: writePdfPages(pages) },
    { onProgress },
  );

  expect(onProgress.mock.calls.flat().slice(1)).toEqual([
    ...pages.map((_, index) => ({
      stage: 'reading',
      pageNumber: index + 1,
      pageCount: pages.length,
    })),
    { stage: 'detecting', pageNumber: 0, pageCount: 0 },
  ]);
});

describe.each(['reading', 'detecting'])(
  'cancelling while %s',
  cancelledStage => {
    test.each(Object.entries(SCREENPLAY_WRITERS))(
      'stops a %s import at its next yield',
      async (_, writeFile) => {
        const controller = new AbortController();
        let lateYieldCount = 0;

        const result = importFile(
          { name: 'script', bytes: writeFile(paragraphs) },
          {
            signal: controller.signal,
            onProgress: ({ stage }) =>
              stage === cancelledStage && controller.abort(),
            yieldToEventLoop: async () => {
              lateYieldCount += Number(controller.signal.aborted);
            },
          },
        );

        await expect(result).rejects.toMatchObject({
          code: 'import-cancelled',
        });
        expect(lateYieldCount).toBe(1);
      },
    );
  },
);
