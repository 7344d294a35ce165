import { daysBetween } from '@tenant-housing/common/rules/dates';
import { lastDayOf } from '@tenant-housing/common/rules/stays';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import {
  Avatar,
  Banner,
  Card,
  Divider,
  ListCard,
  ListRow,
  PhoneLink,
  ProgressBar,
  QueryState,
  RoundIcon,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useStay } from '../../../services/stays';
import { useToday } from '../../../services/server/useToday';
import { ArrivalButtons } from '../components/ArrivalButtons';
import { InviteActions, InvitePill } from '../components/InviteState';
import { Readiness } from '../components/Readiness';
import { StayActions } from '../components/StayActions';
import { StayHistory } from '../components/StayHistory';
import { StayPill } from '../components/StayPill';
import { neighboursOf } from '../looks';

const SIDE_BY_SIDE = { flexDirection: 'row', gap: 20, width: '100%', maxWidth: 1080, alignSelf: 'center' };

function Overview({ stay, today }) {
  const { t, format } = useText();
  const { person, readiness, userName, start } = stay;
  const end = lastDayOf(stay, useSession().settings.timeZone);
  const next = stay.closedAt ? undefined : neighboursOf(stay).next;
  const days = daysBetween(start, end) + 1;
  const isUnderWay = stay.status !== 'closed' && start <= today && today <= end;
  return (
    <Card>
      <Row gap={12} wrap>
        {userName ? <Avatar name={userName} size={48} /> : <RoundIcon icon="lock-outline" tone="neutral" />}
        <Stack gap={2} needs={180}>
          <Row justify="space-between" wrap style={{ rowGap: 2 }}>
            <Text variant="section">{userName ?? t('portfolio.states.blocked')}</Text>
            <StayPill stay={stay} today={today} />
          </Row>
          {Boolean(person?.email) && (
            <Text variant="secondary" selectable>
              {person.email}
            </Text>
          )}
          <PhoneLink phone={person?.phone} name={userName} />
        </Stack>
      </Row>
      <Stack gap={6}>
        <Row justify="space-between" wrap>
          <Text variant="section">{format.fullPeriod(start, end)}</Text>
          <Text variant="secondary">
            {isUnderWay
              ? t('stays.daysLeft', { count: stay.daysRemaining })
              : t('stays.days', { count: days })}
          </Text>
        </Row>
        {isUnderWay && <ProgressBar value={days - stay.daysRemaining} max={days} />}
        {end < stay.end && (
          <Text variant="secondary">{t('stays.bookedUntil', { date: format.date(stay.end) })}</Text>
        )}
      </Stack>
      {next?.start >= today && (
        <Banner
          icon="swap-horizontal"
          message={t('stays.move.planned', {
            room: placeName(next),
            period: format.period(next.start, next.end),
          })}
        />
      )}
      <ArrivalButtons stay={stay} />
      {Boolean(stay.note) && <Banner tone="neutral" icon="note-text-outline" message={stay.note} />}
      {readiness && <Divider />}
      {readiness && <Readiness readiness={readiness} name={userName} roomId={stay.roomId} />}
      {!readiness && stay.status !== 'closed' && person && person.inviteState !== 'accepted' && (
        <>
          <Divider />
          <InvitePill state={person.inviteState} />
          <InviteActions invite={person} name={userName} />
        </>
      )}
    </Card>
  );
}

function MoveOutLink({ stay: { closedAt, moveOutStatus, moveOut }, onPress }) {
  const { t } = useText();
  const status = closedAt ? moveOut.status : moveOutStatus;
  const isDamageFound = moveOut?.findingCount > 0;
  return (
    <ListRow
      icon="clipboard-check-outline"
      tone={isDamageFound ? 'red' : 'amber'}
      title={t('stays.moveOut')}
      subtitle={dotted([
        status ? t(`status.${status}`) : t('stays.notStarted'),
        isDamageFound && t('moveOut.findings.title'),
      ])}
      onPress={onPress}
    />
  );
}

function Links({ stay, isStaff, navigation }) {
  const { t, format } = useText();
  const hasMoveOut = stay.userId && (stay.moveOut || !['upcoming', 'closed'].includes(stay.status));
  const linked = (other, overline) =>
    other && (
      <ListRow
        icon="link-variant"
        tone="neutral"
        overline={overline}
        title={other.userId === stay.userId ? placeName(other) : other.userName}
        subtitle={format.period(other.start, other.end)}
        onPress={() => navigation.push('Stay', { stayId: other.id })}
      />
    );
  return (
    <ListCard>
      {stay.person && (
        <ListRow
          icon="account-outline"
          tone="blue"
          overline={t('stays.person.title')}
          title={stay.userName}
          onPress={() => navigation.navigate('Person', { userId: stay.userId })}
        />
      )}
      <ListRow
        icon="door"
        tone="green"
        overline={t('portfolio.columns.room')}
        title={placeName(stay)}
        onPress={() => navigation.navigate('Room', { roomId: stay.roomId })}
      />
      {linked(stay.previous, t('stays.previous'))}
      {linked(stay.following, t('stays.following'))}
      {Boolean(hasMoveOut) && (
        <MoveOutLink stay={stay} onPress={() => navigation.navigate('MoveOut', { stayId: stay.id })} />
      )}
      {isStaff && stay.person && (
        <ListRow
          icon="message-text-outline"
          tone="blue"
          title={t('inbox.writeTo', { name: stay.userName })}
          onPress={() => navigation.navigate('Thread', { userId: stay.userId })}
        />
      )}
    </ListCard>
  );
}

export function StayScreen({ route, navigation }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const today = useToday();
  const isWide = useIsWide();
  const query = useStay(route.params.stayId);
  const showStay = (stayId) => navigation.setParams({ stayId });

  return (
    <Screen
      fullWidth={isWide}
      title={t('stays.title')}
      subtitle={query.data && placeName(query.data)}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(stay) => (
          <Stack style={isWide && SIDE_BY_SIDE}>
            <Stack grow={isWide}>
              <Overview stay={stay} today={today} />
              {Boolean(stay.userId || isStaff) && (
                <StayActions key={stay.id} {...{ stay, isStaff, today }} onReplaced={showStay} />
              )}
            </Stack>
            <Stack grow={isWide}>
              <Links {...{ stay, isStaff, navigation }} />
              <SectionHeader title={t('stays.historyTitle')} />
              <Card>
                <StayHistory history={stay.history} />
              </Card>
            </Stack>
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
