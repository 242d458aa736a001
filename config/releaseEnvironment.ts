const REQUIRED_VARIABLES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
  'SENTRY_DSN',
  'OPERATOR_NAME',
  'SUPPORT_EMAIL',
] as const;

type ReleaseEnvironment = Record<(typeof REQUIRED_VARIABLES)[number], string>;

/** Throws an error that names every required variable that is missing or blank. */
export function readReleaseEnvironment(
  environment: Record<string, string | undefined>,
): ReleaseEnvironment {
  const entries = REQUIRED_VARIABLES.map((name) => [name, environment[name]?.trim()]);
  const missingNames = entries.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`A release build needs ${missingNames.join(', ')}. See .env.example.`);
  }
  return Object.fromEntries(entries);
}
