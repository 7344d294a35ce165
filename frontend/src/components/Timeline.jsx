import { View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { useRoomForText } from '../styles/layout';
import { Row } from './screen/Layout';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

/** `entries` are `{ key, icon, tone, title, time, detail?, content? }`. */
export function Timeline({ entries }) {
  const styles = useStyles(makeStyles);
  const roomForTitle = useRoomForText(140);
  return (
    <View role="list">
      {entries.map(({ key, icon, tone, title, time, detail, content }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={key} role="listitem" gap={12} align="stretch">
            <View style={styles.rail}>
              <RoundIcon icon={icon} tone={tone} size={28} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.entry, !isLast && styles.spaced]}>
              <Row justify="space-between" align="baseline" wrap style={styles.heading}>
                <Text weight="semibold" style={roomForTitle}>
                  {title}
                </Text>
                <Text variant="caption">{time}</Text>
              </Row>
              {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
              {content}
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const makeStyles = ({ colors }) => ({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  entry: { flex: 1, gap: 2, paddingTop: 4 },
  heading: { rowGap: 0 },
  spaced: { paddingBottom: 12 },
});
