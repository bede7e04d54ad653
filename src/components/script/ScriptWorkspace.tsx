import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useScriptEditor } from '../../hooks/editing/useScriptEditor';
import { useScriptProgress } from '../../hooks/learning/usePart';
import { useNotesByLineId } from '../../hooks/notes/useNotes';
import { useScriptPosition } from '../../hooks/scripts/useScriptPosition';
import { useThreadsByLineId } from '../../hooks/troupes/useCommentThreads';
import type { Line, PracticeTarget } from '../../types/script';
import { CommentBadge } from '../comments/CommentBadge';
import { InsertLineSheet } from '../editing/InsertLineSheet';
import { ConflictNotice } from '../troupes/ConflictNotice';
import { IconButton, Screen } from '../ui';
import { LineActions } from './LineActions';
import { LineBadges } from './LineBadges';
import { LineSearchSheet } from './LineSearchSheet';
import { RolePickerSheet } from './RolePickerSheet';
import { SceneBar } from './SceneBar';
import { SceneEnd } from './SceneEnd';
import { SceneLines } from './SceneLines';
import { ScenePickerSheet } from './ScenePickerSheet';
import type { OpenScript } from './ScriptGate';
import { ScriptMenu } from './ScriptMenu';
import type { ScriptPage } from './ScriptMenuList';
import { ScriptToolbar, type PracticeMode } from './ScriptToolbar';

export interface ScriptWorkspaceProps extends OpenScript {
  lineId?: string;
  onBack(): void;
  onPractice(mode: PracticeMode, target: PracticeTarget): void;
  onOpenPage(page: ScriptPage): void;
}

type OpenSheet =
  | { name: 'menu' | 'search' | 'scenes' | 'firstLine' }
  | { name: 'role'; onChosen?(): void }
  | { name: 'line'; line: Line };

export function ScriptWorkspace({
  content,
  role,
  lineId,
  onBack,
  onPractice,
  onOpenPage,
}: ScriptWorkspaceProps): ReactElement {
  const { script } = content;
  const { scene, focusedLineId, moveTo } = useScriptPosition(
    content,
    role,
    lineId,
  );
  const editor = useScriptEditor(script.id);
  const notesByLineId = useNotesByLineId(script.id);
  const { memorizedPercent, weakLineIds } = useScriptProgress(content, role);
  const threadsByLineId = useThreadsByLineId(script.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetProps = { content, role, onClose: () => setSheet(null) };

  const startPractice = (mode: PracticeMode, startLineId?: string): void => {
    const openMode = (): void =>
      scene &&
      onPractice(mode, {
        scriptId: script.id,
        sceneId: scene.id,
        lineId: startLineId,
      });
    if (role.characterIds.some(id => content.charactersById.has(id))) {
      setSheet(null);
      openMode();
    } else {
      setSheet({ name: 'role', onChosen: openMode });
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
            onPress={() => setSheet({ name: 'search' })}
          />
          <IconButton
            icon={EllipsisVertical}
            label="Script options"
            onPress={() => setSheet({ name: 'menu' })}
          />
        </>
      }
      footer={
        <ScriptToolbar
          role={role}
          memorizedPercent={memorizedPercent}
          onChooseRole={() => setSheet({ name: 'role' })}
          onPractice={startPractice}
        />
      }
    >
      <ConflictNotice content={content} editor={editor} />
      {scene && (
        <>
          <SceneBar
            scenes={content.scenes}
            scene={scene}
            onSelect={moveTo}
            onOpenPicker={() => setSheet({ name: 'scenes' })}
          />
          <SceneLines
            key={`${scene.id}/${focusedLineId}`}
            content={content}
            role={role}
            lines={content.linesBySceneId.get(scene.id) ?? []}
            focusedLineId={focusedLineId}
            renderBadges={line => (
              <>
                <LineBadges
                  isWeak={weakLineIds.has(line.id)}
                  hasNote={notesByLineId.has(line.id)}
                />
                <CommentBadge thread={threadsByLineId.get(line.id)} />
              </>
            )}
            footer={
              <SceneEnd
                content={content}
                role={role}
                scene={scene}
                onSelectScene={moveTo}
                onRehearse={() => startPractice('rehearse')}
                onAddFirstLine={() => setSheet({ name: 'firstLine' })}
              />
            }
            pressHint="Opens the actions for this line"
            onPressLine={line => setSheet({ name: 'line', line })}
          />
        </>
      )}
      {sheet?.name === 'menu' && (
        <ScriptMenu
          {...sheetProps}
          scene={scene}
          editor={editor}
          onOpenPage={onOpenPage}
          onDeleted={onBack}
        />
      )}
      {sheet?.name === 'search' && (
        <LineSearchSheet
          {...sheetProps}
          onSelect={line => moveTo(line.sceneId, line.id)}
        />
      )}
      {sheet?.name === 'scenes' && (
        <ScenePickerSheet
          {...sheetProps}
          sceneId={scene?.id}
          onSelect={moveTo}
        />
      )}
      {sheet?.name === 'firstLine' && scene && (
        <InsertLineSheet
          {...sheetProps}
          editor={editor}
          position={{ sceneId: scene.id, index: 0 }}
        />
      )}
      {sheet?.name === 'role' && (
        <RolePickerSheet {...sheetProps} onChosen={sheet.onChosen} />
      )}
      {sheet?.name === 'line' && (
        <LineActions
          {...sheetProps}
          line={content.linesById.get(sheet.line.id) ?? sheet.line}
          editor={editor}
          onRehearse={() => startPractice('rehearse', sheet.line.id)}
        />
      )}
    </Screen>
  );
}
