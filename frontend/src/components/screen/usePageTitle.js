import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useText } from '../../contexts/LanguageContext';
import { setPageTitle } from '../../platform/navigation/page';

/** Names the browser's tab. As an option of the screen, the title would re-render the whole navigator. */
export function usePageTitle(title) {
  const { t } = useText();
  const text = [...new Set([title, t('navigation.appName')])].filter(Boolean).join(' · ');
  useFocusEffect(useCallback(() => setPageTitle(text), [text]));
}
