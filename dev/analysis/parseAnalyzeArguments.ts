import { existsSync } from 'node:fs';
import { parse, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { FEET, KICK_STYLES, type Foot, type KickStyle } from '../../schemas/terms';

export interface AnalyzeArguments {
  outputDirectory: string;
  foot: Foot | undefined;
  style: KickStyle;
  mode: 'one_kick' | 'all_kicks' | 'practice';
  clipPaths: string[];
}

export const ANALYZE_USAGE =
  'Usage: npm run analyze -- --output-directory DIR [--foot left|right] ' +
  '[--style soccer|straight_on] [--all-kicks | --practice] CLIP...';

function parseChoice<Choice extends string>(
  name: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((other) => other === text.toLowerCase().replace('-', '_'));
  if (!choice) throw new Error(`--${name} must be ${choices.join(' or ')}, not "${text}".`);
  return choice;
}

/** Resolves paths against `baseDirectory`. Throws an error that names the invalid argument. */
export function parseAnalyzeArguments(args: string[], baseDirectory: string): AnalyzeArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      foot: { type: 'string' },
      style: { type: 'string', default: 'soccer' },
      'all-kicks': { type: 'boolean', default: false },
      practice: { type: 'boolean', default: false },
    },
  });
  if (!values['output-directory']) throw new Error('--output-directory is required.');
  const foot = values.foot ? parseChoice('foot', values.foot, FEET) : undefined;
  const style = parseChoice('style', values.style, KICK_STYLES);
  if (values['all-kicks'] && values.practice)
    throw new Error('--all-kicks and --practice exclude each other.');
  const mode = values.practice ? 'practice' : values['all-kicks'] ? 'all_kicks' : 'one_kick';

  const clipPaths = positionals.map((path) => resolve(baseDirectory, path));
  if (clipPaths.length === 0) throw new Error('At least one clip is required.');
  const missingPath = clipPaths.find((path) => !existsSync(path));
  if (missingPath) throw new Error(`The clip ${missingPath} does not exist.`);
  const names = clipPaths.map((path) => parse(path).name);
  const repeatedName = names.find((name, index) => names.indexOf(name) !== index);
  if (repeatedName) throw new Error(`Two clips would both be written to ${repeatedName}.json.`);

  const outputDirectory = resolve(baseDirectory, values['output-directory']);
  return { outputDirectory, foot, style, mode, clipPaths };
}
