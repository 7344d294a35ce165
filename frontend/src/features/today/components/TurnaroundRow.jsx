import { useNavigation } from '@react-navigation/native';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import {
  Checkbox,
  Icon,
  PersonButton,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
  useAttempt,
} from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { outlineCase } from '../../../services/cases';
import { queueCleaned } from '../../../services/turnarounds';
import { TARGET, useRoomForText } from '../../../styles/layout';
import { ArrivalPill } from '../../checklists';
import { EntryPill } from '../../outbox';

const DONE = { icon: 'check-circle', tone: 'green' };

const LOCK_LOOKS = {
  in_use: { icon: 'key-outline', tone: 'neutral' },
  due: { icon: 'key-change', tone: 'amber' },
  changed: DONE,
  unchanged: { icon: 'key-alert-outline', tone: 'red' },
};

function Step({ room, icon, tone, label, onPress, ...props }) {
  const styles = useStyles(makeStyles);
  const { tones } = useTheme();
  // What is left to do stays plain, so that a list of 25 rooms shows at a glance what has been done.
  const isSettled = tone === 'green' || tone === 'red';
  const settled = { backgroundColor: tones[tone].bg, borderColor: 'transparent' };
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, 'aria-label': `${label}, ${placeName(room)}` })}
      {...props}
      style={[styles.step, onPress && styles.pressable, isSettled && settled, useRoomForText(126)]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="secondary" weight="semibold" {...(tone === 'amber' ? { color: 'text' } : { tone })}>
        {label}
      </Text>
    </Frame>
  );
}

function photoLooks({ hasChecklist, photosDue }, t) {
  if (!hasChecklist)
    return { icon: 'format-list-checks', tone: 'neutral', label: t('checklists.needs.checklist') };
  if (photosDue === 0) return { ...DONE, label: t('today.turnaround.photosDone') };
  return {
    icon: 'camera-retake',
    tone: 'amber',
    label: t('today.turnaround.photosDue', { total: photosDue }),
  };
}

function Steps({ room }) {
  const { t } = useText();
  const { navigate } = useNavigation();
  const attempt = useAttempt();
  const { id: stayId, roomId, isInspected, isCleaned, lock, lockJob } = room;
  const toDo = room.hasLeft ? 'amber' : 'neutral';

  function openLock() {
    if (!lockJob) return navigate('AdminRoom', { roomId });
    outlineCase(lockJob);
    navigate('Case', { id: lockJob.id });
  }

  return (
    <Row wrap gap={6} align="stretch">
      <Step
        room={room}
        {...(isInspected ? DONE : { icon: 'clipboard-search-outline', tone: toDo })}
        label={isInspected ? t('today.turnaround.inspected') : t('today.turnaround.inspect')}
        onPress={() => navigate(isInspected ? 'MoveOut' : 'Inspection', { stayId })}
      />
      <Step
        room={room}
        role="checkbox"
        aria-checked={isCleaned}
        icon={isCleaned ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={isCleaned ? 'green' : toDo}
        label={t('today.turnaround.cleaned')}
        onPress={() => attempt(queueCleaned(room, !isCleaned))}
      />
      <Step
        room={room}
        {...LOCK_LOOKS[lock]}
        label={t(`today.turnaround.lock.${lock}`)}
        onPress={lock === 'in_use' ? undefined : openLock}
      />
      <Step
        room={room}
        {...photoLooks(room, t)}
        onPress={() => navigate(room.hasChecklist ? 'ReferenceCapture' : 'RoomChecklist', { roomId })}
      />
    </Row>
  );
}

function LeavingPill({ room: { hasLeft, leavesAt, lastDay } }) {
  const { t, format } = useText();
  if (hasLeft) return <Pill tone="green" icon="logout" label={t('today.turnaround.left')} />;
  const date = leavesAt?.includes('T') ? format.dayAndTime(leavesAt) : format.day(leavesAt ?? lastDay);
  return <Pill icon="logout" label={t('today.turnaround.leaves', { date })} />;
}

/** A room between two stays. Its steps stand beside it where there is room, and else below. */
export function TurnaroundRow({ room, selection }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const title = dotted([t('admin.room.title', { label: room.roomLabel }), room.userName]);
  return (
    <Row wrap style={styles.row}>
      <Stack gap={4} needs={300}>
        {selection.isOn ? (
          <Checkbox label={title} value={selection.has(room.id)} onChange={() => selection.toggle(room.id)} />
        ) : (
          <Row gap={0}>
            <Text variant="rowTitle">{title}</Text>
            {Boolean(room.userId) && <PersonButton inLine userId={room.userId} name={room.userName} />}
          </Row>
        )}
        <Row wrap gap={4}>
          <LeavingPill room={room} />
          <ArrivalPill date={room.nextArrival} />
          {Boolean(room.assigneeName) && <Pill icon="account-hard-hat-outline" label={room.assigneeName} />}
          {room.entry && <EntryPill entry={room.entry} />}
        </Row>
      </Stack>
      <Stack needs={560}>
        <Steps room={room} />
      </Stack>
    </Row>
  );
}

const makeStyles = ({ colors, radius }) => ({
  row: { padding: 12 },
  step: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  pressable: { borderColor: colors.divider },
});
