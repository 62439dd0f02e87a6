const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Expo watches only the workspaces, and the app's source is in none of them.
const config = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
