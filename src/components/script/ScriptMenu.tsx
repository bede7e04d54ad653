import { useState, type ReactElement } from 'react';
import type { ScriptEditorBinding } from '../../hooks/editing/useScriptEditor';
import { useSession } from '../../hooks/useServices';
import { cutScene, renameScene } from '../../services/editing/structureChanges';
import { deleteScript, renameScript } from '../../services/scripts/editScript';
import { headingSchema, titleSchema, type Scene } from '../../types/script';
import { RenameCharacterSheet } from '../editing/RenameCharacterSheet';
import { ShareScriptSheet } from '../troupes/ShareScriptSheet';
import { ConfirmSheet, PromptSheet } from '../ui';
import { ExportScriptSheet } from './ExportScriptSheet';
import { RolePickerSheet } from './RolePickerSheet';
import type { OpenScript } from './ScriptGate';
import {
  ScriptMenuList,
  type ScriptMenuStep,
  type ScriptPage,
} from './ScriptMenuList';

interface ScriptMenuProps extends OpenScript {
  scene: Scene | undefined;
  editor: ScriptEditorBinding;
  onOpenPage(page: ScriptPage): void;
  onDeleted(): void;
  onClose(): void;
}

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
  const [step, setStep] = useState<ScriptMenuStep | 'menu'>('menu');
  const { script } = content;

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
        <ScriptMenuList
          content={content}
          role={role}
          scene={scene}
          editor={editor}
          onOpenPage={onOpenPage}
          onOpenStep={setStep}
          onClose={onClose}
        />
      );
  }
}
