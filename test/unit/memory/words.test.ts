import fc from 'fast-check';
import { tokenizeWords } from '../../../src/memory/words';

const LANGUAGES = [
  'de',
  'en-GB',
  'es',
  'fr',
  'it',
  'ja',
  'nl',
  'pl',
  'pt',
  'ru',
  'uk',
  'zh',
  'und',
];

test.each([
  ['en', '“Don’t,” she said—twice.', ['Don’t', 'she', 'said', 'twice']],
  ['en', 'Well [she sits] go[]on.', ['Well', 'go', 'on']],
  [
    'en',
    'A three-volume novel, £1,200.',
    ['A', 'three', 'volume', 'novel', '£1,200'],
  ],
  ['ru', 'Что-то не так!', ['Что', 'то', 'не', 'так']],
  ['hi', 'मुझे नहीं पता।', ['मुझे', 'नहीं', 'पता']],
  ['ja', 'OKです、先生。', ['OK', 'で', 'す', '先', '生']],
  ['th', 'ไม่รู้', ['ไ', 'ม่', 'รู้']],
  ['en', '… [Beat.]', []],
])('splits %s text: %s', (language, text, expected) => {
  expect(tokenizeWords(text, language).map(word => word.text)).toEqual(
    expected,
  );
});

test.each([
  ['en', 'DON’T', 'dont'],
  ['en', 'ﬁancée', 'fiancee'],
  ['en', '21st', 'twentyfirst'],
  ['en', 'constructor', 'constructor'],
  ['de', 'Straße', 'strasse'],
  ['de', '3', 'drei'],
  ['ru', 'Твоё', 'твое'],
  ['ru', 'мой', 'мой'],
])('normalizes %s "%s"', (language, text, expected) => {
  expect(tokenizeWords(text, language)[0].normalized).toBe(expected);
});

test('offsets point at each word in any text', () => {
  const unit = fc.oneof(
    fc.constantFrom('[', ']', ' ', '’', '-', 'a', '7', '.'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), text =>
      tokenizeWords(text, 'en').every(
        word => text.slice(word.start, word.end) === word.text,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('any numeral is one word in every language', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{1,20}(\.\d{1,8}|th)?$/),
      fc.constantFrom(...LANGUAGES),
      (numeral, language) => tokenizeWords(numeral, language).length === 1,
    ),
    { seed: 1, numRuns: 2000 },
  );
});
