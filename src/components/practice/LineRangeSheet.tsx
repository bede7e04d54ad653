import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SceneSelection } from '../../rehearsal/runningOrder';
import { space } from '../../theme/tokens';
import { SceneLines } from '../script/SceneLines';
import type { OpenScript } from '../script/ScriptGate';
import { AppText, Button, Sheet } from '../ui';

interface LineRangeSheetProps extends OpenScript {
  sceneId: string;
  onSelect(selection: SceneSelection): void;
  onClose(): void;
}

/** Picks a range of a scene's lines with two taps. */
export function LineRangeSheet({
  content,
  role,
  sceneId,
  onSelect,
  onClose,
}: LineRangeSheetProps): ReactElement {
  const [firstLineId, setFirstLineId] = useState<string>();
  const selectRange = (selection: SceneSelection): void => {
    onClose();
    onSelect(selection);
  };
  return (
    <Sheet
      title="Choose lines"
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label="Whole scene"
          onPress={() => selectRange({ sceneId })}
        />
      }
    >
      <AppText aria-live="polite" tone="accent" style={styles.instruction}>
        {firstLineId ? 'Now tap the last line.' : 'Tap the first line.'}
      </AppText>
      <SceneLines
        content={content}
        role={role}
        lines={content.linesBySceneId.get(sceneId) ?? []}
        focusedLineId={firstLineId}
        onPressLine={({ id }) =>
          firstLineId
            ? selectRange({ sceneId, firstLineId, lastLineId: id })
            : setFirstLineId(id)
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: space.lg },
});
