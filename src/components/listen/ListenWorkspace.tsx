import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useListenPosition } from '../../hooks/listen/useListenPosition';
import type { PracticeTarget } from '../../types/script';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import type { OpenScript } from '../script/ScriptGate';
import { Chip, ChipGroup, LoadingView, Screen } from '../ui';
import { ListenView } from './ListenView';
import { SceneRangeRows } from './SceneRangeRows';

export type ListenCallbacks = Pick<
  ComponentProps<typeof ListenView>,
  'onRecordCues' | 'onBack'
>;

interface ListenWorkspaceProps extends ListenCallbacks {
  script: OpenScript;
  target: PracticeTarget;
}

/** ListenView with a choice of scenes and a bookmark. */
export function ListenWorkspace({
  script,
  target,
  ...callbacks
}: ListenWorkspaceProps): ReactElement {
  const { start, resumeOffer, changeStart, saveBookmark, clearBookmark } =
    useListenPosition(script.content, target);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!start) {
    return (
      <Screen title="Listen" onBack={callbacks.onBack}>
        <LoadingView label="Opening the script" />
      </Screen>
    );
  }
  return (
    <>
      <ListenView
        key={JSON.stringify(start)}
        {...script}
        {...callbacks}
        title="Listen"
        initialSelection={start.selection}
        startLineId={start.lineId}
        onLineStart={saveBookmark}
        onFinish={clearBookmark}
        onChooseScene={() => setIsPickerOpen(true)}
        suggestion={
          resumeOffer && (
            <ChipGroup isCentered>
              <Chip
                icon={Bookmark}
                label={`Resume ${resumeOffer.sceneHeading}`}
                isAccented
                onPress={resumeOffer.accept}
              />
            </ChipGroup>
          )
        }
        selectionRows={
          <SceneRangeRows
            {...script}
            selection={start.selection}
            onChange={selection => changeStart({ selection })}
          />
        }
      />
      {isPickerOpen && (
        <ScenePickerSheet
          {...script}
          sceneId={start.selection.sceneId}
          onSelect={sceneId => changeStart({ selection: { sceneId } })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
