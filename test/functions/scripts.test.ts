import {
  deleteScriptCallable,
  editScriptCallable,
} from '../../src/types/scriptEdits';
import { admin, readServerDocument } from '../support/server';
import { createTestUser, uploadTestScript } from '../support/sessions';

let owner;
let scriptId;

beforeEach(async () => {
  owner = await createTestUser();
  scriptId = await uploadTestScript(owner);
});

function sendTextEdit(session, editId, text, id = 'l2') {
  return session.backend.call(editScriptCallable, {
    scriptId,
    editId,
    changes: [{ target: 'lines', id, baseVersion: 1, fields: { text } }],
  });
}

describe('completeScriptUpload', () => {
  test('flags the first script', async () => {
    expect(await readServerDocument(`scripts/${scriptId}`)).toMatchObject({
      isFirstScript: true,
      isUploaded: true,
    });
  });

  test('does not flag another script after the first is deleted', async () => {
    await owner.backend.call(deleteScriptCallable, { scriptId });

    const secondScriptId = await uploadTestScript(owner);

    expect(await readServerDocument(`scripts/${secondScriptId}`)).toMatchObject(
      { isFirstScript: false },
    );
  });
});

describe('editScript', () => {
  test('keeps the replaced text as a revision', async () => {
    await sendTextEdit(owner, 'edit1', 'Tickets?');

    expect(
      await readServerDocument(`scripts/${scriptId}/revisions/edit1-0`),
    ).toMatchObject({
      lineId: 'l2',
      reason: 'replaced',
      text: 'Did you bring the tickets?',
    });
  });

  test('applies a retried editId once', async () => {
    await sendTextEdit(owner, 'edit1', 'First');
    await sendTextEdit(owner, 'edit2', 'Second');

    await sendTextEdit(owner, 'edit1', 'First');

    expect(
      await readServerDocument(`scripts/${scriptId}/lines/l2`),
    ).toMatchObject({ text: 'Second', version: 3 });
  });

  test('refuses a stranger', async () => {
    await expect(
      sendTextEdit(await createTestUser(), 'edit1', 'Mine'),
    ).rejects.toMatchObject({ code: 'script-unavailable' });
  });

  test('refuses empty text', async () => {
    await expect(sendTextEdit(owner, 'edit1', ' ')).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });

  test('refuses to create a line from partial fields', async () => {
    await expect(
      sendTextEdit(owner, 'edit1', 'New', 'unknown'),
    ).rejects.toMatchObject({ code: 'invalid-request' });
  });
});

describe('deleteScript', () => {
  test('leaves a tombstone without the title or any content', async () => {
    await owner.backend.call(deleteScriptCallable, { scriptId });

    expect(await readServerDocument(`scripts/${scriptId}`)).toMatchObject({
      isDeleted: true,
      title: 'Deleted script',
    });
    expect(
      await admin.firestore.doc(`scripts/${scriptId}`).listCollections(),
    ).toEqual([]);
  });

  test('refuses a stranger', async () => {
    const stranger = await createTestUser();

    await expect(
      stranger.backend.call(deleteScriptCallable, { scriptId }),
    ).rejects.toMatchObject({ code: 'not-owner' });
  });
});
