module.exports = require('../config/crashReporting').WITHOUT_CRASHLYTICS;
