import { groupThreads } from '../../../src/services/troupes/commentThreads';

const createComment = (id, publishedAt, fields = {}) => ({
  id,
  troupeId: 'troupe',
  scriptId: 'script',
  lineId: 'l1',
  authorId: 'other',
  createdAt: 0,
  publishedAt,
  ...fields,
});
const listIds = records => records.map(({ id }) => id);

test('orders a thread by server time, whatever the phones report', () => {
  const [thread] = groupThreads(
    [
      createComment('second', 20, { createdAt: 1 }),
      createComment('first', 10, { createdAt: 99 }),
    ],
    new Map(),
    'me',
  );
  expect(listIds(thread.comments)).toEqual(['first', 'second']);
});

test('puts unsent comments last, in the order of writing', () => {
  const [thread] = groupThreads(
    [
      createComment('later', null, { createdAt: 2 }),
      createComment('earlier', null, { createdAt: 1 }),
      createComment('sent', 10),
    ],
    new Map(),
    'me',
  );
  expect(listIds(thread.comments)).toEqual(['sent', 'earlier', 'later']);
});

test('lists the thread with the latest comment first', () => {
  const threads = groupThreads(
    [
      createComment('a', 10),
      createComment('b', 20, { lineId: 'l2' }),
      createComment('c', 30),
    ],
    new Map(),
    'me',
  );
  expect(listIds(threads)).toEqual(['script_l1', 'script_l2']);
});

test('separates equal line ids of different scripts', () => {
  const threads = groupThreads(
    [createComment('a', 10), createComment('b', 20, { scriptId: 'another' })],
    new Map(),
    'me',
  );
  expect(threads).toHaveLength(2);
});

test('counts only comments after the read marker as unread', () => {
  const [thread] = groupThreads(
    [createComment('read', 10), createComment('unread', 11)],
    new Map([['script_l1', { readUntil: 10 }]]),
    'me',
  );
  expect(listIds(thread.unreadComments)).toEqual(['unread']);
});

test("never counts the user's own comments as unread", () => {
  const [thread] = groupThreads(
    [createComment('own', 10, { authorId: 'me' })],
    new Map(),
    'me',
  );
  expect(thread.unreadComments).toEqual([]);
});
