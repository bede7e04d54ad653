import type { ReactElement } from 'react';
import {
  BookmarkedListenView,
  type ListenCallbacks,
} from '../components/listen/BookmarkedListenView';
import { ScriptGate } from '../components/script/ScriptGate';
import type { PracticeTarget } from '../types/script';

export function ListenScreen({
  target,
  ...callbacks
}: ListenCallbacks & { target: PracticeTarget }): ReactElement {
  return (
    <ScriptGate
      scriptId={target.scriptId}
      title="Listen"
      onBack={callbacks.onBack}
    >
      {script => (
        <BookmarkedListenView
          key={JSON.stringify(target)}
          {...callbacks}
          script={script}
          target={target}
        />
      )}
    </ScriptGate>
  );
}
