const fs = require('node:fs');
const path = require('node:path');

const { findGoogleServicesFiles, WITHOUT_CRASHLYTICS } = require('./config/crashReporting');

// Gradle and CocoaPods load this file without the Expo CLI, which otherwise reads the settings.
const environmentPath = path.join(__dirname, '.env');
if (fs.existsSync(environmentPath)) process.loadEnvFile(environmentPath);

module.exports = findGoogleServicesFiles() ? {} : WITHOUT_CRASHLYTICS;
