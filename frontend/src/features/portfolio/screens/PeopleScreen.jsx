import { Chip, ChipRow, PagedList, Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { usePortfolioPeople } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { SelectChip, useSelectionBar, useStaySelection } from '../../stays';
import { CompanyChip, ExportButton, noMatches, Search } from '../components/Controls';
import { HeldInvites } from '../components/HeldInvites';
import { PersonRow } from '../components/PersonRow';
import { filtersOf } from '../filters';

export function PeopleScreen({ route, navigation }) {
  const { t } = useText();
  const { user } = useSession();
  const isStaff = user.role === 'staff';
  const today = useToday();
  const isWide = useIsWide();
  const selection = useStaySelection();
  const filters = filtersOf(route);
  const notAccepted = filters.show === 'notAccepted';
  const params = { companyId: filters.companyId, q: filters.q, notAccepted: notAccepted || undefined };
  const query = usePortfolioPeople(params);
  const selectionBar = useSelectionBar(
    selection,
    query.items.flatMap(({ stays }) => stays).filter(({ end }) => end >= today),
  );
  const onChange = (changed) => navigation.setParams(changed);

  return (
    <Screen
      scroll={false}
      fullWidth={isWide}
      title={t('portfolio.lists.people')}
      subtitle={user.companyName}
      right={<ExportButton list="people" params={params} />}
      {...selectionBar}
    >
      <PagedList
        joined
        fullWidth={isWide}
        query={query}
        items={selection.isOn ? query.items.filter(({ stays }) => stays.length > 0) : undefined}
        empty={noMatches(t, (cleared) => onChange({ ...cleared, companyId: undefined }))}
        header={
          <>
            <Search label={t('portfolio.people.search')} {...{ filters, onChange }} />
            <ChipRow>
              <CompanyChip {...{ filters, onChange }} />
              <Chip
                icon="email-outline"
                label={t('portfolio.people.notAccepted')}
                selected={notAccepted}
                onPress={() => onChange({ show: notAccepted ? undefined : 'notAccepted' })}
              />
              <SelectChip selection={selection} />
            </ChipRow>
            {isStaff && query.items.some(({ inviteState }) => inviteState === 'held_back') && (
              <HeldInvites companyId={filters.companyId} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <PersonRow key={item.id} person={item} {...{ isStaff, today, selection }} />
        )}
      />
    </Screen>
  );
}
