import { importFile } from '../../../src/importing/importScript';
import { printScreenplay } from '../../support/importing/conventions';
import {
  generatePlay,
  listExpectedSpeeches,
} from '../../support/importing/generatePlay';
import {
  listHeadings,
  listLines,
  listSpeeches,
} from '../../support/importing/summaries';
import { writeDocxBody } from '../../support/importing/writeDocuments';
import {
  paginate,
  photographPage,
  writePdfPages,
} from '../../support/importing/writePages';

function importBytes(bytes: Uint8Array, options?) {
  return importFile({ name: 'script', bytes }, options);
}

describe('Fountain', () => {
  const importFountain = (text: string) =>
    importFile({ name: 'a.fountain', bytes: Buffer.from(text) });

  test.each([
    [
      'forced elements',
      '!BANG\nA door.\n\n@de Vere\n~La la\n\n>THE END<',
      ['!BANG\nA door.', 'de Vere: La la', '!THE END'],
    ],
    [
      'notes and boneyard',
      'ANA\nOne[[a\nnote]].\n[[alone]]\nTwo.\n\n/*\nBO\nCut.\n\n*/',
      ['Ana: One.\nTwo.'],
    ],
    [
      'emphasis and escapes',
      'ANA\n**Dial** _*now*_ \\*9\\* or 2 * 3.',
      ['Ana: Dial now *9* or 2 * 3.'],
    ],
    [
      'sections and synopses',
      '# Notes\n\n= She waits.\n\n===\n\nANA\nHi.',
      ['Ana: Hi.'],
    ],
    [
      'a two-space line in a speech',
      'ANA\nOne.\n  \nTwo.',
      ['Ana: One.\nTwo.'],
    ],
    [
      'extensions and parentheticals',
      "ANA (V.O.) (CONT'D)\n(softly)\nMy aunt (the tall one) knew.",
      ['Ana: [V.O.] [softly] My aunt (the tall one) knew.'],
    ],
    [
      'a title page above another convention',
      'Title: Tea\n\nANA: Hi.\nBO: No.',
      ['Ana: Hi.', 'Bo: No.'],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect(listLines(await importFountain(text))).toEqual(expectedLines);
  });

  test('reads the title page, acts and numbered headings', async () => {
    const script = await importFountain(
      'Title:\n\t_**LOW TIDE**_\nAuthor: Nobody\n\n# ACT ONE\n\n.THE PIER #1A#\n\nANA\nHi.',
    );

    expect(script.title).toBe('Low Tide');
    expect(listHeadings(script)).toEqual(['Front matter', 'Act One, The Pier']);
  });
});

describe('DOCX', () => {
  const writeParagraph = (text: string, properties = '') =>
    `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
  const writeRow = (...cells: string[]) =>
    `<w:tr>${cells.map(text => `<w:tc>${writeParagraph(text)}</w:tc>`).join('')}</w:tr>`;

  test('reads names and speeches from a table', async () => {
    const bytes = writeDocxBody(
      `<w:tbl>${writeRow('Character', 'Line')}${writeRow('Ana', 'Hi.')}${writeRow('Bo', 'No.')}</w:tbl>`,
    );

    expect(listSpeeches(await importBytes(bytes))).toEqual([
      'Ana: Hi.',
      'Bo: No.',
    ]);
  });

  test('follows named screenplay styles', async () => {
    const styles = ['Character', 'Dialogue', 'Action'].map(
      (name, id) =>
        `<w:style w:styleId="${id}"><w:name w:val="${name}"/></w:style>`,
    );
    const body = ['ana', 'BO', 'You hear rain!'].map((text, id) =>
      writeParagraph(text, `<w:pStyle w:val="${id}"/>`),
    );

    expect(
      listLines(
        await importBytes(writeDocxBody(body.join(''), styles.join(''))),
      ),
    ).toEqual(['Ana: BO', '!You hear rain!']);
  });

  test('accepts tracked changes', async () => {
    const bytes = writeDocxBody(
      '<w:p><w:r><w:t>ANA: Go </w:t></w:r><w:del><w:r><w:delText>away</w:delText></w:r></w:del><w:ins><w:r><w:t>home.</w:t></w:r></w:ins></w:p>',
    );

    expect(listLines(await importBytes(bytes))).toEqual(['Ana: Go home.']);
  });
});

describe('RTF', () => {
  test.each([
    [
      'a font code page',
      String.raw`{\fonttbl{\f1\fcharset204 A;}}\f1 \'df\'cd: \'c4\'e0.`,
      ['Ян: Да.'],
    ],
    [
      'hidden groups and escapes',
      String.raw`{\header BO: No.}{\*\x y}ANA: Caf\'e9\emdash it\rquote s \uc2\u233 ??.`,
      ['Ana: Café—it’s é.'],
    ],
    [
      'a table',
      String.raw`\trowd\intbl Ana\cell Hi.\cell\row\trowd\intbl Bo\cell No.\cell\row`,
      ['Ana: Hi.', 'Bo: No.'],
    ],
  ])('reads %s', async (_, body, expectedLines) => {
    expect(
      listLines(await importBytes(Buffer.from(`{\\rtf1${body}}`))),
    ).toEqual(expectedLines);
  });
});

