const { COLORS, FONT_FAMILIES, MAX_CONTENT_WIDTH, RADII } = require('./src/constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...COLORS, transparent: 'transparent' },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};
