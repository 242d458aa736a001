import type { Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { AlertButton } from 'react-native';
import type { Api } from '@domain/callables';
import type { Coordinates } from '@domain/geo/coordinates';
import type { AlertService } from './alertService';
import type { AuthService } from './authService';
import type { DateTimePickerProps } from './dateTimePicker';
import type { LocalStore } from './localStore';
import type { PhotoService } from './photoService';
import type { MapViewProps } from './mapView';
import type { PushService } from './pushService';
import type { VideoPlayerProps } from './videoPlayer';

export type AppConfig = { webUrl: string; operatorName: string; supportEmail: string };

export type BackendServices = { auth: AuthService; api: Api; firestore: Firestore };

export interface MediaStore {
  /** `path` is `<accountId>/<name>`. Uploading to the same path again gives the same URL. */
  upload(localUri: string, path: string): Promise<{ url: string }>;
  remove(url: string): Promise<void>;
}

/** Files that must survive a restart. Store the name: on iOS the URI changes with app updates. */
export interface FileStore {
  save(sourceUri: string, fileName: string): Promise<void>;
  getUri(fileName: string): string;
  remove(fileName: string): void;
  clear(): void;
}

/** 'blocked': the system no longer shows its prompt, so only its settings can grant it. */
export type LocationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Null when the device gives no position in time. */
  getPosition(): Promise<Coordinates | null>;
}

export interface SystemDialogs {
  showAlert(title: string, message?: string, buttons?: AlertButton[]): void;
  share(message: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type DeviceServices = {
  localStore: LocalStore;
  fileStore: FileStore;
  readTextFile: (uri: string) => Promise<string>;
  location: LocationService;
  dialogs: SystemDialogs;
  alerts: AlertService;
  photos: PhotoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  /** Opens `url` in another app. Rejects when no installed app handles it. */
  openUrl: (url: string) => Promise<unknown>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};

/** Everything that an entry point hands to the app. */
export type Services = BackendServices &
  DeviceServices & {
    config: AppConfig;
    mediaStore: MediaStore;
    push: PushService;
    reportError: (error: unknown) => void;
  };
