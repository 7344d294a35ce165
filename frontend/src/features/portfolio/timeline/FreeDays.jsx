import { nameOfRoom } from '@tenant-housing/common/text/names';
import { useSyncExternalStore } from 'react';
import { Pressable, View } from 'react-native';
import { ignoreSecondTap } from '../../../components/controls/ignoreSecondTap';
import { useText } from '../../../contexts/LanguageContext';
import { DashedBar, slotAt } from './Bar';
import { isPressable } from './bars';

/** What a press books: the period that was searched for, or else the gap. */
function offerOf({ gap, place, period, scale }) {
  if (period && gap.start <= period.start && !(gap.end < period.end)) return period;
  // A gap with no end would otherwise start an invite months before the weeks on screen.
  return !gap.end && place.isCutBefore ? { start: scale.start } : gap;
}

function Hint({ draft, place, text }) {
  const isDrafting = useSyncExternalStore(draft.subscribe, () => draft.get() !== null);
  return !isDrafting && <DashedBar place={place} tone="purple" icon="plus" text={text} />;
}

/** Blank until it is pointed at or pressed. */
export function FreeDays({ gap, place, room, period, scale, selection, editor }) {
  const { t, format } = useText();
  if (selection.isOn) return null;

  const offered = offerOf({ gap, place, period, scale });
  const { drag, keys } = editor.forGap({ room, gap, offered, scale });
  if (!isPressable(place, scale)) return <View {...drag} style={slotAt(place)} />;
  const days = `${format.day(offered.start)} – ${offered.end ? format.day(offered.end) : '…'}`;
  return (
    <Pressable
      role="button"
      aria-label={`${t('portfolio.inviteTo', { room: nameOfRoom(room) })}, ${days}`}
      {...drag}
      {...keys}
      onPress={ignoreSecondTap(keys.onPress)}
      style={slotAt(place)}
    >
      {({ hovered, pressed }) =>
        (hovered || pressed) && <Hint draft={editor.draft} place={place} text={days} />
      }
    </Pressable>
  );
}
