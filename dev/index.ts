// The entry point of the dev client: the phone's real adapters, the emulators and the fakes.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import App from '@/App';
import { createDeviceServices } from '@/services/native/deviceServices';
import { createMmkvAuthPersistence } from '@/services/native/mmkvStorage';
import type { Services } from '@/services/services';
import { DEFAULT_PORTS, getPorts } from './emulatorConfig';
import { createDevFirebaseApp, createEmulatorServices } from './emulatorServices';
import { createFakePushService } from './fakes/fakePushService';
import { createLocalMediaStore } from './fakes/localMediaStore';

// The emulators run on Metro's host, with the same port offset.
const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
const address = {
  host: metroUrl.hostname,
  ports: getPorts(Number(metroUrl.port) - DEFAULT_PORTS.metro),
};

const services: Services = {
  ...createEmulatorServices(createDevFirebaseApp(), createMmkvAuthPersistence(), address),
  ...createDeviceServices(),
  mediaStore: createLocalMediaStore(),
  push: createFakePushService(`dev-${Constants.deviceName}`),
  reportError: console.error,
};

registerRootComponent(() => createElement(App, { services }));
