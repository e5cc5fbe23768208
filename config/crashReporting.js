// CommonJS, because autolinking loads this module without a TypeScript compiler.
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const UNLINKED = { platforms: { ios: null, android: null } };

/** Autolinking settings. Crashlytics' Xcode build phase fails without a Google services file. */
const WITHOUT_CRASHLYTICS = {
  dependencies: {
    '@react-native-firebase/app': UNLINKED,
    '@react-native-firebase/crashlytics': UNLINKED,
  },
};

/** The paths of both Google services files, or null when crash reporting is not configured. */
function findGoogleServicesFiles() {
  const plistPath = process.env.GOOGLE_SERVICES_PLIST;
  const jsonPath = process.env.GOOGLE_SERVICES_JSON;
  const ios = path.resolve(REPOSITORY_ROOT, plistPath || 'GoogleService-Info.plist');
  const android = path.resolve(REPOSITORY_ROOT, jsonPath || 'google-services.json');
  const missingPaths = [ios, android].filter((filePath) => !fs.existsSync(filePath));
  if (missingPaths.length === 0) return { ios, android };
  if (missingPaths.length === 2 && !plistPath && !jsonPath) return null;
  throw new Error(`Crash reporting needs both Google services files. Missing: ${missingPaths}`);
}

module.exports = { findGoogleServicesFiles, WITHOUT_CRASHLYTICS };
