const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = require('../tools/transform-options.cjs');

// Expo watches only the workspaces, and the app's source is in none of them.
config.watchFolders = [path.dirname(__dirname)];

// For a single-page web app, Expo's dev server leaves out the `asyncRoutes` setting that its export follows.
const { rewriteRequestUrl } = config.server;
config.server.rewriteRequestUrl = (url) =>
  rewriteRequestUrl(
    url.includes('asyncRoutes') ? url : url.replace('.bundle?platform=web', '$&&transform.asyncRoutes=true'),
  );

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
