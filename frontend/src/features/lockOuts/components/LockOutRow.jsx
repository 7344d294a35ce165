import { useNavigation } from '@react-navigation/native';
import { isLiveLockOut } from '@tenant-housing/common/rules/cases';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { useUnsent } from '../../../services/outbox/useOutbox';
import { withWaiting } from '../../cases/withWaiting';
import { useOwnLockOut } from '../useOwnLockOut';
import { useStanding } from '../useStanding';

const JUST_SENT = { status: 'new', urgent: true };

function Link({ stay, ...row }) {
  const { t } = useText();
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon="key-alert-outline"
        overline={t('inbox.lockOut.title')}
        onPress={() => navigation.navigate('CantGetIn', { stayId: stay.id })}
        {...row}
      />
    </Card>
  );
}

function Unsent({ stay }) {
  const { t } = useText();
  const { dutyPhone } = useSession().settings;
  return (
    <Link
      stay={stay}
      tone="amber"
      title={t('home.help.notSent')}
      subtitle={dutyPhone && t('home.help.callInstead')}
    />
  );
}

function Sent({ stay, record }) {
  const { t } = useText();
  const { tone, title, message } = useStanding(record);
  const { unread, commenterName: name } = record;
  const subtitle = unread && name ? t('updates.by.comment', { name }) : message;
  return <Link {...{ stay, tone, title, subtitle, unread }} />;
}

/** On Home, for as long as the resident waits to be let in. */
export function LockOutRow({ stay }) {
  const { latest, entry } = useOwnLockOut(stay);
  const unsent = useUnsent();
  if (entry) return entry.state === 'sent' ? <Sent stay={stay} record={JUST_SENT} /> : <Unsent stay={stay} />;
  return latest && isLiveLockOut(withWaiting(latest, unsent)) && <Sent stay={stay} record={latest} />;
}
