import { Button, Checkbox, Field, Row, SelectField, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { usePropertyOptions } from '../../../services/options';

const MOST_LISTED = 8;

/** One or more properties. When there are many, only the chosen ones are listed, and a menu adds another. */
export function PropertiesField({ value: chosen, onChange, problem }) {
  const { t } = useText();
  const options = usePropertyOptions();
  const isWide = useIsWide();
  const isChosen = ({ value }) => chosen.includes(value);
  const others = options.filter((option) => !isChosen(option));
  const areMany = options.length > MOST_LISTED;
  const areAllChosen = others.length === 0;
  const toggle = (id, isOn) => onChange(isOn ? [...chosen, id] : chosen.filter((other) => other !== id));

  return (
    <Field label={t('houseNotices.where')} error={problem && t('houseNotices.whereNeeded')}>
      <Row wrap gap={0} role="group" aria-label={t('houseNotices.where')}>
        {(areMany ? options.filter(isChosen) : options).map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            value={isChosen(option)}
            style={{ width: isWide ? '33%' : '100%' }}
            onChange={(isOn) => toggle(option.value, isOn)}
          />
        ))}
      </Row>
      {areMany && !areAllChosen && (
        <SelectField
          label={t('documents.property')}
          options={others}
          value={null}
          onChange={(id) => id && toggle(id, true)}
        />
      )}
      {options.length > 1 && (
        <Button
          variant="text"
          label={areAllChosen ? t('checklists.apply.chooseNone') : t('documents.allProperties')}
          onPress={() => onChange(areAllChosen ? [] : options.map(({ value }) => value))}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Field>
  );
}
