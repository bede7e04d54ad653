import { importText } from '../../../src/importing/importScript';
import { readAfter } from '../../support/importing/readAfter';
import { listLines } from '../../support/importing/summaries';

describe('prose with run-in names', () => {
  const EXCHANGE =
    'Ana. Have the children come back from the harbour, or are they\nstill out in this weather?\n\nBo. They are still out.\n\n';

  test.each([
    [
      'a common noun as a rare name',
      'Children. Here we are!',
      ['Children: Here we are!'],
    ],
    [
      'an ordinal as a rare name',
      'Second porter. Mind the step!',
      ['Second porter: Mind the step!'],
    ],
    ['a name with a particle', 'v. Moor. Good day!', ['v. Moor: Good day!']],
    ['a name with only an initial', 'Mrs. H. Good day!', ['Mrs. H: Good day!']],
    [
      'the notes after a scene',
      'Notes: I, 1.\n\nI follow the first edition here.',
      ['!Notes: I, 1.', '!I follow the first edition here.'],
    ],
    ['a name between tildes', '~Ana.~ Call them.', ['Ana: Call them.']],
    ['a name between equals signs', '=Ana.= Call them.', ['Ana: Call them.']],
    [
      'an answer on the line of its question',
      'Ana. Will you call them? Bo. I will not.\n\nAna. Then I will.',
      ['Ana: Will you call them?', 'Bo: I will not.', 'Ana: Then I will.'],
    ],
    [
      'a call to the next speaker',
      'Ana. Will you call them? Bo. Look at me.\n\nBo. I will not.',
      ['Ana: Will you call them? Bo. Look at me.', 'Bo: I will not.'],
    ],
    [
      'a footnote numbered in parentheses',
      '(3) You can see it from here.',
      ['!(3) You can see it from here.'],
    ],
    [
      'a footnote with a prefix',
      'f(3) i.e. my harbour.',
      ['!f(3) i.e. my harbour.'],
    ],
    [
      'a bracketed ligature',
      'Ana. Call Ph[oe]be and R[=a]ma. [R.]',
      ['Ana: Call Phoebe and Rama. [R.]'],
    ],
    [
      'an unlabelled soliloquy after an entrance',
      'SCENE II\n\nA shed.\n\nEnter Ana.\n\nWhere have I left my oars?',
      ['!A shed.', '!Enter Ana.', 'Ana: Where have I left my oars?'],
    ],
    [
      'a footnote between speeches',
      '[3] The harbour is a mile away.\n\nAna. Call them.',
      ['![3] The harbour is a mile away.', 'Ana: Call them.'],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect(await readAfter(EXCHANGE, text)).toEqual(expectedLines);
  });

  test('reads a rare name on its own line where others often are', async () => {
    const mixedExchange = `${EXCHANGE}Ana.\nThen call them.\n\n`;

    expect(await readAfter(mixedExchange, 'Stranz.\nHere they are!')).toEqual([
      'Stranz: Here they are!',
    ]);
  });

  test.each(['Beat', 'Light', 'Well'])(
    'takes %s for a name if it often speaks',
    async name => {
      const lines = await readAfter(
        EXCHANGE,
        `${name}. Shall I call them?\n\nBo. Do.\n\n`.repeat(5),
      );

      expect(lines[0]).toBe(`${name}: Shall I call them?`);
    },
  );
});

describe('verse with italic names', () => {
  const EXCHANGE =
    '_Ana._ The tide has left the harbour to the gulls,\n   And I have left my coat upon the wall,\n   Beside the nets.\n_K. Bo._ Then fetch it in before the morning comes,\n   Or leave it there for any man to find.\n';

  test.each([
    [
      'a name of several abbreviations',
      '_K. Bo. Third._ I found it.',
      ['K. Bo. Third: I found it.'],
    ],
    [
      'a direction that its line leaves open',
      '_Ana._ I give it now, with all it holds     [Kneels to him.\n   Of salt and sand, to you.',
      [
        'Ana: I give it now, with all it holds [Kneels to him.] Of salt and sand, to you.',
      ],
    ],
    [
      'a stray underscore',
      '_Ana._ The coat_ is gone, and with it gone the key,\n   The door is shut.\n_K. Bo._ Then knock.',
      [
        'Ana: The coat_ is gone, and with it gone the key,\nThe door is shut.',
        'K. Bo: Then knock.',
      ],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect(await readAfter(EXCHANGE, text)).toEqual(expectedLines);
  });
});

test('an initial inside a name in capitals does not end it', async () => {
  expect(
    await readAfter('ANA. Is it late?\nBO. Very.\n', 'MRS. R. VOSS. Go home.'),
  ).toEqual(['Mrs. R. Voss: Go home.']);
});

test('names that lost their bold type in a paste are found', async () => {
  const text =
    'Ana Is it late?\nLady Voss Very late, and dark.\nAna Then I must go.\nLady Voss Stay.\nAna Why?\nLady Voss It rains.';

  expect(listLines(await importText(text)).slice(0, 2)).toEqual([
    'Ana: Is it late?',
    'Lady Voss: Very late, and dark.',
  ]);
});

test('a monologue whose sentences start alike has no names', async () => {
  const text =
    'And I waited, but nobody came.\nBut I stayed, and it rained.\n'.repeat(4);

  expect(listLines(await importText(text))[0]).toBe(
    'Speaker: And I waited, but nobody came.',
  );
});

describe('verse under bare names', () => {
  const EXCHANGE =
    'Ana\nThe tide has left the harbour to the gulls,\nAnd I have left my coat upon the wall.\nBo\nThen fetch it in before the morning comes.\n';

  test.each([
    [
      'a shared verse',
      `Ana\nI dare not.\nBo\n${' '.repeat(20)}Why?`,
      ['Ana: I dare not.', 'Bo: Why?'],
    ],
    [
      'a speech that ends with a name',
      'Ana\nI am called\nAna.\nBo\nWhy?',
      ['Ana: I am called\nAna.', 'Bo: Why?'],
    ],
    [
      'unmarked action',
      'Ana\nI dare not.\nBo kneels.\nBo\nWhy?',
      ['Ana: I dare not.', '!Bo kneels.', 'Bo: Why?'],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect(await readAfter(EXCHANGE, text)).toEqual(expectedLines);
  });
});

describe('a screenplay', () => {
  const printSpeech = (name: string, text: string, margin = 20) =>
    `\n${' '.repeat(margin + 10)}${name}\n${' '.repeat(margin)}${text}\n`;
  const EXCHANGE = `\n          INT. DINER - NIGHT\n\n          Rain runs down the windows of a diner that has seen\n          better days.\n${printSpeech('JUNE', 'You said ten.')}${printSpeech('RAY', 'I said around ten.')}`;

  test.each([
    [
      'a cue that ends with an abbreviation',
      printSpeech('RAY, JR.', 'Dad?'),
      'Ray, Jr: Dad?',
    ],
    [
      'an extension with no brackets',
      printSpeech('JUNE V.O.', 'He lied.'),
      'June: [V.O.] He lied.',
    ],
    ['a cue in italics', printSpeech('_JUNE_', '_He lied._'), 'June: He lied.'],
    [
      'a page with another margin',
      printSpeech('JUNE', 'He lied.', 10),
      'June: He lied.',
    ],
    [
      'an interjection as a frequent cue',
      printSpeech('RIGHT', 'He lied.').repeat(5),
      'Right: He lied.',
    ],
  ])('reads %s', async (_, text, expectedLine) => {
    expect((await readAfter(EXCHANGE, text))[0]).toBe(expectedLine);
  });

  test('reads a rare cue with no gap above it', async () => {
    expect(
      await readAfter(EXCHANGE, printSpeech('COOK', 'We are closed.').slice(1)),
    ).toEqual(['Cook: We are closed.']);
  });

  test('reads sides that start inside a scene with a rare cue', async () => {
    const script = await importText(
      printSpeech('COOK', 'We are closed.') + EXCHANGE.repeat(3),
    );

    expect(listLines(script)[0]).toBe('Cook: We are closed.');
  });

  test('restores the indent of a copied page that has only dialogue', async () => {
    const page = `\n12.\n${printSpeech('COOK', 'We are closed.', 0)}`;

    expect(await readAfter(EXCHANGE, page)).toEqual(['Cook: We are closed.']);
  });

  test('drops a scene number from both margins', async () => {
    expect(await readAfter(EXCHANGE, 'A13 A13')).toEqual([]);
  });

  test('ends dual dialogue at action with no gap above it', async () => {
    const text = `
                    JUNE                    RAY
               After you.              No, after you.
          Nobody moves.`;

    expect(await readAfter(EXCHANGE, text)).toEqual([
      'June: After you.',
      'Ray: No, after you.',
      '!Nobody moves.',
    ]);
  });
});

test('reads a name in capitals that once lacks its full stop', async () => {
  const exchange = 'ANA. Is it late?\n\nBO. It is late.\n\n';

  expect(await readAfter(exchange, 'ANA Call them.')).toEqual([
    'Ana: Call them.',
  ]);
});

test('keeps a preface out of a play that is named after a character', async () => {
  const frontMatter =
    'ANA\n\nA note by the translator\n\nI have kept the rhymes.\n\nANA\n\nPersons of the play\n\nA pilot and a cook\n\n';
  const { scenes } = await importText(
    frontMatter + 'ANA\nIs it late?\n\nBO\nIt is late.\n\n'.repeat(30),
  );

  expect(scenes[0]).toMatchObject({
    isSupplementary: true,
    lines: expect.arrayContaining([
      expect.objectContaining({ text: 'I have kept the rhymes.' }),
    ]),
  });
});
