// The production entry point.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';
import { getFunctionsUrl } from '@domain/links';
import App from '@/App';
import { createBackendServices, createFirebaseClients } from '@/services/firebaseClients';
import { createFunctionsMediaStore } from '@/services/functionsMediaStore';
import { startCrashReporting } from '@/services/native/crashReporting';
import { createDeviceServices } from '@/services/native/deviceServices';
import { readFileBytes } from '@/services/native/documentFileStore';
import { createMmkvAuthPersistence } from '@/services/native/mmkvStorage';
import { productionPushService } from '@/services/pushService';
import type { ReleaseSettings } from '@/services/releaseSettings';
import type { Services } from '@/services/services';

// app.config.ts has validated these.
const settings = Constants.expoConfig?.extra as ReleaseSettings;
const { firebase, forceLongPolling, sentryDsn, operatorName, supportEmail } = settings;

const reportError = startCrashReporting(sentryDsn);
const functionsUrl = getFunctionsUrl(firebase.projectId);
const backend = createBackendServices(
  createFirebaseClients(initializeApp(firebase), createMmkvAuthPersistence(), {
    experimentalForceLongPolling: forceLongPolling,
  }),
);

const services: Services = {
  ...backend,
  ...createDeviceServices(),
  config: { webUrl: `${functionsUrl}/web`, operatorName, supportEmail },
  mediaStore: createFunctionsMediaStore({
    mediaUrl: `${functionsUrl}/media`,
    auth: backend.auth,
    readBytes: readFileBytes,
  }),
  push: productionPushService,
  reportError,
};

registerRootComponent(() => createElement(App, { services }));
