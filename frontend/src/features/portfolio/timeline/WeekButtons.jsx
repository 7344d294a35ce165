import { addDays } from '@tenant-housing/common/rules/dates';
import { IconButton, Row, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { TARGET } from '../../../styles/layout';

const STEP = 28;

export function WeekButtons({ firstDay, todaysWeek, onChange }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const step = (days) => () => onChange({ week: addDays(firstDay, days) });
  return (
    <Row gap={0} style={styles.group}>
      <IconButton
        repeatable
        icon="chevron-left"
        color="text"
        label={t('portfolio.timeline.earlier')}
        onPress={step(-STEP)}
      />
      <Touchable onPress={() => onChange({ week: todaysWeek })} style={styles.today}>
        <Text variant="button">{t('portfolio.timeline.today')}</Text>
      </Touchable>
      <IconButton
        repeatable
        icon="chevron-right"
        color="text"
        label={t('portfolio.timeline.later')}
        onPress={step(STEP)}
      />
    </Row>
  );
}

const makeStyles = ({ colors, radius }) => ({
  group: {
    borderRadius: radius.control,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    backgroundColor: colors.card,
  },
  today: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 8, borderRadius: radius.control },
});
