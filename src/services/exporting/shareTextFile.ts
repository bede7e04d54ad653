import type { SharedFile } from '../../device/mediaDevices';
import { createMediaKey } from '../../types/media';
import { toSafeFileName } from '../media/fileNames';
import { getFileStore, getStoredFile } from '../media/mediaStores';
import type { Session } from '../session/Session';

interface TextFile {
  title: string;
  extension: string;
  mimeType?: string;
  text: string;
}

export async function shareTextFile(
  session: Session,
  { title, extension, mimeType = 'text/plain', text }: TextFile,
  attachments: readonly SharedFile[] = [],
): Promise<void> {
  const { userId, devices } = session;
  const key = createMediaKey(
    userId,
    'exports',
    `${devices.createId()}.${extension}`,
  );
  await getFileStore(session).writeText(key, text);
  try {
    const { uri } = await getStoredFile(session, key);
    await devices.shareSheet.shareFiles([
      { uri, mimeType, name: toSafeFileName(title, extension) },
      ...attachments,
    ]);
  } finally {
    await getFileStore(session).deleteFile(key);
  }
}
