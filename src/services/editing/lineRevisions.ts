import type { Script } from '../../types/script';
import { revisionSchema, type Revision } from '../../types/scriptEdits';
import type { Session } from '../session/Session';

/** Returns a line's displaced texts, the latest first. */
export async function fetchLineRevisions(
  { backend }: Session,
  script: Script,
  lineId: string,
): Promise<Revision[]> {
  if (!script.isUploaded) {
    return [];
  }
  const documents = await backend.read({
    path: `scripts/${script.id}/revisions`,
    filters: [['lineId', '==', lineId]],
  });
  return documents
    .map(document => revisionSchema.parse(document))
    .sort((a, b) => b.createdAt - a.createdAt);
}
