import { addDays } from '@tenant-housing/common/rules/dates';
import { placeName } from '@tenant-housing/common/text/names';
import { Card, Checkbox, Icon, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { occupantName } from '../looks';

function useProblemText() {
  const { t, format, errorText } = useText();
  return ({ problem, conflict }) => {
    if (problem === 'end_before_start') return t('problems.end_before_start');
    if (!conflict?.name) return errorText({ code: problem, details: conflict });
    return t('stays.together.conflict', {
      name: conflict.name,
      period: format.period(conflict.start, conflict.end),
    });
  };
}

/** One stay's old and new dates, or what stops it and the nearest change that would fit. */
export function PreviewRow({ row, takesRemedy, onTakeRemedy }) {
  const { t, format } = useText();
  const problemText = useProblemText();
  const { problem, remedy, conflict } = row;
  const dates = takesRemedy ? remedy : row;
  const isStopped = problem && !takesRemedy;
  const summary = (
    <Row align="flex-start">
      {isStopped ? <Icon name="alert-circle" tone="red" /> : <Icon name="check-circle" color="link" />}
      <Stack gap={0} grow>
        <Row justify="space-between" wrap style={{ rowGap: 0 }}>
          <Text weight="semibold">{occupantName(t, row)}</Text>
          <Text variant="secondary">{placeName(row)}</Text>
        </Row>
        <Text variant="secondary">
          {`${format.period(row.oldStart, row.oldEnd)} → `}
          <Text variant="secondary" weight="semibold" color="text">
            {format.period(dates.start, dates.end)}
          </Text>
        </Text>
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
              ? t('stays.together.endEarlier', {
                  name: conflict.name,
                  date: format.day(addDays(remedy.start, -1)),
                })
              : t('stays.together.endSooner', { date: format.day(remedy.end) })
          }
          value={takesRemedy}
          onChange={onTakeRemedy}
        />
      )}
    </Card>
  );
}
