const { breakpoints, colors, fonts } = require('./src/lib/theme.ts');

const variable = (name) => `rgb(var(--${name}) / <alpha-value>)`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      screens: { md: `${breakpoints.desktop}px`, lg: `${breakpoints.wide}px` },
      colors: {
        ...colors,
        accent: { DEFAULT: variable('accent'), text: variable('accent-text'), on: variable('accent-on') },
      },
      // On a phone NativeWind uses only the first family.
      fontFamily: Object.fromEntries(
        Object.entries(fonts).map(([name, family]) => [name, [family, 'sans-serif']]),
      ),
    },
  },
};
