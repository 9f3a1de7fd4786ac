const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /[\\/](test-results|\.venv)[\\/]/].flat();
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its own worker file without "./", which Metro takes for a package name.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(context, moduleName.replace(/^sqlite3-worker1\.mjs$/, './$&'), platform);

module.exports = config;
