import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { catchingUp } from '../../services/server/refreshing';
import { useObservable } from '../../utils/useObservable';

// Anything shorter would only flicker.
const SHOWN_AFTER = 100;

function Veil() {
  const { t } = useText();
  const { colors } = useTheme();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setShown, SHOWN_AFTER, true);
    return () => clearTimeout(timer);
  }, []);

  return (
    isShown && (
      <View style={[StyleSheet.absoluteFill, styles.veil, { backgroundColor: colors.page }]}>
        <ActivityIndicator size="large" color={colors.link} aria-label={t('ui.loading')} />
      </View>
    )
  );
}

/** Fades a screen that does not show the user's last change yet, so that it is not taken for the result. */
export const CatchingUp = () => useObservable(catchingUp) && <Veil />;

const styles = { veil: { justifyContent: 'center', opacity: 0.8, pointerEvents: 'none' } };
