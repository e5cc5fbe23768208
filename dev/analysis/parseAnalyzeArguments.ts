import { existsSync } from 'node:fs';
import { parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { FEET, type Foot } from '../../schemas/terms';

export interface AnalyzeArguments {
  outputDirectory: string;
  foot: Foot | undefined;
  isAllKicks: boolean;
  clipPaths: string[];
}

export const ANALYZE_USAGE =
  'Usage: npm run analyze -- --output-directory DIR [--foot left|right] [--all-kicks] CLIP...';

/** Resolves paths against `baseDirectory`. Throws an error that names the invalid argument. */
export function parseAnalyzeArguments(args: string[], baseDirectory: string): AnalyzeArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      foot: { type: 'string' },
      'all-kicks': { type: 'boolean', default: false },
    },
  });
  if (!values['output-directory']) throw new Error('--output-directory is required.');
  const foot = FEET.find((name) => name === values.foot?.toLowerCase());
  if (values.foot && !foot) throw new Error(`--foot must be left or right, not "${values.foot}".`);

  const clipPaths = positionals.map((path) => resolve(baseDirectory, path));
  if (clipPaths.length === 0) throw new Error('At least one clip is required.');
  const missingPath = clipPaths.find((path) => !existsSync(path));
  if (missingPath) throw new Error(`The clip ${missingPath} does not exist.`);
  const names = clipPaths.map((path) => parse(path).name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`Two clips would both be written to ${repeatedName}.json.`);

  const outputDirectory = resolve(baseDirectory, values['output-directory']);
  return { outputDirectory, foot, isAllKicks: values['all-kicks'], clipPaths };
}
