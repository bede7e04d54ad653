import uniq from 'lodash/uniq';
import type { SharedFile } from '../../device/mediaDevices';
import {
  exportAccountDataCallable,
  type DocumentsByPath,
} from '../../types/accountData';
import { TransientError } from '../../types/errors';
import { parseMediaKey } from '../../types/media';
import { resolveMediaUri } from '../media/resolveMedia';
import type { Session } from '../session/Session';
import { shareTextFile } from './shareTextFile';

async function fetchDocuments({ backend }: Session): Promise<DocumentsByPath> {
  const { documents, otherParts } = await backend.call(
    exportAccountDataCallable,
    { type: 'account' },
  );
  for (const part of otherParts) {
    Object.assign(
      documents,
      (await backend.call(exportAccountDataCallable, part)).documents,
    );
  }
  return documents;
}

async function collectMediaFiles(
  session: Session,
  documents: DocumentsByPath,
): Promise<{ files: SharedFile[]; missingKeys: string[] }> {
  const keys = Object.values(documents)
    .flatMap(({ mediaKey, avatarKey }) => [mediaKey, avatarKey])
    .filter(key => typeof key === 'string');
  const files: SharedFile[] = [];
  const missingKeys: string[] = [];
  for (const key of uniq(keys)) {
    const { kind, name } = parseMediaKey(key);
    try {
      files.push({
        uri: await resolveMediaUri(session, key, { keepOffline: true }),
        name: `${kind}-${name}`,
        mimeType: '*/*',
      });
    } catch (error) {
      if (error instanceof TransientError) {
        throw error;
      }
      // A file that another phone never uploaded cannot be fetched.
      missingKeys.push(key);
    }
  }
  return { files, missingKeys };
}

/** Opens the share sheet with all of the user's data, and returns how many media files were unavailable. */
export async function exportAccount(
  session: Session,
  { email, includesMedia }: { email: string | null; includesMedia: boolean },
): Promise<number> {
  const documents = await fetchDocuments(session);
  const { files, missingKeys } = await collectMediaFiles(
    session,
    includesMedia ? documents : {},
  );
  const data = {
    exportedAt: new Date(session.devices.clock.now()).toISOString(),
    email,
    documents,
    unsentChanges: session.outbox.operations
      .getState()
      .flatMap(({ patches }) => patches),
    missingMediaKeys: missingKeys,
  };
  await shareTextFile(
    session,
    {
      title: 'Cuelight data',
      extension: 'json',
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 1),
    },
    files,
  );
  return missingKeys.length;
}
