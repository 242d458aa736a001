import { DEV_PROJECT_ID, getDevServerUrl, getEmulatedFunctionsUrl } from '@dev/emulatorConfig';
import { getEmulatorAddress } from '@dev/server/address';
import { runWithRequestLock } from './requestLock';

export const emulatorAddress = getEmulatorAddress();

/** App tests replace the global with a fetch that can go offline. */
const { fetch: originalFetch } = globalThis;

/** Uses a connection per request, since an emulator can close an idle one just as it is reused. */
export function nodeFetch(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return runWithRequestLock('write', () => originalFetch(url, { ...options, headers }));
}

const { host, ports } = emulatorAddress;
export const AUTH_URL = `http://${host}:${ports.auth}`;
export const FIRESTORE_URL = `http://${host}:${ports.firestore}/v1`;
export const DOCUMENTS_PATH = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
export const FUNCTIONS_URL = getEmulatedFunctionsUrl(emulatorAddress);

/** The emulators treat the token 'owner' as an administrator. */
export async function postJson(url, body, token) {
  const response = await nodeFetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  // JSON.parse creates the objects in Jest's realm, which response.json() does not.
  return JSON.parse(await response.text());
}

export async function fetchCaughtMail(email) {
  const query = new URLSearchParams({ to: email });
  const response = await nodeFetch(`${getDevServerUrl(emulatorAddress)}/mail?${query}`);
  return response.json();
}
