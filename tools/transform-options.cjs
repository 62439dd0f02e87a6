/**
 * Metro's `getTransformOptions`, for development and release. With `inlineRequires` a module is evaluated at its first
 * use, so one that is needed for its side effect must be imported with a bare `import 'name'`.
 */
module.exports = async function getTransformOptions() {
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
};
