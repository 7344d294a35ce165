import { Button, showToast, useBusyAttempt, useConfirm } from '../../../components';
import { useText } from '../../../contexts/LanguageContext';
import { useSession } from '../../../contexts/SessionContext';
import { fetchWholeList } from '../../../services/portfolio';
import { useResendInvites } from '../../../services/stays';
import { announceInvites } from '../../invites';

const MAILED = ['pending', 'expired', 'mail_failed'];
const MOST_NAMED = 12;

const INVITEE_OF = {
  people: (person) => person,
  arrivals: ({ userName, readiness }) => ({ name: userName, role: 'resident', ...readiness }),
};

/** Sends the waiting invites of a whole `list` again, also those on pages that `query` has not loaded. */
export function ResendToAll({ list, params, query }) {
  const { t } = useText();
  const isStaff = useSession().user.role === 'staff';
  const confirm = useConfirm();
  const [isBusy, attempt] = useBusyAttempt();
  const resending = useResendInvites();
  const waitingAmong = (items) =>
    items
      .map(INVITEE_OF[list])
      .filter(
        ({ inviteId, inviteState, role }) =>
          inviteId && MAILED.includes(inviteState) && (isStaff || role === 'resident'),
      );

  async function resend() {
    const waiting = waitingAmong(await fetchWholeList(list, { ...params, notAccepted: true }));
    const names = new Map(waiting.map(({ inviteId, name }) => [inviteId, name]));
    if (names.size === 0) return showToast(t('portfolio.resend.none'));
    const isConfirmed = await confirm({
      title: t('portfolio.resend.question', { count: names.size }),
      message: [...names.values()].slice(0, MOST_NAMED).join(', ') + (names.size > MOST_NAMED ? ', …' : ''),
      confirmLabel: t('ui.send'),
    });
    if (!isConfirmed) return undefined;
    return announceInvites(t, await resending.run({ inviteIds: [...names.keys()] }));
  }

  if (!query.hasNextPage && waitingAmong(query.items).length === 0) return null;
  return (
    <Button
      variant="tonal"
      icon="email-fast-outline"
      label={t('portfolio.resend.all')}
      busy={isBusy}
      onPress={() => attempt(resend())}
    />
  );
}
