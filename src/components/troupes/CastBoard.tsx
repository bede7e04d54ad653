import { FlashList } from '@shopify/flash-list';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCastBoard } from '../../hooks/troupes/useCastBoard';
import type { CastPart } from '../../services/troupes/castBoard';
import { space } from '../../theme/tokens';
import { RecordingSharingRow } from '../recording/RecordingSharingRow';
import { RolePickerSheet } from '../script/RolePickerSheet';
import type { OpenScript } from '../script/ScriptGate';
import {
  Button,
  GroupItem,
  GroupTitle,
  IconButton,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
} from '../ui';
import { PersonAvatar } from '../people/PersonAvatar';
import { CastPartRow } from './CastPartRow';
import { PartScenesSheet } from './PartScenesSheet';

export interface CastBoardCallbacks {
  onBack(): void;
  onRecord(target: { characterId: string; sceneId?: string }): void;
}

export function CastBoard({
  content,
  role,
  onBack,
  onRecord,
}: OpenScript & CastBoardCallbacks): ReactElement {
  const { parts, members, uncastMembers, recordedLineIds } =
    useCastBoard(content);
  const [isChoosingRole, setIsChoosingRole] = useState(false);
  const [openPart, setOpenPart] = useState<CastPart | null>(null);
  const ownCharacterId = role.characterIds.find(id =>
    content.charactersById.has(id),
  );
  return (
    <Screen
      title="Cast board"
      isScrollable={false}
      onBack={onBack}
      headerRight={
        <IconButton
          icon={UserPen}
          label="Change my role"
          onPress={() => setIsChoosingRole(true)}
        />
      }
      footer={
        ownCharacterId === undefined ? (
          <Button
            label="Choose my role"
            onPress={() => setIsChoosingRole(true)}
          />
        ) : (
          <Button
            label="Record my part"
            onPress={() => onRecord({ characterId: ownCharacterId })}
          />
        )
      }
    >
      <FlashList
        data={parts}
        keyExtractor={({ character }) => character.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <OfflineBanner message="This is the board as it was when you were last online." />
            <RowGroup>
              <RecordingSharingRow script={content.script} />
            </RowGroup>
            <GroupTitle>{content.script.title}</GroupTitle>
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          uncastMembers.length > 0 ? (
            <RowGroup
              title="No role yet"
              footnote="Everyone chooses their own role."
            >
              {uncastMembers.map(({ userId, displayName }) => (
                <Row
                  key={userId}
                  leading={<PersonAvatar userId={userId} />}
                  title={displayName}
                />
              ))}
            </RowGroup>
          ) : null
        }
        renderItem={({ item: part, index }) => (
          <GroupItem isFirst={index === 0} isLast={index === parts.length - 1}>
            <CastPartRow
              part={part}
              members={members}
              recordedLineIds={recordedLineIds}
              onPress={() => setOpenPart(part)}
            />
          </GroupItem>
        )}
      />
      {isChoosingRole && (
        <RolePickerSheet
          content={content}
          role={role}
          onClose={() => setIsChoosingRole(false)}
        />
      )}
      {openPart && (
        <PartScenesSheet
          part={openPart}
          scenes={content.scenes}
          recordedLineIds={recordedLineIds}
          onRecord={sceneId =>
            onRecord({ characterId: openPart.character.id, sceneId })
          }
          onClose={() => setOpenPart(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md },
  footer: { paddingTop: space.md },
});
