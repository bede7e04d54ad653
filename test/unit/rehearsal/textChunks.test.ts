import fc from 'fast-check';
import { tokenizeWords } from '../../../src/memory/words';
import { splitIntoChunks } from '../../../src/rehearsal/textChunks';

function listChunkParts(text: string) {
  return splitIntoChunks(text, tokenizeWords(text, 'en')).map(
    ({ prefix, word, suffix }) => [prefix, word?.text, suffix],
  );
}

test('keeps punctuation with its word', () => {
  expect(listChunkParts('“Well—no,” he')).toEqual([
    ['“', 'Well', '—'],
    ['', 'no', ',”'],
    ['', 'he', ''],
  ]);
});

test('finds no word in a direction', () => {
  expect(listChunkParts('[Go on] Go')).toEqual([
    ['', undefined, '(Go'],
    ['', undefined, 'on)'],
    ['', 'Go', ''],
  ]);
});

test('gives every word of any text exactly one chunk', () => {
  const texts = fc.string({
    unit: fc.constantFrom(..."ab1 \n[]'-.,&é你ש"),
    maxLength: 30,
    size: 'max',
  });
  fc.assert(
    fc.property(texts, text => {
      const words = tokenizeWords(text, 'en');
      const chunks = splitIntoChunks(text, words);
      expect(chunks.flatMap(chunk => chunk.word ?? [])).toEqual(words);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
