import { allNights } from '@tenant-housing/common/rules/nights';
import { Card, Row, Text, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { useRoomForText } from '../../../styles/layout';

function Total({ tone, label, value, detail }) {
  const styles = useStyles(makeStyles);
  const { format } = useText();
  const room = useRoomForText(useIsWide() ? 160 : 132);
  return (
    <Card dense accessible tone={tone} style={[styles.total, room]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      <Row wrap gap={6} align="baseline" style={{ rowGap: 0 }}>
        <Text variant="title" tone={tone}>
          {format.number(value)}
        </Text>
        {Boolean(detail) && (
          <Text variant="secondary" tone={tone}>
            {detail}
          </Text>
        )}
      </Row>
    </Card>
  );
}

export function Totals({ totals, hasContract }) {
  const { t, format } = useText();
  const { booked, away, empty, blocked } = totals;
  const all = allNights(totals);
  return (
    <Row wrap align="stretch">
      <Total
        tone="neutral"
        label={hasContract ? t('nights.underContract') : t('nights.noContract')}
        value={all}
        detail={t('nights.unit', { count: all })}
      />
      <Total
        tone="green"
        label={t('nights.uses.booked')}
        value={booked}
        detail={away > 0 && t('nights.ofThemAway', { total: format.number(away) })}
      />
      <Total
        tone="purple"
        label={t('nights.uses.empty')}
        value={empty}
        detail={`${Math.round((100 * empty) / all)}%`}
      />
      <Total tone="neutral" label={t('nights.uses.blocked')} value={blocked} />
    </Row>
  );
}

const makeStyles = ({ radius }) => ({
  total: { gap: 2, paddingHorizontal: 16, borderRadius: radius.tile },
});
