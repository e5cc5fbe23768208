import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { DevAddress } from '../endpoints';

const POLL_INTERVAL_MS = 250;

export interface Metro {
  ready: Promise<void>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Serves the dev entry. An interactive Metro takes over the terminal, for its QR code and keys. */
export function startMetro({ host, metroPort }: DevAddress, isInteractive: boolean): Metro {
  const isLan = host === '0.0.0.0';
  const child = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--dev-client',
      isLan ? '--lan' : '--localhost',
      '--port',
      String(metroPort),
    ],
    {
      // NativeWind reads the Expo configuration of the working directory.
      cwd: path.resolve(__dirname, '..'),
      stdio: isInteractive ? 'inherit' : ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        // Offline mode needs no Expo account.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_BONJOUR: isLan ? '1' : '0',
        // Without a user at the terminal, Metro need not download its debugger window.
        EXPO_UNSTABLE_HEADLESS: isInteractive && process.stdin.isTTY ? '0' : '1',
      },
    },
  );
  const exited = once(child, 'exit');

  async function waitUntilReady(): Promise<void> {
    while (!(await fetch(`http://127.0.0.1:${metroPort}/status`).catch(() => null))?.ok) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`Metro exited before it listened on port ${metroPort}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    ready: waitUntilReady(),
    exited,
    async stop() {
      child.kill('SIGTERM');
      await exited;
    },
  };
}
