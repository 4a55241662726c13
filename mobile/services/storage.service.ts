import { Mutex } from 'async-mutex';
import { z } from 'zod';

/** Increment it, and migrate in `parseStoredText`, when a released value changes incompatibly. */
const FORMAT_VERSION = 1;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

interface StoredValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

/** A persisted value with an in-memory copy that changes only after a successful write. */
export interface StoredValue<Value> {
  /** Returns the default value until `load` has resolved. */
  getValue(): Value;
  /** Updates run one at a time. Rejects, and changes nothing, when the write fails. */
  update(getNextValue: (currentValue: Value) => Value): Promise<void>;
  subscribe(listener: () => void): () => void;
  load(): Promise<void>;
  clear(): Promise<void>;
}

export interface StorageService {
  defineValue<Value>(definition: StoredValueDefinition<Value>): StoredValue<Value>;
  loadAll(): Promise<void>;
  clearAll(): Promise<void>;
}

/** Returns an array schema that drops a corrupt item instead of rejecting the whole array. */
export function createStoredListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(items =>
      items
        .map(item => itemSchema.safeParse(item))
        .flatMap(result => (result.success ? [result.data] : []))
    );
}

function parseStoredText<Value>(
  text: string,
  { key, schema, defaultValue }: StoredValueDefinition<Value>
): Value {
  const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch (error) {
    console.warn(`Stored value "${key}" is corrupt and is replaced by its default`, error);
    return defaultValue;
  }
}

function createStoredValue<Value>(
  storage: KeyValueStorage,
  definition: StoredValueDefinition<Value>
): StoredValue<Value> {
  const storageKey = `rugiada.${definition.key}`;
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let value: Value = definition.defaultValue;
  let isLoaded = false;

  function publishValue(nextValue: Value): void {
    value = nextValue;
    isLoaded = true;
    listeners.forEach(listener => listener());
  }

  async function loadOnce(): Promise<void> {
    if (isLoaded) return;
    const text = await storage.getItem(storageKey);
    publishValue(text === null ? definition.defaultValue : parseStoredText(text, definition));
  }

  return {
    getValue: () => value,
    load: () => mutex.runExclusive(loadOnce),
    update: getNextValue =>
      mutex.runExclusive(async () => {
        await loadOnce();
        const nextValue = getNextValue(value);
        if (nextValue === value) return;
        await storage.setItem(
          storageKey,
          JSON.stringify({ formatVersion: FORMAT_VERSION, value: nextValue })
        );
        publishValue(nextValue);
      }),
    clear: () =>
      mutex.runExclusive(async () => {
        await storage.removeItem(storageKey);
        publishValue(definition.defaultValue);
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createStorageService(storage: KeyValueStorage): StorageService {
  const storedValues: Pick<StoredValue<unknown>, 'load' | 'clear'>[] = [];
  return {
    defineValue(definition) {
      const storedValue = createStoredValue(storage, definition);
      storedValues.push(storedValue);
      return storedValue;
    },
    async loadAll() {
      await Promise.all(storedValues.map(storedValue => storedValue.load()));
    },
    async clearAll() {
      await Promise.all(storedValues.map(storedValue => storedValue.clear()));
    },
  };
}
