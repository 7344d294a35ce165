import { useState } from 'react';
import { ListCard, ListRow } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { DatesDialog } from '../dialogs/DatesDialog';
import { CancelDialog, CloseDialog, DepartureDialog } from '../dialogs/EndingDialogs';
import { MoveDialog } from '../dialogs/MoveDialog';
import { NoteDialog } from '../dialogs/NoteDialog';
import { ReplaceDialog } from '../dialogs/ReplaceDialog';

function actionsFor({ userId, status, end, note }, { isStaff, today }) {
  const isUpcoming = status === 'upcoming';
  return [
    { name: 'dates', icon: 'calendar-edit', tone: 'blue', Form: DatesDialog },
    userId && end >= today && { name: 'move', icon: 'swap-horizontal', tone: 'blue', Form: MoveDialog },
    userId &&
      isUpcoming && { name: 'replace', icon: 'account-switch-outline', tone: 'purple', Form: ReplaceDialog },
    userId && !isUpcoming && { name: 'left', icon: 'logout', tone: 'amber', Form: DepartureDialog },
    { name: note ? 'note' : 'addNote', icon: 'note-text-outline', tone: 'neutral', Form: NoteDialog },
    isUpcoming && { name: 'cancel', icon: 'calendar-remove', tone: 'red', Form: CancelDialog },
    isStaff && !isUpcoming && { name: 'close', icon: 'lock-outline', tone: 'red', Form: CloseDialog },
  ].filter(Boolean);
}

/** What can still be done with an open stay. `onReplaced(id)` hears of the stay that takes its place. */
export function StayActions({ stay, isStaff, today, onReplaced }) {
  const { t } = useText();
  const [open, setOpen] = useState(null);
  return (
    <>
      <ListCard>
        {actionsFor(stay, { isStaff, today }).map((action) => (
          <ListRow
            key={action.name}
            icon={action.icon}
            tone={action.tone}
            title={t(`stays.actions.${action.name}`)}
            onPress={() => setOpen(action)}
          />
        ))}
      </ListCard>
      {open && (
        <open.Form
          title={t(`stays.actions.${open.name}`)}
          {...{ stay, today, onReplaced }}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
