import {
  INVITE_CODE_ALPHABET,
  createInviteLink,
  findLinkedCode,
  inviteCodeSchema,
} from '../../../src/types/inviteCode';

const getErrorMessage = text =>
  inviteCodeSchema.safeParse(text).error.issues[0].message;

test.each([
  'K7MQ4XHD',
  'k7mq 4xhd',
  '  K7MQ-4XHD\n',
  'K 7 M Q 4 X H D',
  'K7MQ\u00a0\u200b4XHD.',
  'Ｋ７ＭＱ４ＸＨＤ',
  'cuelight://join/k7mq4xhd/',
  'Join us on Cuelight. Type the code K7MQ 4XHD, or open cuelight://join/K7MQ4XHD',
])('reads the code from %j', text => {
  expect(inviteCodeSchema.parse(text)).toBe('K7MQ4XHD');
});

test('the alphabet has no look-alike character', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});

test.each(['', 'K7MQ4XH', 'K7MQ4XHDD', 'cuelight://join/'])(
  'states the length for %j',
  text => {
    expect(getErrorMessage(text)).toBe('A code has 8 letters and numbers.');
  },
);

test('names a character that no code contains', () => {
  expect(getErrorMessage('K7MO4XHD')).toBe(
    'Codes never contain “O”. Check it again.',
  );
});

test('finds the code of a link that it created', () => {
  expect(findLinkedCode(createInviteLink('K7MQ4XHD'))).toBe('K7MQ4XHD');
});

test.each([
  'https://example.test/join/K7MQ4XHD',
  'cuelight://import?text=cuelight%3A%2F%2Fjoin%2FK7MQ4XHD',
])('finds no code in %s', url => {
  expect(findLinkedCode(url)).toBeUndefined();
});
