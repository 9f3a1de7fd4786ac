const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /[\\/](test-results|\.venv)[\\/]/].flat();
config.resolver.assetExts.push('wasm');
// sqlite-wasm names one of its workers by a URL without "./", which Metro looks up as a package.
config.resolver.nodeModulesPaths.push(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);

module.exports = config;
