import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { scriptSchema, type Script } from '../../../src/types/script';
import { parseSnapshot } from '../shared/documents';

/** Returns the script if it is uploaded, not deleted, and owned by or shared with `userId`. */
export function getAccessibleScript(
  snapshot: DocumentSnapshot,
  userId: string,
): Script | undefined {
  const script = parseSnapshot(snapshot, scriptSchema);
  if (!script?.isUploaded || script.isDeleted) {
    return undefined;
  }
  return script.ownerId === userId || script.memberIds.includes(userId)
    ? script
    : undefined;
}
