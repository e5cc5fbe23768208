const { findGoogleServicesFiles, WITHOUT_CRASHLYTICS } = require('./config/crashReporting');

module.exports = findGoogleServicesFiles() ? {} : WITHOUT_CRASHLYTICS;
