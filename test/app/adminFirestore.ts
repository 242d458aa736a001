// Access without the rules, for what no user can do or see. firebase-admin does not load in the
// React Native test environment, so this is the REST client with the emulator's admin token.
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  updateDoc,
} from 'firebase/firestore/lite';
import { createDevFirebaseApp } from '@dev/emulatorServices';
import { emulatorAddress } from '@test/support/emulator';

export const adminFirestore = getFirestore(createDevFirebaseApp('admin'));
connectFirestoreEmulator(adminFirestore, emulatorAddress.host, emulatorAddress.ports.firestore, {
  mockUserToken: 'owner',
});

export async function readStoredDocument(path) {
  return (await getDoc(doc(adminFirestore, path))).data();
}

/** A Date value is stored as a Timestamp. */
export function updateStoredDocument(path, fields) {
  return updateDoc(doc(adminFirestore, path), fields);
}
