import { importFile, importText } from '../../../src/importing/importScript';
import { listLines } from '../../support/importing/summaries';
import { writeDocxBody } from '../../support/importing/writeDocuments';

async function readLines(text: string) {
  return listLines(await importText(text));
}

describe('a monologue', () => {
  const SPEECH = 'I waited. I stood at that stop for three hours.';

  test.each([
    ['THE LAST BUS\nA monologue\n', 'The Last Bus', 'Speaker'],
    ['THE LAST BUS\nby Jo Marsh\n\nDANNY', 'The Last Bus', 'Danny'],
    ["Danny's monologue\n", "Danny's monologue", 'Danny'],
    ['Audition\nDANNY, from The Last Bus by Jo Marsh\n', 'Audition', 'Danny'],
  ])('does not speak the heading %j', async (heading, title, speaker) => {
    const script = await importText(`${heading}\n${SPEECH}`);

    expect(script.title).toBe(title);
    expect(listLines(script)).toEqual([`${speaker}: ${SPEECH}`]);
  });

  test('keeps the line breaks of a few lines of verse', async () => {
    const verse =
      'The tide has left the harbour to the gulls,\nAnd I have left my coat upon the wall,\nWhere you will find it when the morning comes.';

    expect(await readLines(verse)).toEqual([`Speaker: ${verse}`]);
  });
});

describe('a musical', () => {
  const EXCHANGE = 'ANA\nMorning.\n\nBO\nCoffee?\n\n'.repeat(2);

  test.each(['#1 - OPEN THE DOORS', 'No. 2: "One More Cup" (Ana)'])(
    'does not speak the song title %j',
    async title => {
      expect(await readLines(`${EXCHANGE}${title}\n\n${EXCHANGE}`)).toContain(
        `!${title}`,
      );
    },
  );

  test('does not take the first line of a stanza for a name', async () => {
    const lines = await readLines(
      `${EXCHANGE}ANA\nOPEN THE DOORS\nLET THEM IN\n\nSWEEP UP THE FLOORS\nAND BEGIN`,
    );

    expect(lines.at(-1)).toBe(
      'Ana: OPEN THE DOORS\nLET THEM IN\nSWEEP UP THE FLOORS\nAND BEGIN',
    );
  });
});

describe('the cast', () => {
  const EXCHANGE = 'ANA: Is it late?\nVOSS: Very.\n'.repeat(10);

  test.each(['4. SPOT: FOOTSTEPS', 'MUSIC CUE 3: THEME', 'LX 12: Dawn'])(
    'excludes the technical cue %j',
    async cue => {
      expect((await readLines(EXCHANGE + cue)).at(-1)).toBe(`!${cue}`);
    },
  );

  test.each([
    ['SPOT: Woof!', 'Spot: Woof!'],
    ['NO. 3: Guilty.', 'No. 3: Guilty.'],
    ['GUARDS 1 & 2: Halt!', 'Guard 1 & Guard 2: Halt!'],
    ['ANA- dont go', 'Ana: dont go'],
  ])('includes the speakers of %j', async (line, expectedLine) => {
    expect((await readLines(EXCHANGE + line)).at(-1)).toBe(expectedLine);
  });

  test.each([
    ['JUDGE VOSS', 'Voss'],
    ['JUDGE VOSS\nPIM VOSS, his son', 'Judge Voss'],
  ])('with %j listed, a rare JUDGE VOSS is %s', async (entries, speaker) => {
    const lines = await readLines(
      `CHARACTERS\nANA\n${entries}\n\nACT I\n${EXCHANGE}ANA: Well?\nJUDGE VOSS: Go.`,
    );

    expect(lines.at(-1)).toBe(`${speaker}: Go.`);
  });
});

describe('a screenplay copied from a PDF', () => {
  const OPENING = `INT. DINER - NIGHT\nRain runs down the windows of a diner that has seen far better days.\n${'JUNE\nYou said ten, and I have been here\nsince nine.\nRAY\nI said around ten.\n'.repeat(4)}`;

  test.each([
    [
      "action before (CONT'D)",
      "JUNE\nYou could have called me, at least.\nNot a word.\nJUNE (CONT'D)\nWell?",
      [
        'June: You could have called me, at least.',
        '!Not a word.',
        'June: Well?',
      ],
    ],
    [
      'a cue on both sides of a page break',
      'JUNE\n2.\n3.\nJUNE\nWell?',
      ['June: Well?'],
    ],
    ['a diagonal watermark', 'D\nR\nA\nF\nT\nJUNE\nWell?', ['June: Well?']],
    ['the marks of sides', 'START -->\nJUNE\nWell?\n<-- END', ['June: Well?']],
    [
      'a revision header inside a speech',
      "JUNE\nHe was --\n(MORE)\nDINER - Blue Rev. 3/12/24    22.\nJUNE (CONT'D)\n-- asleep.",
      ['June: He was -- asleep.'],
    ],
    [
      'a shot heading',
      'AT THE COUNTER\nJune pays.',
      ['!AT THE COUNTER', '!June pays.'],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect((await readLines(OPENING + text)).slice(9)).toEqual(expectedLines);
  });

  test('drops a short running header that ends with the page number', async () => {
    const pages = [1, 2, 3, 4, 5].map(number => `Diner ${number}\n${OPENING}`);

    expect(await readLines(pages.join(''))).toEqual(
      await readLines(OPENING.repeat(5)),
    );
  });
});

describe('a Word table', () => {
  const writeCell = (text: string) =>
    `<w:tc>${text.replace(/.+/g, '<w:p><w:r><w:t>$&</w:t></w:r></w:p>')}</w:tc>`;

  async function readTable(rows: string[][]) {
    const body = rows.map(row => `<w:tr>${row.map(writeCell).join('')}</w:tr>`);
    const bytes = writeDocxBody(`<w:tbl>${body.join('')}</w:tbl>`);
    return listLines(await importFile({ name: 'play.docx', bytes }));
  }

  test('follows its header row', async () => {
    expect(
      await readTable([
        ['No.', 'Who', 'What they say', 'Props'],
        ['1', 'Caesar', 'Keep marching!', 'A sword'],
        ['2', 'Soldier', 'My feet hurt.', ''],
      ]),
    ).toEqual(['Caesar: Keep marching!', '!A sword', 'Soldier: My feet hurt.']);
  });

  test.each([
    [['Shepherd 1\nShepherd 2', 'A star!'], 'Shepherd 1 & Shepherd 2: A star!'],
    [['Song', 'Little Donkey'], '!Song Little Donkey'],
    [['Joseph:', 'Thank you.'], 'Joseph: Thank you.'],
  ])('reads the row %j', async (row, expectedLine) => {
    const lines = await readTable([
      ['Joseph', 'Any room?'],
      ['Innkeeper', 'None.'],
      row,
    ]);

    expect(lines.at(-1)).toBe(expectedLine);
  });
});
