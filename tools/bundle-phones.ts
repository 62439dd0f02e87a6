import { exportApp } from './expo';

// Plain JavaScript, since the Hermes compiler has no build for Linux on Arm.
await exportApp('dist/phones', '--platform', 'ios', '--platform', 'android', '--no-bytecode');
