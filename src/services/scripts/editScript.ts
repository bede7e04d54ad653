import chunk from 'lodash/chunk';
import max from 'lodash/max';
import type { Script } from '../../types/script';
import {
  MAX_CHANGES_PER_EDIT,
  deleteScriptCallable,
  editScriptCallable,
  type ScriptChange,
} from '../../types/scriptEdits';
import type { Session } from '../session/Session';
import { changesScript } from '../sync/operationOrder';
import {
  createCallOperation,
  createPatch,
  type Patch,
} from '../sync/operations';
import {
  defineOwnedScripts,
  defineScriptContent,
  defineSharedScripts,
} from './scriptCollections';

/** The server writes a text up to three times, at up to 3 bytes a character, and a commit holds 10 MiB. */
const MAX_EDIT_LENGTH = 1000000;

function createChangePatch(
  userId: string,
  script: Script,
  { target, id, baseVersion, fields }: ScriptChange,
): Patch {
  const scripts =
    script.ownerId === userId
      ? defineOwnedScripts(userId)
      : defineSharedScripts(userId);
  const { key, query } =
    target === 'script' ? scripts : defineScriptContent(script.id)[target];
  return {
    collectionKey: key,
    path: query.path,
    id,
    fields: { ...fields, version: baseVersion + 1 },
  };
}

function splitChanges(changes: readonly ScriptChange[]): ScriptChange[][] {
  const longestLength =
    max(changes.map(change => JSON.stringify(change).length)) ?? 1;
  return chunk(
    changes,
    Math.min(MAX_CHANGES_PER_EDIT, Math.floor(MAX_EDIT_LENGTH / longestLength)),
  );
}

/** Applies `changes` on the phone and queues them for the edit callable. */
export async function editScript(
  { userId, devices, outbox }: Session,
  script: Script,
  summary: string,
  changes: readonly ScriptChange[],
): Promise<void> {
  const operations = splitChanges(changes).map(batch => {
    const request = editScriptCallable.request.parse({
      scriptId: script.id,
      editId: devices.createId(),
      changes: batch,
    });
    const patches = request.changes.map(change =>
      createChangePatch(userId, script, change),
    );
    return createCallOperation(summary, editScriptCallable, request, patches);
  });
  await outbox.enqueue(...operations);
}

export function renameScript(
  session: Session,
  script: Script,
  title: string,
): Promise<void> {
  return editScript(session, script, `Rename “${script.title}” to “${title}”`, [
    {
      target: 'script',
      id: script.id,
      baseVersion: script.version,
      fields: { title },
    },
  ]);
}

export async function deleteScript(
  { userId, outbox }: Session,
  script: Script,
): Promise<void> {
  const unsentChanges = outbox.operations
    .getState()
    .filter(operation => changesScript(operation, script.id));
  // The deletion would otherwise wait behind the stalled change.
  if (unsentChanges.some(({ stallReason }) => stallReason !== undefined)) {
    await outbox.remove(...unsentChanges);
  }
  await outbox.enqueue(
    createCallOperation(
      `Delete “${script.title}”`,
      deleteScriptCallable,
      { scriptId: script.id },
      [createPatch(defineOwnedScripts(userId), script.id, { isDeleted: true })],
    ),
  );
}
