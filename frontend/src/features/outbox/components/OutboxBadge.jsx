import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { TARGET } from '../../../styles/layout';
import { summarise } from '../entryStates';

const ICONS = { waiting: 'tray-arrow-up', sending: 'sync', attention: 'alert-circle' };

/** In the header, for as long as something is unsent. */
export function OutboxBadge() {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const entries = useUnsent();
  const isThere = useRoute().name === 'Outbox';
  if (entries.length === 0 || isThere) return null;

  const { state, count } = summarise(entries);
  return (
    <Touchable
      aria-label={`${t('outbox.title')}: ${t(`outbox.summary.${state}`, { count })}`}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.target}
    >
      <View style={[styles.pill, state === 'attention' && styles.alarming]}>
        <Icon name={ICONS[state]} size={18} color="onBrand" />
        <Text variant="secondary" weight="bold" color="onBrand" maxFontSizeMultiplier={1.5}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

const makeStyles = ({ colors, radius }) => ({
  target: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 4, borderRadius: radius.round },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    backgroundColor: colors.outbox,
  },
  alarming: { backgroundColor: colors.badge },
});
