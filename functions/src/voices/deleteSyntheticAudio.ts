import { FieldValue } from 'firebase-admin/firestore';
import type { CoreContext } from '../shared/CoreContext';

/** Deletes every user's spoken cues of a script. The records that they were paid for remain. */
export async function deleteSyntheticAudio(
  { firestore }: CoreContext,
  scriptId: string,
): Promise<void> {
  const { docs } = await firestore
    .collectionGroup('syntheticCues')
    .where('scriptId', '==', scriptId)
    .select()
    .get();
  await Promise.all(
    docs.map(({ ref }) =>
      ref.update({ mp3: FieldValue.delete(), scriptId: FieldValue.delete() }),
    ),
  );
}
