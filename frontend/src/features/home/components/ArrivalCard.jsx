import { daysBetween } from '@tenant-housing/common/rules/dates';
import { View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { Row, Stack } from '../../../components/screen/Layout';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useIsTextLarge } from '../../../styles/layout';
import { FeatureCard } from './FeatureCard';

function CalendarLeaf({ date }) {
  const styles = useStyles(makeStyles);
  const { format } = useText();
  return (
    <View aria-hidden style={styles.leaf}>
      <Text variant="label" color="onBrand" align="center" style={styles.month}>
        {format.month(date)}
      </Text>
      <Text variant="title" align="center">
        {Number(date.slice(-2))}
      </Text>
      <Text variant="caption" align="center">
        {format.weekday(date)}
      </Text>
    </View>
  );
}

export function ArrivalCard({ stay }) {
  const { t, format } = useText();
  const isTextLarge = useIsTextLarge();
  const count = daysBetween(stay.today, stay.start);
  return (
    <FeatureCard>
      <Row justify="space-between" align="flex-start">
        <Stack gap={0} grow>
          <Text variant="label">{t('home.arrival.label')}</Text>
          <Text variant="display">
            {count === 1 ? t('home.arrival.tomorrow') : t('home.arrival.inDays', { count })}
          </Text>
          <Text variant="secondary">{format.period(stay.start, stay.end)}</Text>
        </Stack>
        {!isTextLarge && <CalendarLeaf date={stay.start} />}
      </Row>
      <Banner
        tone="green"
        icon="lock-outline"
        title={t('home.arrival.codeAppears', { date: format.day(stay.start) })}
      />
    </FeatureCard>
  );
}

const makeStyles = ({ colors, radius }) => ({
  leaf: {
    minWidth: 64,
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  month: { marginBottom: 2, paddingVertical: 2, paddingHorizontal: 6, backgroundColor: colors.brand },
});
