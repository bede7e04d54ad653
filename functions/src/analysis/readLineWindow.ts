import type { DocumentReference } from 'firebase-admin/firestore';
import {
  characterSchema,
  lineSchema,
  type Line,
} from '../../../src/types/script';
import { parseSnapshot } from '../shared/documents';
import {
  WINDOW_RADIUS,
  type LineWindow,
  type WindowLine,
} from './engine/LineWindow';

/** Returns the nearest line first. */
async function readNeighbors(
  scriptReference: DocumentReference,
  { sceneId, order }: Line,
  direction: 'asc' | 'desc',
): Promise<Line[]> {
  const { docs } = await scriptReference
    .collection('lines')
    .where('sceneId', '==', sceneId)
    .where('isDeleted', '==', false)
    .orderBy('order', direction)
    .startAfter(order)
    .limit(WINDOW_RADIUS)
    .get();
  return docs.flatMap(snapshot => parseSnapshot(snapshot, lineSchema) ?? []);
}

/** Reads a bounded number of documents, whatever the length of the script. */
export async function readLineWindow(
  scriptReference: DocumentReference,
  line: Line,
): Promise<LineWindow> {
  const [before, after] = await Promise.all([
    readNeighbors(scriptReference, line, 'desc'),
    readNeighbors(scriptReference, line, 'asc'),
  ]);
  const characterIds = new Set(
    [...before, line, ...after].flatMap(each => each.characterIds),
  );
  const snapshots = await Promise.all(
    [...characterIds].map(id =>
      scriptReference.collection('characters').doc(id).get(),
    ),
  );
  const namesById = new Map(
    snapshots.map(snapshot => [
      snapshot.id,
      parseSnapshot(snapshot, characterSchema)?.name,
    ]),
  );
  const toWindowLine = (source: Line): WindowLine => ({
    kind: source.kind,
    text: source.text,
    speakers: source.characterIds.flatMap(id => namesById.get(id) ?? []),
  });
  return {
    before: before.map(toWindowLine),
    line: toWindowLine(line),
    after: after.map(toWindowLine),
  };
}
