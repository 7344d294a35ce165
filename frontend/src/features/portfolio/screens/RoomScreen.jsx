import { lastDayOf } from '@tenant-housing/common/rules/stays';
import { freePeriods } from '@tenant-housing/common/rules/timeline';
import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { useState } from 'react';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Pill,
  QueryState,
  Row,
  Screen,
  ShortList,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { usePortfolioRoom, useRoomCases, useRoomStays } from '../../../services/portfolio';
import { useToday } from '../../../services/server/useToday';
import { CaseRow } from '../../cases';
import { LockRow } from '../../locks';
import { BlockDialog, occupantName, STAY_LOOKS, StayPill } from '../../stays';
import { RoomLabel, vacancyText } from '../components/RoomCard';

const STAFF_LINKS = [
  { name: 'ReferenceCapture', icon: 'camera-outline' },
  { name: 'RoomChecklist', icon: 'format-list-checks' },
];

function Overview({ room, today, isStaff, navigation }) {
  const { t, format } = useText();
  const [isBlocking, setBlocking] = useState(false);
  const current = room.stays.find(({ start }) => start <= today);
  const [free] = freePeriods(room.stays, today);
  const vacancy = vacancyText(free, today, { t, format });
  const vacant = <Pill {...STAY_LOOKS.vacant} label={t('portfolio.states.vacant')} />;
  return (
    <Card>
      <ListRow
        leading={<RoomLabel label={room.label} />}
        title={current ? occupantName(t, current) : t('portfolio.noOccupant')}
        subtitle={current ? format.period(current.start, current.end) : vacancy}
        overline={isStaff && (room.companyName ?? t('portfolio.noCompany'))}
        trailing={current ? <StayPill ofRoom stay={current} today={today} /> : vacant}
        onPress={current?.id ? () => navigation.navigate('Stay', { stayId: current.id }) : undefined}
        style={{ margin: -8, paddingHorizontal: 8, borderRadius: 12 }}
      />
      {current && <Pill {...STAY_LOOKS.vacant} label={vacancy} />}
      <Row wrap>
        <Button
          grow
          variant="tonal"
          icon="account-plus-outline"
          label={t('portfolio.inviteTo', { room: room.label })}
          onPress={() => navigation.navigate('Invite', { roomId: room.id, ...free })}
        />
        <Button
          grow
          variant="outline"
          icon="wrench-outline"
          label={t('portfolio.room.report')}
          onPress={() => navigation.navigate('ReportDefect', { roomId: room.id })}
        />
        <Button
          grow
          variant="outline"
          icon="broom"
          label={t('portfolio.room.request')}
          onPress={() => navigation.navigate('RequestService', { roomId: room.id })}
        />
        {isStaff && (
          <Button
            grow
            variant="outline"
            icon="lock-outline"
            label={t('stays.block.title')}
            onPress={() => setBlocking(true)}
          />
        )}
      </Row>
      {isBlocking && <BlockDialog roomId={room.id} start={free.start} onClose={() => setBlocking(false)} />}
    </Card>
  );
}

export function RoomScreen({ route, navigation }) {
  const { t, format } = useText();
  const { user, settings } = useSession();
  const isStaff = user.role === 'staff';
  const today = useToday();
  const { roomId } = route.params;
  const query = usePortfolioRoom(roomId);
  const stays = useRoomStays(roomId);
  const cases = useRoomCases(roomId);
  const known = query.data;

  return (
    <Screen
      title={known ? nameOfRoom(known) : t('portfolio.columns.room')}
      subtitle={known && (known.address || known.city)}
      onRefresh={() => Promise.all([query, stays, cases].map(({ refetch }) => refetch()))}
    >
      <QueryState query={query}>
        {(room) => (
          <>
            <Overview {...{ room, today, isStaff, navigation }} />
            <ShortList
              title={t('portfolio.room.stays')}
              query={stays}
              none={t('portfolio.room.noStays')}
              renderItem={(stay) => (
                <ListRow
                  key={stay.id}
                  title={occupantName(t, stay)}
                  subtitle={dotted([
                    format.fullPeriod(stay.start, lastDayOf(stay, settings.timeZone)),
                    stay.project,
                  ])}
                  trailing={<StayPill stay={stay} today={today} />}
                  onPress={() => navigation.navigate('Stay', { stayId: stay.id })}
                />
              )}
            />
            <ShortList
              title={t('portfolio.room.cases')}
              query={cases}
              none={t('portfolio.room.noCases')}
              renderItem={(item) => (
                <CaseRow
                  key={item.id}
                  item={item}
                  onPress={() => navigation.navigate('Case', { id: item.id })}
                />
              )}
            />
            {isStaff && (
              <ListCard>
                <LockRow roomId={roomId} onPress={() => navigation.navigate('AdminRoom', { roomId })} />
                {STAFF_LINKS.map(({ name, icon }) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    tone="neutral"
                    title={t(`portfolio.room.links.${name}`)}
                    onPress={() => navigation.navigate(name, { roomId })}
                  />
                ))}
              </ListCard>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
