import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import { useEffect, useState } from 'react';
import { saveNote } from '../../services/notes/notes';
import type { AnalysisTopic } from '../../types/analysis';
import type { Line, ScriptContent } from '../../types/script';
import { useNotesByLineId } from '../notes/useNotes';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

const AUTOSAVE_DELAY_MS = 1000;
const AUTOSAVE_MAX_DELAY_MS = 10000;

export interface AnswerDrafts {
  getAnswer(topic: AnalysisTopic): string;
  setAnswer(topic: AnalysisTopic, text: string): void;
  saveAnswers(): Promise<void>;
}

/** Typed answers, which also save to the line's note after a pause in typing and on unmount. */
export function useAnswerDrafts(
  content: ScriptContent,
  line: Line,
): AnswerDrafts {
  const session = useSession();
  const { showError } = useToast();
  const note = useNotesByLineId(content.script.id).get(line.id);
  const [drafts, setDrafts] = useState<Partial<Record<AnalysisTopic, string>>>(
    {},
  );
  const [scheduleSave] = useState(() =>
    debounce((save: () => void) => save(), AUTOSAVE_DELAY_MS, {
      maxWait: AUTOSAVE_MAX_DELAY_MS,
    }),
  );
  useEffect(() => () => scheduleSave.flush(), [scheduleSave]);

  const saveDrafts = async (answers: typeof drafts): Promise<void> => {
    if (!isEmpty(answers)) {
      await saveNote(session, content, line, answers);
    }
  };

  return {
    getAnswer: topic => drafts[topic] ?? note?.[topic] ?? '',
    setAnswer(topic, text) {
      const nextDrafts = { ...drafts, [topic]: text };
      setDrafts(nextDrafts);
      scheduleSave(() => void saveDrafts(nextDrafts).catch(showError));
    },
    saveAnswers() {
      scheduleSave.cancel();
      return saveDrafts(drafts);
    },
  };
}
