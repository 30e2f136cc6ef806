const path = require('node:path');

const themeColors = require('./src/constants/themeColors.json');

// ThemeScope sets the variables, so one class serves both colour schemes.
const schemeColors = Object.fromEntries(
  Object.keys(themeColors.light).map((token) => [token, `var(--color-${token})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the browser preview runs Tailwind from its own directory.
  content: [
    path.join(__dirname, 'src/**/*.{ts,tsx}'),
    path.join(__dirname, 'dev/preview/**/*.tsx'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...themeColors.shared, ...schemeColors },
    extend: {
      fontFamily: {
        heading: ['DMSans_600SemiBold'],
        'heading-bold': ['DMSans_700Bold'],
        body: ['Poppins_400Regular'],
        'body-medium': ['Poppins_500Medium'],
      },
    },
  },
};
