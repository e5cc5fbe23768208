import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { fetchBlob } from './fetchBlob';
import { MODELS_URL_PATH, WASM_URL_PATH } from './inferenceUrlPaths';
import { MODEL_FILE_NAMES } from '../../../engine/InferenceRuntime';
import type { InferenceRuntime } from '../../../engine/InferenceRuntime';
import { createLiteRtRuntime } from '../../analysis/liteRtRuntime';

/** The WebAssembly module loads with the first model, so that it does not delay the launch. */
export function createBrowserInferenceRuntime(): InferenceRuntime {
  // Emscripten sends LiteRT's routine log to console.error, which Expo shows over the app.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return createLiteRtRuntime(async (modelName) => {
    const [blob] = await Promise.all([
      fetchBlob(`${MODELS_URL_PATH}/${MODEL_FILE_NAMES[modelName]}`),
      getGlobalLiteRtPromise() ?? loadLiteRt(WASM_URL_PATH),
    ]);
    return new Uint8Array(await blob.arrayBuffer());
  });
}
