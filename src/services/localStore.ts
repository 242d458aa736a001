import type { z } from 'zod';

/** Synchronous string storage: MMKV on a phone. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  clear(): void;
}

/**
 * A typed value in the local store. `schema` must keep accepting whatever a release has stored, so
 * give a new field a default. `defaultValue` must be a constant, since React compares it by identity.
 */
export type LocalEntry<T> = { key: string; schema: z.ZodType<T>; defaultValue: T };

export interface LocalStore {
  /** Returns `entry.defaultValue` when the value is absent or corrupt. */
  read<T>(entry: LocalEntry<T>): T;
  write<T>(entry: LocalEntry<T>, value: T): void;
  update<T>(entry: LocalEntry<T>, getUpdatedValue: (value: T) => T): void;
  clear(): void;
  subscribe(listener: () => void): () => void;
}

function parseEntry<T>(json: string | null, { schema, defaultValue }: LocalEntry<T>): T {
  try {
    return json === null ? defaultValue : schema.parse(JSON.parse(json));
  } catch {
    return defaultValue;
  }
}

export function createLocalStore(storage: KeyValueStorage): LocalStore {
  const parsedValues = new Map<string, unknown>();
  const listeners = new Set<() => void>();

  function read<T>(entry: LocalEntry<T>): T {
    if (!parsedValues.has(entry.key)) {
      parsedValues.set(entry.key, parseEntry(storage.getItem(entry.key), entry));
    }
    return parsedValues.get(entry.key) as T;
  }

  function write<T>({ key }: LocalEntry<T>, value: T): void {
    storage.setItem(key, JSON.stringify(value));
    parsedValues.set(key, value);
    listeners.forEach((listener) => listener());
  }

  return {
    read,
    write,
    update: (entry, getUpdatedValue) => write(entry, getUpdatedValue(read(entry))),
    clear() {
      storage.clear();
      parsedValues.clear();
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
