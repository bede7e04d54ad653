import type { ComponentProps, ReactElement } from 'react';
import { useLocalValue } from '../../hooks/useLocalValue';
import { defineListenBookmark } from '../../services/listen/listenValues';
import type { PracticeTarget } from '../../types/script';
import type { OpenScript } from '../script/ScriptGate';
import { LoadingView, Screen } from '../ui';
import { ListenView } from './ListenView';

export type ListenCallbacks = Pick<
  ComponentProps<typeof ListenView>,
  'onRecordCues' | 'onBack'
>;

interface BookmarkedListenViewProps extends ListenCallbacks {
  script: OpenScript;
  target: PracticeTarget;
}

/** Opening the scene where listening stopped resumes it, unless a line was asked for. */
export function BookmarkedListenView({
  script,
  target: { scriptId, sceneId, lineId },
  ...callbacks
}: BookmarkedListenViewProps): ReactElement {
  const bookmark = useLocalValue(defineListenBookmark(scriptId));
  if (!bookmark.isLoaded) {
    return (
      <Screen title="Listen" onBack={callbacks.onBack}>
        <LoadingView label="Opening the script" />
      </Screen>
    );
  }
  const { position } = bookmark.value;
  const savedLine = script.content.linesById.get(position?.lineId ?? '');
  const start =
    position && !lineId && savedLine?.sceneId === sceneId
      ? position
      : { selection: { sceneId }, lineId };
  return (
    <ListenView
      {...script}
      {...callbacks}
      title="Listen"
      initialSelection={start.selection}
      startLineId={start.lineId}
      savedPosition={position}
      onPositionChange={next => bookmark.update({ position: next })}
    />
  );
}
