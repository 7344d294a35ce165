import { LANGUAGE_OPTIONS } from '../../config/languages';
import { useText } from '../../contexts/LanguageContext';
import { SelectField } from './SelectField';

/** Chooses the app's own language. */
export function LanguageField() {
  const { t, choice, choose } = useText();
  const options = [{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGE_OPTIONS];
  return <SelectField label={t('settings.language')} options={options} value={choice} onChange={choose} />;
}
