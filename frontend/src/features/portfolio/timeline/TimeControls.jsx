import { addDays } from '@tenant-housing/common/rules/dates';
import { Chip, IconButton, Row, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { TARGET } from '../../../styles/layout';
import { ZOOMS } from './scale';

export function TimeControls({ firstDay, zoom, todaysWeek, onChange }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const step = (direction) => () => onChange({ week: addDays(firstDay, direction * 7 * ZOOMS[zoom].step) });
  return (
    <Row>
      {Object.keys(ZOOMS).map((name) => (
        <Chip
          key={name}
          label={t(`portfolio.timeline.zoom.${name}`)}
          selected={name === zoom}
          onPress={() => onChange({ zoom: name })}
        />
      ))}
      <Row gap={0} style={styles.group}>
        <IconButton
          repeatable
          icon="chevron-left"
          color="text"
          label={t('portfolio.timeline.earlier')}
          onPress={step(-1)}
        />
        <Touchable onPress={() => onChange({ week: todaysWeek })} style={styles.today}>
          <Text variant="button">{t('portfolio.timeline.today')}</Text>
        </Touchable>
        <IconButton
          repeatable
          icon="chevron-right"
          color="text"
          label={t('portfolio.timeline.later')}
          onPress={step(1)}
        />
      </Row>
    </Row>
  );
}

const makeStyles = ({ colors, radius }) => ({
  group: {
    borderRadius: radius.control,
    boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    backgroundColor: colors.card,
  },
  today: {
    alignSelf: 'stretch',
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.control,
  },
});
