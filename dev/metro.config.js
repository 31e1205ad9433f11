const { join } = require('node:path');
const { metroConfigFor } = require('../scripts/metroConfig');

const config = metroConfigFor(__dirname);
config.watchFolders = [join(__dirname, '..')];
// The browser's barcode decoder is served with the app.
config.resolver.assetExts.push('wasm');

module.exports = config;
