const { spacing } = require('tailwindcss/defaultTheme');

const palette = require('./theme/palette.json');

const inPixels = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx', './theme/*.ts'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Tailwind's base styles give an empty field `gray.400`, whose own value is too faint.
    colors: { ...palette, transparent: 'transparent', gray: { 400: palette.muted } },
    // Text is in rem and space in pixels, so a browser's text size acts as a phone's does.
    spacing: Object.fromEntries(Object.entries(spacing).map(([step, at]) => [step, inPixels(at)])),
    borderRadius: { none: '0', control: '12px', card: '16px', sheet: '24px', full: '9999px' },
    fontFamily: { sans: ['Pretendard', 'system-ui', 'sans-serif'] },
    extend: { boxShadow: { card: '0 1px 3px rgba(11, 31, 33, 0.07)' } },
  },
  plugins: [
    ({ addVariant }) => {
      addVariant('narrow', '@media (max-width: 359px)');
      addVariant('short', '@media (max-height: 679px)');
    },
  ],
};
