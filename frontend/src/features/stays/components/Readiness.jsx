import { useNavigation } from '@react-navigation/native';
import { checksOf } from '@tenant-housing/common/rules/stays';
import { Button, Icon, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { isByNameAlone, isReady } from '../looks';
import { InviteActions, InvitePill } from './InviteState';

const Done = ({ children }) => (
  <Row gap={6}>
    <Icon name="check-circle" size={18} color="link" />
    <Text variant="secondary">{children}</Text>
  </Row>
);

function Check({ check, readiness }) {
  const { t } = useText();
  if (readiness[check]) return <Done>{t(`portfolio.columns.${check}`)}</Done>;
  const isInvite = check === 'inviteAccepted';
  const tone = isInvite && readiness.inviteState === 'mail_failed' ? 'red' : 'amber';
  return (
    <Row gap={6}>
      <Icon name="alert-circle" size={18} tone={tone} />
      <Text variant="secondary" weight="semibold" tone={tone}>
        {isInvite ? t(`stays.invite.${readiness.inviteState}`) : t(`stays.notReady.${check}`)}
      </Text>
    </Row>
  );
}

export const MissingChecks = ({ readiness }) =>
  checksOf(readiness)
    .filter((check) => !readiness[check])
    .map((check) => <Check key={check} check={check} readiness={readiness} />);

/** What makes an arrival go well, and what this reader can do about it. */
export function Readiness({ readiness, name, roomId, title }) {
  const { t } = useText();
  const navigation = useNavigation();
  const isStaff = useSession().user.role === 'staff';
  const checks = checksOf(readiness);
  const done = checks.filter((check) => readiness[check]).length;
  return (
    <Stack gap={6}>
      <Row justify="space-between" wrap>
        <Text variant="secondary" weight="semibold" color="text">
          {title || t('stays.beforeArrival')}
        </Text>
        <Text variant="secondary">{t('stays.readyCount', { done, total: checks.length })}</Text>
      </Row>
      {isReady(readiness) ? (
        <Done>{t('stays.allReady')}</Done>
      ) : (
        checks.map((check) => <Check key={check} check={check} readiness={readiness} />)
      )}
      {isByNameAlone({ readiness }) && <InvitePill state={readiness.inviteState} />}
      <InviteActions invite={readiness} name={name} style={{ marginTop: 4 }} />
      {isStaff && !readiness.photosTaken && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('portfolio.room.links.ReferenceCapture')}
          onPress={() => navigation.navigate('ReferenceCapture', { roomId })}
        />
      )}
    </Stack>
  );
}
