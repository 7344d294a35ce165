// An arrival as a card on a phone, and as a table's row on a laptop.
import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Checkbox,
  Divider,
  IconButton,
  ListRow,
  PhoneLink,
  Pill,
  Row,
  Stack,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import {
  ArrivalButtons,
  InviteActions,
  InvitePill,
  isByNameAlone,
  MissingChecks,
  needsWork,
  Readiness,
  StayPill,
} from '../../stays';
import { PersonLink, PhoneCell, useStayColumns } from './columns';
import { Table } from './Table';

function ArrivalPill({ stay, today }) {
  const { t } = useText();
  if (needsWork(stay) || stay.start <= today) return <StayPill stay={stay} today={today} />;
  return <Pill icon="check-circle" tone="green" label={t('portfolio.arrivals.ready')} />;
}

export function ArrivalCard({ stay, today, selection }) {
  const { format } = useText();
  const navigation = useNavigation();
  const { readiness, userId, userName, phone } = stay;
  const when = dotted([format.period(stay.start, stay.end), stay.project]);
  const showsReadiness = needsWork(stay) || isByNameAlone(stay);
  if (selection.isOn) {
    return (
      <Card dense>
        <Checkbox
          label={userName}
          hint={`${placeName(stay)}\n${when}`}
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
        trailing={<ArrivalPill stay={stay} today={today} />}
        chevron={false}
        onPress={() => navigation.navigate('Person', { userId })}
      />
      <PhoneLink phone={phone} name={userName} style={{ marginLeft: 4 }} />
      <ListRow
        title={placeName(stay)}
        subtitle={when}
        onPress={() => navigation.navigate('Stay', { stayId: stay.id })}
      />
      <ArrivalButtons stay={stay} style={{ paddingHorizontal: 12, paddingBottom: 12 }} />
      {showsReadiness && <Divider />}
      {showsReadiness && (
        <View style={{ padding: 12 }}>
          <Readiness readiness={readiness} name={userName} roomId={stay.roomId} />
        </View>
      )}
    </Card>
  );
}

function Actions({ stay }) {
  const { t } = useText();
  const navigation = useNavigation();
  const isStaff = useSession().user.role === 'staff';
  const { readiness, roomId } = stay;
  return (
    <Row wrap gap={4} justify="flex-end" style={{ alignSelf: 'stretch' }}>
      <ArrivalButtons stay={stay} style={{ maxWidth: '100%', justifyContent: 'flex-end' }} />
      {readiness && <InviteActions compact invite={readiness} name={stay.userName} />}
      {isStaff && readiness?.photosTaken === false && (
        <IconButton
          icon="camera-outline"
          label={`${t('portfolio.room.links.ReferenceCapture')}: ${placeName(stay)}`}
          onPress={() => navigation.navigate('ReferenceCapture', { roomId })}
        />
      )}
    </Row>
  );
}

export function ArrivalsTable({ today, selection, ...table }) {
  const { t } = useText();
  const { select, details } = useStayColumns(selection);
  const columns = [
    ...select,
    {
      title: t('portfolio.columns.name'),
      sort: 'name',
      flex: 17,
      cell: ({ stay }) => (
        <>
          <PersonLink userId={stay.userId} name={stay.userName} />
          <PhoneCell phone={stay.phone} name={stay.userName} />
        </>
      ),
    },
    ...details,
    {
      title: t('portfolio.columns.status'),
      flex: 29,
      cell: ({ stay }) => (
        <Stack gap={2} style={{ maxWidth: '100%' }}>
          {(!needsWork(stay) || stay.start <= today) && <ArrivalPill stay={stay} today={today} />}
          {needsWork(stay) && <MissingChecks readiness={stay.readiness} />}
          {isByNameAlone(stay) && <InvitePill state={stay.readiness.inviteState} />}
        </Stack>
      ),
    },
    { flex: 24, cell: ({ stay }) => <Actions stay={stay} /> },
  ];
  const items = table.query.items.map((stay) => ({ id: stay.id, stay }));
  return <Table {...table} {...{ columns, items }} label={t('portfolio.lists.arrivals')} />;
}
