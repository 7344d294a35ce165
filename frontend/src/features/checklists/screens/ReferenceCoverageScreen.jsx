import { dotted } from '@tenant-housing/common/text/names';
import { Banner, IconButton, ListRow, PagedList, Pill, Screen, Stack } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useChecklistsAhead, useCoverage, useTemplates } from '../../../services/checklists';
import { useToday } from '../../../services/useToday';
import { RoomFilters } from '../components/RoomFilters';

const NEEDS = ['photos', 'retakes', 'checklist'];

function lookOf({ itemCount, retakeCount }) {
  if (itemCount === 0) return { icon: 'format-list-checks', tone: 'neutral' };
  return retakeCount > 0 ? { icon: 'camera-retake', tone: 'amber' } : { icon: 'camera-plus', tone: 'purple' };
}

function CoverageRow({ room, onPress }) {
  const { t, format } = useText();
  const arrivesToday = room.nextArrival === useToday();
  const needs = [
    room.itemCount === 0 && t('checklists.needs.checklist'),
    room.missingCount > 0 && t('checklists.coverage.lacking', { count: room.missingCount }),
    room.retakeCount > 0 && t('checklists.coverage.retakes', { count: room.retakeCount }),
  ];
  const arrival = room.nextArrival && (
    <Pill
      icon="login"
      tone={arrivesToday ? 'red' : 'blue'}
      label={
        arrivesToday
          ? t('checklists.coverage.arrivalToday')
          : t('checklists.coverage.arrival', { date: format.day(room.nextArrival) })
      }
    />
  );
  return (
    <ListRow
      {...lookOf(room)}
      overline={room.propertyName}
      title={t('checklists.roomLabel', { room: room.label })}
      subtitle={dotted(needs)}
      trailing={arrival}
      onPress={onPress}
    />
  );
}

export function ReferenceCoverageScreen({ route, navigation }) {
  const { t } = useText();
  const { q, propertyId, need } = route.params ?? {};
  const query = useCoverage({ q, propertyId, need: need ?? 'any' });
  const hasNoTemplate = useTemplates().data?.items.length === 0;
  useChecklistsAhead(query.items);

  const openTemplates = () => navigation.navigate('Templates');
  const openRoom = ({ id: roomId, itemCount }) =>
    navigation.navigate(itemCount > 0 ? 'ReferenceCapture' : 'RoomChecklist', { roomId });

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
        renderItem={({ item }) => <CoverageRow room={item} onPress={() => openRoom(item)} />}
      />
    </Screen>
  );
}
