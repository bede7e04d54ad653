import { useState, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useMergeSuggestions } from '../../hooks/importing/useMergeSuggestions';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import type { LineFilter } from '../../importing/preview/previewRows';
import { space } from '../../theme/tokens';
import { Segments, Sheet } from '../ui';
import { CharacterList } from './CharacterList';
import { OriginalPages } from './OriginalPages';
import { PreviewLines } from './PreviewLines';
import { PreviewSuggestions } from './PreviewSuggestions';
import { PreviewTitle } from './PreviewTitle';

/** In a shorter window the title scrolls with the cast, so that the lists keep their room. */
const MIN_HEIGHT_FOR_PINNED_TITLE = 640;

const TABS = [
  { value: 'characters', label: 'Characters' },
  { value: 'lines', label: 'Lines' },
  { value: 'original', label: 'Original' },
] as const;

interface PreviewTabsProps {
  editor: PreviewEditor;
  originalUris: readonly string[];
  canChooseRoles: boolean;
  onEditSelection(): void;
}

export function PreviewTabs({
  editor,
  originalUris,
  canChooseRoles,
  onEditSelection,
}: PreviewTabsProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('characters');
  const [lineFilter, setLineFilter] = useState<LineFilter>('all');
  const [shownPageNumber, setShownPageNumber] = useState<number | null>(null);
  const merges = useMergeSuggestions(editor);
  const { height, fontScale } = useWindowDimensions();
  const isTitlePinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_TITLE;
  const hasOriginal = originalUris.length > 0;
  const isPdf = editor.preview.script.sourceType === 'pdf';

  const reviewDoubtfulLines = (): void => {
    setLineFilter('doubtful');
    setTab('lines');
  };

  return (
    <>
      <View style={styles.header}>
        {isTitlePinned && <PreviewTitle editor={editor} />}
        <Segments
          label="Part of the import"
          options={TABS.filter(
            ({ value }) => hasOriginal || value !== 'original',
          )}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'characters' && (
        <CharacterList
          editor={editor}
          canChooseRoles={canChooseRoles}
          header={
            <>
              {!isTitlePinned && <PreviewTitle editor={editor} />}
              <PreviewSuggestions
                merges={merges}
                doubtfulLineCount={editor.doubtfulLineCount}
                onReviewLines={reviewDoubtfulLines}
              />
            </>
          }
        />
      )}
      {tab === 'lines' && (
        <PreviewLines
          editor={editor}
          filter={lineFilter}
          onChangeFilter={setLineFilter}
          onEditSelection={onEditSelection}
          onShowPage={hasOriginal ? setShownPageNumber : undefined}
        />
      )}
      {tab === 'original' && (
        <OriginalPages
          uris={originalUris}
          isPdf={isPdf}
          initialPageNumber={editor.preview.pageRange?.first ?? 1}
        />
      )}
      {shownPageNumber !== null && (
        <Sheet
          title="The original"
          isScrollable={false}
          onClose={() => setShownPageNumber(null)}
        >
          <OriginalPages
            uris={originalUris}
            isPdf={isPdf}
            initialPageNumber={shownPageNumber}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, padding: space.lg, paddingBottom: space.md },
});
