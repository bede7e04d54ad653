import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { PreviewCharacter } from '../../importing/preview/importPreview';
import { space } from '../../theme/tokens';
import {
  AppText,
  Avatar,
  ListSheet,
  MAX_SHORT_LIST_LENGTH,
  Row,
  SearchField,
} from '../ui';

interface CharacterPickerSheetProps {
  title: string;
  characters: readonly PreviewCharacter[];
  footer?: ReactNode;
  onPick(name: string): void;
  onClose(): void;
}

export function CharacterPickerSheet({
  characters,
  onPick,
  ...sheetProps
}: CharacterPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const isLong = characters.length > MAX_SHORT_LIST_LENGTH;
  const matches = characters.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );
  const search = (
    <View style={styles.search}>
      <SearchField
        label="Search characters"
        value={query}
        onChange={setQuery}
      />
      {matches.length === 0 && (
        <AppText tone="quiet" isCentered>
          No character has that name.
        </AppText>
      )}
    </View>
  );
  return (
    <ListSheet
      {...sheetProps}
      items={matches}
      isLong={isLong}
      header={isLong ? search : undefined}
      renderRow={({ name, lineCount }) => (
        <Row
          title={name}
          subtitle={formatCount(lineCount, 'line')}
          leading={<Avatar name={name} />}
          onPress={() => onPick(name)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
