import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';
import { z } from 'zod';
import type {
  MediaStore,
  SignMediaUrl,
  StoredFile,
} from '../../src/device/mediaDevices';
import {
  deletePath,
  toFilePath,
  toFileUri,
} from '../../src/device/native/filePaths';
import { NativeFileStore } from '../../src/device/native/NativeFileStore';
import { parseMediaKey } from '../../src/types/media';
import {
  createHostedMediaStore,
  type PutFile,
} from '../media/createHostedMediaStore';

const STORE_DIRECTORY = `${CachesDirectoryPath}/media-store/files`;
const LINK_DIRECTORY = `${CachesDirectoryPath}/media-store/links`;

/** uploadFiles rejects for a status of 400 or more, with the response attached. */
const httpFailureSchema = z.object({
  result: z.object({ statusCode: z.number() }),
});

const putFile: PutFile = async (url, { key, uri }, { onProgress, signal }) => {
  const { jobId, promise } = uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    files: [{ filename: parseMediaKey(key).name, filepath: toFilePath(uri) }],
    progress: ({ totalBytesSent, totalBytesExpectedToSend }) =>
      onProgress(totalBytesSent / totalBytesExpectedToSend),
  });
  signal.addEventListener('abort', () => stopUpload(jobId));
  try {
    return (await promise).statusCode;
  } catch (error) {
    const failure = httpFailureSchema.safeParse(error);
    if (!failure.success) {
      throw error;
    }
    return failure.data.result.statusCode;
  }
};

/** Links from an earlier run have lost their timers. */
const resetLinkDirectory = once(async () => {
  await deletePath(LINK_DIRECTORY);
  await mkdir(LINK_DIRECTORY);
});

/** A file URL expires when its copy is deleted. */
async function createExpiringUrl(
  { key, uri }: StoredFile,
  ttlSeconds: number,
): Promise<string> {
  await resetLinkDirectory();
  const path = `${LINK_DIRECTORY}/${randomUUID()}-${parseMediaKey(key).name}`;
  await copyFile(toFilePath(uri), path);
  setTimeout(() => void deletePath(path), 1000 * ttlSeconds);
  return toFileUri(path);
}

/** Keeps media in app storage, and mirrors it to the media host for other devices. */
export function createLocalMediaStore(signUrl: SignMediaUrl): MediaStore {
  const files = new NativeFileStore(STORE_DIRECTORY);
  const host = createHostedMediaStore(signUrl, putFile);
  return {
    async put(key, file, options) {
      await host.put(key, file, options);
      await files.copyIn(key, file.uri);
    },
    async getUrl(key, ttlSeconds) {
      // Signing comes first, because it is the access check.
      const hostUrl = await host.getUrl(key, ttlSeconds);
      const file = await files.findFile(key);
      return file ? createExpiringUrl(file, ttlSeconds) : hostUrl;
    },
    async delete(key) {
      await host.delete(key);
      await files.deleteFile(key);
    },
  };
}
