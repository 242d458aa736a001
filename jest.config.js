// Read by expo/src/winter in the preset's setup file: '1' keeps Node's global fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = 'firebase|@firebase|@notifee|@sentry|@formatjs|supercluster|kdbush';
const WORKER_SETUP_PATH = '<rootDir>/test/support/selectWorkerEmulators.ts';
const presets = ['babel-preset-expo'];
const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@functions/(.*)$': '<rootDir>/functions/src/$1',
  '^@(domain|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    transform: { '\\.ts$': ['babel-jest', { presets }] },
    moduleNameMapper,
  };
}

function createAppProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { ...preset.transform[SOURCE_PATTERN][1].caller, supportsReactCompiler: true };
  const transformer = ['babel-jest', { presets, caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { [SOURCE_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('.pnpm|', `.pnpm|${ES_MODULE_PACKAGES}|`),
    ),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [WORKER_SETUP_PATH],
    setupFilesAfterEnv: [
      '<rootDir>/test/app/hermesGlobals.ts',
      '<rootDir>/test/app/nativeModuleMocks.ts',
    ],
    moduleNameMapper,
  };
}

module.exports = {
  // With a cold cache, a worker's first app test also transforms React Native.
  testTimeout: 300_000,
  // A worker's exit time grows with its memory, and Jest warns when it exceeds 500 ms.
  workerIdleMemoryLimit: '600MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{domain,scripts,benchmarks}/**/__tests__/**/*.test.ts']),
    {
      ...createNodeProject('backend', ['<rootDir>/test/{functions,rules}/**/*.test.ts']),
      setupFiles: [WORKER_SETUP_PATH, '<rootDir>/dev/server/connectAdminToEmulators.ts'],
    },
    createAppProject('ios', ['<rootDir>/src/__tests__/**/*.test.{ts,tsx}', '!**/*.android.test.*']),
    createAppProject('android', [
      '<rootDir>/src/__tests__/integration/acceptance/*.test.tsx',
      '<rootDir>/src/__tests__/**/*.android.test.tsx',
    ]),
  ],
};
