// Access without the rules, for what no user can do or see. firebase-admin does not load in the
// React Native test environment, so this is the REST client with the emulator's admin token.
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { createDevFirebaseApp } from '@dev/emulatorServices';
import { emulatorAddress } from '@test/support/emulator';
import { waitUntil } from '@test/support/waitUntil';

// The SDK would log each aborted write that updateStoredDocument repeats.
setLogLevel('silent');

export const adminFirestore = getFirestore(createDevFirebaseApp('admin'));
connectFirestoreEmulator(adminFirestore, emulatorAddress.host, emulatorAddress.ports.firestore, {
  mockUserToken: 'owner',
});

export async function readStoredDocument(path) {
  return (await getDoc(doc(adminFirestore, path))).data();
}

export async function fetchStoredDocuments(collectionName, field, value) {
  const { docs } = await getDocs(
    query(collection(adminFirestore, collectionName), where(field, '==', value)),
  );
  return docs.map((snapshot) => snapshot.data());
}

/** A Date value is stored as a Timestamp. */
export function updateStoredDocument(path, fields) {
  // The emulator aborts the write while a trigger's transaction has the document locked.
  return waitUntil(() => updateDoc(doc(adminFirestore, path), fields));
}
