import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../contexts/ThemeContext';
import { useIsWide } from '../../styles/layout';

/** The item that is `selected` beside a list. On a phone, `open(id)` goes to `screen` instead, with the id as `param`. */
export function usePaneChoice(screen, param) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const selected = useRoute().params?.selected;
  const select = (id) => navigation.setParams({ selected: id });

  // A link that was copied on a laptop opens its item on a phone too.
  useEffect(() => {
    if (isWide || !selected) return;
    navigation.setParams({ selected: undefined });
    navigation.navigate(screen, { [param]: selected });
  }, [isWide, selected, navigation, screen, param]);

  return { selected, select, open: isWide ? select : (id) => navigation.navigate(screen, { [param]: id }) };
}

/** A `list` and, in a wide window only, `children` beside it. */
export function Panes({ list, children, ...props }) {
  const styles = useStyles(makeStyles);
  const isWide = useIsWide();
  return (
    <View {...props} style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && children}
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: 372, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.divider },
});
