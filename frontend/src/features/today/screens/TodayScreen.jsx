import { Card, ListRow, Pill, Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useClock } from '../../../services/timeEntries';
import { useJobs } from '../../../services/today';
import { useToday } from '../../../services/useToday';
import { CaseRow } from '../../inbox';
import { ClockFace } from '../components/ClockFace';
import { GroupedList } from '../components/GroupedList';

function Arrival({ date }) {
  const { t, format } = useText();
  const today = useToday();
  if (!date) return <Pill label={t('today.arrival.none')} />;
  if (date < today) return <Pill tone="red" icon="alert" label={t('today.arrival.past')} />;
  if (date === today) return <Pill tone="red" icon="login" label={t('today.arrival.today')} />;
  return <Pill tone="blue" icon="login" label={t('today.arrival.on', { date: format.day(date) })} />;
}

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
  const inbox = {
    label: t('today.openInbox'),
    variant: 'outline',
    onPress: () => navigation.navigate('Inbox'),
  };

  return (
    <Screen title={t('today.title')} scroll={false}>
      <GroupedList
        query={jobs}
        header={<Clock clock={clock} onOpen={() => navigation.navigate('Clock')} />}
        headingOf={({ group }) => t(`today.groups.${group}`)}
        renderRow={(job) => (
          <CaseRow item={job} onPress={() => navigation.navigate('Case', { id: job.id })}>
            {job.type === 'door_code' && <Arrival date={job.nextArrival} />}
          </CaseRow>
        )}
        empty={{
          icon: 'check-all',
          title: t('today.emptyTitle'),
          message: t('today.emptyMessage'),
          action: inbox,
        }}
      />
    </Screen>
  );
}
