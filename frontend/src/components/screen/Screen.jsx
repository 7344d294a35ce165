import { useNavigation } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../../contexts/LanguageContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useScreenFocus } from '../../platform/inputs/focus';
import { useFieldInView } from '../../platform/inputs/useFieldInView';
import { useIsWide } from '../../styles/layout';
import { CatchingUp } from './CatchingUp';
import { Header } from './Header';
import { IconButton } from '../controls/IconButton';
import { ScreenChrome } from './ScreenChrome';
import { PageScroll, usePageInsets, useRefreshControl } from './scrolling';
import { usePageTitle } from './usePageTitle';

/**
 * The frame of every screen. Its children scroll in a readable column, 12 apart;
 * with `scroll={false}` they get the bare space, for a list or panes of their own.
 * `top` and `footer` stay in place above and below them.
 */
export function Screen({
  title,
  subtitle,
  right,
  top,
  footer,
  scroll = true,
  fullWidth,
  onRefresh,
  onBack,
  scrollRef,
  children,
}) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const chrome = useContext(ScreenChrome);
  const insets = usePageInsets(fullWidth);
  const refreshControl = useRefreshControl(onRefresh);
  const safeArea = useSafeAreaInsets();
  const isAboveTabBar = !useIsWide() && chrome.isTab;
  const homeBar = isAboveTabBar ? 0 : safeArea.bottom;
  const goBack = onBack ?? (chrome.canGoBack ? () => navigation.pop() : undefined);
  const ownScrollRef = useRef(null);
  const scroller = scrollRef ?? ownScrollRef;

  useFieldInView(scroller);
  usePageTitle(title);
  const focusProps = useScreenFocus();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} {...focusProps}>
      <Header
        title={title}
        subtitle={subtitle}
        left={
          <>
            {goBack && <IconButton icon="arrow-left" label={t('ui.back')} color="onBrand" onPress={goBack} />}
            {chrome.status}
          </>
        }
        right={
          <>
            {right}
            {chrome.actions}
          </>
        }
      />
      {chrome.banner}
      <View role="main" style={[styles.fill, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}>
        {top && (
          <View style={[styles.bar, styles.top]}>
            <View style={[insets.column, styles.barContent]}>{top}</View>
          </View>
        )}
        {scroll ? (
          <PageScroll
            ref={scroller}
            refreshControl={refreshControl}
            contentContainerStyle={[
              insets.column,
              styles.content,
              { paddingTop: insets.top, paddingBottom: insets.bottom + (footer ? 0 : homeBar) },
            ]}
          >
            {children}
          </PageScroll>
        ) : (
          <View style={[styles.fill, !footer && { paddingBottom: homeBar }]}>{children}</View>
        )}
        <CatchingUp />
        {footer && (
          <View style={[styles.bar, styles.footer, { paddingBottom: isAboveTabBar ? 20 : homeBar }]}>
            <View style={[insets.column, styles.barContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const makeStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12 },
  bar: { backgroundColor: colors.card, borderColor: colors.divider },
  barContent: { gap: 8, paddingVertical: 12 },
  top: { borderBottomWidth: 1 },
  footer: { borderTopWidth: 1 },
});
