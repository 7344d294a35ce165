import { memo, useDeferredValue } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Row, Stack } from '../../../components/screen/Layout';
import { hasContent, QueryPlaceholder, StaleNotice } from '../../../components/feedback/QueryState';
import { Screen } from '../../../components/screen/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useText } from '../../../contexts/LanguageContext';
import { useHome } from '../../../services/home';
import { useIsOnline } from '../../../services/server/useConnection';
import { useIsWide } from '../../../styles/layout';
import { ComingUp } from '../components/ComingUp';
import { HomeScreenOffer } from '../components/HomeScreenOffer';
import { HouseFacts } from '../components/HouseFacts';
import { PendingList } from '../components/PendingList';
import { QuickActions } from '../components/QuickActions';
import { StayCards } from '../components/StayCards';
import { useHomeView } from '../useHomeView';

const TWO_COLUMNS = { width: '100%', maxWidth: 1040, alignSelf: 'center' };

function HomeSkeleton() {
  const { t } = useText();
  return (
    <Stack role="progressbar" aria-busy aria-label={t('ui.loading')} style={TWO_COLUMNS}>
      {[88, 184, 96, 112].map((height) => (
        <Skeleton key={height} height={height} radius={16} />
      ))}
    </Stack>
  );
}

/** Side by side on a laptop, and one under the other on a phone. */
function Columns({ first, second }) {
  if (!useIsWide())
    return (
      <Stack>
        {first}
        {second}
      </Stack>
    );
  return (
    <Row gap={20} align="flex-start" style={TWO_COLUMNS}>
      <Stack grow>{first}</Stack>
      <Stack grow>{second}</Stack>
    </Row>
  );
}

function NoStay({ pending, navigation }) {
  const { t } = useText();
  const write = {
    label: t('home.writeToOperator'),
    icon: 'message-text-outline',
    onPress: () => navigation.navigate('Messages'),
  };
  return (
    <>
      <EmptyState
        icon="bed-outline"
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        action={write}
      />
      {pending.length > 0 && <PendingList title={t('home.pending.title')} items={pending} stays={[]} />}
      <HouseFacts />
      <HomeScreenOffer />
    </>
  );
}

// Memoised, since a request that begins or fails changes nothing here, and would hold up a tap on the code.
const Dashboard = memo(function Dashboard({ data, dataUpdatedAt, navigation }) {
  const { t } = useText();
  const { stays, leading, comingUp, others, pending } = useHomeView({ data, dataUpdatedAt });
  // The door code is rendered first, and the rest a moment after it.
  const isCodeRendered = useDeferredValue(true, false);
  const isWide = useIsWide();
  const [stay] = leading;
  if (!stay) return <NoStay pending={pending} navigation={navigation} />;

  const isUpcoming = stay.phase === 'upcoming';
  // Someone who is still on the way needs the address without scrolling.
  const isOnTheWay = !isWide && (isUpcoming || (stay.phase === 'firstDay' && !stay.roomCheckedAt));
  // A first day asks one thing at a time, and once: to arrive, and then to check the room.
  const isWelcomed = stay.phase === 'firstDay' && stay.arrivedAt !== null && leading.length === 1;
  const isInWelcome = ({ type, stayId }) => isWelcomed && type === 'move_in' && stayId === stay.id;
  const first = (
    <>
      {leading.length > 1 && <Banner icon="swap-horizontal" message={t('home.twoRooms')} />}
      {leading.map((current) => (
        <StayCards key={current.id} stay={current} isWelcomed={isWelcomed}>
          {isOnTheWay && current === leading.at(-1) && (
            <HouseFacts
              stay={stay}
              heading={current !== stay && <SectionHeader title={stay.propertyName} />}
            />
          )}
        </StayCards>
      ))}
      {isOnTheWay && isUpcoming && <HouseFacts stay={stay} />}
    </>
  );
  const second = (
    <>
      <PendingList
        title={isUpcoming ? t('home.pending.beforeArrival') : t('home.pending.title')}
        items={pending.filter((item) => !isInWelcome(item))}
        stays={stays}
        arrivesOn={isUpcoming && stay.start}
      />
      <QuickActions stay={stay} />
      {!stay.closedAt && <HomeScreenOffer />}
      <ComingUp entries={comingUp} notices={data.notices} />
      {!isOnTheWay && (
        <HouseFacts stay={stay} heading={!stay.closedAt && <SectionHeader title={t('home.house.title')} />} />
      )}
      {others.length > 0 && <SectionHeader title={t('home.otherStays')} />}
      {others.map((other) => (
        <StayCards key={other.id} stay={other} />
      ))}
    </>
  );
  return <Columns first={first} second={isCodeRendered && second} />;
});

export function HomeScreen({ navigation }) {
  const { t } = useText();
  const query = useHome();
  const isOnline = useIsOnline();
  return (
    <Screen
      title={t('home.title')}
      onRefresh={query.refetch}
      fullWidth={query.data ? query.data.stays.length > 0 : !query.isError}
    >
      {/* Offline, the door card tells its own age. */}
      {hasContent(query) && isOnline && <StaleNotice query={query} />}
      {hasContent(query) ? (
        <Dashboard data={query.data} dataUpdatedAt={query.dataUpdatedAt} navigation={navigation} />
      ) : (
        <>
          <QueryPlaceholder query={query} skeleton={<HomeSkeleton />} />
          {/* Without their code, someone at the door still has the duty phone. */}
          {query.isError && <HouseFacts />}
        </>
      )}
    </Screen>
  );
}
