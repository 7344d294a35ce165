import { SelectField, TextField } from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';

/** `field(name)` gives each control its value, change handler and problem. */
export function PersonFields({ field, addressError }) {
  const { t } = useText();
  return (
    <>
      <TextField label={t('crew.fields.name')} {...field('name')} autoCapitalize="words" autoComplete="off" />
      <TextField
        label={t('crew.fields.email')}
        error={addressError}
        {...field('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <SelectField
        options={LANGUAGE_OPTIONS}
        label={t('crew.fields.language')}
        hint={t('crew.invite.languageHint')}
        {...field('language')}
      />
    </>
  );
}
