import type { ReactElement } from 'react';
import { ReadingFailure } from '../components/importing/ReadingFailure';
import { ReadingProgress } from '../components/importing/ReadingProgress';
import { ScriptPreview } from '../components/importing/ScriptPreview';
import { Button, Screen } from '../components/ui';
import { usePastedText } from '../hooks/importing/usePastedText';
import { useSourceReading } from '../hooks/importing/useSourceReading';
import { useSession } from '../hooks/useServices';
import type { ImportSource } from '../services/importing/readSource';
import { createScript } from '../services/scripts/createScript';
import type { ParsedScript } from '../types/parsedScript';

interface ImportPreviewScreenProps {
  source: ImportSource;
  onBack(): void;
  onPaste(): void;
  onRead(source: ImportSource): void;
  onAdded(scriptId: string): void;
  /** When given, the import is a new draft, which is compared instead of added. */
  onCompare?(draft: ParsedScript): void;
}

export function ImportPreviewScreen({
  source,
  onBack,
  onPaste,
  onRead,
  onAdded,
  onCompare,
}: ImportPreviewScreenProps): ReactElement {
  const session = useSession();
  const pastedText = usePastedText();
  const reading = useSourceReading(source);

  const addScript = async (
    script: ParsedScript,
    roleNames: readonly string[],
  ): Promise<void> => {
    const scriptId = await createScript(session, script, roleNames);
    if (source.kind === 'text' && source.text === pastedText.text) {
      pastedText.setText('');
    }
    onAdded(scriptId);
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
          result={reading.result}
          isDraft={onCompare !== undefined}
          onConfirm={onCompare ?? addScript}
          onBack={onBack}
        />
      );
  }
}
