import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes } from '../styles/themes';

const ThemeContext = createContext(themes.light);
const sheets = new Map(Object.values(themes).map((theme) => [theme, new WeakMap()]));

/** Follows the device's light or dark setting, unless `scheme` fixes one for this part of the app. */
export function ThemeProvider({ scheme, children }) {
  const deviceScheme = useColorScheme();
  const theme = (scheme ?? deviceScheme) === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** The styles that `makeStyles(theme)` describes, made once per theme. */
export function useStyles(makeStyles) {
  const theme = useTheme();
  const made = sheets.get(theme);
  if (!made.has(makeStyles)) made.set(makeStyles, StyleSheet.create(makeStyles(theme)));
  return made.get(makeStyles);
}
