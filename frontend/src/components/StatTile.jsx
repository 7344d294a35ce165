import { useStyles, useTheme } from '../contexts/ThemeContext';
import { useIsTextLarge, useIsWide } from '../styles/layout';
import { Card } from './Card';
import { Row, Stack } from './screen/Layout';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';

/** Tiles share out a `Row`. `detail` shows only when wide. With `selected`, a tile is a filter. */
export function StatTile({ icon, tone = 'green', value, label, detail, selected, ...props }) {
  const styles = useStyles(makeStyles);
  const { colors, tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  const ring = selected && { boxShadow: `inset 0 0 0 2px ${tones[tone].fg}` };
  const frame = { tone, accessibilityState: { selected }, 'aria-pressed': selected, ...props };
  const disc = (
    <RoundIcon icon={selected ? 'check' : icon} tone={tone} style={{ backgroundColor: colors.card }} />
  );
  const name = (
    <Text variant="label" tone={tone}>
      {label}
    </Text>
  );

  if (useIsWide()) {
    return (
      <Card {...frame} style={[styles.tile, styles.wide, ring]}>
        {disc}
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
    <Card {...frame} style={[styles.tile, styles.narrow, isTextLarge && styles.half, ring]}>
      {disc}
      <Text variant="title">{value}</Text>
      {name}
    </Card>
  );
}

const makeStyles = ({ radius }) => ({
  tile: { alignItems: 'center', alignSelf: 'stretch', borderRadius: radius.tile },
  wide: { flex: 1, flexDirection: 'row', padding: 12 },
  narrow: { flexGrow: 1, minWidth: 64, gap: 1, paddingHorizontal: 4, paddingVertical: 10 },
  half: { minWidth: '40%' },
});
