import { useState } from 'react';
import { Button, Pill, Row, showToast, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useResendInvite } from '../../../services/stays';
import { AddressDialog } from '../dialogs/AddressDialog';

const LOOKS = {
  accepted: { icon: 'check-circle', tone: 'green' },
  pending: { icon: 'email-outline', tone: 'blue' },
  expired: { icon: 'timer-sand-complete', tone: 'amber' },
  held_back: { icon: 'pause-circle-outline', tone: 'amber' },
  mail_failed: { icon: 'email-alert-outline', tone: 'red' },
  deactivated: { icon: 'account-off-outline', tone: 'neutral' },
};

export function InvitePill({ state }) {
  const { t } = useText();
  return <Pill {...LOOKS[state]} label={t(`stays.invite.${state}`)} />;
}

/** Resend and Correct address, until `invite` is accepted. */
export function InviteActions({ invite: { inviteId, inviteState, inviteEmail }, name, style }) {
  const { t } = useText();
  const attempt = useAttempt();
  const resend = useResendInvite(inviteId);
  const [isCorrecting, setCorrecting] = useState(false);
  if (!inviteId || inviteState === 'deactivated') return null;

  const send = () => attempt(resend.run().then(({ email }) => showToast(t('stays.inviteSent', { email }))));
  const sendLabel = inviteState === 'held_back' ? t('stays.sendInvite') : t('stays.resend');

  return (
    <Row wrap style={style}>
      <Button
        variant="tonal"
        icon="email-fast-outline"
        label={sendLabel}
        aria-label={`${sendLabel}: ${name}`}
        busy={resend.isPending}
        onPress={send}
      />
      <Button
        variant="text"
        label={t('stays.address.title')}
        aria-label={`${t('stays.address.title')}: ${name}`}
        onPress={() => setCorrecting(true)}
      />
      {isCorrecting && (
        <AddressDialog inviteId={inviteId} email={inviteEmail} onClose={() => setCorrecting(false)} />
      )}
    </Row>
  );
}
