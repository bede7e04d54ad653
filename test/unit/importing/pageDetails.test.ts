import {
  importFile,
  importOcrPages,
} from '../../../src/importing/importScript';
import { listSpeeches } from '../../support/importing/summaries';
import { writeDocxBody } from '../../support/importing/writeDocuments';
import {
  photographPage,
  writePdfPages,
} from '../../support/importing/writePages';

function printSides(lastRow: string) {
  return [
    '          INT. DINER - NIGHT',
    '',
    '          Rain runs down the windows of the diner.',
    '',
    '                              JUNE',
    '                    You said ten.',
    '',
    '                              RAY',
    '                    I said around ten, and that',
    lastRow,
  ].map((text, index) => ({ text, x: 20, y: 700 - index * 12 }));
}

async function readLastPdfSpeech(lastRow: string) {
  const bytes = writePdfPages([printSides(lastRow)]);
  return listSpeeches(await importFile({ name: 'sides.pdf', bytes })).at(-1);
}

test.each(['End  ', 'END >'])(
  'the margin mark %j is dropped from sides',
  async mark => {
    expect(await readLastPdfSpeech(`${mark}               is now.`)).toBe(
      'Ray: I said around ten, and that is now.',
    );
  },
);

test('an apostrophe from an old Mac program is restored', async () => {
  expect(await readLastPdfSpeech('                    isnÕt late.')).toBe(
    'Ray: I said around ten, and that isn’t late.',
  );
});

test('a page edge that is recognized as letters is dropped', async () => {
  const page = photographPage(printSides('ji                  is now.'), 2, 0);

  expect(listSpeeches(await importOcrPages([page])).at(-1)).toBe(
    'Ray: I said around ten, and that is now.',
  );
});

test("a Word paragraph at a speech's hanging indent continues that speech", async () => {
  const writeParagraph = (text: string) =>
    `<w:p><w:pPr><w:spacing w:before="240"/><w:ind w:left="3000" w:hanging="${text.includes('\t') ? 3000 : 0}"/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
  const paragraphs = [
    'ANA:\tSing it.',
    '(Bo stands.)',
    'BO:\tThe tide has left the harbour,',
    'The gulls have left the wall.',
  ];
  const bytes = writeDocxBody(paragraphs.map(writeParagraph).join(''));

  expect(
    listSpeeches(await importFile({ name: 'play.docx', bytes })).at(-1),
  ).toMatch(/^Bo: The tide has left the harbour,\sThe gulls/);
});
