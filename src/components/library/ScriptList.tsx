import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  filterLibrary,
  type LibraryEntry,
} from '../../hooks/library/useLibrary';
import { space } from '../../theme/tokens';
import { AppText, GroupItem, GroupTitle, SearchField } from '../ui';
import { ScriptRow } from './ScriptRow';

interface ScriptListProps {
  entries: readonly LibraryEntry[];
  header: ReactNode;
  onOpenScript(scriptId: string): void;
}

export function ScriptList({
  entries,
  header,
  onOpenScript,
}: ScriptListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterLibrary(entries, query),
    [entries, query],
  );
  return (
    <FlashList
      data={matches}
      keyExtractor={({ script }) => script.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField
            label="Search scripts"
            value={query}
            onChange={setQuery}
          />
          <GroupTitle>Your scripts</GroupTitle>
        </View>
      }
      ListEmptyComponent={
        <AppText tone="quiet">No title or role matches “{query}”.</AppText>
      }
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ScriptRow
            entry={item}
            onPress={() => onOpenScript(item.script.id)}
          />
        </GroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md },
});
