import { SelectField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCompanyOptions } from '../../../services/options';

/** For staff. With `noneLabel`, choosing no company is one of the options. */
export function CompanyField({ noneLabel, value, ...field }) {
  const { t } = useText();
  const companies = useCompanyOptions();
  const options = noneLabel ? [{ value: null, label: noneLabel }, ...companies] : companies;
  return <SelectField label={t('crew.fields.company')} options={options} value={value ?? null} {...field} />;
}
