import { useStyles, useTheme } from '../contexts/ThemeContext';
import { useIsWide } from '../styles/layout';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

/** Tiles share out a `Row`. `detail` shows only when wide. */
export function StatTile({ icon, tone = 'green', value, label, detail, ...props }) {
  const styles = useStyles(makeStyles);
  const disc = { backgroundColor: useTheme().colors.card };
  const name = (
    <Text variant="label" tone={tone}>
      {label}
    </Text>
  );

  if (useIsWide()) {
    return (
      <Card tone={tone} {...props} style={[styles.tile, styles.wide]}>
        <RoundIcon icon={icon} tone={tone} style={disc} />
        <Stack gap={0} grow>
          {name}
          <Row gap={6} align="baseline" wrap>
            <Text variant="title">{value}</Text>
            <Text variant="caption" tone={tone}>
              {detail}
            </Text>
          </Row>
        </Stack>
      </Card>
    );
  }
  return (
    <Card tone={tone} {...props} style={[styles.tile, styles.narrow]}>
      <RoundIcon icon={icon} tone={tone} style={disc} />
      <Text variant="title">{value}</Text>
      {name}
    </Card>
  );
}

const makeStyles = ({ radius }) => ({
  tile: { alignItems: 'center', alignSelf: 'stretch', borderRadius: radius.tile },
  wide: { flex: 1, flexDirection: 'row', padding: 12 },
  narrow: { flexGrow: 1, minWidth: 64, gap: 1, paddingHorizontal: 4, paddingVertical: 10 },
});
