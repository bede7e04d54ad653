import type { DocumentReference } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import {
  characterSchema,
  lineSchema,
  type Line,
} from '../../../src/types/script';
import { parseSnapshot } from '../shared/documents';
import type { LineWindow, WindowLine } from './engine/LineWindow';

/** Reads only the named lines and their speakers, whatever the length of the script. */
export async function readLineWindow(
  scriptReference: DocumentReference,
  line: Line,
  neighborLineIds: readonly string[],
): Promise<LineWindow> {
  const lineSnapshots = await Promise.all(
    [...new Set(neighborLineIds)].map(id =>
      scriptReference.collection('lines').doc(id).get(),
    ),
  );
  const neighbors = sortBy(
    lineSnapshots
      .flatMap(snapshot => parseSnapshot(snapshot, lineSchema) ?? [])
      .filter(
        ({ sceneId, isDeleted }) => sceneId === line.sceneId && !isDeleted,
      ),
    ({ order }) => order,
  );
  const before = neighbors.filter(({ order }) => order < line.order).reverse();
  const after = neighbors.filter(({ order }) => order > line.order);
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
