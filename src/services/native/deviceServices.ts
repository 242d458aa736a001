import { createLocalStore } from '../localStore';
import type { DeviceServices } from '../services';
import { deviceLocation } from './deviceLocation';
import { createDocumentFileStore } from './documentFileStore';
import { createMmkvStorage } from './mmkvStorage';
import { systemDialogs } from './systemDialogs';

export function createDeviceServices(): DeviceServices {
  return {
    localStore: createLocalStore(createMmkvStorage()),
    fileStore: createDocumentFileStore('drafts'),
    location: deviceLocation,
    dialogs: systemDialogs,
  };
}
