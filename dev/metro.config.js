const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// Expo has no entry-file option, so the preview is a second project root inside the repository.
const config = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

// Uniwind resolves these paths from the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './src/styles/index.css',
  dtsFile: './src/styles/uniwind-types.d.ts',
});
