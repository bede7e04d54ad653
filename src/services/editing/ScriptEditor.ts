import { createStore } from 'zustand/vanilla';
import { AppError } from '../../types/errors';
import type { ScriptContent } from '../../types/script';
import { editScriptCallable, type ScriptChange } from '../../types/scriptEdits';
import { editScript } from '../scripts/editScript';
import { loadScriptContent } from '../scripts/scriptContent';
import type { Session } from '../session/Session';
import { invertChanges } from './invertChanges';

/** Quotes typed text, so that it can be copied back if the server refuses the edit. */
function summarizeEdit(
  { script }: ScriptContent,
  label: string,
  changes: readonly ScriptChange[],
): string {
  const texts = changes.flatMap(change =>
    change.target === 'lines' ? (change.fields.text ?? []) : [],
  );
  return `${label} in “${script.title}”${texts.length === 1 ? `: ${texts[0]}` : ''}`;
}

/** Applies edits to one script, and undoes them in reverse order. */
export class ScriptEditor {
  readonly undoStack = createStore<
    readonly { label: string; changes: ScriptChange[] }[]
  >(() => []);

  constructor(
    private readonly session: Session,
    private readonly scriptId: string,
  ) {}

  async applyEdit(
    label: string,
    changes: readonly ScriptChange[],
  ): Promise<void> {
    const content = await this.loadContent();
    const entry = { label, changes: invertChanges(content, changes) };
    await editScript(
      this.session,
      content.script,
      summarizeEdit(content, label, changes),
      changes,
    );
    this.undoStack.setState(stack => [...stack, entry], true);
  }

  async undoEdit(): Promise<void> {
    const entry = this.undoStack.getState().at(-1);
    if (entry) {
      const content = await this.loadContent();
      await editScript(
        this.session,
        content.script,
        summarizeEdit(content, 'Undo', entry.changes),
        entry.changes,
      );
      this.undoStack.setState(
        stack => stack.filter(other => other !== entry),
        true,
      );
    }
  }

  private async loadContent(): Promise<ScriptContent> {
    const content = await loadScriptContent(this.session, this.scriptId);
    if (!content) {
      throw new AppError(
        'script-unavailable',
        `scriptId ${this.scriptId} is not in the store`,
        editScriptCallable.refusals['script-unavailable'],
      );
    }
    return content;
  }
}
