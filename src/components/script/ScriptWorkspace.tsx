import Drama from 'lucide-react-native/icons/drama';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useScriptPosition } from '../../hooks/scripts/useScriptPosition';
import { useSession } from '../../hooks/useServices';
import { deleteScript, renameScript } from '../../services/scripts/editScript';
import { titleSchema, type PracticeTarget } from '../../types/script';
import {
  AppText,
  ConfirmSheet,
  ControlPanel,
  IconButton,
  MenuSheet,
  PanelButton,
  PromptSheet,
  Screen,
} from '../ui';
import { LineSearchSheet } from './LineSearchSheet';
import { RolePickerSheet } from './RolePickerSheet';
import { SceneBar } from './SceneBar';
import { SceneLines } from './SceneLines';
import { ScenePickerSheet } from './ScenePickerSheet';
import type { OpenScript } from './ScriptGate';

export interface ScriptWorkspaceProps extends OpenScript {
  lineId?: string;
  onBack(): void;
  onRehearse(target: PracticeTarget): void;
}

export function ScriptWorkspace({
  content,
  role,
  lineId,
  onBack,
  onRehearse,
}: ScriptWorkspaceProps): ReactElement {
  const session = useSession();
  const { script } = content;
  const { scene, focusedLineId, moveTo } = useScriptPosition(
    content,
    role,
    lineId,
  );
  const [sheet, setSheet] = useState<
    'menu' | 'search' | 'scenes' | 'role' | 'rename' | 'delete' | null
  >(null);
  const sheetProps = { content, role, onClose: () => setSheet(null) };
  const rehearseFrom = (startLineId?: string): void => {
    if (role.characterIds.length === 0) {
      setSheet('role');
    } else if (scene) {
      onRehearse({
        scriptId: script.id,
        sceneId: scene.id,
        lineId: startLineId,
      });
    }
  };

  return (
    <Screen
      title={script.title}
      isScrollable={false}
      onBack={onBack}
      headerRight={
        <>
          <IconButton
            icon={Search}
            label="Find a line"
            onPress={() => setSheet('search')}
          />
          <IconButton
            icon={EllipsisVertical}
            label="Script options"
            onPress={() => setSheet('menu')}
          />
        </>
      }
      footer={
        <ControlPanel
          status={
            <AppText variant="captionBold" tone="quiet">
              {role.label ? `Playing ${role.label}` : 'Choose your role'}
            </AppText>
          }
        >
          <PanelButton icon={Mic} label="Rehearse" onPress={rehearseFrom} />
        </ControlPanel>
      }
    >
      {scene && (
        <>
          <SceneBar
            scenes={content.scenes}
            scene={scene}
            onSelect={moveTo}
            onOpenPicker={() => setSheet('scenes')}
          />
          <SceneLines
            key={`${scene.id}/${focusedLineId}`}
            content={content}
            role={role}
            lines={content.linesBySceneId.get(scene.id) ?? []}
            focusedLineId={focusedLineId}
            onPressLine={line => rehearseFrom(line.id)}
          />
        </>
      )}
      {sheet === 'menu' && (
        <MenuSheet
          title={script.title}
          onClose={sheetProps.onClose}
          items={[
            {
              title: 'Choose my role',
              icon: Drama,
              onPress: () => setSheet('role'),
            },
            {
              title: 'Rename script',
              icon: Pencil,
              onPress: () => setSheet('rename'),
            },
            {
              title: 'Delete script',
              icon: Trash,
              isDestructive: true,
              onPress: () => setSheet('delete'),
            },
          ]}
        />
      )}
      {sheet === 'search' && (
        <LineSearchSheet
          {...sheetProps}
          onSelect={line => moveTo(line.sceneId, line.id)}
        />
      )}
      {sheet === 'scenes' && (
        <ScenePickerSheet
          {...sheetProps}
          sceneId={scene?.id}
          onSelect={moveTo}
        />
      )}
      {sheet === 'role' && <RolePickerSheet {...sheetProps} />}
      {sheet === 'rename' && (
        <PromptSheet
          title="Rename script"
          label="Title"
          initialValue={script.title}
          schema={titleSchema}
          onSubmit={title => renameScript(session, script, title)}
          onClose={sheetProps.onClose}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this script?"
          message={`“${script.title}” is removed from all your devices. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteScript(session, script).then(onBack)}
          onClose={sheetProps.onClose}
        />
      )}
    </Screen>
  );
}
