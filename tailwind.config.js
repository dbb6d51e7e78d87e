const { FONT_FAMILIES, THEME_COLORS } = require('./src/constants/theme');

// ThemeProvider assigns these variables, so one class serves both themes.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(name => [
    name,
    `rgb(var(--color-${name}) / <alpha-value>)`,
  ]),
);

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font family. Android substitutes the system font
  // when such a family is combined with fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
  },
};
