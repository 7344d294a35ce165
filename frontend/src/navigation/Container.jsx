import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../contexts/ThemeContext';

/** React Navigation's container in the app's colours. Each screen names the browser's tab itself. */
export function Container(props) {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.link } };
  }, [dark, colors]);
  return <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props} />;
}
