import { Banner, IconButton, PagedList, Screen, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChecklistsAhead, useCoverage, useTemplates } from '../../../services/checklists';
import { CoverageRow } from '../components/CoverageRow';
import { RoomFilters } from '../components/RoomFilters';

const NEEDS = ['photos', 'retakes', 'checklist'];

export function ReferenceCoverageScreen({ route, navigation }) {
  const { t } = useText();
  const { q, propertyId, need } = route.params ?? {};
  // A search also finds rooms that lack nothing, for a retake.
  const query = useCoverage({ q, propertyId, need: need ?? (q ? undefined : 'any') });
  const hasNoTemplate = useTemplates().data?.items.length === 0;
  useChecklistsAhead(query.items);

  const openTemplates = () => navigation.navigate('Templates');

  const header = (
    <Stack>
      {hasNoTemplate && (
        <Banner
          message={t('checklists.templates.emptyHint')}
          action={{ label: t('checklists.templates.title'), onPress: openTemplates }}
        />
      )}
      <RoomFilters filters={{ q, propertyId, need }} needs={NEEDS} onChange={navigation.setParams} />
    </Stack>
  );
  const empty =
    q || propertyId || need
      ? {
          icon: 'magnify',
          title: t('checklists.filters.noMatch'),
          message: t('checklists.filters.noMatchHint'),
        }
      : {
          icon: 'check-all',
          title: t('checklists.coverage.complete'),
          message: t('checklists.coverage.completeHint'),
        };

  return (
    <Screen
      scroll={false}
      title={t('checklists.capture.title')}
      subtitle={t('checklists.coverage.order')}
      right={
        <IconButton
          icon="format-list-checks"
          color="onBrand"
          label={t('checklists.templates.title')}
          onPress={openTemplates}
        />
      }
    >
      <PagedList
        joined
        query={query}
        header={header}
        empty={empty}
        renderItem={({ item }) => <CoverageRow room={item} />}
      />
    </Screen>
  );
}
