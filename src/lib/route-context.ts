/** The modules in `app/`. The mode is lazy exactly where app.config.ts enables async routes: on the web. */
export const routeContext = require.context(
  '../../app',
  true,
  /\.tsx$/,
  process.env.EXPO_OS === 'web' ? 'lazy' : 'sync',
);
