import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { decodeText } from '../../../src/importing/readers/decodeText';

const ASCII_EXCHANGE =
  'ANA: It is the end of the road.\nBO: That is what you said to me.\n';
const LATIN_TEXTS = Object.entries({
  'ASCII only': ASCII_EXCHANGE,
  'one accent': 'Zoë: Hello.\nBo: Hi.',
  'one curly quote': 'ANA: I don’t know.\nBO: Fine.',
  'one dash': 'ANA: But I—\nBO: No.',
  'one accent after 250 KB': `${ASCII_EXCHANGE.repeat(4000)}ZOË: Hello.`,
  French: 'HÉLÈNE. — Où étais-tu ?\nRENÉ. — À côté, déjà prêt.',
  'French with grave accents':
    'PÈRE : Ma chère mère a été très sévère à côté de mon frère.',
  German: 'JÜRGEN: Schön, daß du da bist.\nANNA: Grüß dich.',
  'German with dashes':
    'JÖRG: Ich weiß es – daß du müde wärst, hätte ich gewußt. – Größer wär’ schöner.',
  Spanish: 'MARÍA: ¿Qué pasó, señor?\nJOSÉ: ¡Nada!',
});
const CYRILLIC_TEXTS = Object.entries({
  Russian: 'Аня: Да.\nБорис: Нет.',
  Ukrainian: 'ОЛЯ: Де ти був? Її немає.\nІВАН: Я читав.',
});
const ALL_TEXTS = [
  ...LATIN_TEXTS,
  ...CYRILLIC_TEXTS,
  ['one emoji', 'ana: hi 😀\nbo: ok'],
];

describe.each([
  ['UTF-8', ALL_TEXTS, text => Buffer.from(text)],
  ['UTF-16LE', ALL_TEXTS, text => Buffer.from(`\ufeff${text}`, 'utf16le')],
  [
    'UTF-16BE',
    ALL_TEXTS,
    text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  ],
  ['Windows-1252', LATIN_TEXTS, createSinglebyteEncoder('windows-1252')],
  ['Windows-1251', CYRILLIC_TEXTS, createSinglebyteEncoder('windows-1251')],
])('%s', (_encoding, texts, encodeText) => {
  test.each(texts)('decodes %s', (_name, text) => {
    expect(decodeText(encodeText(text))).toBe(text);
  });
});
