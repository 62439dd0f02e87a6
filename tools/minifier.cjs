const minifyWithTerser = require('metro-minify-terser');

/** Ordered by frequency in JavaScript source. */
const IDENTIFIER_CHARACTERS = 'etnrisoaulcfpdhmgvybwxkjqzETNRISOAULCFPDHMGVYBWXKJQZ';

/** Returns a distinct identifier for each `index`, shortest first. */
function getIdentifier(index) {
  const base = IDENTIFIER_CHARACTERS.length;
  const prefix = index < base ? '' : getIdentifier(Math.floor(index / base) - 1);
  return prefix + IDENTIFIER_CHARACTERS[index % base];
}

/**
 * Metro minifies each module separately, and by default Terser picks variable names by that module's character
 * frequencies. With one sequence of names for all modules, the same code yields the same text, which compresses better.
 * `nth_identifier` cannot be set in `minifierConfig`, because Metro serializes that for its workers.
 */
module.exports = function minifyModule(options) {
  const config = { ...options.config, mangle: { nth_identifier: { get: getIdentifier } } };
  // `reserved` holds only the module wrapper's parameter names, which the fixed sequence already keeps uniform.
  return minifyWithTerser({ ...options, config, reserved: [] });
};
