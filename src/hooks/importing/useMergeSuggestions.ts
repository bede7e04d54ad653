import { useMemo, useState } from 'react';
import { renameCharacter } from '../../importing/preview/corrections';
import { suggestMerges } from '../../importing/suggestMerges';
import type { PreviewEditor } from './usePreviewEditor';

interface Merge {
  sourceName: string;
  targetName: string;
}

export interface MergeSuggestions {
  /** `lineCount` is that of `sourceName`. */
  suggestions: readonly (Merge & { lineCount: number })[];
  accept(merge: Merge): void;
  dismiss(merge: Merge): void;
}

export function applyMerge(
  editor: PreviewEditor,
  { sourceName, targetName }: Merge,
): void {
  editor.applyCorrection(
    renameCharacter(editor.preview, sourceName, targetName),
    `Merged ${sourceName} into ${targetName}`,
  );
}

export function useMergeSuggestions(editor: PreviewEditor): MergeSuggestions {
  const { selectedScript, characters } = editor;
  const [dismissedNames, setDismissedNames] = useState<readonly string[]>([]);
  const merges = useMemo(() => suggestMerges(selectedScript), [selectedScript]);
  return {
    suggestions: merges
      .filter(({ sourceName }) => !dismissedNames.includes(sourceName))
      .map(merge => ({
        ...merge,
        lineCount:
          characters.find(({ name }) => name === merge.sourceName)?.lineCount ??
          0,
      })),
    accept: merge => applyMerge(editor, merge),
    dismiss: ({ sourceName }) =>
      setDismissedNames([...dismissedNames, sourceName]),
  };
}
