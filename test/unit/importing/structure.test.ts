import { importFile, importText } from '../../../src/importing/importScript';
import {
  listHeadings,
  listLines,
  listSpeeches,
} from '../../support/importing/summaries';

const EXCHANGE = 'ANA: Is it late?\nBO: Very.\nANA: Then go.\nBO: I will.';
const EXCHANGE_LINES = [
  'Ana: Is it late?',
  'Bo: Very.',
  'Ana: Then go.',
  'Bo: I will.',
];

test.each([
  ['ACT I\n\nSCENE II. A heath.', 'Act I, Scene II: A heath'],
  ['Act 2, Scene 3', 'Act 2, Scene 3'],
  ['THE FIRST ACT', 'The First Act'],
  ['Zweiter Aufzug\n\nDritter Auftritt', 'Zweiter Aufzug, Dritter Auftritt'],
  ['ДЕЙСТВИЕ ПЕРВОЕ\nЯвление 2', 'Действие Первое, Явление 2'],
  ['第一幕', '第一幕'],
  ["12A   INT. ANA'S SHED - DAY   12A", "Int. Ana's Shed - Day"],
])('the heading %j becomes %j', async (heading, expectedHeading) => {
  expect(listHeadings(await importText(`${heading}\n\n${EXCHANGE}`))).toEqual([
    expectedHeading,
  ]);
});

test('a first scene is kept though its characters never speak again', async () => {
  const script = await importText(
    `SCENE 1\nCHORUS: Attend.\nSCENE 2\n${EXCHANGE}`,
  );

  expect(listLines(script)).toEqual(['Chorus: Attend.', ...EXCHANGE_LINES]);
});

test('a cast list with no heading after it is not dialogue', async () => {
  const script = await importText(
    `CHARACTERS\nANA: a pilot\nBO: her brother\n\n${EXCHANGE}`,
  );

  expect(listLines(script)).toEqual(EXCHANGE_LINES);
});

test('a preface and a licence are kept apart from the play', async () => {
  const script = await importText(
    `Low Tide\n\nPREFACE\n\nREADER: you are warned.\n\nACT I\n\n${EXCHANGE}\n\n*** END OF THE PROJECT GUTENBERG EBOOK ***\n\nWARRANTY: none.`,
  );

  expect(listHeadings(script)).toEqual(['Front matter', 'Act I', 'End notes']);
  expect(listLines(script)).toEqual(EXCHANGE_LINES);
});

test('sides keep the speeches before their first heading', async () => {
  const script = await importText(
    `${EXCHANGE}\n\nINT. SHED - DAY\n\n${EXCHANGE}`,
  );

  expect(listHeadings(script)).toEqual(['Opening', 'Int. Shed - Day']);
  expect(listSpeeches(script)).toHaveLength(8);
});

test('a title is not also a line', async () => {
  const script = await importText(`LOW TIDE\n\n${EXCHANGE}`);

  expect(script.title).toBe('Low Tide');
  expect(listHeadings(script)).toEqual(['Scene 1']);
});

test('a script with no title takes its file name', async () => {
  const script = await importFile({
    name: 'Low_Tide.txt',
    bytes: Buffer.from(EXCHANGE),
  });

  expect(script.title).toBe('Low Tide');
});

test.each([
  ['en', 'You moved the clock.', 'I only wound it.'],
  ['fr', 'Il a encore perdu la clé de la maison.', 'Vous ne le saviez pas ?'],
  ['de', 'Ich habe den Schlüssel nicht gefunden.', 'Dann müssen wir warten.'],
  ['es', '¿Quién dejó la puerta abierta?', 'Yo no fui, y usted lo sabe.'],
  [
    'it',
    'Chi ha lasciato la porta aperta questa notte?',
    'Non sono stato io, e tutti lo sanno.',
  ],
  ['ru', 'Кто оставил дверь открытой?', 'Это был не я, и вы это знаете.'],
  ['ja', '誰がドアを開けたのですか。', 'わたしではありません。'],
])('detects the language %s', async (language, first, second) => {
  expect(await importText(`A: ${first}\nB: ${second}`)).toMatchObject({
    language,
  });
});
