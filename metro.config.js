const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = require('./tools/transform-options.cjs');
config.transformer.minifierPath = require.resolve('./tools/minifier.cjs');
// Terser options that make the compressed web bundle about 1.5% smaller than Metro's defaults.
config.transformer.minifierConfig = {
  compress: { passes: 2, reduce_funcs: false, drop_console: ['log', 'info', 'warn'] },
};

// A rem of 16 keeps phones on the same 8 px grid as the web; NativeWind's own is 14.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
