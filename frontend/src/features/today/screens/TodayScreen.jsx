import { isLiveLockOut } from '@tenant-housing/common/rules/cases';
import { Card, ListRow, Row, Screen, Stack, useIsWide } from '../../../components';
import { PageScroll } from '../../../components/screen/scrolling';
import { useText } from '../../../contexts/LanguageContext';
import { useRoomsDue } from '../../../services/checklists';
import { useClock } from '../../../services/timeEntries';
import { useJobs } from '../../../services/today';
import { PhotosDue } from '../../checklists';
import { HouseNoticesLink } from '../../houseNotices';
import { LockOutAlerts } from '../../lockOuts';
import { ClockFace } from '../components/ClockFace';
import { GroupedList } from '../components/GroupedList';
import { JobRow } from '../components/JobRow';
import { RestoreNotice } from '../components/RestoreNotice';
import { SetupGuide } from '../components/SetupGuide';
import { TurnaroundSummary } from '../components/TurnaroundSummary';

const SIDE_COLUMN = { flexGrow: 0, flexBasis: '42%' };
const SIDE_CONTENT = { gap: 12, padding: 20, paddingTop: 16, paddingLeft: 4 };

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
  const jobs = useJobs({ fold: true });
  const isWide = useIsWide();
  // These have their alerts above the list.
  const listed = jobs.items.filter((job) => !isLiveLockOut(job));
  const clock = useClock();
  const roomsDue = useRoomsDue();
  const hasRoomsDue = roomsDue.length > 0;
  const hasProperties = !clock.properties.isSuccess || clock.properties.items.length > 0;
  const inbox = {
    label: t('today.openInbox'),
    variant: 'outline',
    onPress: () => navigation.navigate('Inbox'),
  };

  const overview = (
    <>
      <RestoreNotice backupTakenAt={jobs.data?.pages[0].restoredFrom} />
      <SetupGuide />
      {hasProperties && <Clock clock={clock} onOpen={() => navigation.navigate('Clock')} />}
      <HouseNoticesLink />
      <TurnaroundSummary />
    </>
  );
  const photos = hasRoomsDue && <PhotosDue rooms={roomsDue} />;

  return (
    <Screen title={t('today.title')} scroll={false}>
      <Row grow gap={0} align="stretch">
        <Stack grow>
          <GroupedList
            fullWidth={isWide}
            query={{ ...jobs, items: listed }}
            header={
              <>
                <LockOutAlerts />
                {!isWide && overview}
              </>
            }
            after={!isWide && photos}
            headingOf={({ group }) => t(`today.groups.${group}`)}
            renderRow={(job) => <JobRow job={job} />}
            empty={
              jobs.items.length === 0 &&
              (isWide || !hasRoomsDue) && {
                icon: 'check-all',
                title: t('today.emptyTitle'),
                message: t('today.emptyMessage'),
                action: inbox,
              }
            }
          />
        </Stack>
        {isWide && (
          <PageScroll style={SIDE_COLUMN} contentContainerStyle={SIDE_CONTENT}>
            {overview}
            {photos}
          </PageScroll>
        )}
      </Row>
    </Screen>
  );
}
