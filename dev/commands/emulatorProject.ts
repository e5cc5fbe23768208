import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext } from 'esbuild';

import deployConfig from '../../firebase.json';
import { getEmulatorPort, type DevAddress, type EmulatorName } from '../endpoints';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

function createFirebaseConfig({ host, metroPort }: DevAddress): object {
  const listenOn = (listenHost: string, name: EmulatorName): object => ({
    host: listenHost,
    port: getEmulatorPort(name, metroPort),
  });
  // The app calls only Auth and Functions, so nothing else is ever opened to the LAN.
  const loopback = '127.0.0.1';
  return {
    firestore: { rules: 'firestore.rules' },
    functions: deployConfig.functions,
    emulators: {
      auth: listenOn(host, 'auth'),
      functions: listenOn(host, 'functions'),
      firestore: {
        ...listenOn(loopback, 'firestore'),
        websocketPort: getEmulatorPort('firestoreWebsocket', metroPort),
      },
      hub: listenOn(loopback, 'hub'),
      logging: listenOn(loopback, 'logging'),
      eventarc: listenOn(loopback, 'eventarc'),
      tasks: listenOn(loopback, 'tasks'),
      ui: { enabled: false },
      // Tests that control the clock keep their documents in projects of their own.
      singleProjectMode: false,
    },
  };
}

/**
 * Makes `directory` a Firebase project whose functions are the dev entry, and rebuilds them on
 * every change until the returned context is disposed.
 */
export async function buildEmulatorProject(
  directory: string,
  address: DevAddress,
): Promise<BuildContext> {
  await mkdir(path.join(directory, 'functions'));
  const config = JSON.stringify(createFirebaseConfig(address));
  await writeFile(path.join(directory, 'firebase.json'), config);
  for (const file of ['firestore.rules', 'functions/package.json']) {
    await copyFile(path.join(REPOSITORY_ROOT, file), path.join(directory, file));
  }
  const modulesDirectory = path.join(REPOSITORY_ROOT, 'node_modules');
  await symlink(modulesDirectory, path.join(directory, 'node_modules'), 'junction');

  const build = await context({
    entryPoints: [path.join(REPOSITORY_ROOT, 'dev/functions/index.ts')],
    outfile: path.join(directory, 'functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  try {
    await build.rebuild();
    await build.watch();
    return build;
  } catch (error) {
    await build.dispose();
    throw error;
  }
}
