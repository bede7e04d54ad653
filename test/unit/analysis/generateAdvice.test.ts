import { generateAdvice } from '../../../functions/src/analysis/advice/generateAdvice';
import { scoreLine } from '../../../src/memory/scoring';

const LINE = 'I thought you had them [Patting a pocket.] in your winter coat.';
const OTHER_LINE = 'The captain believed every word.';

function createAnswer(answerText: string, { lineText = LINE, ...fields } = {}) {
  return {
    id: 'l1',
    lineText,
    cueText: 'Did you bring the tickets?',
    answerText,
    input: 'typed',
    score: scoreLine(lineText, answerText, { language: 'en', input: 'typed' })
      .score,
    isOverruled: false,
    previousProgress: null,
    answeredAt: 1,
    ...fields,
  };
}

test.each([
  [
    'dropped-ending',
    'I thought you had them',
    'stopped before “in your winter coat”',
  ],
  [
    'dropped-opening',
    'you had them in your winter coat',
    'without “I thought”',
  ],
  ['dropped-words', 'I thought you had them in your coat', 'left out “winter”'],
  [
    'paraphrase',
    'I thought you had them in your warm jacket',
    '“warm jacket” for “winter coat”',
  ],
  [
    'added-words',
    'Well I thought you had them in your winter coat',
    'added “Well”',
  ],
  ['word-order', 'you had them in your winter coat I thought', 'every word'],
  ['different-line', 'No idea at all', '“No idea at all”'],
  ['no-answer', '', 'didn’t come'],
])('diagnoses %s, and quotes the line', (kind, answerText, expectedDetail) => {
  const items = generateAdvice([createAnswer(answerText)], 'en');

  expect(items).toMatchObject([{ kind, lineIds: ['l1'] }]);
  expect(items[0].detail).toContain(expectedDetail);
  expect(items[0].detail).toContain(
    '“I thought you had them in your winter coat”',
  );
});

test.each([
  ['similar-cues', 'Did you bring the passports?'],
  ['swapped-line', 'We are on board at last.'],
])('diagnoses %s, and drills both lines', (kind, cueText) => {
  const answers = [
    createAnswer(OTHER_LINE),
    createAnswer(OTHER_LINE, { id: 'l2', lineText: OTHER_LINE, cueText }),
  ];

  expect(generateAdvice(answers, 'en')).toMatchObject([
    { kind, lineIds: ['l1', 'l2'] },
  ]);
});

test('a weak line that fails again is reported as recurring', () => {
  const answer = createAnswer('', { previousProgress: { isWeak: true } });

  expect(generateAdvice([answer], 'en')[0].kind).toBe('recurring');
});

test('mistakes of one kind share an item, lowest score first', () => {
  const answers = [
    createAnswer('I thought you had them in your'),
    createAnswer('The captain', { id: 'l2', lineText: OTHER_LINE }),
  ];

  expect(generateAdvice(answers, 'en')).toMatchObject([
    { title: 'You drop the ends of lines', lineIds: ['l2', 'l1'] },
  ]);
});

test('an overruled answer gets no advice', () => {
  const answer = createAnswer('eye fought', { score: 100, isOverruled: true });

  expect(generateAdvice([answer], 'en')).toEqual([]);
});
