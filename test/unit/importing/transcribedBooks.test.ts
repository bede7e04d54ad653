import { importText } from '../../../src/importing/importScript';
import { readAfter } from '../../support/importing/readAfter';
import { listLines } from '../../support/importing/summaries';

const QUESTION =
  'Have the children come back from the harbour, or are they\nstill out in this weather?';
const EXCHANGE = `ANA. ${QUESTION}\n\nBO. They are still out.\n\n`;

function indentText(indent: number, text: string) {
  return ' '.repeat(indent) + text;
}

describe('names with no separator', () => {
  const BARE_EXCHANGE = `Ana ${QUESTION}\n\nGus They are still out!\n\nSir T Send for them!\n\nMrs V What a night it is!\n\n`;

  test.each([
    [
      'a title and an initial',
      'Sir T Call the pilot.',
      'Sir T: Call the pilot.',
    ],
    [
      'an honorific and an initial',
      'Mrs V I told you so.',
      'Mrs V: I told you so.',
    ],
    [
      'a name before the pronoun I',
      'Gus I told you so.',
      'Gus: I told you so.',
    ],
    [
      'a name spelled out once',
      'Gustav Call the pilot.',
      'Gustav: Call the pilot.',
    ],
    ['everyone together', 'All Here they come!', 'All: Here they come!'],
    [
      'a full name that starts a wrapped line',
      'Gus I know who is to blame for it.\nAna Voss is.',
      'Gus: I know who is to blame for it. Ana Voss is.',
    ],
  ])('reads %s', async (_, text, expectedLine) => {
    expect(await readAfter(BARE_EXCHANGE, text)).toEqual([expectedLine]);
  });

  test('gives a joint speech to both speakers', async () => {
    const { scenes } = await importText(
      `${BARE_EXCHANGE.repeat(12)}Ana & Gus Here they come!`,
    );

    expect(scenes.at(-1)!.lines.at(-1)!.speakers).toEqual(['Ana', 'Gus']);
  });
});

describe('enclosed names', () => {
  test.each(['{Ana.} ', '{Ana}\n\n', '[Ana] ', '<Ana> ', '|ANA|\n'])(
    'reads %j',
    async label => {
      const otherLabel = label.replace('Ana', 'Bo').replace('ANA', 'BO');
      const exchange = `${label}Is it late?\n\n${otherLabel}It is late.\n\n`;

      expect(await readAfter(exchange, exchange)).toEqual([
        'Ana: Is it late?',
        'Bo: It is late.',
      ]);
    },
  );

  test('takes no repeated direction in a monologue for a name', async () => {
    const { scenes } = await importText(
      '[Pause] Is it late?\n\n[She laughs] It is late.\n\n'.repeat(4),
    );

    expect(
      new Set(
        scenes.flatMap(scene => scene.lines).flatMap(line => line.speakers),
      ),
    ).toEqual(new Set(['Speaker']));
  });
});

describe('names in capitals on their own line', () => {
  const OWN_LINE_EXCHANGE = `ANA\n\n${QUESTION}\n\nBO\n\nThey are still out.\n\n`;

  test.each([
    [
      'a rank in title case',
      'Sir TOBIAS\n\nCall them.',
      'Sir Tobias: Call them.',
    ],
    [
      'a name that is once in title case',
      'Ana\n\nCall them.',
      'Ana: Call them.',
    ],
    [
      'an italic direction that starts with a possessive',
      "ANA'S _face is hidden by the shadow of the door, and she_\n_does not move._",
      "!ANA'S face is hidden by the shadow of the door, and she does not move.",
    ],
    [
      'an italic direction that ends with a name',
      '_They are still out in this weather, and have not come back to_\nANA.',
      '!They are still out in this weather, and have not come back to ANA.',
    ],
  ])('reads %s', async (_, text, expectedLine) => {
    expect(await readAfter(OWN_LINE_EXCHANGE, text)).toEqual([expectedLine]);
  });
});

describe('run-in names', () => {
  test.each([
    [
      'a name that is once in title case',
      'Ana. Call them.',
      ['Ana: Call them.'],
    ],
    [
      'emphasis at the end of a first sentence',
      'ANA. The boat is _mine_. Leave it.',
      ['Ana: The boat is mine. Leave it.'],
    ],
    [
      'an italic direction about two characters',
      'ANA _opens the door._ BO _follows her out._',
      ['!ANA opens the door. BO follows her out.'],
    ],
    [
      'a speech that goes on after a direction about another',
      'BO. Wait for me.\n\nANA _opens the door._\n\nWill you not wait for me?',
      [
        'Bo: Wait for me.',
        '!ANA opens the door.',
        'Bo: Will you not wait for me?',
      ],
    ],
    ['a stray comma in a label', 'ANA,. Call them.', ['Ana: Call them.']],
    ['a name between middle dots', '·ANA.· Call them.', ['Ana: Call them.']],
    [
      'speeches joined by closing braces',
      'ANA. Never!   }\n              }\nBO. At once!  }',
      ['Ana: Never!', 'Bo: At once!'],
    ],
    [
      'speeches joined by opening braces',
      'ANA. { Never!\n\nBO.  { At once!',
      ['Ana: Never!', 'Bo: At once!'],
    ],
    [
      'a new setting after a rule',
      '--------\n\nA shed on the quay.\n\nANA. Call them.',
      ['!A shed on the quay.', 'Ana: Call them.'],
    ],
  ])('reads %s', async (_, text, expectedLines) => {
    expect(await readAfter(EXCHANGE, text)).toEqual(expectedLines);
  });

  test('reads an upright number before an italic name', async () => {
    const italicExchange = `_Ana._ ${QUESTION}\n\n_Bo._ They are still out.\n\n`;

    expect(
      await readAfter(italicExchange, '2 _Sail_. Make way there!'),
    ).toEqual(['2 Sail: Make way there!']);
  });

  test('reads a surname that is abbreviated to a prefix and an initial', async () => {
    const titleCaseExchange = `Ana. ${QUESTION}\n\nBo. They are still out.\n\n`;

    expect(
      await readAfter(titleCaseExchange, "Mrs. O'D. Make way there!"),
    ).toEqual(["Mrs. O'D: Make way there!"]);
  });

  test('takes a title for a whole name if many different words follow it', async () => {
    const speeches = [
      'Sit down.',
      'I see.',
      'Breathe in.',
      'Now out.',
      'Does it hurt?',
      'Say when.',
      'Lie still.',
      'Take these.',
    ];
    const text = speeches
      .map(speech => `DR. ${speech}\n\nBO. Very well.\n\n`)
      .join('');

    expect(await readAfter(EXCHANGE, text)).toEqual(
      speeches.flatMap(speech => [`Dr: ${speech}`, 'Bo: Very well.']),
    );
  });
});

