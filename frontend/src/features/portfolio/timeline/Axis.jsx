// The dates above the timeline's rows, and the lines that run down from them.
import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { isoWeek } from '@tenant-housing/common/rules/timeline';
import { dotted } from '@tenant-housing/common/text/names';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { spanOf } from './scale';

const ROOM_FOR_NUMBER = 15;
const ROOM_FOR_EVERY_NUMBER = 19;
const ROOM_FOR_WEEKDAY = 56;
const ROOM_FOR_MONTH = 44;

const daysOf = (scale) =>
  scale.mondays.flatMap((monday) => Array.from({ length: 7 }, (_, day) => addDays(monday, day)));
const dayOfMonth = (date) => Number(date.slice(8));
const showsDays = (scale) => scale.fits(scale.dayWidth, ROOM_FOR_NUMBER);

/** Two lines of `[first day, text]`: weeks over days or, where days have no room, months over weeks. */
function linesOf(scale, today, { t, format }) {
  const isTodayShown = scale.start <= today && today <= scale.end;
  const monthOf = (date) => (isTodayShown ? format.month(date) : `${format.month(date)} ${date.slice(0, 4)}`);
  const weekOf = (monday) => t('portfolio.timeline.week', { week: isoWeek(monday) });
  const days = daysOf(scale);
  if (!showsDays(scale)) {
    return [
      days.filter((day, index) => index === 0 || dayOfMonth(day) === 1).map((day) => [day, monthOf(day)]),
      scale.mondays.map((monday) => [monday, dayOfMonth(monday)]),
    ];
  }
  function textOf(day) {
    if (scale.fits(scale.dayWidth, ROOM_FOR_WEEKDAY)) return `${format.weekday(day)} ${dayOfMonth(day)}`;
    const isNumbered = scale.fits(scale.dayWidth, ROOM_FOR_EVERY_NUMBER) || daysBetween(today, day) % 2 === 0;
    return isNumbered ? dayOfMonth(day) : '';
  }
  return [
    scale.mondays.map((monday, index) => [
      monday,
      dotted([weekOf(monday), (index === 0 || dayOfMonth(monday) <= 7) && monthOf(monday)]),
    ]),
    days.map((day) => [day, textOf(day)]),
  ];
}

const cellsOf = (line, scale) =>
  line.map(([start, text], index) => ({
    start,
    text,
    width: (line[index + 1] ? scale.xOf(line[index + 1][0]) : scale.width) - scale.xOf(start),
  }));

/** `children` go in the corner above the rooms' labels. */
export function Axis({ scale, period, today, children }) {
  const styles = useStyles(makeStyles);
  const [upper, lower] = linesOf(scale, today, useText()).map((line) => cellsOf(line, scale));
  const band = period && scale.place(period);
  const hasDays = showsDays(scale);
  return (
    <Row gap={0} style={styles.axis}>
      <Row gap={0} style={[styles.corner, { width: scale.labelWidth }]}>
        {children}
      </Row>
      <View>
        <Row gap={0} align="stretch">
          {upper.map(({ start, text, width }) => (
            <View key={start} style={[styles.upper, { width }]}>
              {scale.fits(width, ROOM_FOR_MONTH) && (
                <Text variant="pill" numberOfLines={1} style={styles.indented}>
                  {text}
                </Text>
              )}
            </View>
          ))}
        </Row>
        <Row gap={0} aria-hidden>
          {lower.map(({ start, text, width }) => {
            const isToday = hasDays && start === today;
            return (
              <View key={start} style={[styles.lower, isToday && styles.today, { width }]}>
                <Text
                  variant="tab"
                  color={isToday ? 'card' : 'secondary'}
                  numberOfLines={1}
                  style={hasDays ? styles.centred : styles.indented}
                >
                  {text}
                </Text>
              </View>
            );
          })}
        </Row>
      </View>
      {band && <View style={[styles.underline, spanOf(band)]} />}
    </Row>
  );
}

export function Grid({ scale, period }) {
  const styles = useStyles(makeStyles);
  const band = period && scale.place(period);
  const weekendAfter = (monday) => ({ left: scale.xOf(addDays(monday, 5)), width: 2 * scale.dayWidth });
  return (
    <View style={StyleSheet.absoluteFill}>
      {showsDays(scale) &&
        scale.mondays.map((monday) => (
          <View key={monday} style={[styles.upright, styles.weekend, weekendAfter(monday)]} />
        ))}
      {band && <View style={[styles.upright, styles.band, spanOf(band)]} />}
      {scale.mondays.map((monday) => (
        <View key={monday} style={[styles.upright, styles.weekLine, { left: scale.xOf(monday) }]} />
      ))}
    </View>
  );
}

export function TodayLine({ scale, today }) {
  const styles = useStyles(makeStyles);
  const place = scale.place({ start: today, end: today });
  return (
    place && (
      <View style={[styles.upright, styles.todayLine, { left: Math.floor(place.left + place.width / 2) }]} />
    )
  );
}

const makeStyles = ({ colors, tones, radius }) => ({
  axis: { borderBottomWidth: 1, borderColor: colors.divider },
  corner: { paddingLeft: 4 },
  upper: { paddingTop: 3, paddingBottom: 1, borderLeftWidth: 1, borderColor: colors.divider },
  lower: { paddingVertical: 2, borderRadius: radius.photo },
  indented: { paddingLeft: 6 },
  centred: { textAlign: 'center' },
  today: { backgroundColor: colors.text },
  underline: {
    position: 'absolute',
    bottom: -1,
    height: 3,
    borderRadius: 2,
    backgroundColor: tones.purple.fg,
  },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  weekend: { backgroundColor: colors.text, opacity: 0.03 },
  band: { backgroundColor: tones.purple.bg, opacity: 0.6 },
  weekLine: { width: 1, backgroundColor: colors.divider },
  todayLine: { width: 1, backgroundColor: colors.text, opacity: 0.7, pointerEvents: 'none' },
});
