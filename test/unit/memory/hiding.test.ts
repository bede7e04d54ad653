import {
  getFirstLetter,
  selectHiddenIndexes,
} from '../../../src/memory/hiding';
import { tokenizeWords } from '../../../src/memory/words';

const WORDS = tokenizeWords(
  'I am [extraordinarily calm] perfectly certain that you never wrote to me.',
  'en',
);

function listHiddenWords(hideLevel) {
  const indexes = selectHiddenIndexes(WORDS, hideLevel);
  return WORDS.filter((_, index) => indexes.has(index)).map(word => word.text);
}

test.each([0, 30, 50, 100])(
  'level %i hides that percentage of the words',
  hideLevel => {
    expect(listHiddenWords(hideLevel)).toHaveLength(hideLevel / 10);
  },
);

test('hides the longest words first', () => {
  expect(listHiddenWords(20)).toEqual(['perfectly', 'certain']);
});

test('raising the level never reveals a word', () => {
  for (let level = 1; level <= 100; level++) {
    expect(listHiddenWords(level)).toEqual(
      expect.arrayContaining(listHiddenWords(level - 1)),
    );
  }
});

test('spreads words of equal length over the line', () => {
  const words = tokenizeWords('我们从前在这里很快乐', 'zh');
  expect(selectHiddenIndexes(words, 30)).toEqual(new Set([0, 2, 5]));
});

test('a first letter keeps its case and its combining marks', () => {
  expect(tokenizeWords('’Tis E\u0301mile', 'en').map(getFirstLetter)).toEqual([
    'T',
    'E\u0301',
  ]);
});
