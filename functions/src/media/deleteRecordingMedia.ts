import { getRecordingKeyPrefix } from '../../../src/types/recording';
import type { Script } from '../../../src/types/script';
import type { CoreContext } from '../shared/CoreContext';
import type { MediaContext } from './MediaContext';

/** Deletes every author's hosted recordings of `script`. Call it before their records are deleted. */
export async function deleteRecordingMedia(
  { firestore, mediaHost }: CoreContext & MediaContext,
  script: Script,
): Promise<void> {
  if (!mediaHost) {
    return;
  }
  const { docs } = await firestore
    .collection(`scripts/${script.id}/recordings`)
    .select('authorId')
    .get();
  const authorIds = new Set<string>([
    script.ownerId,
    ...script.memberIds,
    ...docs.map(recording => recording.get('authorId')),
  ]);
  await Promise.all(
    [...authorIds].map(authorId =>
      mediaHost.deleteByPrefix(getRecordingKeyPrefix(authorId, script.id)),
    ),
  );
}
