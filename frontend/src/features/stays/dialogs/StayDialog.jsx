import { Dialog, QueryState, SkeletonList } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useToday } from '../../../services/server/useToday';
import { useStay } from '../../../services/stays';
import { RotationDialog } from '../bulk/RotationDialog';
import { AwayDialog } from './AwayDialog';
import { DatesDialog } from './DatesDialog';
import { CancelDialog, CloseDialog, DepartureDialog, NoShowDialog } from './EndingDialogs';
import { MoveDialog } from './MoveDialog';
import { NoteDialog } from './NoteDialog';
import { ProjectDialog } from './ProjectDialog';
import { ReplaceDialog } from './ReplaceDialog';
import { SwapDialog } from './SwapDialog';

const OwnRotationDialog = ({ stay, onClose }) => (
  <RotationDialog stayIds={[stay.id]} onClose={onClose} onChanged={onClose} />
);

/** Each has its title at `stays.actions.<action>`. */
const DIALOGS = {
  dates: DatesDialog,
  move: MoveDialog,
  changeMove: MoveDialog,
  callOff: CancelDialog,
  swap: SwapDialog,
  away: AwayDialog,
  rotation: OwnRotationDialog,
  project: ProjectDialog,
  note: NoteDialog,
  addNote: NoteDialog,
  replace: ReplaceDialog,
  noShow: NoShowDialog,
  left: DepartureDialog,
  cancel: CancelDialog,
  close: CloseDialog,
};

/**
 * The dialog for one `action` on a stay. `initial` fills it in: `{ start, end }` for dates, `{ roomId, date }` for
 * a move, `{ otherStayId, date }` for a swap. `onReplaced(id)` hears of the stay that takes this one's place.
 */
export function StayDialog({ stayId, action, onReplaced = () => {}, ...dialog }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const today = useToday();
  const query = useStay(stayId);
  const title = t(`stays.actions.${action}`);
  const Form = DIALOGS[action];
  if (query.data) return <Form stay={query.data} {...{ title, today, isStaff, onReplaced }} {...dialog} />;
  return (
    <Dialog visible title={title} onClose={dialog.onClose}>
      <QueryState query={query} skeleton={<SkeletonList rows={2} />} />
    </Dialog>
  );
}
