import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { transformSync } from '@swc/core';
import { buildSync } from 'esbuild';

const RESULT_PREFIX = 'result: ';

const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

/** The ES2016 syntax that Hermes 0.12 lacks. */
const SYNTAX_TRANSFORMS = [
  'transform-block-scoping',
  'transform-classes',
  'transform-parameters',
  'transform-spread',
];

function bundleScript(modulePath: string, input: unknown): string {
  const contents = `
    require(${JSON.stringify(path.join(__dirname, 'phoneGlobals.js'))});
    Promise.resolve()
      .then(() => require(${JSON.stringify(modulePath)}).default(${JSON.stringify(input)}))
      .then((result) => print('${RESULT_PREFIX}' + JSON.stringify(result ?? null)))
      .catch((error) => print(error.stack, error.cause?.stack ?? ''));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
    target: 'es2016',
    // Packages resolve as Metro resolves them for a phone.
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    external: ['node:*'],
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  const env = { targets: { node: '20' }, include: SYNTAX_TRANSFORMS };
  return transformSync(outputFiles[0].text, { env, isModule: false }).code;
}

/**
 * Calls the default export of the module at `modulePath` in the Hermes VM, with only the globals
 * of a phone. The function may be async. Its input and its result pass as JSON.
 */
export function runUnderHermes(modulePath: string, input: unknown = null): unknown {
  const packageDirectory = path.dirname(require.resolve('hermes-engine-cli/package.json'));
  const binaryPath = `${packageDirectory}/${BINARY_DIRECTORIES[process.platform]}/hermes`;
  const output = execFileSync(binaryPath, ['-O', '-w', '-Xmicrotask-queue', '-'], {
    input: bundleScript(modulePath, input),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const resultLine = output.split('\n').find((line) => line.startsWith(RESULT_PREFIX));
  if (!resultLine) throw new Error(`${modulePath} gave no result under Hermes:\n${output}`);
  return JSON.parse(resultLine.slice(RESULT_PREFIX.length));
}
