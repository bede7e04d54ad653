import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { formatCharacterNames } from '../../memory/lineText';
import {
  getLinePosition,
  listSceneLines,
  moveLine,
} from '../../services/editing/lineChanges';
import type { Line } from '../../types/script';
import { LineView } from '../script/LineView';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  GroupTitle,
  Sheet,
} from '../ui';
import type { LineEditSheetProps } from './LineEditSheetProps';

export function MoveLineSheet({
  content,
  role,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  const [position, setPosition] = useState(() =>
    getLinePosition(content, line),
  );
  const [isPickingScene, setIsPickingScene] = useState(false);
  const { sceneId, index } = position;
  const siblings = listSceneLines(content, sceneId).filter(
    ({ id }) => id !== line.id,
  );
  const move = useAction(async () => {
    await editor.apply('Line moved', [moveLine(content, line, position)]);
    onClose();
  });

  const renderLine = (
    shownLine: Line | undefined,
    placeholder?: string,
  ): ReactElement =>
    shownLine ? (
      <LineView
        line={shownLine}
        speakerName={formatCharacterNames(content, shownLine.characterIds)}
        isMine={shownLine === line}
        numberOfLines={2}
      />
    ) : (
      <AppText variant="caption" tone="quiet" isCentered>
        {placeholder}
      </AppText>
    );

  if (isPickingScene) {
    return (
      <ScenePickerSheet
        title="Move to scene"
        content={content}
        role={role}
        sceneId={sceneId}
        onSelect={selectedId => setPosition({ sceneId: selectedId, index: 0 })}
        onClose={() => setIsPickingScene(false)}
      />
    );
  }
  return (
    <Sheet
      title="Move line"
      onClose={onClose}
      footer={
        <>
          <ChipGroup isCentered>
            <Chip
              icon={ArrowUp}
              label="Earlier"
              isDisabled={index === 0}
              onPress={() => setPosition({ sceneId, index: index - 1 })}
            />
            <Chip
              icon={ArrowDown}
              label="Later"
              isDisabled={index >= siblings.length}
              onPress={() => setPosition({ sceneId, index: index + 1 })}
            />
            {content.scenes.length > 1 && (
              <Chip
                label="Another scene"
                onPress={() => setIsPickingScene(true)}
              />
            )}
          </ChipGroup>
          <ErrorBanner message={move.errorMessage} />
          <Button
            label="Move here"
            isBusy={move.isPending}
            onPress={move.run}
          />
        </>
      }
    >
      <GroupTitle>
        {content.scenes.find(({ id }) => id === sceneId)?.heading ?? ''}
      </GroupTitle>
      {renderLine(siblings[index - 1], 'Start of the scene')}
      {renderLine(line)}
      {renderLine(siblings[index], 'End of the scene')}
    </Sheet>
  );
}
