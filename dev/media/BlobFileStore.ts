import {
  createFileWriteError,
  createHttpError,
  createMissingMediaError,
} from '../../src/device/media/mediaErrors';
import type { FileStore, StoredFile } from '../../src/device/mediaDevices';
import { TransientError } from '../../src/types/errors';
import { mediaKeySchema } from '../../src/types/media';

interface BlobStorage {
  getBlob(key: string): Promise<Blob | undefined>;
  setBlob(key: string, blob: Blob): Promise<unknown>;
  deleteBlob(key: string): Promise<unknown>;
  listKeys(): Promise<string[]>;
  getFreeBytes(): Promise<number>;
}

/** A FileStore for the browser and Node, whose URIs are object URLs. */
export class BlobFileStore implements FileStore {
  private readonly urisByKey = new Map<string, string>();

  constructor(private readonly storage: BlobStorage) {}

  async moveIn(key: string, sourceUri: string): Promise<void> {
    await this.copyIn(key, sourceUri);
    URL.revokeObjectURL(sourceUri);
  }

  async copyIn(key: string, sourceUri: string): Promise<void> {
    await this.writeBlob(key, await (await fetch(sourceUri)).blob());
  }

  writeBytes(key: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(key, new Blob([new Uint8Array(bytes)]));
  }

  writeText(key: string, text: string): Promise<void> {
    return this.writeBlob(key, new Blob([text]));
  }

  async download(key: string, url: string): Promise<void> {
    const response = await fetch(url).catch((error: unknown) => {
      throw new TransientError(`Downloading key ${key} failed: ${error}`);
    });
    if (response.status !== 200) {
      throw createHttpError(key, response.status);
    }
    await this.writeBlob(key, await response.blob());
  }

  async readBytes(key: string): Promise<Uint8Array> {
    return new Uint8Array(await (await this.readBlob(key)).arrayBuffer());
  }

  async readText(key: string): Promise<string> {
    return (await this.readBlob(key)).text();
  }

  async findFile(key: string): Promise<StoredFile | null> {
    const blob = await this.storage.getBlob(key);
    if (!blob) {
      return null;
    }
    const uri = this.urisByKey.get(key) ?? URL.createObjectURL(blob);
    this.urisByKey.set(key, uri);
    return { key, uri, sizeBytes: blob.size };
  }

  async listFiles(keyPrefix: string): Promise<StoredFile[]> {
    const keys = await this.storage.listKeys();
    const files = await Promise.all(
      keys
        .filter(key => key.startsWith(keyPrefix))
        .map(key => this.findFile(key)),
    );
    return files.filter(file => file !== null);
  }

  async deleteFile(key: string): Promise<void> {
    await this.storage.deleteBlob(key);
    this.revokeUri(key);
  }

  async clear(): Promise<void> {
    const keys = await this.storage.listKeys();
    await Promise.all(keys.map(key => this.deleteFile(key)));
  }

  getFreeBytes(): Promise<number> {
    return this.storage.getFreeBytes();
  }

  private async readBlob(key: string): Promise<Blob> {
    const blob = await this.storage.getBlob(key);
    if (!blob) {
      throw createMissingMediaError(key);
    }
    return blob;
  }

  private async writeBlob(key: string, blob: Blob): Promise<void> {
    await this.storage
      .setBlob(mediaKeySchema.parse(key), blob)
      .catch((error: unknown) => {
        throw createFileWriteError(key, error);
      });
    this.revokeUri(key);
  }

  private revokeUri(key: string): void {
    const uri = this.urisByKey.get(key);
    if (uri !== undefined) {
      URL.revokeObjectURL(uri);
      this.urisByKey.delete(key);
    }
  }
}
