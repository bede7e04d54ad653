import sumBy from 'lodash/sumBy';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  listCharacters,
  selectScenes,
  type ImportPreview,
  type PreviewCharacter,
} from '../../importing/preview/importPreview';
import {
  pushCorrection,
  toggleRole,
  undoCorrection,
  type PreviewHistory,
} from '../../importing/preview/previewHistory';
import type { ParsedScript } from '../../types/parsedScript';
import { useToast } from '../useToast';

export interface PreviewEditor {
  preview: ImportPreview;
  /** What confirming imports: the corrected script, cut to the selected scenes and pages. */
  selectedScript: ParsedScript;
  characters: readonly PreviewCharacter[];
  doubtfulLineCount: number;
  hasCorrections: boolean;
  /** Shows `message` in a toast that offers undo. */
  applyCorrection(corrected: ImportPreview, message: string): void;
  undo(): void;
  toggleRole(name: string): void;
}

/** Calls `onChange` with the first preview, and after every change. */
export function usePreviewEditor(
  initialPreview: ImportPreview,
  onChange: (preview: ImportPreview) => void,
): PreviewEditor {
  const { showToast, dismissToast } = useToast();
  const [history, setHistory] = useState<PreviewHistory>({
    current: initialPreview,
    previous: [],
  });
  const preview = history.current;
  const { script, excludedSceneIndexes, pageRange } = preview;
  const selection = useMemo(() => {
    const scenes = selectScenes({ script, excludedSceneIndexes, pageRange });
    return {
      selectedScript: { ...script, scenes },
      characters: listCharacters(scenes),
      doubtfulLineCount: sumBy(
        scenes,
        ({ lines }) => lines.filter(line => line.isDoubtful).length,
      ),
    };
  }, [script, excludedSceneIndexes, pageRange]);

  const reportChange = useEffectEvent(onChange);
  useEffect(() => reportChange(preview), [preview]);

  // The toast's Undo has no target once the preview has closed.
  useEffect(() => dismissToast, [dismissToast]);

  const undo = (): void => {
    dismissToast();
    setHistory(undoCorrection);
  };
  return {
    ...selection,
    preview,
    hasCorrections: history.previous.length > 0,
    applyCorrection(corrected, message) {
      setHistory(current => pushCorrection(current, corrected));
      showToast(message, { label: 'Undo', onPress: undo });
    },
    undo,
    toggleRole: name => setHistory(current => toggleRole(current, name)),
  };
}
