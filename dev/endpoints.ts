export const DEV_PROJECT_ID = 'demo-uprights';
export const DEFAULT_METRO_PORT = 8081;

const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'firestoreWebsocket',
  'eventarc',
  'tasks',
] as const;

export type EmulatorName = (typeof EMULATOR_NAMES)[number];

/** Where Metro listens. The emulators share its host and take the ports that follow its own. */
export interface DevAddress {
  host: string;
  metroPort: number;
}

export function getEmulatorPort(name: EmulatorName, metroPort: number): number {
  return metroPort + 1 + EMULATOR_NAMES.indexOf(name);
}

export function getEmulatorUrl(name: EmulatorName, { host, metroPort }: DevAddress): string {
  return `http://${host}:${getEmulatorPort(name, metroPort)}`;
}

export function getFunctionsUrl(address: DevAddress): string {
  return `${getEmulatorUrl('functions', address)}/${DEV_PROJECT_ID}/us-central1`;
}
