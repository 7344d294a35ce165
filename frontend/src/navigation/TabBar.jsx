import { useDeferredValue } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { ignoreSecondTap } from '../components/controls/ignoreSecondTap';
import { Touchable } from '../components/controls/Touchable';
import { useText } from '../contexts/LanguageContext';
import { useStyles } from '../contexts/ThemeContext';
import { CENTRE_BUTTON_RISE } from '../styles/layout';
import { useTab } from './useTab';

const NARROWEST = 320;

/** The longest labels just fill the narrowest phone, so they grow only as far as the window allows. */
function Label(props) {
  const most = Math.min(1.2, Math.max(1, useWindowDimensions().width / NARROWEST));
  return (
    <Text variant="tab" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={most} {...props} />
  );
}

function Tab({ tab, isCurrent, onPress }) {
  const styles = useStyles(makeStyles);
  const { label, count, icon, accessibility } = useTab(tab, isCurrent);
  const color = isCurrent ? 'link' : 'secondary';
  return (
    <Touchable {...accessibility} onPress={onPress} style={styles.slot}>
      <Icon name={icon} size={24} color={color} />
      <Label color={color} weight={isCurrent ? 'bold' : 'medium'}>
        {label}
      </Label>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

function CentreButton({ action, onPress }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  return (
    <Pressable
      role="button"
      aria-label={t(`navigation.actions.${action.name}`)}
      onPress={ignoreSecondTap(onPress)}
      style={[styles.slot, styles.centre]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.disc, pressed && styles.pressed]}>
            <Icon name={action.icon} size={28} color="onBrand" />
          </View>
          <Label color="secondary">{t(`navigation.tabs.${action.name}`)}</Label>
        </>
      )}
    </Pressable>
  );
}

export function TabBar({ tabs, action, state, navigation }) {
  const styles = useStyles(makeStyles);
  const insets = useSafeAreaInsets();
  // The screen is rendered first, and its tabs a moment after it.
  const isScreenRendered = useDeferredValue(true, false);
  const slots = tabs.map((tab, index) => (
    <Tab
      key={tab.name}
      tab={tab}
      isCurrent={index === state.index}
      onPress={() => navigation.navigate(tab.name, state.routes[index].params)}
    />
  ));
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {isScreenRendered ? (
        <>
          {slots.slice(0, 2)}
          <CentreButton action={action} onPress={() => navigation.navigate(action.name)} />
          {slots.slice(2)}
        </>
      ) : (
        <View style={styles.slot} />
      )}
    </View>
  );
}

const makeStyles = ({ colors, radius, shadow }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  slot: {
    flex: 1,
    // A browser cannot shrink a long label to fit, so there its slot widens.
    minWidth: 'auto',
    minHeight: 60,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 7,
    borderRadius: radius.control,
  },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 3 },
  centre: { marginTop: -CENTRE_BUTTON_RISE, paddingHorizontal: 0, gap: 1 },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.brand,
    ...shadow,
  },
  pressed: { backgroundColor: colors.outbox },
});
