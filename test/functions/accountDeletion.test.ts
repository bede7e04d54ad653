import { getApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createMediaContext } from '../../dev/functions/createMediaContext';
import { PROJECT_ID } from '../../dev/ports';
import { createDeleteAccount } from '../../functions/src/deletion/deleteAccount';
import { createDeletionFunctions } from '../../functions/src/deletion/createDeletionFunctions';
import {
  FINAL_SWEEP_DELAY_MS,
  createDeletionJob,
  runDeletionJob,
} from '../../functions/src/deletion/deletionJob';
import { ensureAccountCallable } from '../../src/types/account';
import {
  deleteAccountCallable,
  exportAccountDataCallable,
} from '../../src/types/accountData';
import { dumpProject, filterDump, restoreDump } from '../support/emulatorDump';
import { openIsolatedProject } from '../support/feed';
import { populateAccount } from '../support/populateAccount';
import { admin, invokeCallable, readServerDocument } from '../support/server';
import { createTestUser, waitForAssertion } from '../support/sessions';

const { mediaHost } = createMediaContext();
const projects = [];
let fixture;
let userId;
let dump;

beforeAll(async () => {
  fixture = await populateAccount(mediaHost);
  userId = fixture.user.userId;
  const { member, troupeId, privateScriptId, sharedScriptId, memberScriptId } =
    fixture;
  dump = filterDump(await dumpProject(PROJECT_ID), [
    userId,
    member.userId,
    troupeId,
    privateScriptId,
    sharedScriptId,
    memberScriptId,
  ]);
}, 180000);

afterAll(() => Promise.all(projects.map(project => project.close())));

/** Copies the account to a project without triggers, where the test alone runs the job. */
async function requestDeletionInCopy(keepsSharedScripts) {
  const projectId = `demo-deletion-${randomUUID().slice(0, 8)}`;
  const project = openIsolatedProject(projectId);
  projects.push(project);
  await restoreDump(projectId, dump);
  const context = {
    firestore: project.firestore,
    auth: getAuth(getApp(projectId)),
    mediaHost: null,
    now: Date.now,
  };
  await createDeletionJob(context, userId, keepsSharedScripts);
  return { projectId, context };
}

function runScheduledSweep(context) {
  return createDeletionFunctions({
    ...context,
    now: () => Date.now() + FINAL_SWEEP_DELAY_MS,
  }).resumeDeletionJobs.run({});
}

async function findPathsContaining(projectId, id) {
  return Object.keys(filterDump(await dumpProject(projectId), [id]));
}

function fetchMediaStatuses() {
  return Promise.all(
    fixture.mediaKeys.map(
      async key =>
        (
          await fetch(
            await mediaHost.signUrl({
              method: 'GET',
              key,
              expiresAt: Date.now() + 60000,
            }),
          )
        ).status,
    ),
  );
}

test('the fixture fills every collection that the rules name', () => {
  const expected = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(
      /match .*\/(\w+)\/\{\w+\} \{/g,
    ),
  ].map(match => match[1]);
  const filled = Object.keys(dump).map(path => path.split('/').at(-2));

  expect(expected.filter(collection => !filled.includes(collection))).toEqual(
    [],
  );
});

test("the export has the user's comments and no one else's", async () => {
  const { documents } = await fixture.user.backend.call(
    exportAccountDataCallable,
    { type: 'account' },
  );

  const comments = Object.entries(documents).filter(([path]) =>
    path.includes('/comments/'),
  );
  expect(comments.map(([, { authorId }]) => authorId)).toEqual([
    userId,
    userId,
  ]);
});

test("another user's script cannot be exported", async () => {
  await expect(
    fixture.member.backend.call(exportAccountDataCallable, {
      type: 'script',
      scriptId: fixture.privateScriptId,
    }),
  ).rejects.toMatchObject({ code: 'not-owner' });
});

test('a sign-in older than five minutes is refused', async () => {
  const deleteAccount = createDeleteAccount({
    ...admin,
    now: () => Date.now() + 6 * 60000,
  });

  await expect(
    invokeCallable(deleteAccount, userId, { keepsSharedScripts: true }),
  ).rejects.toMatchObject({ details: { refusal: 'sign-in-required' } });
});

test.each([2, 5, 8, 11, 14])(
  'a job that fails at commit %i leaves nothing after its next run',
  async failingCommitNumber => {
    const { projectId, context } = await requestDeletionInCopy(true);
    const createBatch = context.firestore.batch.bind(context.firestore);
    let commitCount = 0;
    jest.spyOn(context.firestore, 'batch').mockImplementation(() => {
      if (++commitCount === failingCommitNumber) {
        throw new Error('Instance stopped');
      }
      return createBatch();
    });
    await expect(runDeletionJob(context, userId)).rejects.toThrow(
      'Instance stopped',
    );

    await runScheduledSweep(context);

    expect(await findPathsContaining(projectId, userId)).toEqual([]);
  },
);

test('a shared script is erased when its owner does not leave it to the troupe', async () => {
  const { projectId, context } = await requestDeletionInCopy(false);

  await runScheduledSweep(context);

  expect(
    await findPathsContaining(projectId, `scripts/${fixture.sharedScriptId}`),
  ).toEqual([]);
});

test('a login deleted in the console loses its data too', async () => {
  const other = await createTestUser();

  await admin.auth.deleteUser(other.userId);

  await waitForAssertion(async () =>
    expect(await readServerDocument(`users/${other.userId}`)).toBeUndefined(),
  );
});

describe('after deleteAccount', () => {
  let earlierMediaStatuses;

  beforeAll(async () => {
    earlierMediaStatuses = await fetchMediaStatuses();
    await fixture.user.backend.call(deleteAccountCallable, {
      keepsSharedScripts: true,
    });
    await waitForAssertion(async () =>
      expect(await readServerDocument(`users/${userId}`)).toBeUndefined(),
    );
    await runScheduledSweep({ ...admin, mediaHost });
  });

  test('no document contains the user id', async () => {
    await waitForAssertion(async () =>
      expect(await findPathsContaining(PROJECT_ID, userId)).toEqual([]),
    );
  });

  test('every hosted file is gone', async () => {
    expect({
      before: earlierMediaStatuses,
      after: await fetchMediaStatuses(),
    }).toEqual({ before: Array(5).fill(200), after: Array(5).fill(404) });
  });

  test('the spent receipt remains', async () => {
    expect(
      await readServerDocument(`spentReceipts/hash-${fixture.member.userId}`),
    ).toEqual({});
  });

  test('the member owns the troupe and the shared script', async () => {
    const expected = { ownerId: fixture.member.userId };

    expect(
      await readServerDocument(`troupes/${fixture.troupeId}`),
    ).toMatchObject(expected);
    expect(
      await readServerDocument(`scripts/${fixture.sharedScriptId}`),
    ).toMatchObject(expected);
  });

  test('the old token cannot write a document', async () => {
    await expect(
      fixture.user.backend.write([
        { path: `users/${userId}/roles`, id: 'x', fields: {} },
      ]),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('the old token cannot recreate the account', async () => {
    await expect(
      fixture.user.backend.call(ensureAccountCallable, { displayName: 'Ana' }),
    ).rejects.toMatchObject({ code: 'account-inactive' });
  });
});
