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

/** @param {{ appearance: 'system' | 'light' | 'dark' }} props */
export const ThemeProvider = ({ appearance, children }) => {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar barStyle={STATUS_BAR_STYLES[colorScheme]} />
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
};

export const useTheme = () => useContext(ThemeContext);
