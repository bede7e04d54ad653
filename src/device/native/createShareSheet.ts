import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  readDir,
} from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import { createFileWriteError } from '../media/mediaErrors';
import type { SharedFile, ShareResult, ShareSheet } from '../mediaDevices';
import { deletePath, toFilePath, toFileUri } from './filePaths';
import { waitForDismissal } from './waitForDismissal';

/** react-native-share's Android FileProvider exposes the cache, and no other private directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** On Android the receiving app reads its copy after the sheet has closed. */
const COPY_RETENTION_MS = 6 * 60 * 60 * 1000;

async function deleteExpiredCopies(): Promise<void> {
  await mkdir(SHARE_DIRECTORY);
  for (const { name, path } of await readDir(SHARE_DIRECTORY)) {
    if (Date.now() - Number(name) > COPY_RETENTION_MS) {
      await deletePath(path);
    }
  }
}

/** The library's `filenames` option renames only data URLs, so each file is copied under its name. */
async function createNamedCopies(
  files: readonly SharedFile[],
  directory: string,
): Promise<string[]> {
  await deleteExpiredCopies();
  await mkdir(directory);
  return Promise.all(
    files.map(async ({ uri, name }) => {
      const path = `${directory}/${name}`;
      await copyFile(toFilePath(uri), path).catch((error: unknown) => {
        throw createFileWriteError(name, error);
      });
      return toFileUri(path);
    }),
  );
}

async function openSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  await waitForDismissal();
  return success ? 'shared' : 'cancelled';
}

export function createShareSheet(): ShareSheet {
  // A failure here is reported by the next share, which repeats the deletion.
  deleteExpiredCopies().catch(() => undefined);
  return {
    async shareFiles(files) {
      const mimeTypes = [...new Set(files.map(({ mimeType }) => mimeType))];
      return openSheet({
        urls: await createNamedCopies(
          files,
          `${SHARE_DIRECTORY}/${Date.now()}`,
        ),
        type: mimeTypes.length === 1 ? mimeTypes[0] : '*/*',
      });
    },
    shareText: text => openSheet({ message: text }),
  };
}
