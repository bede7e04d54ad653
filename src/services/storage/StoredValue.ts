import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStorage } from './JsonStorage';

/** A value that stays on the phone. `schema` must give a default for every field. */
export interface StoredValueDefinition<Value extends object> {
  key: string;
  schema: z.ZodType<Value>;
}

export class StoredValue<Value extends object> {
  readonly state: StoreApi<{ isLoaded: boolean; value: Value }>;
  readonly loaded: Promise<void>;

  constructor(
    private readonly storage: JsonStorage,
    private readonly definition: StoredValueDefinition<Value>,
  ) {
    const defaultValue = definition.schema.parse({});
    this.state = createStore(() => ({
      isLoaded: false as boolean,
      value: defaultValue,
    }));
    this.loaded = storage
      .read(definition.key, definition.schema)
      .catch(() => undefined)
      .then((value = defaultValue) =>
        this.state.setState({ isLoaded: true, value }),
      );
  }

  async update(fields: Partial<Value>): Promise<void> {
    if (!this.state.getState().isLoaded) {
      await this.loaded;
    }
    const value = { ...this.state.getState().value, ...fields };
    this.state.setState({ value });
    await this.storage.write(this.definition.key, value);
  }
}

/** Gives every reader of a key the same StoredValue. */
export class StoredValues {
  private readonly values = new Map<string, unknown>();

  constructor(private readonly storage: JsonStorage) {}

  getValue<Value extends object>(
    definition: StoredValueDefinition<Value>,
  ): StoredValue<Value> {
    const value =
      this.values.get(definition.key) ??
      new StoredValue(this.storage, definition);
    this.values.set(definition.key, value);
    // A key always names the same definition.
    return value as StoredValue<Value>;
  }
}
