import type { KeyValueStorage } from '@/services/localStore';

/** Firebase Auth keeps its session in the same storage, and clear() must leave it. */
const KEY_PREFIX = 'earshot:';

/** sessionStorage makes each tab a device of its own, so two accounts can chat side by side. */
export const previewStorage: KeyValueStorage = {
  getItem: (key) => sessionStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => sessionStorage.setItem(KEY_PREFIX + key, value),
  clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(KEY_PREFIX)) sessionStorage.removeItem(key);
    }
  },
};
