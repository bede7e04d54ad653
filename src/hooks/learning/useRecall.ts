import { useCallback, useState } from 'react';
import { isFullyHidden } from '../../services/learning/learnPass';
import { useAction, type Action } from '../useAction';
import type { Learning } from './useLearning';

interface RecallState {
  /** `checking` follows "Show line", and `studying` follows "Again". */
  view: 'hidden' | 'checking' | 'studying';
  hasPeeked: boolean;
  retryCount: number;
}

export interface Recall extends RecallState {
  markPeeked(): void;
  toggleLine(): void;
  retry(): void;
  answer: Action<'again' | 'gotIt'>;
}

/** One try at the current passage. Remount its component for each passage. */
export function useRecall(learning: Learning, text: string): Recall {
  const [state, setState] = useState<RecallState>({
    view: 'hidden',
    hasPeeked: false,
    retryCount: 0,
  });
  const retry = (): void =>
    setState({
      view: 'hidden',
      hasPeeked: false,
      retryCount: state.retryCount + 1,
    });
  const answer = useAction(async (choice: 'again' | 'gotIt') => {
    if (choice === 'gotIt') {
      const { language } = learning.part.content.script;
      const isUnaided =
        !state.hasPeeked && isFullyHidden(text, language, learning.position);
      await learning.submitResult({
        kind: isUnaided ? 'recalled' : 'assisted',
      });
      return;
    }
    await learning.submitResult({ kind: 'again' });
    if (state.view === 'hidden') {
      setState({ ...state, view: 'studying' });
    } else {
      retry();
    }
  });
  return {
    ...state,
    markPeeked: useCallback(
      () => setState(current => ({ ...current, hasPeeked: true })),
      [],
    ),
    toggleLine: () =>
      setState({
        ...state,
        view: state.view === 'hidden' ? 'checking' : 'hidden',
      }),
    retry,
    answer,
  };
}
