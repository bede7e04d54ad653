import {
  importFile,
  importOcrPages,
} from '../../../src/importing/importScript';
import { listSpeeches } from '../../support/importing/summaries';
import { writePdfPages } from '../../support/importing/writePages';

function createPage(texts: string[], confidence?: number) {
  return {
    lines: texts.map((text, index) => ({
      text,
      confidence,
      box: { left: 0, top: index * 40, width: text.length * 10, height: 18 },
    })),
  };
}

function importScan(pages: ReturnType<typeof createPage>[]) {
  const recognizePdfPage = jest.fn(async number => pages[number - 1]);
  const bytes = writePdfPages(pages.map(() => []));
  return {
    recognizePdfPage,
    result: importFile({ name: 'scan.pdf', bytes }, { recognizePdfPage }),
  };
}

const ENGLISH_PAGE = createPage(
  [
    'McCOY: Is it late?',
    'DeWITT: Very late, and dark.',
    'McCOY: Then go home.',
  ],
  0.8,
);
const MISREAD_CYRILLIC_PAGE = createPage([
  'AH4: Tge Tbl 6bin Becb geHb?',
  'BOPUC: Jloma, untan KHury, Tbl 3Haewb.',
]);
const MISREAD_GREEK_PAGE = createPage(['ANNA: Mob rjoouy oan pepa;'], 0.4);
const BLANK_PAGE = createPage([]);

test.each([
  ['lookalike letters', MISREAD_CYRILLIC_PAGE],
  [
    'Latin and Cyrillic in one word',
    createPage(['Пou noouv oлn meрa, пaidi mou'], 1),
  ],
  [
    'middling confidence and a few malformed words',
    createPage(['ANNA: TTou noouv oAn mepa; Ze mepipeva and to mpwi.'], 0.5),
  ],
  ['low confidence', MISREAD_GREEK_PAGE],
])('a photo with %s is refused by its page number', async (_, page) => {
  await expect(importOcrPages([ENGLISH_PAGE, page])).rejects.toMatchObject({
    code: 'import-illegible',
    userMessage: expect.stringContaining('Page 2 is in an alphabet'),
  });
});

test('names with inner capitals are legible', async () => {
  expect(listSpeeches(await importOcrPages([ENGLISH_PAGE]))).toHaveLength(3);
});

test.each([
  [1, 1],
  [20, 3],
])(
  'an illegible scan of %i pages is refused after %i',
  async (pageCount, expectedCount) => {
    const { result, recognizePdfPage } = importScan(
      Array(pageCount).fill(MISREAD_CYRILLIC_PAGE),
    );

    await expect(result).rejects.toMatchObject({ code: 'import-illegible' });
    expect(recognizePdfPage).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a scan with a blank page after each illegible page is refused', async () => {
  const { result } = importScan([
    MISREAD_CYRILLIC_PAGE,
    BLANK_PAGE,
    MISREAD_CYRILLIC_PAGE,
    BLANK_PAGE,
  ]);

  await expect(result).rejects.toMatchObject({ code: 'import-illegible' });
});

test('a scan with no recognized text names the alphabet as a cause', async () => {
  await expect(importScan([BLANK_PAGE]).result).rejects.toMatchObject({
    userMessage: expect.stringContaining("can't read its alphabet"),
  });
});

test('correctly recognized Cyrillic is legible', async () => {
  const page = createPage(
    ['АНЯ: Где ты был весь день?', 'БОРИС: Дома, читал книгу.'],
    1,
  );

  expect(listSpeeches(await importOcrPages([page]))).toHaveLength(2);
});

test('a scan with an illegible cover is imported', async () => {
  const { result } = importScan([MISREAD_GREEK_PAGE, ENGLISH_PAGE]);

  expect(listSpeeches(await result)).toContain('McCoy: Is it late?');
});
