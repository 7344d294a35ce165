import { SelectField, TextField } from '../../../components';
import { LANGUAGE_OPTIONS } from '../../../config/languages';
import { useText } from '../../../contexts/LanguageContext';

export function NameField(props) {
  const { t } = useText();
  return <TextField label={t('crew.fields.name')} autoCapitalize="words" autoComplete="off" {...props} />;
}

export function EmailField(props) {
  const { t } = useText();
  return (
    <TextField
      label={t('crew.fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField(props) {
  const { t } = useText();
  return <TextField label={t('stays.person.phone')} inputMode="tel" autoComplete="off" {...props} />;
}

/** `field(name)` gives each control its value, change handler and problem. `children` follow the address. */
export function PersonFields({ field, addressError, isAddressOptional, children }) {
  const { t } = useText();
  const hasNoAddress = isAddressOptional && !field('email').value;
  return (
    <>
      <NameField {...field('name')} />
      <EmailField
        optional={isAddressOptional}
        hint={hasNoAddress && t('stays.person.noAddressHint')}
        error={addressError}
        {...field('email')}
      />
      {children}
      <SelectField
        options={LANGUAGE_OPTIONS}
        label={t('crew.fields.language')}
        hint={t('crew.invite.languageHint')}
        {...field('language')}
      />
    </>
  );
}
