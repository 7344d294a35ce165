// What surrounds the timeline's rows: the weeks above, the grid behind and the legend below.
import { isoWeek } from '@tenant-housing/common/rules/timeline';
import { StyleSheet, View } from 'react-native';
import { Icon, Pill, Row, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { STAY_LOOKS } from '../../stays';
import { LABEL_WIDTH } from './scale';

export const MARKS = {
  report: { name: 'wrench-outline', tone: 'red' },
  decision: { name: 'clipboard-check-outline', tone: 'amber' },
  notReady: { name: 'alert-circle-outline', tone: 'blue' },
};

const spanOf = ({ left, width }) => ({ left, width });

export function Weeks({ scale, period, today }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const band = period && scale.place(period);
  const year = scale.mondays[1].slice(0, 4);
  return (
    <Row gap={0} align="stretch" style={styles.weeks}>
      <Text variant="label" style={styles.corner}>
        {today.startsWith(year) ? t('portfolio.columns.room') : year}
      </Text>
      {scale.mondays.map((monday) => (
        <View key={monday} style={styles.week}>
          <Text variant="caption" numberOfLines={1}>
            {t('portfolio.timeline.week', { week: isoWeek(monday) })}
          </Text>
          <Text variant="pill" numberOfLines={1}>
            {format.day(monday)}
          </Text>
        </View>
      ))}
      {band && <View style={[styles.underline, spanOf(band)]} />}
    </Row>
  );
}

export function Grid({ scale, period, todayAt }) {
  const styles = useStyles(makeStyles);
  const band = period && scale.place(period);
  return (
    <View style={StyleSheet.absoluteFill}>
      {band && <View style={[styles.upright, styles.band, spanOf(band)]} />}
      {scale.mondays.map((monday) => (
        <View key={monday} style={[styles.upright, styles.weekLine, { left: scale.xOf(monday) }]} />
      ))}
      {todayAt && <View style={[styles.upright, styles.todayLine, { left: todayAt - 1 }]} />}
    </View>
  );
}

export function Legend({ hasProposals, children }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const states = ['occupied', 'leaving', 'arriving', ...(hasProposals ? ['proposed'] : []), 'vacant'];
  const marks = {
    notReady: t('portfolio.arrivals.isNotReady'),
    report: t('portfolio.columns.openReports'),
    decision: t('inbox.sections.decisions'),
  };
  return (
    <Row wrap style={styles.legend}>
      {states.map((state) => (
        <Pill key={state} {...STAY_LOOKS[state]} label={t(`portfolio.states.${state}`)} />
      ))}
      {!hasProposals &&
        Object.entries(marks).map(([mark, meaning]) => (
          <Row key={mark} gap={4}>
            <Icon {...MARKS[mark]} size={15} />
            <Text variant="caption">{meaning}</Text>
          </Row>
        ))}
      <Text variant="caption" role="status" style={styles.remark}>
        {children}
      </Text>
    </Row>
  );
}

const makeStyles = ({ colors }) => ({
  weeks: { borderBottomWidth: 1, borderColor: colors.divider },
  corner: { width: LABEL_WIDTH, flexShrink: 0, alignSelf: 'center', paddingLeft: 16 },
  week: { flex: 1, paddingVertical: 8, paddingLeft: 8, borderLeftWidth: 1, borderColor: colors.divider },
  underline: { position: 'absolute', bottom: -1, height: 4, borderRadius: 2, backgroundColor: colors.link },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  band: { backgroundColor: colors.text, opacity: 0.05 },
  weekLine: { width: 1, backgroundColor: colors.divider, opacity: 0.7 },
  todayLine: { width: 2, backgroundColor: colors.text },
  legend: { paddingHorizontal: 16, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  remark: { marginLeft: 'auto' },
});
