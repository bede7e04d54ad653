import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { Scene } from '../../types/script';
import type { Take } from '../../types/take';

export interface TakeSection {
  title: string;
  takes: readonly Take[];
}

/** Groups `takes` by scene: in script order, then scenes that were cut, then slates. */
export function groupTakesByScene(
  takes: readonly Take[],
  scenes: readonly Scene[],
): TakeSection[] {
  const sections = Object.values(groupBy(takes, 'sceneId')).map(group => {
    const [oldestTake] = sortBy(group, 'createdAt');
    const sceneIndex = scenes.findIndex(({ id }) => id === oldestTake?.sceneId);
    const hasSlates = oldestTake?.sceneId === null;
    const heading = scenes[sceneIndex]?.heading ?? oldestTake?.sceneHeading;
    return {
      title: hasSlates ? 'Slates' : (heading ?? ''),
      takes: group,
      hasSlates,
      sceneIndex: sceneIndex < 0 ? scenes.length : sceneIndex,
      createdAt: oldestTake?.createdAt,
    };
  });
  return sortBy(sections, ['hasSlates', 'sceneIndex', 'createdAt']);
}
