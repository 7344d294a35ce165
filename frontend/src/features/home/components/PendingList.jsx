import { useNavigation } from '@react-navigation/native';
import { moveInCheckEndsAt, moveOutDueOn } from '@tenant-housing/common/rules/moveOuts';
import { dotted, placeName } from '@tenant-housing/common/text/names';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useText } from '../../../contexts/LanguageContext';

const MOVE_OUT_TONES = {
  overdue: 'red',
  returned: 'amber',
  movedOn: 'amber',
  lastDay: 'amber',
  moveOutOpen: 'blue',
};

const ROWS = {
  move_out: ({ t, format }, item, stay) => ({
    icon: 'logout',
    tone: MOVE_OUT_TONES[stay.phase],
    title: stay.phase === 'returned' ? t('home.phases.returned.label') : t('home.pending.moveOut'),
    subtitle:
      stay.phase === 'returned'
        ? dotted([t('home.room', { label: stay.roomLabel }), t('home.phases.returned.action')])
        : t('home.pending.moveOutDue', {
            room: t('home.room', { label: stay.roomLabel }),
            date: format.day(stay.hasCode ? stay.end : moveOutDueOn(stay)),
          }),
    to: ['MoveOut', { stayId: stay.id }],
  }),
  move_in: ({ t, format }, item, stay) => ({
    icon: 'clipboard-search-outline',
    tone: 'green',
    title: dotted([t('home.pending.moveIn'), placeName(stay)]),
    subtitle: t('home.pending.moveInUntil', { time: format.recentTime(moveInCheckEndsAt(stay)) }),
    to: ['MoveInCheck', { stayId: stay.id }],
  }),
  findings: ({ t }, item) => ({
    icon: 'alert-octagon-outline',
    tone: 'red',
    title: dotted([t('moveOut.findings.title'), placeName(item)]),
    subtitle: t('moveOut.findings.pleaseRespond'),
    to: ['MoveOut', { stayId: item.stayId }],
  }),
  document: ({ t }, { id, title, version }) => ({
    icon: 'draw',
    tone: 'amber',
    title: t('home.pending.sign', { title }),
    subtitle: t('home.pending.unsigned', { version }),
    to: ['Document', { id }],
  }),
  messages: ({ t }, { count, latestText }) => ({
    icon: 'message-text-outline',
    tone: 'blue',
    title: t('home.pending.unread', { count }),
    children: Boolean(latestText) && (
      <Text variant="secondary" numberOfLines={1}>
        {latestText}
      </Text>
    ),
    to: ['Messages'],
  }),
};

/** `arrivesOn` is the first day of a resident who has yet to move in, and must fetch their door code then. */
export function PendingList({ title, items, stays, arrivesOn }) {
  const text = useText();
  const { t } = text;
  const navigation = useNavigation();

  const count = items.length + (arrivesOn ? 1 : 0);

  function renderRow(item) {
    const stay = stays.find(({ id }) => id === item.stayId);
    const { to, ...row } = ROWS[item.type](text, item, stay);
    return (
      <ListRow
        key={`${item.type} ${item.id ?? item.stayId}`}
        {...row}
        onPress={() => navigation.navigate(...to)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={title} detail={count > 0 && t('home.pending.count', { count })} />
      <ListCard>
        {items.map(renderRow)}
        {Boolean(arrivesOn) && (
          <ListRow
            icon="cloud-download-outline"
            tone="blue"
            title={t('home.pending.fetchCode', { date: text.format.day(arrivesOn) })}
            subtitle={t('home.pending.fetchCodeWhy')}
          />
        )}
        {count === 0 && <ListRow icon="check" tone="green" title={t('home.pending.none')} />}
      </ListCard>
    </>
  );
}
