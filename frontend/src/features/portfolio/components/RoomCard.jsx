import { useNavigation } from '@react-navigation/native';
import { addDays } from '@tenant-housing/common/rules/dates';
import { overlaps, SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { freePeriods } from '@tenant-housing/common/rules/timeline';
import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import {
  Button,
  Card,
  Checkbox,
  Divider,
  Icon,
  ListRow,
  Pill,
  Row,
  Stack,
  Text,
  useIsWide,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { canSelect, needsWork, occupantName, Readiness, STAY_LOOKS, StayPill } from '../../stays';

export function RoomLabel({ label }) {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.label}>
      <Text variant="rowTitle" weight="bold" align="center">
        {label}
      </Text>
    </View>
  );
}

function Decision({ decision }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Card
      tone="amber"
      style={styles.decision}
      onPress={() => navigation.navigate('Case', { id: decision.id })}
    >
      <Icon name="clipboard-check-outline" tone="amber" />
      <Text variant="secondary" weight="semibold" tone="amber" style={styles.grow}>
        {t(`portfolio.decisions.${decision.type}`)}
      </Text>
      <Icon name="chevron-right" tone="amber" />
    </Card>
  );
}

function Details({ room, current, arrival, today, period, showsProperty }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  // In a grid, one tall card would leave its neighbours half empty, so there it is a line among the facts.
  const checked = !useIsWide() && arrival;
  const offered = period ?? (!current && !arrival && freePeriods(room.stays, today)[0]);
  if (!checked && !offered && room.decisions.length === 0) return null;
  return (
    <Stack gap={8} style={styles.details}>
      {room.decisions.map((decision) => (
        <Decision key={decision.id} decision={decision} />
      ))}
      {checked && <Divider />}
      {checked && (
        <Readiness
          readiness={arrival.readiness}
          name={arrival.userName}
          roomId={room.id}
          title={current ? arrival !== current && arrival.userName : t('portfolio.vacantUntilArrival')}
        />
      )}
      {offered && (
        <Button
          variant="tonal"
          icon="account-plus-outline"
          label={t('portfolio.inviteTo', { room: showsProperty ? nameOfRoom(room) : room.label })}
          onPress={() => navigation.navigate('Invite', { roomId: room.id, ...offered })}
        />
      )}
    </Stack>
  );
}

export function vacancyText({ start, end }, today, { t, format }) {
  if (start > today) {
    return end
      ? t('portfolio.free.period', { period: format.period(start, end) })
      : t('portfolio.free.from', { date: format.day(start) });
  }
  return end ? t('portfolio.free.until', { date: format.day(end) }) : t('portfolio.free.unbooked');
}

/** Who is in the room, or about to be. One that is free in the `asked` period is described as it will be then. */
export function RoomCard({ room, today, period: asked, showsProperty, selection }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const navigation = useNavigation();
  const period = asked && !room.stays.some((stay) => overlaps(stay, asked)) ? asked : undefined;
  const day = period?.start ?? today;
  const current = room.stays.find(({ start, end }) => start <= day && day <= end);
  const next = room.stays.find(({ start }) => start > day);
  const arrival =
    !period && room.stays.find(({ readiness, start }) => readiness && start <= addDays(today, SOON_DAYS));
  const lead = current ?? arrival;
  const datesOf = (stay) => format.period(stay.start, stay.end);
  const vacancy = vacancyText(
    freePeriods(room.stays, today).find(({ end }) => !(end < day)),
    today,
    { t, format },
  );
  const isWide = useIsWide();
  const isLate = room.stays.some((stay) => needsWork(stay) && (isWide || stay !== arrival));
  const facts = [
    next &&
      next !== lead && {
        icon: 'arrow-right-bottom',
        text: t('portfolio.next', { name: occupantName(t, next), period: datesOf(next) }),
      },
    !period && isLate && { icon: 'alert-circle', tone: 'amber', text: t('portfolio.arrivals.needsWork') },
    room.openReports > 0 && {
      icon: 'wrench-outline',
      tone: 'red',
      text: t('portfolio.openReports', { count: room.openReports }),
    },
  ].filter(Boolean);

  return (
    <Card flush style={styles.card}>
      <ListRow
        leading={<RoomLabel label={room.label} />}
        overline={showsProperty && room.propertyName}
        title={lead ? occupantName(t, lead) : t('portfolio.noOccupant')}
        subtitle={lead ? dotted([datesOf(lead), lead.project]) : vacancy}
        trailing={
          lead ? (
            <StayPill ofRoom stay={lead} today={today} />
          ) : (
            <Pill {...STAY_LOOKS.vacant} label={t('portfolio.states.vacant')} />
          )
        }
        chevron={false}
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        style={styles.head}
      />
      {facts.length > 0 && (
        <Stack gap={4} style={styles.details}>
          {facts.map(({ icon, tone, text }) => (
            <Row key={icon} gap={6}>
              <Icon name={icon} size={16} tone={tone} />
              <Text variant="secondary" tone={tone}>
                {text}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
      {selection.isOn ? (
        room.stays
          .filter(canSelect)
          .map((stay) => (
            <Checkbox
              key={stay.id}
              label={`${stay.userName} · ${datesOf(stay)}`}
              value={selection.has(stay.id)}
              onChange={() => selection.toggle(stay.id)}
              style={styles.choice}
            />
          ))
      ) : (
        <Details {...{ room, current, arrival, today, period, showsProperty }} />
      )}
    </Card>
  );
}

const makeStyles = ({ tones, radius, colors }) => ({
  card: { flexGrow: 1 },
  head: { paddingVertical: 12 },
  label: {
    minWidth: 44,
    minHeight: 44,
    maxWidth: 96,
    justifyContent: 'center',
    padding: 6,
    borderRadius: radius.control,
    backgroundColor: tones.neutral.bg,
  },
  details: { paddingHorizontal: 12, paddingBottom: 12 },
  decision: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  grow: { flex: 1 },
  choice: { paddingHorizontal: 22, borderTopWidth: 1, borderColor: colors.divider },
});
