// CommonJS, because Metro's configuration loads this module as well as the browser.
module.exports = { MODELS_URL_PATH: '/inference/models', WASM_URL_PATH: '/inference/wasm' };
