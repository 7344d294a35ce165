import { dotted, placeName } from '@tenant-housing/common/text/names';
import { ListRow, PagedList, Screen, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useCountedStays } from '../../../services/portfolio';
import { periodName, useNightsParams } from '../nights/params';

function nameOfRow(t, { userId, project, noProject, propertyId }, stay) {
  if (userId) return stay?.userName;
  if (noProject) return t('nights.noProject');
  return project ?? (propertyId && stay?.propertyName);
}

/** The stays behind one row of Nights. */
export function NightsStaysScreen({ route, navigation }) {
  const { t, format } = useText();
  const { period, scope, row } = useNightsParams(route);
  const filters = { ...period, ...scope, ...row };
  const query = useCountedStays(filters);

  const renderItem = ({ item: stay }) => (
    <ListRow
      overline={dotted([placeName(stay), !row.project && stay.project])}
      title={stay.userName}
      subtitle={format.period(stay.start, stay.end)}
      trailing={
        <Stack gap={0} align="flex-end">
          <Text variant="rowTitle">{`${stay.booked} ${t('nights.unit', { count: stay.booked })}`}</Text>
          {stay.away > 0 && <Text variant="caption">{t('nights.ofThemAway', { total: stay.away })}</Text>}
        </Stack>
      }
      onPress={() => navigation.navigate('Stay', { stayId: stay.id })}
    />
  );

  return (
    <Screen
      scroll={false}
      title={nameOfRow(t, filters, query.items[0]) ?? t('portfolio.room.stays')}
      subtitle={periodName(format, period)}
    >
      <PagedList
        joined
        {...{ query, renderItem }}
        empty={{ icon: 'bed-empty', title: t('nights.noStays') }}
      />
    </Screen>
  );
}
