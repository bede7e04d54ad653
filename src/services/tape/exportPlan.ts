import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import type { ExportPreferences, Take } from '../../types/take';
import { toSafeFileName } from '../media/fileNames';
import { getTrimmedDurationMs, isDiscarded, isSlate } from './takes';

const MAX_NAME_PART_WORD_COUNT = 4;

export interface ExportFile {
  /** Stays the same while the file has the same takes. */
  id: string;
  name: string;
  takes: readonly Take[];
}

/** "INT. DRAWING-ROOM" becomes "IntDrawingRoom", and "McKay" keeps its case. */
function formatNamePart(text: string): string {
  return (text.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [])
    .slice(0, MAX_NAME_PART_WORD_COUNT)
    .map(word =>
      word === word.toUpperCase() && !/^[IVX]+$/.test(word)
        ? word.toLowerCase()
        : word,
    )
    .map(upperFirst)
    .join('');
}

function getSceneName(takes: readonly Take[]): string {
  const [first, ...others] = takes.filter(take => !isSlate(take));
  if (!first) {
    return 'Slate';
  }
  return others.every(({ sceneId }) => sceneId === first.sceneId)
    ? first.sceneHeading
    : first.scriptTitle;
}

/** Makes each name safe, and numbers those that would be the same. */
export function toUniqueFileNames(names: readonly string[]): string[] {
  const usedNames = new Set<string>();
  return names.map(name => {
    const safeName = toSafeFileName(name, 'mp4');
    let uniqueName = safeName;
    for (let count = 2; usedNames.has(uniqueName.toLowerCase()); count++) {
      uniqueName = safeName.replace(/\.mp4$/, `_${count}.mp4`);
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}

/** Arranges the kept ones of `takes`, in their order, into files named Name_Role_Scene.mp4. */
export function planExport(
  takes: readonly Take[],
  actorName: string,
  { isJoined, slatePosition }: ExportPreferences,
): ExportFile[] {
  const [slates, scenes] = partition(
    takes.filter(take => take.isKept && !isDiscarded(take)),
    isSlate,
  );
  const orderedTakes =
    slatePosition === 'first' ? [...slates, ...scenes] : [...scenes, ...slates];
  const groups =
    isJoined && orderedTakes.length > 0
      ? [orderedTakes]
      : orderedTakes.map(take => [take]);
  const names = toUniqueFileNames(
    groups.map(group =>
      [actorName, group[0]?.roleName ?? '', getSceneName(group)]
        .map(formatNamePart)
        .join('_'),
    ),
  );
  return groups.map((group, index) => ({
    id: sortBy(group.map(({ id }) => id)).join(),
    name: names[index] ?? '',
    takes: group,
  }));
}

export function estimateExportBytes({ takes }: ExportFile): number {
  return sumBy(
    takes,
    take => (take.sizeBytes * getTrimmedDurationMs(take)) / take.durationMs,
  );
}
