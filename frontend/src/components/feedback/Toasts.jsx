import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useStyles } from '../../contexts/ThemeContext';
import { HEADER_HEIGHT, useIsWide } from '../../styles/layout';
import { useObservable } from '../../utils/useObservable';
import { Icon } from '../Icon';
import { latestToast } from './showToast';
import { Text } from '../Text';
import { useReducedMotion } from '../useReducedMotion';

const AT_ONCE = { type: 'timing', duration: 0 };

function Notice({ isVisible, text1, props }) {
  const styles = useStyles(makeStyles);
  const isWide = useIsWide();
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.notice, isWide && styles.inTheCorner]}>
      <Icon name={props.icon} tone={props.tone} />
      <Text weight="semibold">{text1}</Text>
    </View>
  );
}

const config = { notice: (toast) => <Notice {...toast} /> };

/** On a phone a toast lies over the header's title, where it hides no control. When wide it lies under the header, and clicks go through it. */
function Toaster({ notice, isStill }) {
  useEffect(() => {
    Toast.show(notice);
  }, [notice]);
  return (
    <Toast
      config={config}
      type="notice"
      topOffset={useSafeAreaInsets().top + 6}
      animationConfig={isStill ? AT_ONCE : undefined}
    />
  );
}

/** Mounts the toast library and its animation only at the first toast. */
export function Toasts() {
  const notice = useObservable(latestToast);
  // Asked here, since the answer would come too late for the first toast.
  const isStill = useReducedMotion();
  // Android can close the app's window and keep its memory. The next window must not repeat the toast.
  useEffect(() => () => latestToast.set(null), []);
  return notice && <Toaster notice={notice} isStill={isStill} />;
}

const makeStyles = ({ colors, radius }) => ({
  inTheCorner: {
    alignSelf: 'flex-end',
    marginTop: HEADER_HEIGHT,
    marginHorizontal: 20,
    pointerEvents: 'none',
  },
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
