import { OWNER_ONLY_ACCESS, setUpRules } from '../support/rules';

const { canRead, canWrite, canDelete, seedDocuments } = setUpRules([
  'owner',
  'stranger',
]);
const LOG = {
  routineId: 'first-sounds',
  date: '2027-01-08',
  utcOffsetMinutes: -480,
};

function getPath({ date, routineId } = LOG, userId = 'owner') {
  return `users/${userId}/routineLogs/${date}_${routineId}`;
}

test.each(OWNER_ONLY_ACCESS)(
  'read by %s is allowed: %s',
  async (userId, expected) => {
    expect(await canRead(userId, getPath())).toBe(expected);
  },
);

test.each(OWNER_ONLY_ACCESS)(
  'write by %s is allowed: %s',
  async (userId, expected) => {
    expect(await canWrite(userId, getPath(), LOG)).toBe(expected);
  },
);

test('the owner can replace a log with a tombstone', async () => {
  await seedDocuments({ [getPath()]: LOG });

  expect(await canWrite('owner', getPath(), { isDeleted: true })).toBe(true);
});

test('the owner cannot delete the document', async () => {
  await seedDocuments({ [getPath()]: LOG });

  expect(await canDelete('owner', getPath())).toBe(false);
});

test('a deleted account cannot write', async () => {
  expect(
    await canWrite('deleted-user', getPath(LOG, 'deleted-user'), LOG),
  ).toBe(false);
});

test('an id that does not match the fields is denied', async () => {
  expect(
    await canWrite('owner', getPath(), { ...LOG, date: '2027-01-09' }),
  ).toBe(false);
});

test.each([
  ['an unknown field', { streak: 99 }],
  ['a malformed date', { date: 'today' }],
  ['a malformed routineId', { routineId: 'a b' }],
  ['an impossible offset', { utcOffsetMinutes: 900 }],
])('%s is denied', async (_, fields) => {
  const log = { ...LOG, ...fields };

  expect(await canWrite('owner', getPath(log), log)).toBe(false);
});
