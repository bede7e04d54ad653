import { FieldValue } from 'firebase-admin/firestore';
import { toEpochMilliseconds } from '../../../src/types/firestoreData';
import { scriptSchema } from '../../../src/types/script';
import { completeScriptUploadCallable } from '../../../src/types/scriptEdits';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';

export function createCompleteScriptUpload(context: CoreContext): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    completeScriptUploadCallable,
    async ({ scriptId }, { id: userId }) => {
      const scriptReference = firestore.doc(`scripts/${scriptId}`);
      const accountReference = firestore.doc(`users/${userId}`);
      await firestore.runTransaction(async transaction => {
        const script = parseSnapshot(
          await transaction.get(scriptReference),
          scriptSchema,
        );
        if (script?.ownerId !== userId || script.isDeleted) {
          throw createRefusal(
            completeScriptUploadCallable,
            'script-unavailable',
            `scriptId ${scriptId} is deleted or has another owner`,
          );
        }
        if (script.isUploaded) {
          return;
        }
        const isFirstScript =
          (await transaction.get(accountReference)).get('firstScriptId') ===
          null;
        if (isFirstScript) {
          transaction.update(
            accountReference,
            addTimestamp({ firstScriptId: scriptId }),
          );
        }
        transaction.update(
          scriptReference,
          addTimestamp({
            isUploaded: true,
            isFirstScript,
            uploadedAt: FieldValue.serverTimestamp(),
          }),
        );
      });
      return {
        uploadedAt: toEpochMilliseconds(
          (await scriptReference.get()).get('uploadedAt'),
        ),
      };
    },
  );
}
