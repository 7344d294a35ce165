import { awayInput } from '@tenant-housing/common/rules/inputs/stays';
import { Button, Field, FormDialog, IconButton, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useEditForm } from '../../../services/forms/useEditForm';
import { useSetAway } from '../../../services/stays';
import { PeriodFields } from '../../invites';
import { StayLine } from '../components/StayLine';

const NEW_PERIOD = { start: undefined, end: undefined };

export function AwayDialog({ title, stay, onClose }) {
  const { t, format } = useText();
  const form = useEditForm({
    schema: awayInput,
    stored: { periods: stay.away },
    draftKey: `away:${stay.id}`,
  });
  const { value, onChange, problem } = form.field('periods');
  const periods = value.length + stay.away.length > 0 ? value : [NEW_PERIOD];
  const day = (index, name) => ({
    value: periods[index][name],
    problem: form.problems[`periods.${index}.${name}`],
    onChange: (date) =>
      onChange(periods.map((period, own) => (own === index ? { ...period, [name]: date } : period))),
    min: stay.start,
    max: stay.end,
  });
  const listed = (all) => all.map(({ start, end }) => format.period(start, end)).join('\n');

  return (
    <FormDialog {...{ title, form, onClose }} send={useSetAway(stay.id).run} done={t('stays.history.away')}>
      <StayLine stay={stay} />
      <Field
        hint={t('stays.away.hint')}
        problem={problem?.take ? problem : form.problems.periods}
        showValue={listed}
      >
        {periods.map((period, index) => {
          const name = t('stays.away.numbered', { number: index + 1 });
          return (
            <Stack key={index} role="group" aria-label={name} gap={0}>
              <Row justify="space-between">
                <Text variant="label">{name}</Text>
                <IconButton
                  icon="delete-outline"
                  label={t('stays.away.remove', { number: index + 1 })}
                  onPress={() => onChange(periods.filter((_, own) => own !== index))}
                />
              </Row>
              <PeriodFields start={day(index, 'start')} end={day(index, 'end')} />
            </Stack>
          );
        })}
        <Button
          variant="text"
          icon="plus"
          label={t('stays.away.add')}
          onPress={() => onChange([...periods, NEW_PERIOD])}
        />
      </Field>
    </FormDialog>
  );
}
