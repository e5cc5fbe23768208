import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { createLiteRtRuntime } from './liteRtRuntime';
import { MODEL_FILE_NAMES, type InferenceRuntime } from '../../engine/InferenceRuntime';

/** LiteRT.js is written for browsers. These are the globals that it expects of a web worker. */
function installWorkerGlobals(): void {
  function importScripts(scriptPath: string): void {
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    const runScript = new Function('require', '__dirname', source);
    Object.assign(globalThis, { ModuleFactory: runScript(require, dirname(scriptPath)) });
  }
  // `printErr` receives the runtime's start-up log; its failures are thrown.
  Object.assign(globalThis, { self: globalThis, importScripts, Module: { printErr() {} } });
}

async function loadWasm(): Promise<void> {
  installWorkerGlobals();
  const { warn } = console;
  // loadLiteRt always warns that Node has no WebGPU, which the CPU accelerator does not use.
  console.warn = () => {};
  try {
    await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  } finally {
    console.warn = warn;
  }
}

export async function loadNodeRuntime(): Promise<InferenceRuntime> {
  await (getGlobalLiteRtPromise() ?? loadWasm());
  return createLiteRtRuntime((name) =>
    readFile(require.resolve(`@mediapipe/pose/${MODEL_FILE_NAMES[name]}`)),
  );
}
