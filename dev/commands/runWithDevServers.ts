import { startEmulators } from './startEmulators';
import { startMetro, type Metro } from './startMetro';
import type { DevAddress } from '../endpoints';

/** Runs `task` with the emulators and Metro, and stops them when it ends or on Ctrl-C. */
export async function runWithDevServers(
  address: DevAddress,
  { isInteractive }: { isInteractive: boolean },
  task: (metro: Metro) => Promise<void>,
): Promise<void> {
  console.log('Starting the Auth, Firestore and Functions emulators…');
  const emulators = await startEmulators(address);
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  const metro = startMetro(address, isInteractive);
  try {
    await Promise.race([interrupted, metro.ready.then(() => task(metro))]);
  } finally {
    await Promise.all([metro.stop(), emulators.stop()]);
  }
}
