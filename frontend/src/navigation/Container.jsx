import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useText } from '../contexts/LanguageContext';
import { useTheme } from '../contexts/ThemeContext';

/** React Navigation's container in the app's colours, with each screen's title in the browser's tab. */
export function Container(props) {
  const { t } = useText();
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, primary: colors.link } };
  }, [dark, colors]);
  const formatter = (options) =>
    [...new Set([options?.title, t('navigation.appName')])].filter(Boolean).join(' · ');
  return <NavigationContainer theme={theme} documentTitle={{ formatter }} {...props} />;
}
