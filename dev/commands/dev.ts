import { parseArgs } from 'node:util';

import { DEFAULT_METRO_PORT } from '../endpoints';
import { runWithDevServers } from './runWithDevServers';

function printInstructions(metroPort: number, isLan: boolean): void {
  const phoneInstruction = isLan
    ? 'open the Uprights development build on the same Wi-Fi, and scan the QR code above'
    : 'stop this and run `npm run dev -- --lan`';
  console.log(`
Uprights is running. Ctrl-C stops Metro and the emulators.

  Browser preview   http://127.0.0.1:${metroPort}
  Phone             ${phoneInstruction}
                    (docs/device-builds.md shows how to install the development build)
  A kick to try     dev/clips/right_foot_kick.mp4
`);
}

async function runDevCommand(): Promise<void> {
  const { lan, port } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      port: { type: 'string', default: String(DEFAULT_METRO_PORT) },
    },
  }).values;
  if (!/^[1-9]\d*$/.test(port)) throw new Error(`--port must be a port number, not "${port}".`);
  const address = { host: lan ? '0.0.0.0' : '127.0.0.1', metroPort: Number(port) };

  await runWithDevServers(address, { isInteractive: true }, async (metro) => {
    printInstructions(address.metroPort, lan);
    await metro.exited;
  });
}

runDevCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
