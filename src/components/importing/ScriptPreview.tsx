import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { usePreviewEditor } from '../../hooks/importing/usePreviewEditor';
import { useAction } from '../../hooks/useAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { ImportPreview } from '../../importing/preview/importPreview';
import type { ImportSnapshot } from '../../services/importing/unfinishedImports';
import type { ParsedScript } from '../../types/parsedScript';
import { useToast } from '../../hooks/useToast';
import { Button, ErrorBanner, IconButton, LeaveGuard, Screen } from '../ui';
import { PreviewTabs } from './PreviewTabs';
import { SelectionSheet } from './SelectionSheet';

interface ScriptPreviewProps {
  snapshot: ImportSnapshot;
  isDraft: boolean;
  /** A resumed import may hold corrections that can no longer be undone. */
  isResumed: boolean;
  onChange(preview: ImportPreview): void;
  onConfirm(
    script: ParsedScript,
    roleNames: readonly string[],
  ): Promise<void> | void;
  onBack(): void;
}

export function ScriptPreview({
  snapshot,
  isDraft,
  isResumed,
  onChange,
  onConfirm,
  onBack,
}: ScriptPreviewProps): ReactElement {
  const editor = usePreviewEditor(snapshot.preview, onChange);
  const isCompact = useIsCompact();
  const { dismissToast } = useToast();
  const [isEditingSelection, setIsEditingSelection] = useState(false);
  const confirmation = useAction(async () => {
    dismissToast();
    await onConfirm(editor.selectedScript, editor.preview.roleNames);
  });

  return (
    <Screen
      title={isCompact ? 'Check import' : 'Check the import'}
      isScrollable={false}
      onBack={onBack}
      headerRight={
        <>
          {editor.hasCorrections && (
            <IconButton
              icon={Undo}
              label="Undo the last correction"
              onPress={editor.undo}
            />
          )}
          <IconButton
            icon={Scissors}
            label="Keep only some scenes or pages"
            onPress={() => setIsEditingSelection(true)}
          />
        </>
      }
      footer={
        <>
          <ErrorBanner message={confirmation.errorMessage} />
          <Button
            label={isDraft ? 'Compare with my script' : 'Add to Library'}
            isBusy={confirmation.isPending}
            onPress={confirmation.run}
          />
        </>
      }
    >
      <PreviewTabs
        editor={editor}
        originalUris={snapshot.originalUris}
        canChooseRoles={!isDraft}
        onEditSelection={() => setIsEditingSelection(true)}
      />
      {isEditingSelection && (
        <SelectionSheet
          editor={editor}
          onClose={() => setIsEditingSelection(false)}
        />
      )}
      <LeaveGuard
        isActive={isResumed || editor.hasCorrections}
        title="Discard this import?"
        message="It isn't in your Library yet. If you leave now, any corrections you made are lost."
      />
    </Screen>
  );
}
