const { createReadStream } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const wasm = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
const config = getDefaultConfig(__dirname);

config.watchFolders.push(path.join(__dirname, '../src'));
config.resolver.assetExts.push('wasm');
// sqlite-wasm names a file beside its own as if it were a package.
config.resolver.nodeModulesPaths.push(path.dirname(wasm));

// SQLite's worker looks for its binary beside itself first, and logs errors if it is not there.
config.server.enhanceMiddleware = (metro) => (request, response, next) => {
  if (!request.url.endsWith('/sqlite3.wasm')) return metro(request, response, next);
  response.setHeader('Content-Type', 'application/wasm');
  createReadStream(wasm).pipe(response);
};

module.exports = config;
