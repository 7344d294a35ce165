import { useContext, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { CENTRE_BUTTON_RISE, READABLE_WIDTH, useIsWide } from '../../styles/layout';
import { ScreenChrome } from './ScreenChrome';

/** A screen's scrolling part. It takes the focus, so that a keyboard can scroll a page that has no controls. */
export const PageScroll = (props) => (
  <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />
);

/** The margins of scrolling content: a centred `column`, and room at the `top` and `bottom`. */
export function usePageInsets(fullWidth) {
  const isWide = useIsWide();
  const { isTab } = useContext(ScreenChrome);
  const gutter = isWide ? 20 : 16;
  return {
    column: {
      width: '100%',
      maxWidth: fullWidth ? undefined : READABLE_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    },
    top: gutter - 4,
    bottom: gutter + (isTab && !isWide ? CENTRE_BUTTON_RISE : 0),
  };
}

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.link}
      colors={[colors.brand]}
    />
  );
}
