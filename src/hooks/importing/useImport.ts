import { useState } from 'react';
import type { ImportPreview } from '../../importing/preview/importPreview';
import {
  discardUnfinishedImport,
  releaseImportedPhotos,
  saveUnfinishedImport,
} from '../../services/importing/unfinishedImports';
import { createScript } from '../../services/scripts/createScript';
import type { ParsedScript } from '../../types/parsedScript';
import { useOnScreenClosed } from '../useOnScreenClosed';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { usePastedText } from './usePastedText';
import {
  useSourceReading,
  type PreviewSource,
  type ReadingState,
} from './useSourceReading';

interface ImportBinding {
  reading: ReadingState;
  savePreview(preview: ImportPreview): void;
  /** Resolves to the new script's id. */
  addScript(
    script: ParsedScript,
    roleNames: readonly string[],
  ): Promise<string>;
}

/** One import, which survives a restart from when it is read until its screen closes. */
export function useImport(
  source: PreviewSource,
  draftOfScriptId: string | undefined,
): ImportBinding {
  const session = useSession();
  const { showError } = useToast();
  const pastedText = usePastedText();
  const reading = useSourceReading(source);
  const snapshot = reading.status === 'done' ? reading.snapshot : null;
  const [id] = useState(() =>
    source.kind === 'unfinished' ? source.importId : session.devices.createId(),
  );

  useOnScreenClosed(
    () => void discardUnfinishedImport(session, id).catch(showError),
  );

  return {
    reading,
    savePreview(preview) {
      if (snapshot) {
        saveUnfinishedImport(
          session,
          { id, draftOfScriptId },
          { ...snapshot, preview },
        ).catch(showError);
      }
    },
    async addScript(script, roleNames) {
      const scriptId = await createScript(session, script, roleNames);
      releaseImportedPhotos(session, id).catch(showError);
      if (snapshot?.sourceText === pastedText.text) {
        pastedText.setText('');
      }
      return scriptId;
    },
  };
}
