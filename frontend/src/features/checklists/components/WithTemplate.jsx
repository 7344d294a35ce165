import { EmptyState, QueryState, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useTemplates } from '../../../services/checklists';

/** Calls `children(template)` for a whole screen, and stands in for it while the template is not there. */
export function WithTemplate({ id, title, children }) {
  const { t } = useText();
  const query = useTemplates();
  const template = query.data?.items.find((one) => one.id === id);
  if (template) return children(template);
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {() => <EmptyState icon="playlist-remove" title={t('checklists.templates.gone')} />}
      </QueryState>
    </Screen>
  );
}
