import { useNavigation } from '@react-navigation/native';
import { dotted, nameOfRoom } from '@tenant-housing/common/text/names';
import { View } from 'react-native';
import { Text, Touchable } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../../contexts/ThemeContext';
import { hasMouse } from '../../../platform/inputs/pointer';
import { hatching } from '../../../platform/layout/hatching';
import { canSelect, isAwaited, listPeriods, needsWork, STAY_LOOKS, stayState } from '../../stays';
import { isOfProject } from '../filters';
import { Bar, BarText, slotAt } from './Bar';
import { isPressable, stretchesOf } from './bars';
import { MARKS } from './marks';

const ROOM_FOR_NAME = 110;
const ROOM_FOR_AWAY = 80;

function markOf(stay, state, today) {
  if (state === 'past') return undefined;
  if (needsWork(stay)) return 'notReady';
  return isAwaited(stay, today) ? 'unconfirmed' : undefined;
}

/** Which of a stay's `start`, `end` and `room` this user can change. */
function changeable(stay, { isStaff, today }) {
  const end = Boolean(stay.id) && stay.status !== 'closed' && (isStaff || Boolean(stay.userId));
  return {
    end,
    start: end && (isStaff || !stay.hasMovedIn),
    room: end && Boolean(stay.userId) && stay.end >= today,
  };
}

/** The name goes where the resident is there, and over an away period only when it has no room elsewhere. */
function layOut({ stay, place, scale }) {
  const { absent, present } = stretchesOf(stay, place, scale);
  return { absent, forName: present.find(({ width }) => scale.fits(width, ROOM_FOR_NAME)) };
}

function Contents({ stay, place, scale, ...text }) {
  const styles = useStyles(makeStyles);
  const { colors, tones } = useTheme();
  const { bg, border } = tones[text.tone];
  const { absent, forName } = layOut({ stay, place, scale });
  return (
    <>
      {absent.map((span) => (
        <View
          key={span.left}
          style={[styles.stretch, styles.away, hatching(colors.card, bg), { borderColor: border }, span]}
        />
      ))}
      <BarText {...text} span={forName ?? { width: place.width }} />
    </>
  );
}

// Outside the bar's button, whose visible text has to be the start of its name for voice control.
function AwayLabels({ tone, ...bar }) {
  const styles = useStyles(makeStyles);
  const { t } = useText();
  const { absent, forName } = layOut(bar);
  return absent
    .filter(({ width }) => forName && bar.scale.fits(width, ROOM_FOR_AWAY))
    .map(({ left, width }) => (
      <View
        key={left}
        aria-hidden
        style={[styles.stretch, styles.awayLabel, { left: bar.place.left + left, width }]}
      >
        <Text variant="caption" tone={tone} numberOfLines={1}>
          {t('stays.away.name')}
        </Text>
      </View>
    ));
}

function StayControl({ stay, state, mark, tone, place, room, scale, today, isStaff, selection, editor }) {
  const styles = useStyles(makeStyles);
  const { t, format } = useText();
  const navigation = useNavigation();
  const text = stay.userName ?? t('portfolio.states.blocked');
  const detail = stay.userId ? stay.project : stay.note;
  const away = stay.away?.filter(scale.place) ?? [];
  const words = [
    `${dotted([text, detail])} ${format.period(stay.start, stay.end)}`,
    nameOfRoom(room),
    t(`portfolio.states.${state}`),
    mark === 'notReady' && t('portfolio.arrivals.isNotReady'),
    mark === 'unconfirmed' && t('portfolio.arrivals.unconfirmed'),
    away.length > 0 && `${t('stays.away.name')} ${listPeriods(format, away)}`,
  ];
  const slot = { 'aria-label': words.filter(Boolean).join(', '), style: slotAt(place) };
  const ownIcon = MARKS[mark]?.name ?? (state === 'leaving' && STAY_LOOKS.leaving.icon);
  const bar = ({ icon = ownIcon, outlined } = {}) => (
    <Bar {...{ place, tone, outlined }}>
      <Contents {...{ stay, place, scale, tone, icon, text, detail }} />
    </Bar>
  );

  if (!isPressable(place, scale) || !(selection.isOn ? canSelect(stay) : stay.id)) {
    return (
      <View role="img" {...slot}>
        {bar()}
      </View>
    );
  }
  if (selection.isOn) {
    const isChecked = selection.has(stay.id);
    return (
      <Touchable role="checkbox" aria-checked={isChecked} onPress={() => selection.toggle(stay.id)} {...slot}>
        {bar({ icon: isChecked ? 'checkbox-marked' : 'checkbox-blank-outline', outlined: isChecked })}
      </Touchable>
    );
  }

  const may = changeable(stay, { isStaff, today });
  const open = () => navigation.navigate('Stay', { stayId: stay.id });
  const { drag, dragEdge, keys } = editor.forStay({ room, stay, may, scale, today, open });
  const grip = (edge, isCut) =>
    may[edge] && !isCut && hasMouse() && <View {...dragEdge(edge)} style={[styles.grip, styles[edge]]} />;
  return (
    <Touchable {...drag} {...keys} {...slot}>
      {bar()}
      {grip('start', place.isCutBefore)}
      {grip('end', place.isCutAfter)}
    </Touchable>
  );
}

/** Under a project's filter, the other projects' stays are grey. */
export function StayBar({ project, ...bar }) {
  const { stay, today } = bar;
  const state = stayState(stay, today);
  const mark = markOf(stay, state, today);
  const tone = isOfProject(stay, project) ? (MARKS[mark] ?? STAY_LOOKS[state]).tone : 'neutral';
  return (
    <>
      <StayControl {...bar} {...{ state, mark, tone }} />
      <AwayLabels {...bar} tone={tone} />
    </>
  );
}

const makeStyles = () => ({
  stretch: { position: 'absolute', top: 0, bottom: 0 },
  away: { borderLeftWidth: 1, borderRightWidth: 1 },
  awayLabel: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  grip: { position: 'absolute', top: 0, bottom: 0, width: 8, cursor: 'ew-resize' },
  start: { left: 0 },
  end: { right: 0 },
});
