import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScriptTakes } from '../../hooks/tape/useScriptTakes';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import type { Take } from '../../types/take';
import { AppText, GroupItem, GroupTitle } from '../ui';
import { DiscardedTakes } from './DiscardedTakes';
import { TakeRow } from './TakeRow';

interface TakeItem {
  take: Take;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

interface TakeListProps {
  scriptTakes: ScriptTakes;
  /** Scrolls with the list, and back into view when a take is selected. */
  header?: ReactElement;
}

export function TakeList({
  scriptTakes: { sections, selectedTake, selectTake, discardedTakes },
  header,
}: TakeListProps): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<TakeItem>>(null);
  const items = useMemo(
    () =>
      sections.flatMap(({ title, takes }) =>
        takes.map((take, index) => ({
          take,
          sectionTitle: title,
          isFirst: index === 0,
          isLast: index === takes.length - 1,
        })),
      ),
    [sections],
  );
  const handleSelect = (take: Take): void => {
    selectTake(take.id);
    if (header) {
      listRef.current?.scrollToTop({ animated: true });
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      extraData={selectedTake?.id}
      keyExtractor={({ take }) => take.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <View style={styles.privacy}>
            <Lock size={14} color={palette.quiet} />
            <AppText variant="caption" tone="quiet">
              Only you can see these
            </AppText>
          </View>
          <DiscardedTakes takes={discardedTakes} />
        </>
      }
      renderItem={({ item: { take, sectionTitle, isFirst, isLast } }) => (
        <>
          {isFirst && (
            <View style={styles.title}>
              <GroupTitle>{sectionTitle}</GroupTitle>
            </View>
          )}
          <GroupItem isFirst={isFirst} isLast={isLast}>
            <TakeRow
              take={take}
              isSelected={take.id === selectedTake?.id}
              onPress={() => handleSelect(take)}
            />
          </GroupItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  title: { paddingTop: space.sm },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
