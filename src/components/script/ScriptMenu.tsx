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
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { useSession } from '../../hooks/useServices';
import { cutScene, renameScene } from '../../services/editing/structureChanges';
import { deleteScript, renameScript } from '../../services/scripts/editScript';
import { space } from '../../theme/tokens';
import { headingSchema, titleSchema, type Scene } from '../../types/script';
import { RenameCharacterSheet } from '../editing/RenameCharacterSheet';
import { ShareScriptSheet } from '../troupes/ShareScriptSheet';
import {
  ConfirmSheet,
  GroupTitle,
  PromptSheet,
  Row,
  RowGroup,
  Sheet,
} from '../ui';
import { ExportScriptSheet } from './ExportScriptSheet';
import { RolePickerSheet } from './RolePickerSheet';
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

interface ScriptMenuProps extends OpenScript {
  scene: Scene | undefined;
  editor: ScriptEditorBinding;
  onOpenPage(page: ScriptPage): void;
  onDeleted(): void;
  onClose(): void;
}

type Step =
  | 'menu'
  | 'role'
  | 'export'
  | 'share'
  | 'renameScript'
  | 'renameScene'
  | 'renameCharacter'
  | 'cutScene'
  | 'delete';

export function ScriptMenu({
  content,
  role,
  scene,
  editor,
  onOpenPage,
  onDeleted,
  onClose,
}: ScriptMenuProps): ReactElement | undefined {
  const session = useSession();
  const [step, setStep] = useState<Step>('menu');
  const { script } = content;
  const openPage = (page: ScriptPage): void => {
    onClose();
    onOpenPage(page);
  };

  switch (step) {
    case 'role':
      return (
        <RolePickerSheet content={content} role={role} onClose={onClose} />
      );
    case 'share':
      return <ShareScriptSheet script={script} onClose={onClose} />;
    case 'export':
      return (
        <ExportScriptSheet content={content} role={role} onClose={onClose} />
      );
    case 'renameCharacter':
      return (
        <RenameCharacterSheet
          content={content}
          editor={editor}
          onClose={onClose}
        />
      );
    case 'renameScript':
      return (
        <PromptSheet
          title="Rename script"
          label="Title"
          initialValue={script.title}
          schema={titleSchema}
          onSubmit={title => renameScript(session, script, title)}
          onClose={onClose}
        />
      );
    case 'renameScene':
      return (
        scene && (
          <PromptSheet
            title="Rename scene"
            label="Name"
            initialValue={scene.heading}
            schema={headingSchema}
            onSubmit={heading =>
              editor.apply('Scene renamed', [renameScene(scene, heading)])
            }
            onClose={onClose}
          />
        )
      );
    case 'cutScene':
      return (
        scene && (
          <ConfirmSheet
            title="Cut this scene?"
            message={`Every line of “${scene.heading}” leaves the script. Your notes on them are kept.`}
            confirmLabel="Cut scene"
            onConfirm={() =>
              editor.apply('Scene cut', cutScene(content, scene))
            }
            onClose={onClose}
          />
        )
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this script?"
          message={`“${script.title}” is removed from all your devices${script.troupeId ? ', and from everyone in the troupe' : ''}. This can't be undone. Your notes stay in Notes, and your takes in Settings, under Storage.`}
          confirmLabel="Delete"
          onConfirm={() => deleteScript(session, script).then(onDeleted)}
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={script.title} isPadded={false} onClose={onClose}>
          <RowGroup>
            <Row
              icon={Drama}
              title="Choose my role"
              subtitle={role.label}
              onPress={() => setStep('role')}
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
              onPress={() => setStep('share')}
            />
            {script.troupeId !== null && (
              <Row
                icon={LayoutGrid}
                title="Cast board"
                onPress={() => openPage('castBoard')}
              />
            )}
            <Row
              icon={Share}
              title="Export"
              onPress={() => setStep('export')}
            />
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
              onPress={() => setStep('renameScript')}
            />
            <Row
              icon={UserPen}
              title="Rename a character"
              onPress={() => setStep('renameCharacter')}
            />
            {scene && (
              <Row
                icon={TextCursorInput}
                title="Rename this scene"
                onPress={() => setStep('renameScene')}
              />
            )}
            {content.scenes.length > 1 && (
              <Row
                icon={Scissors}
                title="Cut this scene"
                isDestructive
                onPress={() => setStep('cutScene')}
              />
            )}
            {script.ownerId === session.userId && (
              <Row
                icon={Trash}
                title="Delete script"
                isDestructive
                onPress={() => setStep('delete')}
              />
            )}
          </RowGroup>
        </Sheet>
      );
  }
}

const styles = StyleSheet.create({
  groupTitle: { paddingHorizontal: space.lg, paddingTop: space.md },
});
