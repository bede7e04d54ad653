import chunk from 'lodash/chunk';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useServices';
import {
  listSplitOffsets,
  splitLine,
} from '../../services/editing/lineChanges';
import { space } from '../../theme/tokens';
import {
  AppText,
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  ListSheet,
} from '../ui';
import type { LineEditSheetProps } from './LineEditSheetProps';

/** A longer speech is virtualized in groups of this many words. */
const WORDS_PER_GROUP = 80;

export function SplitLineSheet({
  content,
  line,
  editor,
  onClose,
}: LineEditSheetProps): ReactElement {
  const { createId } = useDevices();
  const [baseLine] = useState(line);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const offsets = [0, ...listSplitOffsets(baseLine.text)];
  const wordGroups = chunk(
    offsets.map((offset, index) => ({
      offset,
      text: baseLine.text.slice(offset, offsets[index + 1]).trim(),
    })),
    WORDS_PER_GROUP,
  );
  const split = useAction(async () => {
    await editor.apply(
      'Line split',
      splitLine(content, baseLine, selectedOffset, createId()),
    );
    onClose();
  });
  return (
    <ListSheet
      title="Split line"
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={split.errorMessage} />
          <Button
            label="Split here"
            isDisabled={selectedOffset === 0}
            isBusy={split.isPending}
            onPress={split.run}
          />
        </>
      }
      items={wordGroups}
      isLong={wordGroups.length > 1}
      header={
        <AppText tone="quiet" style={styles.padded}>
          Tap the word that starts the second line.
        </AppText>
      }
      renderRow={words => (
        <View style={styles.padded}>
          <ChipGroup>
            {words.map(({ offset, text }) => (
              <Chip
                key={offset}
                label={text}
                isAccented={selectedOffset > 0 && offset >= selectedOffset}
                onPress={() => setSelectedOffset(offset)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
