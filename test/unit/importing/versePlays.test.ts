import { importText } from '../../../src/importing/importScript';
import { readAfter } from '../../support/importing/readAfter';
import { listSpeeches } from '../../support/importing/summaries';

const EXCHANGE = `ANA:
  I saw the lantern swinging on the quay
  And thought that you had come to take me home.

BO:
  I would have come before the turn of tide
  If you had sent a word to say you stayed.

`;
const STANZA = [
  'The winter leads her army down the hill,',
  'The river stiffens underneath the mill,',
  'And every bell in every town is still.',
];
const RUSSIAN_EXCHANGE =
  'Анна\nЯ видела фонарь на берегу\nИ думала, что ты пришел за мной.\nБорис\nЯ бы пришел задолго до зари,\nКогда бы ты прислала мне письмо.\n';

test('a stanza after an asterisk continues the song', async () => {
  const stanza = STANZA.map(line => `  ${line}\n`).join('');

  expect(await readAfter(EXCHANGE, `ANA:\n${stanza}  *\n${stanza}`)).toEqual([
    `Ana: ${[...STANZA, ...STANZA].join('\n')}`,
  ]);
});

test('a speech in italics continues past a short line', async () => {
  const lines = await readAfter(
    EXCHANGE,
    'ANA:\n  _Dark is the water.\n  A storm stands over the harbour,\n  A ship turns back._',
  );

  expect(lines).toEqual([
    'Ana: Dark is the water.\nA storm stands over the harbour,\nA ship turns back.',
  ]);
});

test('a long direction is recognized by its right alignment', async () => {
  const direction = 'Here they take the purse and bind the carrier.';
  const lines = await readAfter(
    `${EXCHANGE.trimEnd()}\n${'Exit.'.padStart(64)}\n\n`,
    `ANA:\n  Give me the rope.\n${direction.padStart(64)}`,
  );

  expect(lines).toEqual(['Ana: Give me the rope.', `!${direction}`]);
});

test.each([
  'Иван Северов\nНОЧЬ НА ПРИСТАНИ',
  'Иван Северов\nНочь на пристани',
  'Пристань\nДраматическая сцена',
])('the title block %j names no character', async titleBlock => {
  const script = await importText(
    `${titleBlock}\n${RUSSIAN_EXCHANGE.repeat(8)}`,
  );

  expect(listSpeeches(script)[0]).toMatch(/^Анна: /);
});

test.each(['Стук в дверь.', 'Все пьют молча.', 'Анна закрывает лицо руками.'])(
  'the unmarked direction %j under a full line of verse is action',
  async direction => {
    const verse = 'Когда бы ты прислала мне письмо.';

    expect(
      await readAfter(RUSSIAN_EXCHANGE, `Анна\n${verse}\n${direction}`),
    ).toEqual([`Анна: ${verse}`, `!${direction}`]);
  },
);

test('a name in the column of names interrupts an unfinished sentence', async () => {
  const exchange =
    '  Ann. I saw the lantern swinging on the quay\n    And thought that you had come to take me home.\n  Bor. I would have come before the turn of tide\n    If you had sent a word to say you stayed.\n';
  const lines = await readAfter(
    exchange.repeat(3),
    '  Ann. You never asked me! How was I to guess,\n  Bor. The whole town knew it.',
  );

  expect(lines.at(-1)).toBe('Bor: The whole town knew it.');
});

test('a setting just above a scene heading is not spoken', async () => {
  const lines = await readAfter(
    EXCHANGE,
    `ANA:\n  Give me the rope.\n\n  Dover.\n\nSCENE II\n\n${EXCHANGE}`,
  );

  expect(lines.slice(0, 2)).toEqual(['Ana: Give me the rope.', '!Dover.']);
});

test('a numbered translation note is not spoken', async () => {
  const lines = await readAfter(
    RUSSIAN_EXCHANGE,
    'Анна\nПрости, мой друг.\n1\nДобрый вечер (франц.).',
  );

  expect(lines).toEqual(['Анна: Прости, мой друг.', '!Добрый вечер (франц.).']);
});
