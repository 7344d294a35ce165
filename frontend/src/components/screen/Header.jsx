import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../contexts/ThemeContext';
import { useContentWidth } from '../../platform/layout/useContentWidth';
import { HEADER_HEIGHT, TARGET } from '../../styles/layout';
import { Text } from '../Text';

const TITLE = { color: 'onBrand', align: 'center', maxFontSizeMultiplier: 1.5 };

/** Equal sides centre the title, until one of them needs more room than its half. */
function Side({ justifyContent, children }) {
  const styles = useStyles(makeStyles);
  const [minWidth, measuring] = useContentWidth();
  return (
    <View style={[styles.side, { minWidth, justifyContent }]}>
      <View {...measuring} style={[styles.controls, { justifyContent }]}>
        {children}
      </View>
    </View>
  );
}

export function Header({ title, subtitle, left, right, style }) {
  const styles = useStyles(makeStyles);
  const { top, left: leftEdge, right: rightEdge } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingLeft: leftEdge + 8, paddingRight: rightEdge + 8 };
  return (
    <View role="banner" style={[styles.header, safeArea, { minHeight: HEADER_HEIGHT + top }, style]}>
      <Side justifyContent="flex-start">{left}</Side>
      <View style={styles.titles}>
        <Text {...TITLE} variant="header" heading={1} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text {...TITLE} variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <Side justifyContent="flex-end">{right}</Side>
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.brand },
  side: { flex: 1, flexDirection: 'row' },
  controls: { minWidth: TARGET, flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1, padding: 4 },
});
