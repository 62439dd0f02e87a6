const { execFileSync } = require('node:child_process');

/** Runs Tailwind once, as Metro would, and passes the CSS to the Jest workers in an environment variable. */
module.exports = function compileStyles({ rootDir }) {
  process.env.NATIVE_CSS = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    cwd: rootDir,
    // NativeWind's preset is the same for iOS and Android.
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
