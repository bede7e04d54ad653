import Scissors from 'lucide-react-native/icons/scissors';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePreviewEditor } from '../../hooks/importing/usePreviewEditor';
import { useAction } from '../../hooks/useAction';
import type { ReadResult } from '../../services/importing/readSource';
import type { ParsedScript } from '../../types/parsedScript';
import { useToast } from '../../hooks/useToast';
import { Button, ErrorBanner, IconButton, LeaveGuard, Screen } from '../ui';
import { PreviewTabs } from './PreviewTabs';
import { SelectionSheet } from './SelectionSheet';

const MIN_WIDTH_FOR_FULL_TITLE = 360;

interface ScriptPreviewProps {
  result: ReadResult;
  isDraft: boolean;
  onConfirm(
    script: ParsedScript,
    roleNames: readonly string[],
  ): Promise<void> | void;
  onBack(): void;
}

export function ScriptPreview({
  result,
  isDraft,
  onConfirm,
  onBack,
}: ScriptPreviewProps): ReactElement {
  const editor = usePreviewEditor(result.script);
  const { width } = useWindowDimensions();
  const { dismissToast } = useToast();
  const [isEditingSelection, setIsEditingSelection] = useState(false);
  const confirmation = useAction(async () => {
    dismissToast();
    await onConfirm(editor.selectedScript, editor.preview.roleNames);
  });

  return (
    <Screen
      title={
        width < MIN_WIDTH_FOR_FULL_TITLE ? 'Check import' : 'Check the import'
      }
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
        result={result}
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
        isActive={editor.hasCorrections}
        title="Discard your corrections?"
        message="This import hasn't been saved. If you leave now, the corrections you made are lost."
      />
    </Screen>
  );
}
