const { findGoogleServicesFiles, WITHOUT_CRASHLYTICS } = require('./config/crashReporting');
const { loadEnvironmentFile } = require('./config/loadEnvironmentFile');

loadEnvironmentFile();

module.exports = findGoogleServicesFiles() ? {} : WITHOUT_CRASHLYTICS;
