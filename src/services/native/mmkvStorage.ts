import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { MMKVLoader } from 'react-native-mmkv-storage';
import type { KeyValueStorage } from '../localStore';

// The React Native build of firebase/auth exports this, but its published types do not.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<unknown>;
    removeItem(key: string): Promise<unknown>;
  }): Persistence;
}

export function createMmkvStorage(): KeyValueStorage {
  const mmkv = new MMKVLoader().withInstanceID('app').initialize();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.setString(key, value),
    clear: () => mmkv.clearStore(),
  };
}

/** A separate MMKV instance, so that clearing the app's data does not clear the session. */
export function createMmkvAuthPersistence(): Persistence {
  const mmkv = new MMKVLoader().withInstanceID('auth').initialize();
  return getReactNativePersistence({
    getItem: async (key) => mmkv.getString(key) ?? null,
    setItem: async (key, value) => mmkv.setString(key, value),
    removeItem: async (key) => mmkv.removeItem(key),
  });
}
