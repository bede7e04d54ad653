import { lineSchema } from '../../../src/types/script';
import { editScriptCallable } from '../../../src/types/scriptEdits';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp } from '../shared/documents';
import { enforceRateLimit } from '../shared/rateLimit';
import { resolveChange } from './resolveChange';
import { getAccessibleScript } from './scriptAccess';

const editedLineSchema = lineSchema.omit({ id: true, updatedAt: true });

export function createEditScript(context: CoreContext): Callable {
  const { firestore, now } = context;
  return createCallable(
    context,
    editScriptCallable,
    async ({ scriptId, editId, changes }, { id: editorId }) => {
      await enforceRateLimit(context, editorId, 'editScript');
      const scriptReference = firestore.doc(`scripts/${scriptId}`);
      // This marker makes a retry of the same editId a no-op.
      const editReference = scriptReference
        .collection('appliedEdits')
        .doc(editId);
      const references = changes.map(({ target, id }) =>
        target === 'script'
          ? scriptReference
          : scriptReference.collection(target).doc(id),
      );

      await firestore.runTransaction(async transaction => {
        const [scriptSnapshot, editSnapshot, snapshots] = await Promise.all([
          transaction.get(scriptReference),
          transaction.get(editReference),
          transaction.getAll(...references),
        ]);
        const script = getAccessibleScript(scriptSnapshot, editorId);
        if (!script) {
          throw createRefusal(
            editScriptCallable,
            'script-unavailable',
            `scriptId ${scriptId} is not accessible`,
          );
        }
        if (editSnapshot.exists) {
          return;
        }

        changes.forEach((change, index) => {
          const snapshot = snapshots[index]!;
          const resolution = resolveChange(change, snapshot.data(), {
            editorId,
            ownerId: script.ownerId,
          });
          if (!resolution) {
            throw createRefusal(
              editScriptCallable,
              'invalid-request',
              `changes[${index}] creates a record without all of its fields`,
            );
          }
          if (resolution.fields) {
            transaction.set(snapshot.ref, addTimestamp(resolution.fields), {
              merge: true,
            });
          }
          if (resolution.fields && change.target === 'lines') {
            // Devices listen to this copy, so a live query never spans a whole play.
            transaction.set(
              scriptReference.collection('editedLines').doc(change.id),
              addTimestamp(
                editedLineSchema.parse({
                  ...snapshot.data(),
                  ...resolution.fields,
                }),
              ),
            );
          }
          if (resolution.revision) {
            transaction.create(
              scriptReference.collection('revisions').doc(`${editId}-${index}`),
              addTimestamp({
                ...resolution.revision,
                lineId: change.id,
                createdAt: now(),
              }),
            );
          }
        });
        transaction.create(editReference, addTimestamp({}));
      });
      return {};
    },
  );
}
