import { FUNCTIONS_REGION } from '@domain/links';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real service. */
export const DEV_PROJECT_ID = 'demo-earshot';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  metro: 8081,
  preview: 8082,
  auth: 8083,
  firestore: 8084,
  firestoreWebsocket: 8085,
  functions: 8086,
  hub: 8087,
  logging: 8088,
  eventarc: 8089,
  tasks: 8090,
  smtp: 8091,
  devServer: 8092,
};

export type Ports = typeof DEFAULT_PORTS;

/** Where a client finds the emulators. */
export type EmulatorAddress = { host: string; ports: Ports };

export function getPorts(offset: number): Ports {
  return Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports;
}

export function getEmulatedFunctionsUrl({ host, ports }: EmulatorAddress): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getDevServerUrl({ host, ports }: EmulatorAddress): string {
  return `http://${host}:${ports.devServer}`;
}
