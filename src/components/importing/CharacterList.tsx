import { FlashList } from '@shopify/flash-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import { space } from '../../theme/tokens';
import { Avatar, Banner, GroupItem, GroupTitle, Row } from '../ui';
import { CharacterSheet } from './CharacterSheet';
import { RowIconButton } from './RowIconButton';

interface CharacterListProps {
  editor: PreviewEditor;
  canChooseRoles: boolean;
  header: ReactElement;
}

export function CharacterList({
  editor,
  canChooseRoles,
  header,
}: CharacterListProps): ReactElement {
  const { characters, preview } = editor;
  const [editedName, setEditedName] = useState<string | null>(null);
  return (
    <>
      <FlashList
        data={characters}
        keyExtractor={({ name }) => name}
        // Otherwise the list takes the first tap on the title sheet in its header.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <GroupTitle>
              {canChooseRoles ? 'Who do you play?' : 'Characters'}
            </GroupTitle>
          </View>
        }
        ListEmptyComponent={
          <Banner
            title="No one speaks yet"
            message="Open Lines and tap a line to say who speaks it."
          />
        }
        renderItem={({ item: { name, lineCount }, index }) => (
          <GroupItem
            isFirst={index === 0}
            isLast={index === characters.length - 1}
          >
            <Row
              title={name}
              subtitle={formatCount(lineCount, 'line')}
              leading={<Avatar name={name} />}
              selectionRole="checkbox"
              isSelected={
                canChooseRoles ? preview.roleNames.includes(name) : undefined
              }
              onPress={() =>
                canChooseRoles ? editor.toggleRole(name) : setEditedName(name)
              }
              trailing={
                <RowIconButton
                  icon={EllipsisVertical}
                  label={`Edit ${name}`}
                  onPress={() => setEditedName(name)}
                />
              }
            />
          </GroupItem>
        )}
      />
      {editedName !== null && (
        <CharacterSheet
          editor={editor}
          name={editedName}
          onClose={() => setEditedName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the undo toast.
  content: { paddingHorizontal: space.lg, paddingBottom: 3 * space.xxl },
  header: { gap: space.sm },
});
