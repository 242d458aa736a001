import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore, type FirestoreSettings } from 'firebase/firestore';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';
import { createApi } from '@domain/callables';
import { FUNCTIONS_REGION } from '@domain/links';
import { createAuthService } from './authService';
import { rethrowAsAppError } from './firebaseErrors';
import type { BackendServices } from './services';

type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

export function createFirebaseClients(
  app: FirebaseApp,
  persistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBackendServices({
  auth,
  firestore,
  functions,
}: FirebaseClients): BackendServices {
  const callEndpoint = httpsCallable(functions, 'api');
  return {
    auth: createAuthService(auth),
    api: createApi(async (request) => (await callEndpoint(request).catch(rethrowAsAppError)).data),
    firestore,
  };
}
