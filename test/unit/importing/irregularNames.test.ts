import { readAfter } from '../../support/importing/readAfter';

describe.each([' ', '\t'])('where only %j follows a name', separator => {
  test.each([
    ['J.D.', 'J.D'],
    ['J. D.', 'J. D'],
    ['LADY M.', 'Lady M'],
    ['K.', 'K'],
    ['DR. J', 'Dr. J'],
    ['1ST MAN', '1st Man'],
    ['McCOY', 'McCoy'],
  ])('reads %s', async (name, expected) => {
    const printSpeech = (speaker: string, text: string) =>
      `${speaker}${separator}${text}\n`;
    const exchange =
      printSpeech('ANA', 'Is it late already?') +
      printSpeech(name, 'Then we must go home.') +
      printSpeech('BORIS', 'You know that it is.');

    expect(
      await readAfter(exchange, printSpeech(name, 'Give me the lamp.')),
    ).toEqual([`${expected}: Give me the lamp.`]);
  });
});

describe('a semicolon in place of a colon', () => {
  const EXCHANGE = 'ANA:\n  Is it late?\n\nBO:\n  You know it is.\n\n';

  test('still marks the name of a known character', async () => {
    expect(await readAfter(EXCHANGE, 'ANA;\n  Then we go.')).toEqual([
      'Ana: Then we go.',
    ]);
  });

  test('does not make a name of a lyric', async () => {
    expect(
      await readAfter(
        EXCHANGE,
        'ANA:\n  LET THEM IN\n\n  OPEN DOORS;\n  BEGIN',
      ),
    ).toEqual(['Ana: LET THEM IN\nOPEN DOORS;\nBEGIN']);
  });
});
