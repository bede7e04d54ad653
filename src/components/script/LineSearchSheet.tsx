import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { formatCharacterNames, isSpokenBy } from '../../memory/lineText';
import { space } from '../../theme/tokens';
import { toSearchText } from '../../types/account';
import type { Line } from '../../types/script';
import { AppText, SearchField, Sheet, Touchable } from '../ui';
import { LineView } from './LineView';
import type { OpenScript } from './ScriptGate';

interface LineSearchSheetProps extends OpenScript {
  onSelect(line: Line): void;
  onClose(): void;
}

export function LineSearchSheet({
  content,
  role,
  onSelect,
  onClose,
}: LineSearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const searchText = toSearchText(useDeferredValue(query));
  const hasQuery = searchText !== '';
  const searchTexts = useMemo(
    () => (hasQuery ? content.lines.map(line => toSearchText(line.text)) : []),
    [content.lines, hasQuery],
  );
  const headings = useMemo(
    () => new Map(content.scenes.map(scene => [scene.id, scene.heading])),
    [content.scenes],
  );
  const matches = useMemo(
    () =>
      content.lines.filter((_, index) =>
        searchTexts[index]?.includes(searchText),
      ),
    [content.lines, searchTexts, searchText],
  );

  return (
    <Sheet title="Find a line" isScrollable={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label="Search the script"
          value={query}
          onChange={setQuery}
        />
        <AppText variant="caption" tone="quiet" aria-live="polite">
          {hasQuery
            ? `${formatCount(matches.length, 'line')} found`
            : 'Type a few words from the line.'}
        </AppText>
      </View>
      <FlashList
        data={matches}
        keyExtractor={line => line.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.results}
        renderItem={({ item: line }) => (
          <Touchable
            style={styles.result}
            onPress={() => {
              onClose();
              onSelect(line);
            }}
          >
            <LineView
              line={line}
              speakerName={formatCharacterNames(content, line.characterIds)}
              isMine={isSpokenBy(line, role.characterIds)}
              numberOfLines={4}
              badges={
                <AppText
                  variant="micro"
                  tone="quiet"
                  numberOfLines={1}
                  style={styles.heading}
                >
                  {headings.get(line.sceneId)}
                </AppText>
              }
            />
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, gap: space.sm },
  results: { padding: space.sm },
  result: { paddingVertical: 2 },
  heading: { maxWidth: '40%' },
});
