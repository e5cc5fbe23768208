import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

import { runWithDevServers } from './runWithDevServers';
import { TEST_ADDRESS } from '../testing/testAddress';

async function runCommand(command: string, args: string[]): Promise<boolean> {
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  return exitCode === 0;
}

function runJest(reportName: string, args: string[]): Promise<boolean> {
  return runCommand('jest', ['--json', `--outputFile=reports/jest-${reportName}.json`, ...args]);
}

async function runAllTests(): Promise<void> {
  // Stays a failure unless every runner finishes and passes, so an interrupted run does not pass.
  process.exitCode = 1;
  mkdirSync('reports', { recursive: true });
  const results = [await runJest('unit', ['--selectProjects', 'node', 'ios', 'android'])];
  await runWithDevServers(TEST_ADDRESS, { isInteractive: false }, async () => {
    results.push(await runJest('emulator', ['--runInBand', '--selectProjects', 'emulator']));
    results.push(await runCommand('playwright', ['test']));
    if (results.every(Boolean)) process.exitCode = 0;
  });
}

runAllTests().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
