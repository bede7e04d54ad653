import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import {
  groupTakesByScene,
  type TakeSection,
} from '../../services/tape/takeSections';
import type { Take, TapeTarget } from '../../types/take';
import { useScriptContent } from '../scripts/useScriptContent';
import { useTakes } from './useTakes';

export interface ScriptTakes {
  isLoaded: boolean;
  sections: readonly TakeSection[];
  /** In the order of export. */
  keptTakes: readonly Take[];
  discardedTakes: readonly Take[];
  /** The newest take, until another is selected. */
  selectedTake: Take | undefined;
  /** The scene for a new take; undefined while the script is unavailable. */
  target: TapeTarget | undefined;
  selectTake(takeId: string): void;
}

/** The state of the Takes screen, which also works once the script is deleted. */
export function useScriptTakes(scriptId: string): ScriptTakes {
  const { isLoaded, takes, discardedTakes } = useTakes(scriptId);
  const script = useScriptContent(scriptId);
  const [selectedId, selectTake] = useState<string>();
  const scenes = script.status === 'ready' ? script.content.scenes : undefined;
  const sections = useMemo(
    () => groupTakesByScene(takes, scenes ?? []),
    [takes, scenes],
  );
  const selectedTake = takes.find(({ id }) => id === selectedId) ?? takes[0];
  const preferredSceneId =
    selectedTake?.sceneId ??
    (script.status === 'ready' ? script.role.lastSceneId : null);
  const scene =
    scenes?.find(({ id }) => id === preferredSceneId) ?? scenes?.[0];

  return {
    isLoaded: isLoaded && script.status !== 'loading',
    sections,
    keptTakes: sections
      .flatMap(section => sortBy(section.takes, 'number'))
      .filter(({ isKept }) => isKept),
    discardedTakes,
    selectedTake,
    target: scene && { scriptId, sceneId: scene.id },
    selectTake,
  };
}
