// CommonJS, because autolinking loads this module without a TypeScript compiler.
const fs = require('node:fs');
const path = require('node:path');

/**
 * Adds the settings in .env to `process.env`. The Expo CLI does so too, but EAS CLI turns that off,
 * and Gradle and CocoaPods run without it.
 */
function loadEnvironmentFile() {
  const environmentPath = path.join(__dirname, '../.env');
  if (fs.existsSync(environmentPath)) process.loadEnvFile(environmentPath);
}

module.exports = { loadEnvironmentFile };
