import { scriptSchema } from '../../../src/types/script';
import { deleteScriptCallable } from '../../../src/types/scriptEdits';
import type { MediaContext } from '../media/MediaContext';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { addTimestamp, parseSnapshot } from '../shared/documents';
import { BULK_OPTIONS } from '../shared/globalOptions';
import { eraseScriptContent } from './eraseScriptContent';

export function createDeleteScript(
  context: CoreContext & MediaContext,
): Callable {
  const { firestore } = context;
  return createCallable(
    context,
    deleteScriptCallable,
    async ({ scriptId }, account) => {
      const reference = firestore.doc(`scripts/${scriptId}`);
      const script = parseSnapshot(await reference.get(), scriptSchema);
      // A script whose upload never started has nothing to delete.
      if (!script) {
        return {};
      }
      if (script.ownerId !== account.id) {
        throw createRefusal(
          deleteScriptCallable,
          'not-owner',
          `scriptId ${scriptId} is not owned by the caller`,
        );
      }
      // The tombstone informs other devices, and keeps the id from being reused.
      await reference.update(
        addTimestamp({
          isDeleted: true,
          isUploaded: true,
          title: 'Deleted script',
          troupeId: null,
          memberIds: [],
        }),
      );
      await eraseScriptContent(context, script);
      return {};
    },
    BULK_OPTIONS,
  );
}
