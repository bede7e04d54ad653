import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMemorizedPercents } from '../../hooks/learning/useSummaries';
import {
  filterLibrary,
  type LibraryEntry,
} from '../../hooks/library/useLibrary';
import { useTakeCounts } from '../../hooks/tape/useTakes';
import { useTroupes } from '../../hooks/troupes/useTroupes';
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
  const { troupesById } = useTroupes();
  const memorizedPercents = useMemorizedPercents();
  const takeCounts = useTakeCounts();
  const matches = useMemo(
    () =>
      sortBy(
        filterLibrary(entries, query),
        ({ script }) => script.troupeId ?? '',
      ),
    [entries, query],
  );

  const renderEntry = (entry: LibraryEntry, index: number): ReactElement => {
    const { id, troupeId } = entry.script;
    const isFirst = matches[index - 1]?.script.troupeId !== troupeId;
    return (
      <>
        {isFirst && (
          <View style={styles.groupTitle}>
            <GroupTitle>
              {troupeId === null
                ? 'Your scripts'
                : (troupesById.get(troupeId)?.name ?? 'Shared with you')}
            </GroupTitle>
          </View>
        )}
        <GroupItem
          isFirst={isFirst}
          isLast={matches[index + 1]?.script.troupeId !== troupeId}
        >
          <ScriptRow
            entry={entry}
            takeCount={takeCounts[id] ?? 0}
            memorizedPercent={memorizedPercents.get(id) ?? 0}
            onPress={() => onOpenScript(id)}
          />
        </GroupItem>
      </>
    );
  };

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
          {matches.length === 0 && (
            <AppText tone="quiet">No title or role matches “{query}”.</AppText>
          )}
        </View>
      }
      renderItem={({ item, index }) => renderEntry(item, index)}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md },
  groupTitle: { paddingTop: space.md },
});
