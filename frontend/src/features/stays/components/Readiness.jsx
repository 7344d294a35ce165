import { READINESS_CHECKS } from '@tenant-housing/common/rules/stays';
import { Icon, Row, Stack, Text } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { InviteActions } from './InviteState';

function Check({ check, readiness }) {
  const { t } = useText();
  const isDone = readiness[check];
  const isInvite = check === 'inviteAccepted';
  const problemTone = isInvite && readiness.inviteState === 'mail_failed' ? 'red' : 'amber';
  const problem = isInvite ? t(`stays.invite.${readiness.inviteState}`) : t(`stays.notReady.${check}`);
  return (
    <Row gap={6}>
      {isDone ? (
        <Icon name="check-circle" size={18} color="link" />
      ) : (
        <Icon name="alert-circle" size={18} tone={problemTone} />
      )}
      <Text variant="secondary" {...(!isDone && { weight: 'semibold', tone: problemTone })}>
        {isDone ? t(`portfolio.columns.${check}`) : problem}
      </Text>
    </Row>
  );
}

/** The four things that make an arrival go well, and what can be done about the invite. */
export function Readiness({ readiness, name, title }) {
  const { t } = useText();
  const done = READINESS_CHECKS.filter((check) => readiness[check]).length;
  return (
    <Stack gap={6}>
      <Row justify="space-between" wrap>
        <Text variant="secondary" weight="semibold" color="text">
          {title ?? t('stays.beforeArrival')}
        </Text>
        <Text variant="secondary">{t('stays.readyCount', { done, total: READINESS_CHECKS.length })}</Text>
      </Row>
      {READINESS_CHECKS.map((check) => (
        <Check key={check} check={check} readiness={readiness} />
      ))}
      <InviteActions invite={readiness} name={name} style={{ marginTop: 4 }} />
    </Stack>
  );
}
