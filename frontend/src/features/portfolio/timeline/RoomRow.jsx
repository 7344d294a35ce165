import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@tenant-housing/common/rules/dates';
import { nameOfRoom } from '@tenant-housing/common/text/names';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { canSelect, isReady, occupantName, STAY_LOOKS, stayState } from '../../stays';
import { Bar } from './Bar';
import { barsOf, isPressable } from './bars';
import { MARKS } from './Frame';
import { LABEL_WIDTH, ROW_HEIGHT } from './scale';

const ROOM_FOR_GAP_LENGTH = 104;
const ROOM_FOR_FULL_DATE = 170;
// Beyond this, a date says more than a number of days.
const MOST_DAYS_COUNTED = 60;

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

  if (selection.isOn && canSelect(stay) && isPressable(place)) {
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
      icon={isLate ? MARKS.notReady.name : bar.icon}
      onPress={stay.id && !selection.isOn && isPressable(place) ? open : undefined}
    />
  );
}

/** As much of the gap's length as its bar has room for. */
function gapText({ start, end }, { width, isCutBefore }, { t, format }) {
  const count = end && daysBetween(start, end) + 1;
  if (count > MOST_DAYS_COUNTED && width >= ROOM_FOR_FULL_DATE)
    return t('portfolio.free.until', { date: format.date(end) });
  if (width < ROOM_FOR_GAP_LENGTH || isCutBefore || count > MOST_DAYS_COUNTED)
    return t('portfolio.free.short');
  return end ? t('portfolio.free.days', { count }) : t('portfolio.free.from', { date: format.day(start) });
}

function GapBar({ gap, place, room, roomName, period, scale, selection }) {
  const { t, format } = useText();
  const navigation = useNavigation();
  const holdsPeriod = period && gap.start <= period.start && !(gap.end < period.end);
  // A gap with no end would otherwise start an invite months before the weeks on screen.
  const dates = holdsPeriod
    ? period
    : { ...gap, ...(!gap.end && place.isCutBefore && { start: scale.start }) };
  const text = gapText(gap, place, { t, format });
  const days = `${format.day(dates.start)} – ${dates.end ? format.day(dates.end) : '…'}`;
  const invite = () => navigation.navigate('Invite', { roomId: room.id, ...dates });
  const bar = { place, text, kind: 'gap', tone: 'purple' };
  if (selection.isOn || !isPressable(place)) return <Bar {...bar} label={`${text}: ${roomName}, ${days}`} />;
  return (
    <Bar
      {...bar}
      label={`${text}: ${t('portfolio.inviteTo', { room: roomName })}, ${days}`}
      onPress={invite}
    />
  );
}

function ProposalBar({ proposal: { name }, place, roomName }) {
  const proposed = useText().t('portfolio.states.proposed');
  const label = `${name}, ${roomName}, ${proposed}`;
  return <Bar {...STAY_LOOKS.proposed} kind="proposal" text={name} detail={proposed} {...{ place, label }} />;
}

const kindOf = ({ stay, gap }) => (stay ? StayBar : gap ? GapBar : ProposalBar);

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
        {room.openReports > 0 && <Icon {...MARKS.report} size={15} />}
        {room.decisions.length > 0 && <Icon {...MARKS.decision} size={15} />}
      </Touchable>
      {barsOf(room.stays, own, shared).map((bar, index) => {
        const Kind = kindOf(bar);
        return <Kind key={index} {...{ room, roomName }} {...shared} {...bar} />;
      })}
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
