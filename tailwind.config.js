const { theme, type, corners } = require('./src/design-system/tokens.json');

const mapValues = (object, convert) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value)]),
  );
const px = (size) => `${size}px`;
const rem = (size) => `${size / 16}rem`;

// Text is in rem and spacing in px, so a browser's text size acts like a phone's.
const spacing = Object.fromEntries(
  Array.from({ length: 81 }, (_, halves) => [halves / 2, px(halves * 2)]),
);

module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', '!./src/**/*.test.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing,
    extend: {
      colors: theme,
      borderRadius: mapValues(corners, px),
      fontFamily: {
        'serif-500': ['NotoSerifKR-Medium'],
        'sans-400': ['NotoSansKR-Regular'],
        'sans-500': ['NotoSansKR-Medium'],
      },
      fontSize: mapValues(type, ({ size, lineHeight, tracking = 0 }) => [
        rem(size),
        { lineHeight: rem(lineHeight), letterSpacing: px(tracking) },
      ]),
    },
  },
};