describe('PDF', () => {
  const play = generatePlay(5, 30);
  const pages = paginate(printScreenplay(play));

  test('watermarks, revision marks and overprinted text change nothing', async () => {
    const markedPages = pages.map(texts => [
      ...texts,
      ...texts.map(text => ({ ...text, x: text.x + 0.3 })),
      { text: 'AUDITION COPY', x: 150, y: 250, size: 40, angle: 0.8 },
      { text: 'DRAFT', x: 200, y: 400, size: 60 },
      { text: 'START -->', x: 10, y: 600 },
      { text: '*', x: 570, y: 588 },
      { text: 'Blue Rev. 3/14/24', x: 400, y: 770 },
    ]);

    expect(await importBytes(writePdfPages(markedPages))).toEqual(
      await importBytes(writePdfPages(pages)),
    );
  });

  test('a START mark is removed when a header extends into its margin', async () => {
    const markedPages = pages.map(texts => [
      ...texts,
      { text: 'START -->', x: 10, y: texts[0].y },
      { text: 'Blue Rev. 3/14/24', x: 20, y: 770 },
    ]);

    expect(await importBytes(writePdfPages(markedPages))).toEqual(
      await importBytes(writePdfPages(pages)),
    );
  });

  test('each line has its page', async () => {
    const { scenes } = await importBytes(writePdfPages(pages));

    expect(
      new Set(scenes.flatMap(scene => scene.lines.map(line => line.page))),
    ).toEqual(new Set(pages.map((_, index) => index + 1)));
  });

  test('two columns are read one after the other', async () => {
    const lines = Array.from(
      { length: 24 },
      (_, index) =>
        `${index % 2 ? 'Bo' : 'Ana'}: I have counted ${index} boats.`,
    );
    const texts = lines.map((text, index) => ({
      text,
      x: index < 12 ? 50 : 330,
      y: 700 - (index % 12) * 12,
    }));

    expect(listLines(await importBytes(writePdfPages([texts])))).toEqual(lines);
  });

  test('only a page with no text is recognized', async () => {
    const recognizePdfPage = jest.fn(async pageNumber =>
      photographPage(pages[pageNumber - 1], 3, 0.01),
    );

    const script = await importBytes(writePdfPages(pages.with(1, [])), {
      recognizePdfPage,
    });

    expect(recognizePdfPage.mock.calls).toEqual([[2]]);
    expect(listSpeeches(script)).toEqual(listExpectedSpeeches(play));
  });

  test("the caller's bytes stay usable", async () => {
    const bytes = new Uint8Array(writePdfPages(pages));

    await importBytes(bytes);

    expect(bytes.length).toBeGreaterThan(0);
  });
});
