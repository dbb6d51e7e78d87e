import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { createTheme } from '../utils/createTheme';
import { parseColorChannels } from '../utils/mixColors';

const createColorVariables = ({ colors }) =>
  vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [
        `--color-${name}`,
        parseColorChannels(color).join(' '),
      ]),
    ),
  );

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
const COLOR_VARIABLES = {
  light: createColorVariables(THEMES.light),
  dark: createColorVariables(THEMES.dark),
};
const STATUS_BAR_STYLES = { light: 'dark-content', dark: 'light-content' };

const ThemeContext = createContext(null);

const ThemeScope = ({ colorScheme, className, children }) => (
  <ThemeContext value={THEMES[colorScheme]}>
    <View className={className} style={COLOR_VARIABLES[colorScheme]}>
      {children}
    </View>
  </ThemeContext>
);

/** @param {{ appearance: 'system' | 'light' | 'dark' }} props */
export const ThemeProvider = ({ appearance, children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1">
      <StatusBar barStyle={STATUS_BAR_STYLES[colorScheme]} />
      <View className="flex-1 bg-background">{children}</View>
    </ThemeScope>
  );
};

export const useTheme = () => useContext(ThemeContext);

/** Draws `children` in the other theme, so that they contrast with any card. */
export const InverseTheme = ({ className, children }) => {
  const colorScheme = useTheme().colorScheme === 'dark' ? 'light' : 'dark';

  return (
    <ThemeScope colorScheme={colorScheme} className={className}>
      {children}
    </ThemeScope>
  );
};
