import { allNights } from '@tenant-housing/common/rules/nights';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Card, Row, Text, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { hatching } from '../../../platform/layout/hatching';
import { useIsTextLarge } from '../../../styles/layout';

const USES = ['booked', 'away', 'blocked', 'empty'];
const MOST_BARS_APART = 62;
const MOST_DAYS_NUMBERED = 31;

/** A bar for each night. Over a long period they touch, so nights in a row with the same figures are one bar. */
function barsOf(nights) {
  const bars = [];
  for (const night of nights) {
    const last = nights.length > MOST_BARS_APART && bars.at(-1);
    if (last && USES.every((use) => last[use] === night[use]))
      Object.assign(last, { span: last.span + 1, lastDate: night.date });
    else bars.push({ ...night, span: 1 });
  }
  return bars;
}

const describe = ({ t, format }, bar) =>
  t('nights.chart.night', {
    when: bar.lastDate ? format.period(bar.date, bar.lastDate) : format.day(bar.date),
    ...Object.fromEntries(USES.map((use) => [use, format.number(bar[use])])),
  });

const Bars = memo(function Bars({ nights, most, gap, pointedDate, onPoint }) {
  const styles = useStyles(makeStyles);
  const text = useText();
  return (
    <View style={[styles.bars, { gap }]}>
      {barsOf(nights).map((bar) => {
        const heights = { ...bar, booked: bar.booked - bar.away };
        const point = () => onPoint({ nights, bar });
        return (
          <View
            key={bar.date}
            accessible
            role="img"
            aria-label={describe(text, bar)}
            onPointerEnter={point}
            onTouchStart={point}
            style={[styles.slot, { flex: bar.span }, bar.date === pointedDate && styles.pointed]}
          >
            <View
              style={[
                styles.bar,
                {
                  height: `${(100 * allNights(bar)) / most}%`,
                  borderTopLeftRadius: gap,
                  borderTopRightRadius: gap,
                },
              ]}
            >
              {USES.filter((use) => heights[use] > 0).map((use) => (
                <View key={use} style={[styles[use], { flex: heights[use] }]} />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
});

function DateAxis({ nights, gap, isRoomy }) {
  const styles = useStyles(makeStyles);
  const { format } = useText();
  const numbersDays = isRoomy && nights.length <= MOST_DAYS_NUMBERED;
  const shares = isRoomy ? [0, 0.25, 0.5, 0.75, 1] : [0, 1];
  const spread = new Set(shares.map((share) => nights[Math.round(share * (nights.length - 1))]));
  const marked = numbersDays ? nights : [...spread];
  return (
    <Row aria-hidden gap={numbersDays ? gap : 12} justify="space-between">
      {marked.map(({ date }) => (
        <Text key={date} variant="caption" style={numbersDays && styles.day}>
          {numbersDays ? Number(date.slice(8)) : format.day(date)}
        </Text>
      ))}
    </Row>
  );
}

function Legend() {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  return (
    <Row aria-hidden wrap gap={14} style={{ flexShrink: 1, rowGap: 4 }}>
      {USES.map((use) => (
        <Row key={use} gap={6}>
          <View style={[styles.swatch, styles[use]]} />
          <Text variant="pill" color="secondary">
            {t(`nights.uses.${use}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function NightsChart({ nights }) {
  const styles = useStyles(makeStyles);
  const text = useText();
  const { t, format } = text;
  const isWide = useIsWide();
  const isTextLarge = useIsTextLarge();
  const [pointed, setPointed] = useState(null);
  const pointedBar = pointed?.nights === nights ? pointed.bar : undefined;
  const most = Math.max(...nights.map(allNights));
  const alwaysEmpty = Math.min(...nights.map(({ empty }) => empty));
  const usualGap = isWide ? 5 : 2;
  const gap = nights.length > MOST_BARS_APART ? 0 : usualGap;
  const height = isWide ? 236 : 148;
  const summary =
    alwaysEmpty > 0 ? t('nights.chart.alwaysEmpty', { count: alwaysEmpty }) : t('nights.chart.hint');

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="section" heading={2}>
          {t('nights.byNight')}
        </Text>
        <Legend />
      </Row>
      <Row gap={6} align="flex-start">
        <View aria-hidden style={[styles.scale, { height }]}>
          {[most, ...(most % 2 ? [] : [most / 2]), 0].map((rooms) => (
            <Text key={rooms} variant="caption">
              {format.number(rooms)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <View
            style={{ height }}
            onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && setPointed(null)}
          >
            <Bars {...{ nights, most, gap }} pointedDate={pointedBar?.date} onPoint={setPointed} />
          </View>
          <DateAxis {...{ nights, gap }} isRoomy={isWide && !isTextLarge} />
        </View>
      </Row>
      <Text color="secondary">{pointedBar ? describe(text, pointedBar) : summary}</Text>
    </Card>
  );
}

const makeStyles = ({ colors, tones }) => ({
  scale: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, gap: 4 },
  bars: { flex: 1, flexDirection: 'row' },
  slot: { justifyContent: 'flex-end' },
  pointed: { zIndex: 1, borderRadius: 4, boxShadow: `0 0 0 2px ${colors.text}` },
  bar: { flexDirection: 'column-reverse', overflow: 'hidden' },
  day: { flex: 1, textAlign: 'center' },
  swatch: { width: 16, height: 16, borderRadius: 4, borderWidth: 1, borderColor: tones.neutral.border },
  booked: { backgroundColor: colors.progress },
  away: hatching(tones.green.bg, tones.green.border),
  blocked: { backgroundColor: colors.outline },
  empty: { backgroundColor: tones.purple.bg },
});
