import { existsSync } from 'node:fs';
import path from 'node:path';

/** The path in CHROMIUM_PATH, or else that of `chromium` on PATH. */
export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      '`chromium` is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  return executablePath;
}
