import { useNavigation } from '@react-navigation/native';
import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { freePeriods } from '@tenant-housing/common/rules/timeline';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { canSelect, isReady, occupantName, STAY_LOOKS, stayState } from '../../stays';
import { Bar } from './Bar';
import { LABEL_WIDTH, ROW_HEIGHT } from './scale';

const SMALLEST_GAP = 24;
const ROOM_FOR_GAP_LENGTH = 104;

/** A stay that closed early gave its remaining days back. */
function daysHeld(stay) {
  const lastDay = stay.closedOn && addDays(stay.closedOn, -1);
  return lastDay && lastDay < stay.end ? { start: stay.start, end: lastDay } : stay;
}

function StayBar({ stay, place, roomName, today, selection }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const state = stayState(stay, today);
  const [name, dates] = [occupantName(t, stay), format.period(stay.start, stay.end)];
  const isLate = stay.readiness && !isReady(stay.readiness);
  const words = [
    `${name} ${dates}`,
    roomName,
    t(`portfolio.states.${state}`),
    isLate && t('portfolio.arrivals.isNotReady'),
  ];
  const bar = { ...STAY_LOOKS[state], place, kind: 'stay', text: name, detail: dates };
  const label = words.filter(Boolean).join(', ');

  if (selection.isOn && canSelect(stay)) {
    const isChecked = selection.has(stay.id);
    return (
      <Bar
        {...bar}
        label={label}
        role="checkbox"
        aria-checked={isChecked}
        icon={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        onPress={() => selection.toggle(stay.id)}
      />
    );
  }
  const open = () => navigation.navigate('Stay', { stayId: stay.id });
  return (
    <Bar
      {...bar}
      label={label}
      icon={isLate ? 'alert-circle-outline' : bar.icon}
      onPress={stay.id && !selection.isOn ? open : undefined}
    />
  );
}

function GapBar({ gap, place, room, roomName, period, scale, selection }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const holdsPeriod = period && gap.start <= period.start && !(gap.end < period.end);
  // A gap with no end would otherwise start an invite months before the weeks on screen.
  const dates = holdsPeriod
    ? period
    : { ...gap, ...(!gap.end && place.isCutBefore && { start: scale.start }) };
  const length = gap.end
    ? t('portfolio.free.days', { count: daysBetween(gap.start, gap.end) + 1 })
    : t('portfolio.free.from', { date: format.day(gap.start) });
  const text = place.width < ROOM_FOR_GAP_LENGTH ? t('portfolio.free.short') : length;
  const days = `${format.day(dates.start)} – ${dates.end ? format.day(dates.end) : '…'}`;
  const invite = () => navigation.navigate('Invite', { roomId: room.id, ...dates });
  return (
    <Bar
      {...{ place, text }}
      kind="gap"
      tone="purple"
      icon="plus"
      label={`${text}: ${t('portfolio.inviteTo', { room: roomName })}, ${days}`}
      onPress={selection.isOn ? undefined : invite}
    />
  );
}

function ProposalBar({ proposal: { name }, place, roomName }) {
  const proposed = useText().t('portfolio.states.proposed');
  const label = `${name}, ${roomName}, ${proposed}`;
  return <Bar {...STAY_LOOKS.proposed} kind="proposal" text={name} detail={proposed} {...{ place, label }} />;
}

/** The room's stays, proposals and free gaps in order of date, which is also the keyboard's order. */
function barsOf(room, proposals, { scale, today }) {
  const taken = [...room.stays.filter(({ status }) => status !== 'closed'), ...proposals];
  return [
    ...room.stays.map((stay) => ({ Kind: StayBar, stay, place: scale.place(daysHeld(stay)) })),
    ...freePeriods(taken, today).map((gap) => ({ Kind: GapBar, gap, place: scale.place(gap) })),
    ...proposals.map((proposal) => ({ Kind: ProposalBar, proposal, place: scale.place(proposal) })),
  ]
    .filter(({ place, gap }) => place?.width > (gap ? SMALLEST_GAP : 1))
    .sort((one, other) => one.place.left - other.place.left);
}

export const RoomRow = memo(function RoomRow({ room, proposals, ...shared }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const navigation = useNavigation();
  const roomName = nameOfRoom(room);
  const notes = [
    room.openReports > 0 && t('portfolio.openReports', { count: room.openReports }),
    ...room.decisions.map(({ type }) => t(`portfolio.decisions.${type}`)),
  ];
  const own = proposals.filter(({ roomId }) => roomId === room.id);

  return (
    <View testID="timeline-row" style={styles.row}>
      <Touchable
        aria-label={[roomName, ...notes].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Room', { roomId: room.id })}
        style={styles.label}
      >
        <Text variant="rowTitle" numberOfLines={1}>
          {room.label}
        </Text>
        {room.openReports > 0 && <Icon name="wrench-outline" size={15} tone="red" />}
        {room.decisions.length > 0 && <Icon name="clipboard-check-outline" size={15} tone="amber" />}
      </Touchable>
      {barsOf(room, own, shared).map(({ Kind, ...bar }, index) => (
        <Kind key={index} {...{ room, roomName }} {...shared} {...bar} />
      ))}
    </View>
  );
});

const makeStyles = () => ({
  row: { height: ROW_HEIGHT },
  label: {
    width: LABEL_WIDTH,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 6,
    outlineOffset: -2,
  },
});
