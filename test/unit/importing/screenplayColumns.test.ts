import { readAfter } from '../../support/importing/readAfter';

/** Texts, by the column at which each starts. */
type Row = Record<number, string>;

function printRow(cells: Row) {
  return Object.entries(cells).reduce(
    (row, [indent, text]) => row.padEnd(Number(indent)) + text,
    '',
  );
}

function printRows(rows: Row[]) {
  return rows.map(printRow).join('\n');
}

const EXCHANGE = printRows([
  { 0: 'INT. HALL - NIGHT\n' },
  { 0: 'Rain runs down the long windows of the hall, and nobody moves.\n' },
  { 20: 'ANA' },
  { 10: 'Is it late already?\n' },
  { 20: 'BO' },
  { 10: 'You know that it is.\n' },
  { 20: 'CY' },
  { 10: 'Then we must go home.\n\n' },
]);

function readRows(rows: Row[]) {
  return readAfter(EXCHANGE, printRows(rows));
}

test.each<[string, Row]>([
  ['indented from their speeches', { 10: 'ANA', 39: 'BO' }],
  ['flush with their speeches', { 5: 'ANA', 34: 'BO' }],
  ['far right of their speeches', { 21: 'ANA', 50: 'BO' }],
  ['followed by colons', { 10: 'ANA:', 39: 'BO:' }],
])('splits two speeches under names %s', async (_, cueRow) => {
  expect(
    await readRows([
      cueRow,
      { 5: 'I never said that you', 34: 'You said it twice on the' },
      { 5: 'could.', 34: 'way here.' },
    ]),
  ).toEqual([
    'Ana: I never said that you could.',
    'Bo: You said it twice on the way here.',
  ]);
});

test('splits a row whose left speech fills its column', async () => {
  expect(
    await readRows([
      { 10: 'ANA', 39: 'BO' },
      { 5: 'I never swore that you could', 34: 'You said it twice on the' },
      { 5: 'drive.', 34: 'way here.' },
    ]),
  ).toEqual([
    'Ana: I never swore that you could drive.',
    'Bo: You said it twice on the way here.',
  ]);
});

test('splits three columns', async () => {
  expect(
    await readRows([
      { 6: 'ANA', 28: 'BO', 50: 'CY' },
      { 0: 'I never did.', 22: 'You did.', 44: 'Stop it.' },
    ]),
  ).toEqual(['Ana: I never did.', 'Bo: You did.', 'Cy: Stop it.']);
});

test.each<[string, Row[], string[]]>([
  ['a cue', [{ 20: 'CY' }, { 10: 'Stop it.' }], ['Cy: Stop it.']],
  ['action', [{ 0: 'The door slams.' }], ['!The door slams.']],
  [
    'another pair',
    [
      { 10: 'CY', 39: 'ANA' },
      { 5: 'She did.', 34: 'You liar.' },
    ],
    ['Cy: She did.', 'Ana: You liar.'],
  ],
])('ends both speeches at %s with no gap above', async (_, rows, expected) => {
  expect(
    await readRows([
      { 10: 'ANA', 39: 'BO' },
      { 5: 'I never did.', 34: 'You did, and you' },
      { 34: 'know it.' },
      ...rows,
    ]),
  ).toEqual([
    'Ana: I never did.',
    'Bo: You did, and you know it.',
    ...expected,
  ]);
});

test.each<Row>([{ 0: 'START HERE' }, { 0: 'END #2' }, { 50: '<-- END' }])(
  'does not take the audition mark %j for a column',
  async mark => {
    expect(
      await readRows([{ ...mark, 20: 'ANA' }, { 10: 'I never did.' }]),
    ).toEqual(['Ana: I never did.']);
  },
);

test('does not speak a song title in the dialogue column', async () => {
  const lines = await readRows([
    { 0: '[Music.]' },
    { 0: '(CONTINUED)' },
    { 11: 'SONG 2: ONE MORE CUP' },
  ]);

  expect(lines.at(-1)).toBe('!SONG 2: ONE MORE CUP');
});

test('speaks parentheses inside a sentence where parentheticals have their own lines', async () => {
  const lines = await readRows([
    { 20: 'ANA' },
    { 15: '(softly)' },
    { 10: 'Bring the boat (unless the' },
    { 10: 'wind has turned) at ten.' },
  ]);

  expect(lines).toEqual([
    'Ana: [softly] Bring the boat (unless the wind has turned) at ten.',
  ]);
});
