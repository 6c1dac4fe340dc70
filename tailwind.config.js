const plugin = require('tailwindcss/plugin');

const { darkColors, lightColors } = require('./lib/theme/colors');
const { fontFamilies, fontSizes } = require('./lib/theme/typography');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [`--${toKebabCase(name)}`, value]),
  );
}

const colorNames = Object.keys(lightColors).map(toKebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  // No source file contains this class, so Tailwind would drop the .dark:root variables.
  safelist: ['dark'],
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  theme: {
    fontSize: fontSizes,
    extend: {
      fontFamily: fontFamilies,
      colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createColorVariables(lightColors),
        '.dark:root': createColorVariables(darkColors),
      });
    }),
  ],
};
