import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';

import treeKill from 'tree-kill';

import { DEV_PROJECT_ID } from '../endpoints';

interface FirebaseOptions {
  projectDirectory: string;
  logPath: string;
  environment: Record<string, string>;
}

export interface FirebaseProcess {
  hasExited(): boolean;
  /** Shuts down in order, which cannot begin until start-up has finished. */
  stop(): Promise<void>;
  /** Ends the CLI and all its descendants at once. */
  kill(): void;
}

/**
 * The emulators run for as long as this script, which ends with its standard input. So they shut
 * down in order even when this process is killed.
 */
const KEEP_ALIVE_SCRIPT = 'node -e "process.stdin.resume()"';

export function spawnFirebase(options: FirebaseOptions): FirebaseProcess {
  const { projectDirectory, logPath, environment } = options;
  const logDescriptor = openSync(logPath, 'w');
  const flags = ['--only', 'auth,firestore,functions', '--project', DEV_PROJECT_ID];
  const child = spawn('firebase', ['emulators:exec', ...flags, KEEP_ALIVE_SCRIPT], {
    cwd: projectDirectory,
    // A separate process group does not receive the terminal's SIGINT.
    detached: true,
    stdio: ['pipe', logDescriptor, logDescriptor],
    env: {
      ...process.env,
      ...environment,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // The CLI keeps one locator file for each project id in the temporary directory.
      TMPDIR: projectDirectory,
      // Discovery through a file, where the default opens a random port.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent request takes a Node process of its own; the default allows 50.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
  });
  closeSync(logDescriptor);
  const exit = once(child, 'exit');
  const hasExited = (): boolean => child.exitCode !== null || child.signalCode !== null;

  return {
    hasExited,
    async stop() {
      child.stdin?.destroy();
      await exit;
    },
    kill() {
      if (child.pid === undefined || hasExited()) return;
      // The CLI detaches Firestore's JVM. Suspended, it cannot start one while the tree is listed.
      child.kill('SIGSTOP');
      treeKill(child.pid, 'SIGKILL');
    },
  };
}
