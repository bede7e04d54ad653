import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement } from 'react';
import {
  isWholeScene,
  type SceneSelection,
} from '../../rehearsal/runningOrder';
import { LineRangeSheet } from '../practice/LineRangeSheet';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import type { OpenScript } from '../script/ScriptGate';
import { Row } from '../ui';

interface SceneRangeRowsProps extends OpenScript {
  selection: SceneSelection;
  onChange(selection: SceneSelection): void;
}

/** Chooses a run of scenes, or a range of lines in one scene. */
export function SceneRangeRows({
  content,
  role,
  selection,
  onChange,
}: SceneRangeRowsProps): ReactElement {
  const [sheet, setSheet] = useState<'first' | 'last' | 'lines' | null>(null);
  const sheetProps = { content, role, onClose: () => setSheet(null) };
  const { scenes } = content;
  const { sceneId, lastSceneId = sceneId } = selection;
  const getIndex = (id: string): number =>
    scenes.findIndex(scene => scene.id === id);
  /** Ends that would cross collapse onto `chosenId`. */
  const selectRange = (
    firstId: string,
    lastId: string,
    chosenId: string,
  ): void =>
    onChange(
      getIndex(firstId) < getIndex(lastId)
        ? { sceneId: firstId, lastSceneId: lastId }
        : { sceneId: chosenId },
    );

  return (
    <>
      {scenes.length > 1 && (
        <>
          <Row
            icon={ArrowRightFromLine}
            title="First scene"
            subtitle={scenes[getIndex(sceneId)]?.heading}
            hasChevron
            onPress={() => setSheet('first')}
          />
          <Row
            icon={ArrowRightToLine}
            title="Last scene"
            subtitle={scenes[getIndex(lastSceneId)]?.heading}
            hasChevron
            onPress={() => setSheet('last')}
          />
        </>
      )}
      {sceneId === lastSceneId && (
        <Row
          icon={ListOrdered}
          title="Lines to play"
          subtitle={
            isWholeScene(selection) ? 'Whole scene' : 'Part of the scene'
          }
          hasChevron
          onPress={() => setSheet('lines')}
        />
      )}

      {sheet === 'first' && (
        <ScenePickerSheet
          {...sheetProps}
          title="First scene"
          sceneId={sceneId}
          onSelect={id => selectRange(id, lastSceneId, id)}
        />
      )}
      {sheet === 'last' && (
        <ScenePickerSheet
          {...sheetProps}
          title="Last scene"
          sceneId={lastSceneId}
          onSelect={id => selectRange(sceneId, id, id)}
        />
      )}
      {sheet === 'lines' && (
        <LineRangeSheet {...sheetProps} sceneId={sceneId} onSelect={onChange} />
      )}
    </>
  );
}
