import { listDifferingPhrases } from '../../../src/memory/phraseDiff';
import { scoreLine } from '../../../src/memory/scoring';

const LINE = 'I thought you had them in your coat.';

test.each([
  ['an exact line', LINE, []],
  ['a dropped ending', 'I thought you had them', [['in your coat', undefined]]],
  [
    'added words',
    'I thought that maybe you had them in your coat',
    [['', 'that maybe']],
  ],
  [
    'a paraphrase',
    'they are in my bag',
    [
      ['I thought you had them', 'they are'],
      ['your coat', 'my bag'],
    ],
  ],
])('groups the differences of %s', (_name, attemptText, expectedPhrases) => {
  const { diff } = scoreLine(LINE, attemptText, {
    language: 'en',
    input: 'typed',
  });

  expect(
    listDifferingPhrases(diff).map(({ start, end, actualText }) => [
      LINE.slice(start, end),
      actualText,
    ]),
  ).toEqual(expectedPhrases);
});
