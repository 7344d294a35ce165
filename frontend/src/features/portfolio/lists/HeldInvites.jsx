import { Banner, useAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSendHeldInvites } from '../../../services/stays';
import { announceInvites } from '../../invites';

/** Lets staff send every invite that they held back, for one company or for all. */
export function HeldInvites({ companyId }) {
  const { t } = useText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const sending = useSendHeldInvites();
  const label = t('portfolio.people.held.send');

  async function send() {
    const message = companyId ? t('portfolio.people.held.company') : t('portfolio.people.held.all');
    if (!(await confirm({ title: label, message, confirmLabel: t('ui.send') }))) return;
    await attempt(sending.run({ companyId }).then((reply) => announceInvites(t, reply)));
  }

  return (
    <Banner
      tone="amber"
      icon="pause-circle-outline"
      message={t('portfolio.people.held.message')}
      action={{ label, busy: sending.isPending, onPress: send }}
    />
  );
}
