/** The modules in `app/`. The mode is lazy exactly where app.config.ts enables async routes: on the web. */
export const routeContext = require.context(
  '../../app',
  true,
  /\.tsx$/,
  process.env.EXPO_OS === 'web' ? 'lazy' : 'sync',
);

// The first render needs these routes. A synchronous context puts them in the web's entry chunk, which saves a request each.
require.context('../../app', true, /\/(_layout|sign-in)\.tsx$/, 'sync');
