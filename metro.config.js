const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// These directories hold no JavaScript of the app, and thousands of files that Metro would watch.
const UNWATCHED_DIRECTORIES = ['server', '.data', 'test-results'];

function buildDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(buildDirectoryPattern) },
});
