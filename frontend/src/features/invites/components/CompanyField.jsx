import { SelectField } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { usePagedList } from '../../../services/usePagedList';

/** For staff. With `noneLabel`, choosing no company is one of the options. */
export function CompanyField({ noneLabel, value, ...field }) {
  const { t } = useText();
  const companies = usePagedList('/companies', { limit: 200 }).items.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const options = noneLabel ? [{ value: null, label: noneLabel }, ...companies] : companies;
  return <SelectField label={t('crew.fields.company')} options={options} value={value ?? null} {...field} />;
}
