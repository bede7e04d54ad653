import difference from 'lodash/difference';
import { z } from 'zod';
import type { ImportPreview } from '../../importing/preview/importPreview';
import { AppError } from '../../types/errors';
import { parsedScriptSchema } from '../../types/parsedScript';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';
import {
  createOriginalKey,
  deleteUnusedImportFiles,
  enqueueFileTask,
  findFiles,
  getPreviewKey,
  listImportFiles,
  readImportIndex,
  updateImportIndex,
  type UnfinishedImport,
} from './importFiles';

/** Everything that the preview needs to reopen after a restart. */
export interface ImportSnapshot {
  preview: ImportPreview;
  /** The PDF or the photos; empty for other formats. */
  originalUris: readonly string[];
  /** Set if the source was text. */
  sourceText?: string;
}

// Stored as a file, because a play can exceed the size of an AsyncStorage row.
const previewFileSchema = z.object({
  preview: z.object({
    script: parsedScriptSchema,
    roleNames: z.array(z.string()),
    excludedSceneIndexes: z.array(z.number()),
    pageRange: z.object({ first: z.number(), last: z.number() }).nullable(),
  }),
  sourceText: z.string().optional(),
});

function findImport(
  session: Session,
  importId: string,
): UnfinishedImport | undefined {
  return readImportIndex(session).unfinishedImports.find(
    ({ id }) => id === importId,
  );
}

function listOtherImports(
  session: Session,
  importId: string,
): UnfinishedImport[] {
  return readImportIndex(session).unfinishedImports.filter(
    ({ id }) => id !== importId,
  );
}

/** Returns a key for each of `uris`, and copies those that are temporary files. */
async function storeOriginals(
  session: Session,
  uris: readonly string[],
): Promise<string[]> {
  const storedFiles = await listImportFiles(session);
  return Promise.all(
    uris.map(async uri => {
      const storedFile = storedFiles.find(file => file.uri === uri);
      if (storedFile) {
        return storedFile.key;
      }
      const key = createOriginalKey(session);
      await getFileStore(session).copyIn(key, uri);
      return key;
    }),
  );
}

export function saveUnfinishedImport(
  session: Session,
  { id, draftOfScriptId }: Pick<UnfinishedImport, 'id' | 'draftOfScriptId'>,
  { preview, originalUris, sourceText }: ImportSnapshot,
): Promise<void> {
  return enqueueFileTask(session, async () => {
    const originalKeys =
      findImport(session, id)?.originalKeys ??
      (await storeOriginals(session, originalUris));
    await getFileStore(session).writeText(
      getPreviewKey(session, id),
      JSON.stringify({ preview, sourceText }),
    );
    await updateImportIndex(session, {
      unfinishedImports: [
        { id, title: preview.script.title, draftOfScriptId, originalKeys },
        ...listOtherImports(session, id),
      ],
    });
  });
}

export function loadUnfinishedImport(
  session: Session,
  importId: string,
): Promise<ImportSnapshot> {
  return enqueueFileTask(session, async () => {
    const json = await getFileStore(session).readText(
      getPreviewKey(session, importId),
    );
    const originals = await findFiles(
      session,
      findImport(session, importId)?.originalKeys ?? [],
    );
    return {
      ...previewFileSchema.parse(JSON.parse(json)),
      originalUris: originals.map(({ uri }) => uri),
    };
  }).catch((error: unknown) => {
    throw new AppError(
      'import-snapshot-corrupt',
      `Reading importId ${importId} failed: ${String(error)}`,
      'Its copy on this phone is damaged. Import the script again.',
    );
  });
}

export async function discardUnfinishedImport(
  session: Session,
  importId: string,
): Promise<void> {
  await enqueueFileTask(session, () =>
    updateImportIndex(session, {
      unfinishedImports: listOtherImports(session, importId),
    }),
  );
  await deleteUnusedImportFiles(session);
}

/** Takes the import's photos off the Photos screen, which a resumed import does not have open. */
export function releaseImportedPhotos(
  session: Session,
  importId: string,
): Promise<void> {
  return enqueueFileTask(session, () =>
    updateImportIndex(session, {
      photoKeys: difference(
        readImportIndex(session).photoKeys,
        findImport(session, importId)?.originalKeys ?? [],
      ),
    }),
  );
}
