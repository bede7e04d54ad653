import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import Drama from 'lucide-react-native/icons/drama';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Film from 'lucide-react-native/icons/film';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { useSession } from '../../hooks/useServices';
import { space } from '../../theme/tokens';
import { type Scene } from '../../types/script';
import { GroupTitle, Row, RowGroup, Sheet } from '../ui';
import type { OpenScript } from './ScriptGate';

const PAGES = [
  { page: 'plan', title: 'Off-book plan', icon: CalendarCheck },
  { page: 'guidedSession', title: 'Guided session', icon: Compass },
  { page: 'notes', title: 'My notes', icon: StickyNote },
  { page: 'recordCues', title: 'Record cues', icon: AudioLines },
  { page: 'takes', title: 'Takes', icon: Film },
] as const;

/** The screens that belong to a whole script. */
export type ScriptPage =
  (typeof PAGES)[number]['page'] | 'castBoard' | 'newDraft';

/** The sheets that replace the list. */
export type ScriptMenuStep =
  | 'role'
  | 'export'
  | 'share'
  | 'renameScript'
  | 'renameScene'
  | 'renameCharacter'
  | 'cutScene'
  | 'delete';

interface ScriptMenuListProps extends OpenScript {
  scene: Scene | undefined;
  editor: ScriptEditorBinding;
  onOpenPage(page: ScriptPage): void;
  onOpenStep(step: ScriptMenuStep): void;
  onClose(): void;
}

export function ScriptMenuList({
  content,
  role,
  scene,
  editor,
  onOpenPage,
  onOpenStep,
  onClose,
}: ScriptMenuListProps): ReactElement {
  const session = useSession();
  const { script } = content;
  const openPage = (page: ScriptPage): void => {
    onClose();
    onOpenPage(page);
  };

  return (
    <Sheet title={script.title} isPadded={false} onClose={onClose}>
      <RowGroup>
        <Row
          icon={Drama}
          title="Choose my role"
          subtitle={role.label}
          onPress={() => onOpenStep('role')}
        />
        {PAGES.map(({ page, title, icon }) => (
          <Row
            key={page}
            icon={icon}
            title={title}
            onPress={() => openPage(page)}
          />
        ))}
        <Row
          icon={Users}
          title="Share with a troupe"
          onPress={() => onOpenStep('share')}
        />
        {script.troupeId !== null && (
          <Row
            icon={LayoutGrid}
            title="Cast board"
            onPress={() => openPage('castBoard')}
          />
        )}
        <Row icon={Share} title="Export" onPress={() => onOpenStep('export')} />
      </RowGroup>
      <View style={styles.groupTitle}>
        <GroupTitle>Change the script</GroupTitle>
      </View>
      <RowGroup>
        {editor.undoLabel !== undefined && (
          <Row
            icon={Undo}
            title="Undo"
            subtitle={editor.undoLabel}
            onPress={() => {
              onClose();
              editor.undo();
            }}
          />
        )}
        <Row
          icon={FileDiff}
          title="Import a new draft"
          onPress={() => openPage('newDraft')}
        />
        <Row
          icon={Pencil}
          title="Rename script"
          onPress={() => onOpenStep('renameScript')}
        />
        <Row
          icon={UserPen}
          title="Rename a character"
          onPress={() => onOpenStep('renameCharacter')}
        />
        {scene && (
          <Row
            icon={TextCursorInput}
            title="Rename this scene"
            onPress={() => onOpenStep('renameScene')}
          />
        )}
        {content.scenes.length > 1 && (
          <Row
            icon={Scissors}
            title="Cut this scene"
            isDestructive
            onPress={() => onOpenStep('cutScene')}
          />
        )}
        {script.ownerId === session.userId && (
          <Row
            icon={Trash}
            title="Delete script"
            isDestructive
            onPress={() => onOpenStep('delete')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: space.lg, paddingTop: space.md },
});
