const path = require('node:path');

const { colors, radii, SCREEN_MARGIN, typeScale } = require('./src/theme/tokens.ts');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: { none: '0px', full: '9999px', ...mapValues(radii, (radius) => `${radius}px`) },
    fontSize: mapValues(typeScale, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
    extend: { spacing: { screen: `${SCREEN_MARGIN}px` } },
  },
};
