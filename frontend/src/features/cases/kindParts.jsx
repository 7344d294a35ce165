import { useNavigation } from '@react-navigation/native';
import { isLiveLockOut, isOpenStatus } from '@tenant-housing/common/rules/cases';
import { Button, Card } from '../../components';
import { useText } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useLock } from '../../services/access';
import { LockJob, PresentCode } from '../locks';
import { MoveOutReview } from '../moveOut';
import { ExtensionDecision } from './components/ExtensionDecision';
import { LockOutActions } from './components/LockOutActions';

const ExtensionTask = ({ record, onDecided }) =>
  isOpenStatus(record.status) && <ExtensionDecision caseId={record.id} onDecided={onDecided} />;

const DoorCodeTask = ({ record }) => isOpenStatus(record.status) && <LockJob record={record} />;

function MoveOutTask({ record: { stayId } }) {
  const { t } = useText();
  const navigation = useNavigation();
  if (useSession().user.role !== 'resident') return null;
  return <Button label={t('inbox.openMoveOut')} onPress={() => navigation.navigate('MoveOut', { stayId })} />;
}

function LockOutTask({ record }) {
  return (
    <Card>
      <PresentCode query={useLock(record.roomId)} />
      <LockOutActions record={record} />
    </Card>
  );
}

const RequestTask = ({ record }) =>
  useSession().user.role === 'staff' && isLiveLockOut(record) && <LockOutTask record={record} />;

const PARTS = {
  request: { Task: RequestTask },
  extension: { Task: ExtensionTask },
  door_code: { Task: DoorCodeTask },
  move_out: { Task: MoveOutTask, Review: MoveOutReview },
};

/**
 * What a kind adds to the screen of a case. `Task` is the one thing that it asks of the reader, under the title.
 * `Review` is a view of its stay, which contacts and staff see in place of the timeline at first.
 */
export const partsOf = ({ type }) => PARTS[type] ?? {};
