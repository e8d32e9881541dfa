const { getDefaultConfig } = require('expo/metro-config');

const { readBuildSettings } = require('./src/adapters/build-settings.ts');

// Fails the build of a release that would throw at launch. dev/ has its own configuration.
if (process.env.NODE_ENV === 'production') readBuildSettings();

module.exports = getDefaultConfig(__dirname);
