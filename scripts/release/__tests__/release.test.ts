import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readReleaseEnvironment } from '../../../config/releaseEnvironment';
import { findUnshippableSources } from '../findUnshippableSources';

describe('findUnshippableSources', () => {
  it('finds a file from dev/ in both path styles', () => {
    const sourcePaths = ['/dev/testLogins.ts', 'dev/operator.ts', '/src/App.tsx'];

    expect(findUnshippableSources(sourcePaths)).toEqual(['/dev/testLogins.ts', 'dev/operator.ts']);
  });

  it("ignores a library's own dev directory", () => {
    expect(findUnshippableSources(['/node_modules/library/dev/index.js'])).toEqual([]);
  });
});

describe('readReleaseEnvironment', () => {
  const environment = parseEnv(readFileSync('dev/placeholder.env', 'utf8'));

  it('names each missing or blank variable', () => {
    const incomplete = { ...environment, FIREBASE_API_KEY: undefined, SENTRY_DSN: ' ' };

    expect(() => readReleaseEnvironment(incomplete)).toThrow('needs FIREBASE_API_KEY, SENTRY_DSN.');
  });

  it('needs only variables that .env.example lists', () => {
    const listedNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

    expect(listedNames).toEqual(
      expect.arrayContaining(Object.keys(readReleaseEnvironment(environment))),
    );
  });
});
