import { openURL } from 'expo-linking';
import { createLocalStore } from '../localStore';
import { createPhotoService } from '../photoService';
import type { DeviceServices } from '../services';
import { cacheFiles } from './cacheFiles';
import { deviceLocation } from './deviceLocation';
import { createDocumentFileStore, readTextFile } from './documentFileStore';
import { createMmkvStorage } from './mmkvStorage';
import NativeMapView from './NativeMapView';
import { createNotifeeAlerts } from './notifeeAlerts';
import SystemDateTimePicker from './SystemDateTimePicker';
import { systemDialogs } from './systemDialogs';
import YouTubePlayer from './YouTubePlayer';

export function createDeviceServices(): DeviceServices {
  return {
    localStore: createLocalStore(createMmkvStorage()),
    fileStore: createDocumentFileStore('drafts'),
    readTextFile,
    location: deviceLocation,
    dialogs: systemDialogs,
    alerts: createNotifeeAlerts(),
    photos: createPhotoService(cacheFiles),
    DateTimePicker: SystemDateTimePicker,
    MapView: NativeMapView,
    openUrl: openURL,
    VideoPlayer: YouTubePlayer,
  };
}
