import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import { updateRole } from '../../src/services/scripts/roles';
import { defineScriptContent } from '../../src/services/scripts/scriptCollections';
import {
  defineComments,
  deleteComment,
  postComment,
  sendCommentOperation,
} from '../../src/services/troupes/comments';
import {
  defineCastings,
  defineTroupes,
} from '../../src/services/troupes/troupeCollections';
import { removeMemberCallable } from '../../src/types/troupe';
import { waitForAssertion } from '../support/sessions';
import { createTroupeSessions, setOnline } from '../support/troupeSessions';

let owner, member, troupeId, scriptId;

beforeEach(async () => {
  ({
    sessions: [owner, member],
    troupeId,
    scriptId,
  } = await createTroupeSessions(2));
});

function waitForRecords({ store }, definition, expected) {
  return waitForAssertion(async () =>
    expect((await store.loadCollection(definition)).records).toMatchObject(
      expected,
    ),
  );
}

const waitForComments = (session, expected) =>
  waitForRecords(session, defineComments(session.userId, scriptId), expected);
const commentOnLine = (session, body) =>
  postComment(session, { troupeId, scriptId, lineId: 'l2' }, body);
const removeMember = () =>
  owner.backend.call(removeMemberCallable, { troupeId, userId: member.userId });

test('a comment written offline shows at once, and arrives once even if it is sent twice', async () => {
  await setOnline(member, false);
  await commentOnLine(member, 'From the train');
  await waitForComments(member, [
    { body: 'From the train', publishedAt: null },
  ]);
  const [operation] = member.outbox.operations.getState();

  await setOnline(member, true);
  await waitForEmptyOutbox(member);
  await sendCommentOperation(member, operation);
  await waitForComments(owner, [
    { body: 'From the train', authorId: member.userId },
  ]);
});

test('a deleted comment leaves every phone', async () => {
  const id = await commentOnLine(member, 'Too soon');
  await waitForComments(owner, [{ id }]);
  await deleteComment(member, { scriptId, id });
  await waitForEmptyOutbox(member);
  await waitForComments(member, []);
  await waitForComments(owner, []);
});

test('roles reach the cast board, whether chosen before or after sharing', async () => {
  await waitForRecords(member, defineCastings(scriptId), [
    { userId: owner.userId, characterIds: ['c1'] },
  ]);
  await updateRole(
    member,
    { id: scriptId, title: 'The Ferry' },
    { characterIds: ['c1', 'c2'] },
  );
  await waitForRecords(owner, defineCastings(scriptId), [
    { userId: owner.userId },
    { userId: member.userId, characterIds: ['c1', 'c2'] },
  ]);
});

test('a role chosen offline by a removed member raises no refusal', async () => {
  await setOnline(member, false);
  await removeMember();
  await updateRole(
    member,
    { id: scriptId, title: 'The Ferry' },
    { characterIds: ['c2'] },
  );
  await waitForAssertion(() =>
    expect(member.outbox.operations.getState()).toHaveLength(2),
  );
  await setOnline(member, true);
  await expect(waitForEmptyOutbox(member)).resolves.toBeUndefined();
});

test("removal erases the troupe, its lines and its comments from the member's phone", async () => {
  await commentOnLine(owner, 'Confidential');
  await waitForComments(member, [{ body: 'Confidential' }]);
  await removeMember();
  await waitForRecords(member, defineTroupes(member.userId), []);
  await waitForRecords(member, defineScriptContent(scriptId).lines, []);
  await waitForComments(member, []);
});
