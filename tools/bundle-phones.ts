import { exportApp } from './expo';

// These bundles are only checked, never shipped, so they are not minified. Hermes has no compiler for Linux on Arm.
await exportApp('dist/phones', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify');
