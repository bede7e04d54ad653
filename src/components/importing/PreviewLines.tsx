import { FlashList } from '@shopify/flash-list';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../constants/format';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import {
  listPreviewRows,
  type LineFilter,
  type LineRow,
  type PreviewRow,
} from '../../importing/preview/previewRows';
import { space } from '../../theme/tokens';
import { LineView } from '../script/LineView';
import { AppText, Chip, ChipGroup, Touchable } from '../ui';
import { LineSheet } from './LineSheet';

interface PreviewLinesProps {
  editor: PreviewEditor;
  filter: LineFilter;
  onChangeFilter(filter: LineFilter): void;
  onEditSelection(): void;
  /** Omitted when the source has no original to show. */
  onShowPage?(pageNumber: number): void;
}

function getRowKey(row: PreviewRow): string {
  return `${row.sceneIndex}/${row.type === 'line' ? row.lineIndex : row.type}`;
}

export function PreviewLines({
  editor,
  filter,
  onChangeFilter,
  onEditSelection,
  onShowPage,
}: PreviewLinesProps): ReactElement {
  const { doubtfulLineCount, selectedScript } = editor;
  const { script, excludedSceneIndexes, pageRange, roleNames } = editor.preview;
  const [editedRow, setEditedRow] = useState<LineRow | null>(null);
  const activeFilter = doubtfulLineCount > 0 ? filter : 'all';
  const rows = useMemo(
    () =>
      listPreviewRows(
        { script, excludedSceneIndexes, pageRange },
        activeFilter,
      ),
    [script, excludedSceneIndexes, pageRange, activeFilter],
  );

  const renderRow = ({ item: row }: { item: PreviewRow }): ReactElement =>
    row.type === 'heading' ? (
      <AppText role="heading" variant="heading" style={styles.heading}>
        {row.heading}
      </AppText>
    ) : (
      <Touchable
        accessibilityHint="Opens the corrections for this line"
        onPress={() => setEditedRow(row)}
        style={styles.line}
      >
        <LineView
          line={row.line}
          speakerName={row.line.speakers.join(' & ')}
          isMine={row.line.speakers.some(name => roleNames.includes(name))}
          badges={
            row.line.isDoubtful && (
              <AppText variant="overline" tone="warning">
                Check
              </AppText>
            )
          }
        />
      </Touchable>
    );

  return (
    <>
      <FlashList
        key={activeFilter}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={row => (row.type === 'line' ? row.line.kind : row.type)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <ChipGroup>
            <Chip
              icon={Scissors}
              label={`${selectedScript.scenes.length} of ${formatCount(script.scenes.length, 'scene')}`}
              onPress={onEditSelection}
            />
            {doubtfulLineCount > 0 && (
              <Chip
                label={`${doubtfulLineCount} to check`}
                isSelected={activeFilter === 'doubtful'}
                onPress={() =>
                  onChangeFilter(activeFilter === 'all' ? 'doubtful' : 'all')
                }
              />
            )}
          </ChipGroup>
        }
        renderItem={renderRow}
      />
      {editedRow && (
        <LineSheet
          editor={editor}
          row={editedRow}
          onShowPage={onShowPage}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: 3 * space.xxl },
  heading: {
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  line: { justifyContent: 'center', paddingVertical: 1 },
});
