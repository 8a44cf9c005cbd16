const colors = require('./constants/colors.json');
const fonts = require('./constants/fonts.json');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.jsx', './components/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android replaces a runtime font with the system font at weights of 700 and above, so each
  // weight is a font family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // ThemeScope sets these variables for the current colour scheme.
      ...Object.fromEntries(
        Object.keys(colors.light).map((token) => [toKebabCase(token), `var(--${token})`]),
      ),
    },
    fontFamily: fonts,
    fontSize: {
      xs: ['11px', '15px'],
      sm: ['13px', '18px'],
      base: ['16px', '22px'],
      lg: ['20px', '26px'],
      xl: ['24px', '30px'],
      '2xl': ['28px', '36px'],
      '3xl': ['40px', '50px'],
    },
    extend: { borderRadius: { '3xl': '22px' } },
  },
};
