const palette = require('./src/constants/palette.json');

const tokenNames = Object.keys(palette.light);
const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toRgbChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));

function declareVariables(colors) {
  return Object.fromEntries(
    tokenNames.map((name) => [`--${toKebabCase(name)}`, toRgbChannels(colors[name]).join(' ')]),
  );
}

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        tokenNames.map(toKebabCase).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: { card: '20px', field: '16px', dialog: '28px' },
      minHeight: { field: '52px' },
      maxWidth: { content: '680px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': declareVariables(palette.light),
        '.dark:root': declareVariables(palette.dark),
      }),
  ],
};
