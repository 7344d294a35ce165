// The controls that the portfolio's lists share. `onChange` takes the changed filters.
import { IconButton, MenuChip, SearchBar, useBusyAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { downloadFile } from '../../../services/server/downloads';
import { useCompanyOptions, useProjectOptions } from '../../../services/options';
import { usePortfolioSummary } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { NO_FILTERS } from '../filters';

export function Search({ label, filters, onChange, style }) {
  return (
    <SearchBar {...{ label, style }} value={filters.q} onChange={(q) => onChange({ q: q || undefined })} />
  );
}

/** Only staff see more than one company. */
export function CompanyChip({ filters, onChange }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const companies = useCompanyOptions({ enabled: isStaff });
  if (!isStaff) return null;
  return (
    <MenuChip
      label={t('portfolio.columns.company')}
      icon="domain"
      options={[
        { value: undefined, label: t('portfolio.allCompanies') },
        { value: 'none', label: t('portfolio.noCompany') },
        ...companies,
      ]}
      value={filters.companyId}
      onChange={(companyId) => onChange({ companyId, propertyId: undefined, project: undefined })}
    />
  );
}

export function PropertyChip({ filters: { companyId, propertyId }, onChange }) {
  const { t } = useText();
  const properties = usePortfolioSummary({ companyId }).data?.properties ?? [];
  if (properties.length < 2 && !propertyId) return null;
  return (
    <MenuChip
      label={t('portfolio.columns.property')}
      options={[
        { value: undefined, label: t('portfolio.allProperties') },
        ...properties.map(({ id, name, city }) => ({ value: id, label: name, detail: city })),
      ]}
      value={propertyId}
      onChange={(chosen) => onChange({ propertyId: chosen })}
    />
  );
}

function ProjectChip({ filters: { companyId, project }, onChange }) {
  const { t } = useText();
  const known = useProjectOptions(companyId);
  // A link may name a project that has since been renamed.
  const projects =
    !project || known.some(({ value }) => value === project)
      ? known
      : [{ value: project, label: project }, ...known];
  if (projects.length === 0) return null;
  return (
    <MenuChip
      label={t('stays.project.title')}
      options={[{ value: undefined, label: t('portfolio.allProjects') }, ...projects]}
      value={project}
      onChange={(chosen) => onChange({ project: chosen })}
    />
  );
}

/** Company, property and project. A property's own screen offers only the last. */
export const ScopeChips = ({ isOneProperty, ...props }) => (
  <>
    {!isOneProperty && <CompanyChip {...props} />}
    {!isOneProperty && <PropertyChip {...props} />}
    <ProjectChip {...props} />
  </>
);

/** `list` is `rooms`, `arrivals` or `people`, and `params` are those that it is listed with. */
export function ExportButton({ list, params }) {
  const { t, language } = useText();
  const today = useToday();
  const [isBusy, attempt] = useBusyAttempt();

  function download() {
    const name = `${t(`portfolio.lists.${list}`)} ${today}.xlsx`;
    return attempt(downloadFile(`/portfolio/${list}.xlsx`, { name, params: { ...params, language } }));
  }

  return (
    <IconButton
      icon={isBusy ? 'progress-download' : 'tray-arrow-down'}
      label={t('portfolio.export')}
      color="onBrand"
      onPress={isBusy ? undefined : download}
    />
  );
}

/** The empty state of a list that its filters have emptied. */
export const noMatches = (t, onChange) => ({
  icon: 'magnify',
  tone: 'neutral',
  title: t('portfolio.empty.noMatch'),
  action: { label: t('portfolio.clearFilters'), variant: 'outline', onPress: () => onChange(NO_FILTERS) },
});
