import fc from 'fast-check';
import { scoreLine } from '../../../src/memory/scoring';

const TYPED = { language: 'en', input: 'typed' };
const SPOKEN = { language: 'en', input: 'spoken' };

function computeEditDistance(a, b) {
  if (a.length === 0 || b.length === 0) {
    return a.length + b.length;
  }
  return Math.min(
    computeEditDistance(a.slice(1), b) + 1,
    computeEditDistance(a, b.slice(1)) + 1,
    computeEditDistance(a.slice(1), b.slice(1)) + (a[0] === b[0] ? 0 : 1),
  );
}

function listWordErrors(line, attempt, options) {
  return scoreLine(line, attempt, options)
    .diff.filter(entry => entry.kind !== 'kept')
    .map(({ kind, start, end, actualText }) => [
      kind,
      line.slice(start, end),
      actualText,
    ]);
}

describe('typed input', () => {
  test('scores 100 × (1 − edit distance / the larger word count)', () => {
    const words = fc.array(
      fc.constantFrom('a', 'part', 'apart', 'no', 'know'),
      { minLength: 1, maxLength: 6 },
    );
    fc.assert(
      fc.property(words, words, (line, attempt) => {
        const wordCount = Math.max(line.length, attempt.length);
        const expected =
          (100 * (wordCount - computeEditDistance(line, attempt))) / wordCount;
        expect(scoreLine(line.join(' '), attempt.join(' '), TYPED).score).toBe(
          Math.floor(expected),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test.each([
    ['“Don’t—please, DON’T!”', "dont please don't"],
    ['Well, [sitting down] go on.', 'well go on'],
    ['A three-volume novel', 'a three volume novel'],
    ['Not to-day, not today.', 'not today not to-day'],
    ['I am twenty-one.', 'i am 21'],
    ['In 1895.', 'in eighteen ninety-five'],
    ['A hundred and five men', '105 men'],
    ['1,000 times, on May 3rd', 'one thousand times on may third'],
    ['Five dollars, by six o’clock.', '$5 by 6:00'],
    ['Mr. Hale & the F.B.I.', 'mister hale and the FBI'],
    ['[Sighs.]', ''],
  ])('"%s" typed as "%s" costs nothing', (line, attempt) => {
    expect(scoreLine(line, attempt, TYPED).score).toBe(100);
  });

  test.each([
    ['de', 'Einundzwanzig Jahre!', '21 jahre'],
    ['fr', 'Vingt et un ans, déjà.', '21 ans deja'],
    ['ru', 'Ещё двадцать пять.', 'еще 25'],
    ['zh', '我二十一岁。', '我21岁'],
  ])('numerals cost nothing in %s', (language, line, attempt) => {
    expect(scoreLine(line, attempt, { ...TYPED, language }).score).toBe(100);
  });

  test('an empty attempt scores 0', () => {
    expect(scoreLine('Go on.', '', TYPED).score).toBe(0);
  });

  test('lists dropped, changed and added words in order', () => {
    expect(
      listWordErrors(
        'Well, I kept the letter, you know.',
        'i kept that letter you know dear',
        TYPED,
      ),
    ).toEqual([
      ['dropped', 'Well', undefined],
      ['changed', 'the', 'that'],
      ['added', '', 'dear'],
    ]);
  });

  test('places an added word after the word before it', () => {
    expect(scoreLine('Go, now.', 'go on now', TYPED).diff[1]).toEqual({
      kind: 'added',
      start: 2,
      end: 2,
      actualText: 'on',
    });
  });
});

describe('spoken input', () => {
  test.each([
    ['I know their knight.', 'eye no there night'],
    ['I am not indifferent.', 'i am not in different'],
    ['It is all ready, Cecily.', 'it is already sicily'],
    ['I scream for it.', 'ice cream for it'],
    ['They’re waiting.', 'they are waiting'],
  ])('"%s" heard as "%s" costs nothing', (line, heard) => {
    expect(scoreLine(line, heard, SPOKEN).score).toBe(100);
  });

  test.each([
    ['I kept the letter.', 'i kept the note', ['changed', 'letter', 'note']],
    ['I will not go.', 'i will go', ['dropped', 'not', undefined]],
    ['I will go.', 'i will just go', ['added', '', 'just']],
    ['I can’t stay.', 'i can stay', ['changed', 'can’t', 'can']],
    ['Then she left.', 'then he left', ['changed', 'she', 'he']],
    [
      'It was their garden.',
      'it was there house',
      ['changed', 'garden', 'house'],
    ],
    ['It is not Cecily.', 'it is sicily', ['dropped', 'not', undefined]],
    [
      'I am not indifferent.',
      'i am in different',
      ['dropped', 'not', undefined],
    ],
  ])('"%s" said as "%s" shows the word error', (line, heard, expected) => {
    expect(listWordErrors(line, heard, SPOKEN)).toEqual([expected]);
  });

  test('a different line fails', () => {
    expect(
      scoreLine('Who left the gate open?', 'you promised me an answer', SPOKEN)
        .score,
    ).toBeLessThan(40);
  });
});
