import { ARRIVALS_AHEAD_DAYS } from '@tenant-housing/common/rules/stays';
import { placeName } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Checkbox,
  ChipRow,
  Divider,
  ListRow,
  Pill,
  Screen,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useArrivals } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { isReady, Readiness, SelectChip, useSelectionBar, StayPill, useStaySelection } from '../../stays';
import { CardGrid } from '../components/CardGrid';
import { CompanyChip, ExportButton, noMatches, Search } from '../components/Controls';
import { filtersOf } from '../filters';

function ArrivalCard({ stay, today, selection, onOpen }) {
  const { t, format } = useText();
  const { readiness, userName } = stay;
  const place = `${placeName(stay)}\n${format.period(stay.start, stay.end)}`;
  const needsWork = readiness && !isReady(readiness);
  if (selection.isOn) {
    return (
      <Card dense>
        <Checkbox
          label={userName}
          hint={place}
          value={selection.has(stay.id)}
          onChange={() => selection.toggle(stay.id)}
        />
      </Card>
    );
  }
  return (
    <Card flush style={{ flexGrow: 1 }}>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={place}
        trailing={
          needsWork ? (
            <StayPill stay={stay} today={today} />
          ) : (
            <Pill icon="check-circle" tone="green" label={t('portfolio.arrivals.ready')} />
          )
        }
        chevron={false}
        onPress={onOpen}
        style={{ paddingVertical: 12 }}
      />
      {needsWork && <Divider />}
      {needsWork && (
        <View style={{ padding: 12 }}>
          <Readiness readiness={readiness} name={userName} roomId={stay.roomId} />
        </View>
      )}
    </Card>
  );
}

export function ArrivalsScreen({ route, navigation }) {
  const { t } = useText();
  const today = useToday();
  const isWide = useIsWide();
  const selection = useStaySelection();
  const filters = filtersOf(route);
  const params = { companyId: filters.companyId, propertyId: filters.propertyId, q: filters.q };
  const query = useArrivals(params);
  const selectionBar = useSelectionBar(selection, query.items);
  const onChange = (changed) => navigation.setParams(changed);
  const nobody = {
    icon: 'login',
    tone: 'blue',
    title: t('portfolio.empty.noArrivals'),
    action: { label: t('portfolio.invite'), icon: 'plus', onPress: () => navigation.navigate('Invite') },
  };

  return (
    <Screen
      scroll={false}
      fullWidth={isWide}
      title={t('portfolio.lists.arrivals')}
      subtitle={t('portfolio.tiles.soon', { count: ARRIVALS_AHEAD_DAYS })}
      right={<ExportButton list="arrivals" params={params} />}
      {...selectionBar}
    >
      <CardGrid
        query={query}
        empty={filters.q ? noMatches(t, onChange) : nobody}
        header={
          <>
            <Search label={t('portfolio.search')} {...{ filters, onChange }} />
            <ChipRow>
              <CompanyChip {...{ filters, onChange }} />
              <SelectChip selection={selection} />
            </ChipRow>
          </>
        }
        renderCard={(item) => (
          <ArrivalCard
            stay={item}
            {...{ today, selection }}
            onOpen={() => navigation.navigate('Stay', { stayId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
