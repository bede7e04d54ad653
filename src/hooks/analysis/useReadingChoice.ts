import { saveDiscardedReadings } from '../../services/analysis/analyses';
import { defineDiscardedReadings } from '../../services/analysis/analysisCollections';
import { saveNote } from '../../services/notes/notes';
import type { Reading } from '../../types/analysis';
import type { Line, ScriptContent } from '../../types/script';
import { useNotesByLineId } from '../notes/useNotes';
import { useAction } from '../useAction';
import { useCollection } from '../useCollection';
import { useSession } from '../useServices';

interface ReadingChoice {
  keptReadings: Reading[];
  discardedCount: number;
  /** Empty if none is chosen. */
  chosenAction: string;
  errorMessage: string | null;
  toggleReading(action: string): void;
  discardReading(action: string): void;
  restoreReadings(): void;
}

export function useReadingChoice(
  content: ScriptContent,
  line: Line,
  readings: readonly Reading[],
): ReadingChoice {
  const session = useSession();
  const scriptId = content.script.id;
  const chosenAction = useNotesByLineId(scriptId).get(line.id)?.action ?? '';
  const discarded = useCollection(
    defineDiscardedReadings(session.userId, scriptId),
  ).recordsById.get(line.id);
  const saving = useAction((save: () => Promise<unknown>) => save());

  const actions = readings.map(({ action }) => action);
  const isDiscarded = (action: string): boolean =>
    discarded?.actions.includes(action) ?? false;
  const saveChoice = (action: string): Promise<void> =>
    saveNote(session, content, line, { action });
  const saveDiscarded = (discardedActions: string[]): Promise<void> =>
    saveDiscardedReadings(session, scriptId, line.id, discardedActions);
  // A choice from an earlier analysis of the line stays listed, so it can be cleared.
  const earlierChoices =
    chosenAction === '' || actions.includes(chosenAction)
      ? []
      : [{ action: chosenAction, hint: 'Your earlier choice.' }];

  return {
    keptReadings: [
      ...readings.filter(({ action }) => !isDiscarded(action)),
      ...earlierChoices,
    ],
    discardedCount: actions.filter(isDiscarded).length,
    chosenAction,
    errorMessage: saving.errorMessage,
    toggleReading: action =>
      saving.run(() => saveChoice(action === chosenAction ? '' : action)),
    discardReading: action =>
      saving.run(async () => {
        if (action === chosenAction) {
          await saveChoice('');
        }
        await saveDiscarded(
          actions.filter(other => other === action || isDiscarded(other)),
        );
      }),
    restoreReadings: () => saving.run(() => saveDiscarded([])),
  };
}
