import { dateIn } from '@tenant-housing/common/rules/dates';
import { timeIn } from '@tenant-housing/common/rules/timeClock';
import { DateField, Field, Row, SelectField, TextField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useEveryPropertyOption } from '../../../services/options';
import { useToday } from '../../../services/server/useToday';
import { useRoomForText } from '../../../styles/layout';

const partsOf = (value, timeZone, defaultDate) =>
  typeof value === 'string'
    ? { date: dateIn(timeZone, value), time: timeIn(timeZone, value) }
    : (value ?? { date: defaultDate, time: '' });

function MomentField({ dateLabel, timeLabel, stored = null, defaultDate, value, onChange, problem }) {
  const { format } = useText();
  const { timeZone } = useSession().settings;
  const [parts, before] = [value, stored].map((moment) => partsOf(moment, timeZone, defaultDate));
  const placeOfProblem = { changed_meanwhile: 'both', bad_date: 'date' }[problem?.code] ?? 'time';

  const part = (name) => ({
    value: parts[name],
    problem: placeOfProblem === name ? problem : undefined,
    onChange(text) {
      const typed = { ...parts, [name]: text };
      // Typed back as it was, it keeps its seconds.
      onChange(typed.date === before.date && typed.time === before.time ? stored : typed);
    },
  });

  return (
    <Field problem={placeOfProblem === 'both' ? problem : undefined} showValue={format.dayAndTime}>
      <Row wrap align="flex-start">
        <DateField label={dateLabel} max={useToday()} {...part('date')} style={useRoomForText(160)} />
        <TextField
          label={timeLabel}
          {...part('time')}
          inputMode="decimal"
          maxLength={5}
          selectTextOnFocus
          style={useRoomForText(110)}
        />
      </Row>
    </Field>
  );
}

export function ShiftFields({ form, entry }) {
  const { t } = useText();
  const { timeZone } = useSession().settings;
  const today = useToday();
  return (
    <>
      <SelectField
        label={t('today.columns.property')}
        options={useEveryPropertyOption()}
        {...form.field('propertyId')}
      />
      <MomentField
        dateLabel={t('today.correction.fields.startDate')}
        timeLabel={t('today.correction.fields.startedAt')}
        stored={entry?.startedAt}
        defaultDate={today}
        {...form.field('startedAt')}
      />
      <MomentField
        dateLabel={t('today.correction.fields.endDate')}
        timeLabel={t('today.correction.fields.endedAt')}
        stored={entry?.endedAt}
        defaultDate={partsOf(form.values.startedAt, timeZone, today).date}
        {...form.field('endedAt')}
      />
    </>
  );
}
