import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// App finds its routes with require.context, which only Metro has.
jest.mock('@/App', () => 'App');

/** Runs the entry point at `path` from the repository's root, and returns the element it registers. */
export function loadEntryPoint(path) {
  require(`../../${path}`);
  const [RootComponent] = registerRootComponent.mock.lastCall;
  return RootComponent();
}

/** Answers every request with `body`, so that none leaves the process. */
export function stubFetch(body) {
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200, json: async () => body }));
  return globalThis.fetch;
}
