import { z } from 'zod';
import type { KeyValueStorage } from '../../device/coreDevices';
import { AppError } from '../../types/errors';

/** Raising this needs a migration of older values; see docs/data.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  value: z.unknown(),
});

function decodeValue(text: string | null): unknown {
  try {
    return text === null
      ? undefined
      : envelopeSchema.parse(JSON.parse(text)).value;
  } catch {
    return undefined;
  }
}

/** Versioned JSON values under one key prefix. A corrupt value reads as missing. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  createScope(name: string): JsonStorage {
    return new JsonStorage(this.storage, `${this.prefix}${name}/`);
  }

  async read<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    return (await this.readMany([key], schema))[0];
  }

  async readMany<Value>(
    keys: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<(Value | undefined)[]> {
    const texts = await this.readTexts(keys.map(key => this.prefix + key));
    return texts.map(text => schema.safeParse(decodeValue(text)).data);
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async writeMany(
    entries: readonly (readonly [key: string, value: unknown])[],
  ): Promise<void> {
    try {
      await this.storage.setMany(
        entries.map(([key, value]) => [
          this.prefix + key,
          JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
        ]),
      );
    } catch (error) {
      throw new AppError(
        'storage-failed',
        `setMany failed under prefix ${this.prefix}: ${String(error)}`,
        "Couldn't save on this phone. Free up some space and try again.",
      );
    }
  }

  removeMany(keys: readonly string[]): Promise<void> {
    return this.storage.removeMany(keys.map(key => this.prefix + key));
  }

  async listKeys(): Promise<string[]> {
    return (await this.storage.listKeys(this.prefix)).map(key =>
      key.slice(this.prefix.length),
    );
  }

  async clear(): Promise<void> {
    await this.removeMany(await this.listKeys());
  }

  /** One unreadable row fails a whole batch, so the keys of a failed batch are read singly. */
  private async readTexts(keys: string[]): Promise<(string | null)[]> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      const reads = keys.map(key =>
        this.storage.getMany([key]).catch(() => [null]),
      );
      return (await Promise.all(reads)).flat();
    }
  }
}
