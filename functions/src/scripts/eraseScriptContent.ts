import type { Script } from '../../../src/types/script';
import { deleteRecordingMedia } from '../media/deleteRecordingMedia';
import type { MediaContext } from '../media/MediaContext';
import type { CoreContext } from '../shared/CoreContext';
import { deleteSyntheticAudio } from '../voices/deleteSyntheticAudio';

/** Deletes the script's words in every form, text and audio, but not its own document. Idempotent. */
export async function eraseScriptContent(
  context: CoreContext & MediaContext,
  script: Script,
): Promise<void> {
  const { firestore } = context;
  await deleteRecordingMedia(context, script);
  await deleteSyntheticAudio(context, script.id);
  // Test answers, analyses and advice quote the lines.
  for (const userId of [script.ownerId, ...script.memberIds]) {
    await firestore.recursiveDelete(
      firestore.doc(`users/${userId}/progress/${script.id}`),
    );
  }
  for (const collection of await firestore
    .doc(`scripts/${script.id}`)
    .listCollections()) {
    await firestore.recursiveDelete(collection);
  }
}
