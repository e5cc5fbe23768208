const path = require('node:path');

const connect = require('connect');
const serveStatic = require('serve-static');

const { MODELS_URL_PATH, WASM_URL_PATH } = require('./inferenceUrlPaths');

const modelDirectory = path.dirname(require.resolve('@mediapipe/pose'));
const wasmDirectory = path.join(path.dirname(require.resolve('@litertjs/core')), '../wasm');

/** Connect middleware that serves LiteRT's WebAssembly build and the pose models. */
module.exports = connect()
  .use(MODELS_URL_PATH, serveStatic(modelDirectory, { fallthrough: false }))
  .use(WASM_URL_PATH, serveStatic(wasmDirectory, { fallthrough: false }));
