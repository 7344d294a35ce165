import { Card, ListRow, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomsDue } from '../../../services/checklists';
import { useClock } from '../../../services/timeEntries';
import { useJobs } from '../../../services/today';
import { ArrivalPill, PhotosDue } from '../../checklists';
import { CaseRow } from '../../cases';
import { ClockFace } from '../components/ClockFace';
import { GroupedList } from '../components/GroupedList';
import { SetupGuide } from '../components/SetupGuide';

function Clock({ clock, onOpen }) {
  const { t } = useText();
  if (clock.running) return <ClockFace clock={clock} onSwitch={onOpen} />;
  const title = clock.query.data ? t('today.clock.stopped') : t('today.clock.title');
  return (
    <Card flush>
      <ListRow icon="timer-outline" title={title} subtitle={t('today.clock.howToStart')} onPress={onOpen} />
    </Card>
  );
}

export function TodayScreen({ navigation }) {
  const { t } = useText();
  const jobs = useJobs();
  const clock = useClock();
  const roomsDue = useRoomsDue();
  const hasRoomsDue = roomsDue.length > 0;
  const hasProperties = !clock.properties.isSuccess || clock.properties.items.length > 0;
  const inbox = {
    label: t('today.openInbox'),
    variant: 'outline',
    onPress: () => navigation.navigate('Inbox'),
  };

  return (
    <Screen title={t('today.title')} scroll={false}>
      <GroupedList
        query={jobs}
        header={
          <>
            <SetupGuide />
            {hasProperties && <Clock clock={clock} onOpen={() => navigation.navigate('Clock')} />}
          </>
        }
        after={hasRoomsDue && <PhotosDue rooms={roomsDue} />}
        headingOf={({ group }) => t(`today.groups.${group}`)}
        renderRow={(job) => (
          <CaseRow item={job} onPress={() => navigation.navigate('Case', { id: job.id })}>
            {job.type === 'door_code' && <ArrivalPill date={job.nextArrival} />}
          </CaseRow>
        )}
        empty={
          !hasRoomsDue && {
            icon: 'check-all',
            title: t('today.emptyTitle'),
            message: t('today.emptyMessage'),
            action: inbox,
          }
        }
      />
    </Screen>
  );
}
