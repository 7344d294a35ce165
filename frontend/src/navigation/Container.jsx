import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../contexts/ThemeContext';
import { noteScreenReady } from '../services/session/firstScreen';

/** React Navigation's container in the app's colours. Each screen names the browser's tab itself. */
export function Container({ onReady, ...props }) {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.link } };
  }, [dark, colors]);

  function ready() {
    noteScreenReady();
    onReady?.();
  }

  return <NavigationContainer theme={theme} onReady={ready} documentTitle={{ enabled: false }} {...props} />;
}
