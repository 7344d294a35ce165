import { View } from 'react-native';
import { Chip, hasContent, PagedList, Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { usePortfolioPeople } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { useSelectionBar, useStaySelection } from '../../stays';
import { ExportButton, noMatches } from '../components/Controls';
import { filtersOf, PEOPLE_FILTERS, useFilterChange } from '../filters';
import { HeldInvites } from '../lists/HeldInvites';
import { ListControls } from '../lists/ListControls';
import { PeopleTable } from '../lists/PeopleTable';
import { Headcount } from '../lists/personParts';
import { PersonRow } from '../lists/PersonRow';
import { useTableFits } from '../lists/Table';

const FILTER_ICONS = { tonight: 'weather-night', notAccepted: 'email-outline', noPhone: 'phone-off-outline' };

/** Puts each property's `headcount` before the first of its people. */
const withHeadcounts = (people, headcounts = []) =>
  people.flatMap((person, index) => {
    const { propertyId, propertyName } = person.stays[0] ?? {};
    const isFirst = propertyId !== people[index - 1]?.stays[0]?.propertyId;
    const counts = isFirst && headcounts.find((count) => count.propertyId === propertyId);
    return counts
      ? [{ id: `before ${person.id}`, headcount: { ...counts, name: propertyName } }, person]
      : person;
  });

export function PeopleScreen({ route }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { user } = useSession();
  const isStaff = user.role === 'staff';
  const today = useToday();
  const isWide = useIsWide();
  const isTable = useTableFits();
  const selection = useStaySelection();
  const filters = filtersOf(route);
  const onChange = useFilterChange();
  const { companyId, propertyId, project, q, show, order } = filters;
  const isTonight = show === 'tonight';
  const sort = filters.sort ?? (isTonight ? 'room' : 'name');
  const params = { companyId, propertyId, project, q, sort, order, ...(show && { [show]: true }) };
  const query = usePortfolioPeople(params);
  const people = hasContent(query)
    ? query.items.filter(({ stays }) => !selection.isOn || stays.length > 0)
    : [];
  const selectionBar = useSelectionBar(
    selection,
    people.flatMap(({ stays }) => stays).filter(({ end }) => end >= today),
  );

  const rowProps = { isStaff, isTonight, today, selection };
  const list = {
    query,
    items:
      sort === 'room'
        ? withHeadcounts(
            people,
            query.data?.pages.flatMap(({ headcounts = [] }) => headcounts),
          )
        : people,
    empty: noMatches(t, (cleared) => onChange({ ...cleared, companyId: undefined, propertyId: undefined })),
  };
  const chips = PEOPLE_FILTERS.map((name) => (
    <Chip
      key={name}
      icon={FILTER_ICONS[name]}
      label={t(`portfolio.people.${name}`)}
      selected={show === name}
      onPress={() => onChange({ show: show === name ? undefined : name, sort: undefined, order: undefined })}
    />
  ));
  const controls = (
    <ListControls
      list="people"
      searchLabel={t('portfolio.people.search')}
      {...{ params, query, filters, onChange, selection, chips }}
    >
      {isStaff && people.some(({ inviteState }) => inviteState === 'held_back') && (
        <HeldInvites companyId={companyId} />
      )}
    </ListControls>
  );

  return (
    <Screen
      scroll={false}
      fullWidth={isWide}
      title={t('portfolio.lists.people')}
      subtitle={user.companyName}
      right={<ExportButton list="people" params={params} />}
      {...selectionBar}
    >
      {isTable ? (
        <>
          {controls}
          <PeopleTable {...list} {...rowProps} {...{ sort, order }} onSort={onChange} />
        </>
      ) : (
        <PagedList
          joined
          fullWidth={isWide}
          {...list}
          header={controls}
          renderItem={({ item }) =>
            item.headcount ? (
              <View style={styles.headcount}>
                <Headcount {...item.headcount} />
              </View>
            ) : (
              <PersonRow key={item.id} person={item} {...rowProps} />
            )
          }
        />
      )}
    </Screen>
  );
}

const makeStyles = ({ tones }) => ({
  headcount: { paddingHorizontal: 12, paddingVertical: 8, backgroundColor: tones.neutral.bg },
});
