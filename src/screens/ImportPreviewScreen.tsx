import type { ReactElement } from 'react';
import { ReadingFailure } from '../components/importing/ReadingFailure';
import { ReadingProgress } from '../components/importing/ReadingProgress';
import { ScriptPreview } from '../components/importing/ScriptPreview';
import { Button, Screen } from '../components/ui';
import { useImport } from '../hooks/importing/useImport';
import type { PreviewSource } from '../hooks/importing/useSourceReading';
import type { ImportSource } from '../services/importing/readSource';
import type { ParsedScript } from '../types/parsedScript';

interface ImportPreviewScreenProps {
  source: PreviewSource;
  /** When given, the import is a new draft, which is compared instead of added. */
  draftOfScriptId?: string;
  onBack(): void;
  onPaste(): void;
  onRead(source: ImportSource): void;
  onAdded(scriptId: string): void;
  onCompare(scriptId: string, draft: ParsedScript): void;
}

export function ImportPreviewScreen({
  source,
  draftOfScriptId,
  onBack,
  onPaste,
  onRead,
  onAdded,
  onCompare,
}: ImportPreviewScreenProps): ReactElement {
  const { reading, savePreview, addScript } = useImport(
    source,
    draftOfScriptId,
  );

  const confirmImport = async (
    script: ParsedScript,
    roleNames: readonly string[],
  ): Promise<void> => {
    if (draftOfScriptId === undefined) {
      onAdded(await addScript(script, roleNames));
    } else {
      onCompare(draftOfScriptId, script);
    }
  };

  switch (reading.status) {
    case 'reading':
      return (
        <Screen
          title="Import"
          onBack={onBack}
          footer={
            <Button variant="secondary" label="Cancel" onPress={onBack} />
          }
        >
          <ReadingProgress progress={reading.progress} />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title="Import" onBack={onBack}>
          <ReadingFailure
            sourceKind={source.kind}
            error={reading.error}
            onBack={onBack}
            onPaste={onPaste}
            onRead={onRead}
          />
        </Screen>
      );
    case 'done':
      return (
        <ScriptPreview
          snapshot={reading.snapshot}
          isDraft={draftOfScriptId !== undefined}
          isResumed={source.kind === 'unfinished'}
          onChange={savePreview}
          onConfirm={confirmImport}
          onBack={onBack}
        />
      );
  }
}
