import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '../contexts/ThemeContext';
import { SIDEBAR_WIDTH, useIsWide } from '../styles/layout';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { green: 'check-circle', red: 'alert-circle', amber: 'alert' };

/** A brief notice that needs no answer. A refusal belongs in the page, where it stays. */
export function showToast(message, { tone = 'green', icon = ICONS[tone] ?? 'information' } = {}) {
  Toast.show({ type: 'notice', text1: message, props: { tone, icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ isVisible, text1, props }) {
  const styles = useStyles(makeStyles);
  const isWide = useIsWide();
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.notice, isWide && styles.besideSidebar]}>
      <Icon name={props.icon} tone={props.tone} />
      <Text weight="semibold">{text1}</Text>
    </View>
  );
}

const config = { notice: (toast) => <Notice {...toast} /> };

/** Over the header's title, where a notice hides no control. */
export function Toasts() {
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + 6} />;
}

const makeStyles = ({ colors, radius }) => ({
  besideSidebar: { marginLeft: SIDEBAR_WIDTH + 56 },
  notice: {
    maxWidth: 480,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 56,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(3, 7, 18, 0.25)',
  },
});
