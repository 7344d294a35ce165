import { useText } from '../../contexts/LanguageContext';
import { DateInput } from '../../platform/inputs/DateInput';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../screen/Layout';
import { Field, useControl } from './Field';

/** `value`, `min` and `max` are `YYYY-MM-DD`. An emptied field gives undefined. */
export function DateField({ value, onChange, min, max, ...field }) {
  const { t, format, language } = useText();
  const { noteId, ...control } = useControl(field);

  return (
    <Field {...field} noteId={noteId} showValue={format.date}>
      <Row gap={0} align="flex-start">
        <Stack grow>
          <DateInput
            {...control}
            {...{ value, onChange, min, max, language }}
            label={field.label}
            text={value ? format.date(value) : t('ui.chooseDate')}
          />
        </Stack>
        {field.optional && Boolean(value) && (
          <IconButton icon="close" label={t('ui.clearDate')} onPress={() => onChange(undefined)} />
        )}
      </Row>
    </Field>
  );
}
