import { mkdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { checkPrerequisites } from './checkPrerequisites';
import { buildEmulatorProject, REPOSITORY_ROOT } from './emulatorProject';
import { spawnFirebase, type FirebaseProcess } from './spawnFirebase';
import { API_ERROR_STATUSES, API_FUNCTION_NAMES } from '../../schemas/api';
import { throwIfCancelled } from '../../utils/cancellation';
import { getFunctionsUrl, type DevAddress } from '../endpoints';
import { startClipServer } from '../functions/startClipServer';

interface Emulators {
  /** Resolves when every process has ended. Safe to call more than once. */
  stop(): Promise<void>;
}

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;
const PROBE_TIMEOUT_MS = 60_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
/** The CLI logs this and keeps running. */
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

function getProjectDirectory({ metroPort }: DevAddress): string {
  return path.join(tmpdir(), `uprights-${metroPort}`);
}

export function getClipDirectory(address: DevAddress): string {
  return path.join(getProjectDirectory(address), 'clips');
}

/** Also starts a process for each function, so that the first kick does not wait for one. */
async function areFunctionsAnswering({ host, metroPort }: DevAddress): Promise<boolean> {
  const url = getFunctionsUrl({ host: host === '0.0.0.0' ? '127.0.0.1' : host, metroPort });
  const request = { method: 'POST', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) };
  const responses = await Promise.all(
    API_FUNCTION_NAMES.map((name) => fetch(`${url}/${name}`, request).catch(() => null)),
  );
  return responses.every((response) => response?.status === API_ERROR_STATUSES.unauthenticated);
}

async function waitForFunctions(
  address: DevAddress,
  firebase: FirebaseProcess,
  logPath: string,
  signal: AbortSignal,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!signal.aborted && !(await areFunctionsAnswering(address))) {
    const hasFailed = firebase.hasExited() || Date.now() > deadlineMs;
    const log = await readFile(logPath, 'utf8');
    if (hasFailed || log.includes(LOAD_FAILURE_MESSAGE)) {
      throw new Error(`The emulators did not start. ${logPath} ends with:\n${log.slice(-2_000)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throwIfCancelled(signal);
}

/**
 * Starts the Auth, Firestore and Functions emulators and the clip server, and resolves when the
 * functions answer. SIGINT or SIGTERM before then stops them and rejects with `CancelledError`.
 */
export async function startEmulators(address: DevAddress): Promise<Emulators> {
  const projectDirectory = getProjectDirectory(address);
  const logPath = path.join(REPOSITORY_ROOT, `emulators-${address.metroPort}.log`);
  const removeProject = (): Promise<void> => rm(projectDirectory, { recursive: true, force: true });

  const disposers: (() => Promise<void>)[] = [];
  async function disposeAll(): Promise<void> {
    for (const dispose of disposers.reverse()) await dispose();
  }
  let disposal: Promise<void> | undefined;
  const stop = (): Promise<void> => (disposal ??= disposeAll());

  const startup = new AbortController();
  const cancelStartup = (): void => startup.abort();
  STOP_SIGNALS.forEach((signal) => process.on(signal, cancelStartup));
  try {
    await checkPrerequisites(address);
    // The ports are free, so a directory of this name is left from a run that was killed.
    await removeProject();
    await mkdir(projectDirectory, { mode: 0o700 });
    disposers.push(removeProject);

    const build = await buildEmulatorProject(projectDirectory, address);
    disposers.push(build.dispose);
    const clipServer = await startClipServer(getClipDirectory(address), address.host);
    disposers.push(clipServer.stop);

    throwIfCancelled(startup.signal);
    const environment = { CLIP_SERVER_SETTINGS: JSON.stringify(clipServer.settings) };
    const firebase = spawnFirebase({ projectDirectory, logPath, environment });
    disposers.push(firebase.stop);
    startup.signal.addEventListener('abort', firebase.kill);
    await waitForFunctions(address, firebase, logPath, startup.signal);
    return { stop };
  } catch (error) {
    await stop();
    throwIfCancelled(startup.signal);
    throw error;
  } finally {
    STOP_SIGNALS.forEach((signal) => process.off(signal, cancelStartup));
  }
}
