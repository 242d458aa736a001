// This import installs the router's mocks, so it comes first.
import { getMockContext } from 'expo-router/testing-library';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { Alert, AppState, Share } from 'react-native';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createDeviceServices } from '@/services/native/deviceServices';
import { createMmkvAuthPersistence } from '@/services/native/mmkvStorage';
import { createDevFirebaseApp, createEmulatorServices } from '@dev/emulatorServices';
import { createFakePushService } from '@dev/fakes/fakePushService';
import { createLocalMediaStore } from '@dev/fakes/localMediaStore';
import { emulatorAddress } from '@test/support/emulator';
import { installDeviceNetwork } from './network';
import { waitForPendingPosts } from './NodeXMLHttpRequest';

let runningApp = null;
let reportedErrors = [];

/**
 * Starts the app with its real routes and native adapters against the emulators, on the test's
 * `device`. `account` is signed in first. `overrides` replaces services.
 */
export async function renderApp({ url = '/', account, overrides } = {}) {
  const app = createDevFirebaseApp();
  runningApp = app;
  const services = {
    ...createEmulatorServices(app, createMmkvAuthPersistence(), emulatorAddress),
    ...createDeviceServices(),
    mediaStore: createLocalMediaStore(),
    push: createFakePushService(null),
    // Closing the app aborts its requests, which a process that has ended would not notice.
    reportError: (error) => runningApp === app && reportedErrors.push(error),
    ...overrides,
  };
  if (account) await services.auth.signIn(account.email, account.password);
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./app')} location={url} />
    </ServicesContext>,
  );
  await waitFor(() => expect(screen.queryByTestId('account-loading')).not.toBeOnTheScreen());
  return services;
}

/** Ends the app's process. The device keeps its storage, so the next renderApp is a cold start. */
export async function closeApp() {
  const app = runningApp;
  if (!app) return;
  runningApp = null;
  if (!screen.isDetached) screen.unmount();
  await waitForPendingPosts();
  await deleteApp(app);
}

export async function restartApp(options) {
  await closeApp();
  return renderApp(options);
}

configure({ asyncUtilTimeout: 30_000 });
// Offline tests make the SDK log each failed connection attempt.
setLogLevel('silent');

// WebChannel and the query cache leave timers of 45 seconds and more. They would block Jest's exit
// and keep this file's modules in the worker's heap.
const timers = [];
const { setTimeout: originalSetTimeout } = globalThis;
globalThis.setTimeout = (...args) => {
  const timer = originalSetTimeout(...args).unref();
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

beforeEach(() => {
  // State changes come from the network at any time, so they cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  reportedErrors = [];
  installDeviceNetwork();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  jest.spyOn(Alert, 'alert').mockReset();
  jest.spyOn(Share, 'share').mockReset().mockResolvedValue({});
});

afterEach(async () => {
  await closeApp();
  expect(reportedErrors).toEqual([]);
});