describe('verse under centred names', () => {
  const VERSE_EXCHANGE = [
    indentText(30, 'ANA'),
    'The tide has turned and still no sail is seen\nBeyond the bar where all our boats were lost\nLast year.',
    indentText(30, 'BO'),
    `${indentText(11, 'Then I will climb the tower and light')}\nThe lamp that brought your father home.`,
    indentText(30, 'CY'),
    `${indentText(22, 'And I')}\nWill take the oars and row to meet them there.\n\n`,
  ].join('\n\n');

  test('keeps lines at the margin as speech where most speeches start mid-verse', async () => {
    const lines = listLines(await importText(VERSE_EXCHANGE.repeat(12)));

    expect(lines.map(line => line.split(':')[0]).join(' ')).toBe(
      'Ana Bo Cy '.repeat(12).trim(),
    );
  });

  test('reads a name that its direction moves off centre', async () => {
    const text = `${indentText(12, 'ANA [kneeling]')}\n\nI thank you both.`;

    expect(await readAfter(VERSE_EXCHANGE, text)).toEqual([
      'Ana: [kneeling] I thank you both.',
    ]);
  });
});

test('reads what a silent part does as action', async () => {
  const exchange =
    'Анна\nВернулись ли из гавани они\nИли ещё на море?\nБорис\nВсё на море.\n';
  const lines = await readAfter(
    exchange,
    'Входит старый рыбак.\nАнна\nСтупай за ними.\nРыбак уходит.',
  );

  expect(lines.slice(-2)).toEqual(['Анна: Ступай за ними.', '!Рыбак уходит.']);
});

describe('text after the last speech of a long play', () => {
  const ADVERTISEMENT =
    'Do you need a farce for your club? Write to us!\n\n'.repeat(10);

  test.each([
    ['the curtain', 'CURTAIN.\n\n'],
    ['a rule', '* * * * *\n\n'],
    ['a wide gap', '\n\n\n\n'],
  ])('is back matter after %s', async (_, divider) => {
    const { scenes } = await importText(
      EXCHANGE.repeat(60) + divider + ADVERTISEMENT,
    );

    expect(scenes.at(-1)).toMatchObject({
      isSupplementary: true,
      lines: { length: 10 },
    });
  });

  test('is part of the play if it is an epilogue', async () => {
    const epilogue = `EPILOGUE\n\nPILOT. ${'I bid you all a very good night.\n'.repeat(10)}`;
    const script = await importText(
      `${EXCHANGE.repeat(60)}CURTAIN.\n\n${epilogue}`,
    );

    expect(script.scenes.at(-1)!.lines.at(-1)!.speakers).toEqual(['Pilot']);
  });

  test('is part of the play if a new character speaks it', async () => {
    const speech = `PILOT. ${'I bid you all a very good night.\n'.repeat(10)}`;
    const script = await importText(`${EXCHANGE.repeat(60)}* * *\n\n${speech}`);

    expect(script.scenes.at(-1)!.lines.at(-1)!.speakers).toEqual(['Pilot']);
  });
});

describe('pasted screenplays', () => {
  const SCENE = [
    'INT. SHED - NIGHT',
    `${indentText(20, 'ANA')}\n${indentText(7, 'Have the children come back, or')}\n${indentText(7, 'are they still out?')}\n${indentText(7, 'It is late.')}`,
    'BO SHUTS THE DOOR.',
    `${indentText(20, 'BO')}\n${indentText(7, 'They are still out, and the wind')}\n${indentText(7, 'is rising.')}\n\n`,
  ].join('\n\n');

  test('reads double-spaced text like single-spaced text', async () => {
    const text = SCENE.repeat(4);

    expect(await importText(text.replaceAll('\n', '\n\n'))).toEqual(
      await importText(text),
    );
  });

  test('keeps a speech that comes before FADE IN', async () => {
    const opening = `A bell rings.\n\n${indentText(20, 'PILOT')}\n${indentText(7, 'All hands on deck!')}\n\nFADE IN:\n\n`;

    expect(listLines(await importText(opening + SCENE.repeat(4)))).toContain(
      'Pilot: All hands on deck!',
    );
  });
});
