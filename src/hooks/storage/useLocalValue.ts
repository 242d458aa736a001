import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalEntry } from '@/services/localStore';

/** State that survives a restart and is shared by every component that names the same entry. */
export function useLocalValue<T>(entry: LocalEntry<T>): [T, (value: T) => void] {
  const { localStore } = useServices();
  const value = useSyncExternalStore(localStore.subscribe, () => localStore.read(entry));
  return [value, (newValue) => localStore.write(entry, newValue)];
}
