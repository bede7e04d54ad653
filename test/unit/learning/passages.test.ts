import fc from 'fast-check';
import { listPassages } from '../../../src/memory/passages';
import { tokenizeWords } from '../../../src/memory/words';

const LONG_SENTENCE = `${'On and on it goes '.repeat(5)}again.`;

function listWords(text) {
  return tokenizeWords(text, 'en').map(word => word.normalized);
}

test('a short speech is one passage', () => {
  expect(listPassages('No. Not today. Go home.', 'en')).toEqual([
    'No. Not today. Go home.',
  ]);
});

test.each([
  ['a full stop', 'I came here for one winter.'],
  ['a closing quote', 'And then she said, “Go home!”'],
  ['a title', 'I have never once met Mr. Worthing.'],
  ['a short exclamation', 'No! I will not go there.'],
  ['a direction', 'I came here for one [She sits. He stands.] winter.'],
])('a long speech splits after a sentence with %s', (_, sentence) => {
  const text = `${sentence} ${LONG_SENTENCE}`;
  expect(listPassages(text, 'en')).toEqual([sentence, LONG_SENTENCE, text]);
});

test('passages keep every word, and none has more than 30', () => {
  const token = fc.constantFrom(
    'word',
    'end.',
    'so,',
    'yes;',
    '“Go!”',
    'Mr.',
    '3.5',
    '[A beat. Then] on',
    '好。',
  );
  fc.assert(
    fc.property(fc.array(token, { minLength: 31, maxLength: 150 }), tokens => {
      const text = tokens.join(' ');
      const passages = listPassages(text, 'en').slice(0, -1).map(listWords);
      expect(passages.flat()).toEqual(listWords(text));
      expect(passages.filter(words => words.length > 30)).toEqual([]);
    }),
    { seed: 1 },
  );
});
