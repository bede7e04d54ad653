import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { isSpokenBy } from '../../memory/lineText';
import { space } from '../../theme/tokens';
import { MAX_SHORT_LIST_LENGTH, Row, Segments, Sheet } from '../ui';
import type { OpenScript } from './ScriptGate';

const FILTERS = [
  { value: 'all', label: 'All scenes' },
  { value: 'mine', label: 'My scenes' },
] as const;

interface SceneOption {
  id: string;
  heading: string;
  speechCount: number;
  ownLineCount: number;
}

interface ScenePickerSheetProps extends OpenScript {
  sceneId: string | undefined;
  title?: string;
  onSelect(sceneId: string): void;
  onClose(): void;
}

export function ScenePickerSheet({
  content,
  role,
  sceneId,
  title = 'Scenes',
  onSelect,
  onClose,
}: ScenePickerSheetProps): ReactElement {
  const [filter, setFilter] = useState<'all' | 'mine'>('all');
  const options = useMemo(
    () =>
      content.scenes
        .map(({ id, heading }): SceneOption => {
          const speeches = (content.linesBySceneId.get(id) ?? []).filter(
            line => line.kind === 'dialogue',
          );
          return {
            id,
            heading,
            speechCount: speeches.length,
            ownLineCount: speeches.filter(line =>
              isSpokenBy(line, role.characterIds),
            ).length,
          };
        })
        .filter(option => filter === 'all' || option.ownLineCount > 0),
    [content, role.characterIds, filter],
  );

  const renderOption = ({
    id,
    heading,
    speechCount,
    ownLineCount,
  }: SceneOption): ReactElement => (
    <Row
      title={heading}
      subtitle={
        formatCount(speechCount, 'line') +
        (ownLineCount > 0 ? ` · ${ownLineCount} yours` : '')
      }
      isSelected={id === sceneId}
      onPress={() => {
        onClose();
        onSelect(id);
      }}
    />
  );

  if (content.scenes.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet title={title} isPadded={false} onClose={onClose}>
        {options.map(option => (
          <View key={option.id}>{renderOption(option)}</View>
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      {role.lineCount > 0 && (
        <View style={styles.filter}>
          <Segments
            label="Show"
            options={FILTERS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <FlashList
        key={filter}
        data={options}
        initialScrollIndex={Math.max(
          0,
          options.findIndex(({ id }) => id === sceneId) - 2,
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
