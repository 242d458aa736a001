import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackendServices, createFirebaseClients } from '@/services/firebaseClients';
import type { AppConfig, BackendServices } from '@/services/services';
import { DEV_PROJECT_ID, getEmulatedFunctionsUrl, type EmulatorAddress } from './emulatorConfig';
import { DEV_OPERATOR } from './operator';

export function createDevFirebaseApp(name = 'earshot-dev'): FirebaseApp {
  return initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'emulator' }, name);
}

export function createEmulatorServices(
  app: FirebaseApp,
  persistence: Persistence,
  address: EmulatorAddress,
): BackendServices & { config: AppConfig } {
  const { host, ports } = address;
  const clients = createFirebaseClients(app, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return {
    ...createBackendServices(clients),
    config: { ...DEV_OPERATOR, webUrl: `${getEmulatedFunctionsUrl(address)}/web` },
  };
}
