import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { scrollIntoView } from '../../../platform/inputs/mouseDrag';
import { useObservable } from '../../../utils/useObservable';
import { occupantName } from '../../stays';
import { DashedBar, slotAt } from './Bar';

const ICONS = { book: 'plus', dates: 'calendar-edit', move: 'home-export-outline', swap: 'swap-horizontal' };

function describe({ action, stay, other, start, end }, { t, format }) {
  const period = format.period(start, end);
  if (action === 'book') return t('portfolio.timeline.book', { period });
  if (action === 'swap') return `${t('stays.actions.swap')}: ${stay.userName}, ${other.userName}`;
  return dotted([occupantName(t, stay), period]);
}

/** The draft's bar, while it is in this room. */
export function DraftBar({ editor, room, scale }) {
  const wording = useText();
  const { get, subscribe } = editor.draft;
  const draft = useSyncExternalStore(subscribe, () => (get()?.room.id === room.id ? get() : null));
  const place = draft && scale.place(draft);
  if (!place) return null;
  return (
    <View
      aria-hidden
      ref={draft.isByKeys ? scrollIntoView : undefined}
      style={[slotAt(place), { pointerEvents: 'none' }]}
    >
      <DashedBar
        place={place}
        tone={draft.problem ? 'red' : 'purple'}
        icon={draft.problem ? 'cancel' : ICONS[draft.action]}
        text={describe(draft, wording)}
      />
    </View>
  );
}

/** The draft in words, for a bar too short to hold them and for screen readers. */
export function DraftCaption({ editor }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const draft = useObservable(editor.draft);
  return (
    <View role="status" style={styles.anchor}>
      {draft && (
        <Text variant="secondary" weight="medium" color="card" style={styles.caption}>
          {dotted([
            describe(draft, { t, format }),
            nameOfRoom(draft.room),
            draft.problem && t(draft.problem),
            draft.isByKeys && t('portfolio.timeline.keys'),
          ])}
        </Text>
      )}
    </View>
  );
}

const makeStyles = ({ colors, radius }) => ({
  // Above the timeline, where it covers neither a row nor a date.
  anchor: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    marginBottom: 6,
    paddingHorizontal: 16,
    paddingVertical: 9,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
});
