import { useState } from 'react';
import { ListCard, ListRow, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useUndoArrival } from '../../../services/stays';
import { StayDialog } from '../dialogs/StayDialog';
import { listPeriods, neighboursOf } from '../looks';

/** The rows of each card. One with a `stayId` is about another stay of the booking. */
function actionsFor(stay, { isStaff, today, format }) {
  const { userId, status, end, note, project, away } = stay;
  const projectRow = userId && {
    action: 'project',
    icon: 'briefcase-outline',
    tone: 'neutral',
    subtitle: project,
  };
  const replaceRow = userId &&
    end >= today && { action: 'replace', icon: 'account-switch-outline', tone: 'purple' };
  if (status === 'closed')
    return [[stay.noShow && replaceRow, stay.closeReason !== 'cancelled' && projectRow]];

  const { previous, next } = neighboursOf(stay);
  const isUpcoming = status === 'upcoming';
  const hasRoom = userId && end >= today;
  const mayUndo = ({ hasMovedIn }) => isStaff || !hasMovedIn;
  const callOff = { action: 'callOff', icon: 'undo', tone: 'amber' };
  const coming = away.filter((period) => period.end >= today);
  return [
    [
      { action: 'dates', icon: 'calendar-edit', tone: 'blue' },
      hasRoom && { action: next ? 'changeMove' : 'move', icon: 'home-export-outline', tone: 'blue' },
      hasRoom && next && mayUndo(next) && { ...callOff, stayId: next.id },
      hasRoom && { action: 'swap', icon: 'swap-horizontal', tone: 'blue' },
      hasRoom && { action: 'rotation', icon: 'calendar-sync-outline', tone: 'blue' },
    ],
    [
      userId && {
        action: 'away',
        icon: 'bag-suitcase-outline',
        tone: 'neutral',
        subtitle: listPeriods(format, coming),
      },
      projectRow,
      { action: note ? 'note' : 'addNote', icon: 'note-text-outline', tone: 'neutral' },
    ],
    [
      userId && !isUpcoming && (hasRoom || !next) && { action: 'left', icon: 'logout', tone: 'amber' },
      mayUndo(stay) && replaceRow,
      mayUndo(stay) &&
        (previous && !previous.closedAt
          ? callOff
          : { action: 'cancel', icon: 'calendar-remove', tone: 'red' }),
      isStaff && !isUpcoming && { action: 'close', icon: 'lock-outline', tone: 'red' },
    ],
  ];
}

function UndoArrival({ stay }) {
  const { t } = useText();
  const attempt = useAttempt();
  const undo = useUndoArrival(stay.id);
  return (
    <ListCard>
      <ListRow
        icon="account-question-outline"
        tone="neutral"
        title={t('stays.arrival.undo')}
        chevron={false}
        onPress={() => attempt(undo.run(), t('stays.history.not_arrived'))}
      />
    </ListCard>
  );
}

/** What can still be done with a stay. `onReplaced(id)` hears of the stay that takes its place. */
export function StayActions({ stay, isStaff, today, onReplaced }) {
  const { t, format } = useText();
  const [open, setOpen] = useState(null);
  const cards = actionsFor(stay, { isStaff, today, format }).map((rows) => rows.filter(Boolean));
  return (
    <>
      {cards.map(
        (rows, index) =>
          rows.length > 0 && (
            <ListCard key={index}>
              {rows.map(({ action, stayId = stay.id, ...row }) => (
                <ListRow
                  key={action}
                  {...row}
                  title={t(`stays.actions.${action}`)}
                  onPress={() => setOpen({ action, stayId })}
                />
              ))}
            </ListCard>
          ),
      )}
      {stay.mayUndoArrival && <UndoArrival stay={stay} />}
      {open && <StayDialog {...open} onReplaced={onReplaced} onClose={() => setOpen(null)} />}
    </>
  );
}
