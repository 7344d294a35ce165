import { addDays } from '@tenant-housing/common/rules/dates';
import { placeName } from '@tenant-housing/common/text/names';
import { Card, Checkbox, describeWarning, Icon, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { listPeriods, occupantName } from '../looks';

function useProblemText() {
  const { t, format, errorText } = useText();
  return ({ problem, conflict }) => {
    if (['end_before_start', 'too_far_back'].includes(problem)) return t(`problems.${problem}`);
    if (!conflict?.name) return errorText({ code: problem, details: conflict });
    return t('stays.bulk.conflict', {
      name: conflict.name,
      period: format.period(conflict.start, conflict.end),
    });
  };
}

/** One stay's old and new dates, or what stops it and the nearest change that would fit. */
export function PreviewRow({ row, takesRemedy, onTakeRemedy }) {
  const text = useText();
  const { t, format } = text;
  const problemText = useProblemText();
  const { problem, remedy, conflict, warnings } = row;
  const dates = takesRemedy ? remedy : row;
  const away = row.away
    .filter(({ start }) => start <= dates.end)
    .map(({ start, end }) => ({ start, end: end < dates.end ? end : dates.end }));
  const isStopped = problem && !takesRemedy;
  const hasNewDates = dates.start !== row.oldStart || dates.end !== row.oldEnd;
  const goingAhead =
    warnings.length > 0 ? <Icon name="alert" tone="amber" /> : <Icon name="check-circle" color="link" />;
  const summary = (
    <Row align="flex-start">
      {isStopped ? <Icon name="alert-circle" tone="red" /> : goingAhead}
      <Stack gap={0} grow>
        <Row justify="space-between" wrap style={{ rowGap: 0 }}>
          <Text weight="semibold">{occupantName(t, row)}</Text>
          <Text variant="secondary">{placeName(row)}</Text>
        </Row>
        <Text variant="secondary">
          {hasNewDates && `${format.period(row.oldStart, row.oldEnd)} → `}
          <Text variant="secondary" weight="semibold" color="text">
            {format.period(dates.start, dates.end)}
          </Text>
        </Text>
        {away.length > 0 && (
          <Text variant="secondary">{t('stays.away.listed', { periods: listPeriods(format, away) })}</Text>
        )}
        {!isStopped &&
          warnings.map((warning, index) => (
            <Text key={index} variant="secondary" weight="medium" tone="amber">
              {describeWarning(text, warning)}
            </Text>
          ))}
        {problem && (
          <Text variant="secondary" weight="medium" tone={isStopped ? 'red' : 'amber'}>
            {problemText(row)}
          </Text>
        )}
      </Stack>
    </Row>
  );
  if (!problem) return summary;

  return (
    <Card dense tone={isStopped ? 'red' : 'amber'} style={{ gap: 0 }}>
      {summary}
      {remedy && (
        <Checkbox
          label={
            remedy.endEarlierStay
              ? t('stays.bulk.endEarlier', {
                  name: conflict.name,
                  date: format.day(addDays(remedy.start, -1)),
                })
              : t('stays.bulk.endSooner', { date: format.day(remedy.end) })
          }
          value={takesRemedy}
          onChange={onTakeRemedy}
        />
      )}
    </Card>
  );
}
