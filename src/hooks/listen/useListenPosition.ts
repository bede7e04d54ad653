import { useState } from 'react';
import { defineListenBookmark } from '../../services/listen/listenValues';
import type { ListenPosition } from '../../types/listen';
import type { PracticeTarget, ScriptContent } from '../../types/script';
import { useLocalValue } from '../useLocalValue';

interface ListenPositionBinding {
  /** Where the player starts; null until the bookmark is read. */
  start: ListenPosition | null;
  /** A bookmark in another scene than the one that was opened. */
  resumeOffer: { sceneHeading: string; accept(): void } | undefined;
  changeStart(position: ListenPosition): void;
  saveBookmark(lineId: string): void;
  clearBookmark(): void;
}

/** Opening the scene where listening stopped resumes it, unless a line was asked for. */
export function useListenPosition(
  content: ScriptContent,
  { scriptId, sceneId, lineId }: PracticeTarget,
): ListenPositionBinding {
  const { isLoaded, value, update } = useLocalValue(
    defineListenBookmark(scriptId),
  );
  const [start, setStart] = useState<ListenPosition | null>(null);
  const savedLine = content.linesById.get(value.position?.lineId ?? '');
  const savedScene = content.scenes.find(({ id }) => id === savedLine?.sceneId);
  const bookmark = savedScene ? value.position : null;

  if (isLoaded && !start) {
    const isResumed = bookmark && !lineId && savedScene?.id === sceneId;
    setStart(isResumed ? bookmark : { selection: { sceneId }, lineId });
  }

  const isElsewhere =
    bookmark?.selection !== start?.selection &&
    savedScene?.id !== start?.selection.sceneId;
  return {
    start,
    resumeOffer:
      bookmark && savedScene && isElsewhere
        ? { sceneHeading: savedScene.heading, accept: () => setStart(bookmark) }
        : undefined,
    changeStart: setStart,
    saveBookmark: currentLineId =>
      update({ position: start && { ...start, lineId: currentLineId } }),
    clearBookmark: () => update({ position: null }),
  };
}
