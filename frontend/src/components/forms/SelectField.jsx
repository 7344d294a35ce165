import { useText } from '../../contexts/LanguageContext';
import { SelectInput } from '../../platform/inputs/SelectInput';
import { Icon } from '../Icon';
import { Field, labelIn, useControl } from './Field';

/** `options` are `{ value, label }`; a value may be of any kind, null included. */
export function SelectField({ options, value, onChange, placeholder, ...field }) {
  const { t } = useText();
  const { noteId, ...control } = useControl(field);
  const isChosen = options.some((option) => option.value === value);
  const choices = isChosen ? options : [{ value, label: placeholder ?? t('ui.choose') }, ...options];
  return (
    <Field {...field} noteId={noteId} showValue={labelIn(options)}>
      <SelectInput
        arrow={
          <Icon
            name="chevron-down"
            style={{ position: 'absolute', right: 12, top: '50%', marginTop: -10, pointerEvents: 'none' }}
          />
        }
        {...control}
        label={field.label}
        labels={choices.map((choice) => choice.label)}
        index={choices.findIndex((choice) => choice.value === value)}
        onChange={(index) => onChange(choices[index].value)}
      />
    </Field>
  );
}
