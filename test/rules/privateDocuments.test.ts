import { testFieldRules } from '../support/fieldRules';
import { listAllowedUsers } from '../support/listAllowedUsers';
import { setUpRules } from '../support/rules';
import { PRIVATE_DOCUMENTS } from './privateDocuments';

const USER_IDS = ['owner', 'stranger'];
const { canRead, canWrite, canDelete, seedDocuments } = setUpRules(USER_IDS);

async function getAccess(path: string, fields: object) {
  return {
    write: await listAllowedUsers(USER_IDS, userId =>
      canWrite(userId, path, fields),
    ),
    read: await listAllowedUsers(USER_IDS, userId => canRead(userId, path)),
    delete: await listAllowedUsers(USER_IDS, userId => canDelete(userId, path)),
  };
}

describe.each(PRIVATE_DOCUMENTS)('a private document:', document => {
  const { path, fields, monotonicFields = [] } = document;

  test(`${path} is read and written only by its owner`, async () => {
    expect(await getAccess(path, fields)).toEqual({
      write: ['owner'],
      read: ['owner'],
      delete: [],
    });
  });

  testFieldRules(canWrite, { ...document, userId: 'owner' });

  for (const fieldName of monotonicFields) {
    test(`${path} denies an older ${fieldName}`, async () => {
      await canWrite('owner', path, fields);
      expect(
        await canWrite('owner', path, { ...fields, [fieldName]: 1999 }),
      ).toBe(false);
    });
  }
});

test('an account that is being deleted writes no private document', async () => {
  await seedDocuments({ 'users/owner': { status: 'deleting' } });
  for (const { path, fields } of PRIVATE_DOCUMENTS) {
    expect([path, await canWrite('owner', path, fields)]).toEqual([
      path,
      false,
    ]);
  }
});

test.each([
  [
    'routineLogs/today_hum',
    { routineId: 'hum', date: 'today', utcOffsetMinutes: 0 },
  ],
  [
    'routineLogs/2027-01-08_a b',
    { routineId: 'a b', date: '2027-01-08', utcOffsetMinutes: 0 },
  ],
  ['hides/a b', { profileId: null }],
])('the malformed id in %s is denied', async (path, fields) => {
  expect(await canWrite('owner', `users/owner/${path}`, fields)).toBe(false);
});

describe.each([
  ['users/owner', ['owner']],
  ['quotas/owner', ['owner']],
  ['users/owner/progress/play/analyses/l1', ['owner']],
  ['users/owner/progress/play/advice/a1', ['owner']],
  ['users/owner/timeline/post', ['owner']],
  ['users/owner/syntheticCues/cue', []],
  ['users/owner/rateLimits/posts', []],
  ['purchases/hash', []],
  ['spentReceipts/hash', []],
  ['nameIndex/owner', []],
  ['deletionJobs/owner', []],
])("the server's %s", (path, readerIds) => {
  test(`is written by no client, and read by [${readerIds}]`, async () => {
    expect(await canWrite('owner', path, { userId: 'owner' })).toBe(false);
    await seedDocuments({ [path]: { status: 'active', userId: 'owner' } });
    expect(await getAccess(path, {})).toEqual({
      write: [],
      read: readerIds,
      delete: [],
    });
  });
});
