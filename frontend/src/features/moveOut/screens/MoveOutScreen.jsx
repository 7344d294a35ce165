import { Screen } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { Checklist } from '../components/Checklist';
import { MoveOutReview } from '../components/MoveOutReview';
import { Outcome, Returned } from '../components/Outcome';
import { WithMoveOut } from '../components/WithMoveOut';

function OwnMoveOut(props) {
  const { isEditable, status } = props.moveOut;
  if (!isEditable) return <Outcome {...props} />;
  return status === 'returned' ? <Returned {...props} /> : <Checklist {...props} />;
}

export function MoveOutScreen(props) {
  const { t } = useText();
  const { user } = useSession();
  if (user.role === 'resident') return <WithMoveOut {...props} screen={OwnMoveOut} />;
  return (
    <Screen title={t('moveOut.review.title')} scroll={false}>
      <MoveOutReview stayId={props.route.params.stayId} />
    </Screen>
  );
}
