import { act } from '@testing-library/react-native';
import { nodeFetch } from '@test/support/emulator';
import { device } from './device';
import { dropOpenRequests, NodeXMLHttpRequest } from './NodeXMLHttpRequest';

let pendingFault = null;

async function fetchOverDeviceNetwork(url, options) {
  const fault = `${url} ${options?.body}`.includes(pendingFault?.pattern) ? pendingFault : null;
  if (fault) pendingFault = null;
  if (!device.isConnected || fault?.stage === 'request') throw new TypeError('Request was lost');
  const response = await nodeFetch(url, options);
  if (fault?.stage === 'response') throw new TypeError('Response was lost');
  // Node's json() creates arrays outside Jest's realm, which Firestore rejects in a query.
  response.json = async () => JSON.parse(await response.text());
  return response;
}

/** Routes the app's requests, but not the test's own, through the device's connection. */
export function installDeviceNetwork() {
  pendingFault = null;
  globalThis.XMLHttpRequest = NodeXMLHttpRequest;
  globalThis.fetch = fetchOverDeviceNetwork;
}

export function setNetworkConnected(isConnected) {
  device.isConnected = isConnected;
  if (!isConnected) dropOpenRequests();
  act(() => device.netInfoListeners.forEach((listener) => listener({ isConnected })));
}

/**
 * Fails the next request whose URL or body contains `pattern`, such as a callable's name. `stage`
 * is 'request' for a failure before the server gets it, or 'response' for one after it commits.
 */
export function dropNextRequest(pattern, stage) {
  pendingFault = { pattern, stage };
}

/** Delays the next call of `api[callableName]` until the returned function is called. */
export function deferNextCall(api, callableName) {
  const sendRequest = api[callableName];
  let resumeCall;
  const resumption = new Promise((resolve) => (resumeCall = resolve));
  jest
    .spyOn(api, callableName)
    .mockImplementationOnce((input) => resumption.then(() => sendRequest(input)));
  return resumeCall;
}
