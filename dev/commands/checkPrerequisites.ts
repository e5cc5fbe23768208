import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { getEmulatorPort, type DevAddress } from '../endpoints';
import { getDevCoachSettings } from '../functions/devCoachSettings';
import { startHttpServer } from '../functions/startHttpServer';

async function checkCommand(command: string, installHint: string): Promise<void> {
  await promisify(exec)(command).catch((cause: unknown) => {
    throw new Error(`\`${command}\` failed. ${installHint}`, { cause });
  });
}

async function checkPort(host: string, port: number): Promise<void> {
  const server = await startHttpServer(() => {}, { host, port }).catch((cause: unknown) => {
    const hint = 'Stop the program that uses it, or choose another port.';
    throw new Error(`The emulators cannot listen on ${host}:${port}. ${hint}`, { cause });
  });
  await server.stop();
}

/** Rejects with a message that names what is missing and what to do. */
export async function checkPrerequisites({ host, metroPort }: DevAddress): Promise<void> {
  getDevCoachSettings();
  const lastPort = getEmulatorPort('tasks', metroPort);
  for (let port = metroPort + 1; port <= lastPort; port += 1) await checkPort(host, port);
  await Promise.all([
    checkCommand('java -version', 'The Firestore emulator needs Java on PATH.'),
    checkCommand('firebase --version', 'Install the Firebase CLI: npm install -g firebase-tools'),
  ]);
}
