const path = require('node:path');

const { createMetroConfig } = require('../config/createMetroConfig');
const serveInferenceFiles = require('./standIns/browser/serveInferenceFiles');

const config = createMetroConfig(__dirname);
const { enhanceMiddleware } = config.server;

// The app's source is in the parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

config.server.enhanceMiddleware = (metroMiddleware, server) => {
  const middleware = enhanceMiddleware(metroMiddleware, server);
  return (request, response, next) =>
    serveInferenceFiles(request, response, () => middleware(request, response, next));
};

module.exports = config;
