import { useState } from 'react';
import { Button, IconButton, Pill, Row, useAttempt } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useResendInvite } from '../../../services/stays';
import { announceInvite } from '../../invites';
import { AddressDialog } from '../dialogs/AddressDialog';

const LOOKS = {
  accepted: { icon: 'check-circle', tone: 'green' },
  pending: { icon: 'email-outline', tone: 'blue' },
  expired: { icon: 'timer-sand-complete', tone: 'amber' },
  held_back: { icon: 'pause-circle-outline', tone: 'amber' },
  mail_failed: { icon: 'email-alert-outline', tone: 'red' },
  no_address: { icon: 'email-off-outline', tone: 'neutral' },
  deactivated: { icon: 'account-off-outline', tone: 'neutral' },
};

export function InvitePill({ state }) {
  const { t } = useText();
  return <Pill {...LOOKS[state]} label={t(`stays.invite.${state}`)} />;
}

function Action({ name, compact, ...button }) {
  const { icon, label, busy, onPress } = button;
  const fullLabel = `${label}: ${name}`;
  if (compact)
    return <IconButton icon={icon} label={fullLabel} aria-busy={busy} onPress={busy ? undefined : onPress} />;
  return <Button {...button} aria-label={fullLabel} />;
}

/** Resend and Correct address, until `invite` is accepted. `compact` shows them as icons. */
export function InviteActions({ invite: { inviteId, inviteState, inviteEmail }, name, compact, style }) {
  const { t } = useText();
  const attempt = useAttempt();
  const resend = useResendInvite(inviteId);
  const [isCorrecting, setCorrecting] = useState(false);
  if (!inviteId || inviteState === 'deactivated') return null;

  const send = () => attempt(resend.run().then((sent) => announceInvite(t, sent)));
  const sendLabel = inviteState === 'held_back' ? t('stays.sendInvite') : t('stays.resend');
  const addressLabel = inviteEmail ? t('stays.address.title') : t('stays.address.add');

  return (
    <Row wrap gap={compact ? 0 : 8} style={style}>
      {Boolean(inviteEmail) && (
        <Action
          {...{ name, compact }}
          variant="tonal"
          icon="email-fast-outline"
          label={sendLabel}
          busy={resend.isPending}
          onPress={send}
        />
      )}
      <Action
        {...{ name, compact }}
        variant="text"
        icon={compact && 'email-edit-outline'}
        label={addressLabel}
        onPress={() => setCorrecting(true)}
      />
      {isCorrecting && (
        <AddressDialog
          title={addressLabel}
          inviteId={inviteId}
          email={inviteEmail}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Row>
  );
}
