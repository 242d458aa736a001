import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST, type EmulatorAddress } from '../emulatorConfig';

/** Read from the environment, so that child processes find the suite that started them. */
export function getPortOffset(): number {
  return Number(process.env.EARSHOT_PORT_OFFSET ?? 0);
}

export function getEmulatorAddress(portOffset = getPortOffset()): EmulatorAddress {
  return {
    host: process.env.EARSHOT_HOST ?? LOOPBACK_HOST,
    ports: getPorts(portOffset),
  };
}

/** The emulators accept any caller as an administrator, so listening on the LAN is opt-in. */
export function getBindHost({ host }: EmulatorAddress): string {
  return host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
}

/** The variables that point firebase-admin at the emulators. */
export function getAdminEnvironment({ ports }: EmulatorAddress): Record<string, string> {
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
