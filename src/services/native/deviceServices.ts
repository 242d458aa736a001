import { openURL } from 'expo-linking';
import { createLocalStore } from '../localStore';
import type { DeviceServices } from '../services';
import { deviceLocation } from './deviceLocation';
import { createDocumentFileStore } from './documentFileStore';
import { createMmkvStorage } from './mmkvStorage';
import NativeMapView from './NativeMapView';
import { systemDialogs } from './systemDialogs';
import YouTubePlayer from './YouTubePlayer';

export function createDeviceServices(): DeviceServices {
  return {
    localStore: createLocalStore(createMmkvStorage()),
    fileStore: createDocumentFileStore('drafts'),
    location: deviceLocation,
    dialogs: systemDialogs,
    MapView: NativeMapView,
    openUrl: openURL,
    VideoPlayer: YouTubePlayer,
  };
}
