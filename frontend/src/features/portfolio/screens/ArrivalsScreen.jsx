import { ARRIVALS_AHEAD_DAYS } from '@tenant-housing/common/rules/stays';
import { Screen, useIsWide } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useArrivals } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { useSelectionBar, useStaySelection } from '../../stays';
import { CardGrid } from '../components/CardGrid';
import { ExportButton, noMatches } from '../components/Controls';
import { filtersOf, useFilterChange } from '../filters';
import { ArrivalCard, ArrivalsTable } from '../lists/arrivalRows';
import { ListControls } from '../lists/ListControls';
import { useTableFits } from '../lists/Table';

export function ArrivalsScreen({ route, navigation }) {
  const { t } = useText();
  const today = useToday();
  const isWide = useIsWide();
  const isTable = useTableFits();
  const selection = useStaySelection();
  const filters = filtersOf(route);
  const { companyId, propertyId, project, q, sort, order } = filters;
  const params = { companyId, propertyId, project, q, sort, order };
  const query = useArrivals(params);
  const selectionBar = useSelectionBar(selection, query.items);
  const onChange = useFilterChange();
  const nobody = {
    icon: 'login',
    tone: 'blue',
    title: t('portfolio.empty.noArrivals'),
    action: { label: t('portfolio.invite'), icon: 'plus', onPress: () => navigation.navigate('Invite') },
  };
  const empty = q || project ? noMatches(t, onChange) : nobody;
  const controls = (
    <ListControls
      list="arrivals"
      searchLabel={t('portfolio.search')}
      {...{ params, query, filters, onChange, selection }}
    />
  );

  return (
    <Screen
      scroll={false}
      fullWidth={isWide}
      title={t('portfolio.lists.arrivals')}
      subtitle={t('portfolio.tiles.soon', { count: ARRIVALS_AHEAD_DAYS })}
      right={<ExportButton list="arrivals" params={params} />}
      {...selectionBar}
    >
      {isTable ? (
        <>
          {controls}
          <ArrivalsTable {...{ query, empty, today, selection, sort, order }} onSort={onChange} />
        </>
      ) : (
        <CardGrid
          {...{ query, empty }}
          header={controls}
          renderCard={(stay) => <ArrivalCard {...{ stay, today, selection }} />}
        />
      )}
    </Screen>
  );
}
