import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ScriptEditor } from '../../services/editing/ScriptEditor';
import type { ScriptChange } from '../../types/scriptEdits';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

export interface ScriptEditorBinding {
  /** The label of the edit that `undo` reverts; undefined when there is none. */
  undoLabel: string | undefined;
  /** Shows `label`, such as "Line cut", in a toast with Undo. */
  apply(label: string, changes: readonly ScriptChange[]): Promise<void>;
  undo(): void;
}

export function useScriptEditor(scriptId: string): ScriptEditorBinding {
  const session = useSession();
  const { showToast, showError } = useToast();
  const editor = useMemo(
    () => new ScriptEditor(session, scriptId),
    [session, scriptId],
  );
  const undoLabel = useStore(editor.undoStack, stack => stack.at(-1)?.label);
  const undo = (): void =>
    void editor.undoEdit().then(() => showToast('Undone'), showError);
  return {
    undoLabel,
    undo,
    async apply(label, changes) {
      await editor.applyEdit(label, changes);
      showToast(label, { label: 'Undo', onPress: undo });
    },
  };
}
