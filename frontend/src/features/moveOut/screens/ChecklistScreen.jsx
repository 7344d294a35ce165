import { Checklist } from '../components/Checklist';
import { WithMoveOut } from '../components/WithMoveOut';

export function ChecklistScreen(props) {
  return <WithMoveOut {...props} forEditing screen={Checklist} />;
}
