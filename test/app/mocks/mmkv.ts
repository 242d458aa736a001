import { device } from '../device';

export class MMKVLoader {
  withInstanceID(instanceId) {
    this.instanceId = instanceId;
    return this;
  }

  initialize() {
    const store = (device.mmkvStores[this.instanceId] ??= new Map());
    return {
      getString: (key) => store.get(key),
      setString: (key, value) => store.set(key, value),
      removeItem: (key) => store.delete(key),
      clearStore: () => store.clear(),
    };
  }
}
