import { SOON_DAYS } from '@tenant-housing/common/rules/stays';
import { Chip, Row, StatTile } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { STAY_LOOKS } from '../../stays';
import { ROOM_STATES } from '../filters';

/** Each tile counts rooms, and shows only those when pressed. */
export function StateTiles({ counts, show, onChange }) {
  const { t } = useText();
  const soon = t('portfolio.tiles.soon', { count: SOON_DAYS });
  const details = {
    occupied: counts && t('portfolio.tiles.ofRooms', { count: counts.rooms }),
    vacant: t('portfolio.tiles.today'),
    arriving: soon,
    leaving: soon,
  };
  return (
    <Row wrap>
      {ROOM_STATES.map((state) => (
        <StatTile
          key={state}
          {...STAY_LOOKS[state]}
          label={t(`portfolio.counts.${state}`)}
          value={counts?.[state] ?? '–'}
          detail={details[state]}
          selected={show === state}
          onPress={() => onChange({ show: show === state ? undefined : state })}
        />
      ))}
    </Row>
  );
}

/** The same filters in less room, for one property on a phone. */
export function StateChips({ counts, show, onChange }) {
  const { t } = useText();
  return ['rooms', ...ROOM_STATES].map((state) => (
    <Chip
      key={state}
      label={`${t(`portfolio.counts.${state}`)} ${counts?.[state] ?? ''}`}
      selected={(show ?? 'rooms') === state}
      onPress={() => onChange({ show: state === 'rooms' ? undefined : state })}
    />
  ));
}

/** The same filters over the timeline, in the colours of its bars. */
export function StatePills({ counts, show, onlyVacant, onChange }) {
  const { t } = useText();
  const states = ROOM_STATES.filter((state) => !onlyVacant || ['vacant', show].includes(state));
  return states.map((state) => (
    <Chip
      key={state}
      tone={STAY_LOOKS[state].tone}
      label={
        counts ? t(`portfolio.pills.${state}`, { count: counts[state] }) : t(`portfolio.counts.${state}`)
      }
      selected={show === state}
      onPress={() => onChange({ show: show === state ? undefined : state })}
    />
  ));
}
