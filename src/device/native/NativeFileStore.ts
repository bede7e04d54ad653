import {
  CachesDirectoryPath,
  copyFile,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { randomUUID } from 'expo-crypto';
import { TransientError } from '../../types/errors';
import { mediaKeySchema } from '../../types/media';
import { createFileWriteError, createHttpError } from '../media/mediaErrors';
import type { FileStore, StoredFile } from '../mediaDevices';
import { deletePath, isFileUri, toFilePath, toFileUri } from './filePaths';

export class NativeFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  async moveIn(key: string, sourceUri: string): Promise<void> {
    const path = this.getPath(key);
    try {
      await mkdir(path.slice(0, path.lastIndexOf('/')));
      // iOS does not move onto an existing file.
      await deletePath(path);
      await moveFile(toFilePath(sourceUri), path);
    } catch (error) {
      throw createFileWriteError(key, error);
    }
  }

  copyIn(key: string, sourceUri: string): Promise<void> {
    return this.writeStaged(key, path => copyFile(toFilePath(sourceUri), path));
  }

  writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    return this.writeStaged(key, path =>
      writeFile(path, toBase64(bytes), 'base64'),
    );
  }

  writeText(key: string, text: string): Promise<void> {
    return this.writeStaged(key, path => writeFile(path, text, 'utf8'));
  }

  download(key: string, url: string): Promise<void> {
    // downloadFile accepts only HTTP, and a MediaStore may return a file URL.
    if (isFileUri(url)) {
      return this.copyIn(key, url);
    }
    return this.writeStaged(key, async path => {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: path,
        cacheable: false,
      }).promise.catch((error: unknown) => {
        throw new TransientError(`Downloading key ${key} failed: ${error}`);
      });
      if (statusCode !== 200) {
        throw createHttpError(key, statusCode);
      }
    });
  }

  async readBytes(key: string): Promise<Uint8Array> {
    return fromBase64(await readFile(this.getPath(key), 'base64'));
  }

  async readText(key: string): Promise<string> {
    return readFile(this.getPath(key), 'utf8');
  }

  async findFile(key: string): Promise<StoredFile | null> {
    const path = this.getPath(key);
    return (await exists(path))
      ? { key, uri: toFileUri(path), sizeBytes: (await stat(path)).size }
      : null;
  }

  async listFiles(keyPrefix: string): Promise<StoredFile[]> {
    const files = await this.listDirectory(
      keyPrefix.slice(0, keyPrefix.lastIndexOf('/') + 1),
    );
    return files.filter(({ key }) => key.startsWith(keyPrefix));
  }

  async deleteFile(key: string): Promise<void> {
    await deletePath(this.getPath(key));
  }

  clear(): Promise<void> {
    return deletePath(this.rootDirectory);
  }

  async getFreeBytes(): Promise<number> {
    return (await getFSInfo()).freeSpace;
  }

  private getPath(key: string): string {
    return `${this.rootDirectory}/${mediaKeySchema.parse(key)}`;
  }

  /** `directoryPrefix` is empty or ends with a slash. */
  private async listDirectory(directoryPrefix: string): Promise<StoredFile[]> {
    const directory = `${this.rootDirectory}/${directoryPrefix}`;
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    const files = await Promise.all(
      entries.map(entry => {
        const key = directoryPrefix + entry.name;
        return entry.isDirectory()
          ? this.listDirectory(`${key}/`)
          : [
              {
                key,
                uri: toFileUri(directory + entry.name),
                sizeBytes: entry.size,
              },
            ];
      }),
    );
    return files.flat();
  }

  /** Writes to the cache first, so that a crash leaves no partial file under `key`. */
  private async writeStaged(
    key: string,
    write: (stagingPath: string) => Promise<void>,
  ): Promise<void> {
    const stagingPath = `${CachesDirectoryPath}/${randomUUID()}.partial`;
    try {
      await write(stagingPath);
      await this.moveIn(key, toFileUri(stagingPath));
    } catch (error) {
      await deletePath(stagingPath);
      throw createFileWriteError(key, error);
    }
  }
}
