const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The Metro configuration for the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The pose models are bundled from their npm package.
  config.resolver.assetExts.push('tflite', 'data');
  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
