import { isStanding } from '@tenant-housing/common/rules/evidence';
import { returnInput } from '@tenant-housing/common/rules/inputs/moveOuts';
import { isStillLivingThere } from '@tenant-housing/common/rules/moveOuts';
import { showToast, useAttempt, useConfirm } from '../../components';
import { useText } from '../../contexts/LanguageContext';
import { useMoveOutStep } from '../../services/moveOuts';
import { serverNow } from '../../services/server/serverClock';
import { useForm } from '../../services/forms/useForm';
import { useToday } from '../../services/server/useToday';

/** A reviewer's note and flags, which are a draft until the round is decided, and the two ways to decide it. */
export function useDecision({ stayId, stay, status, canDecide, rounds, departure, findings }, onDecided) {
  const { t } = useText();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const today = useToday();
  const round = rounds.length;
  const approval = useMoveOutStep(stayId, 'approve');
  const giveBack = useMoveOutStep(stayId, 'return');
  const form = useForm({
    schema: returnInput,
    initial: { round, note: '', flaggedItemIds: [] },
    draftKey: `moveOutReview:${stayId}:${round}`,
  });
  const flags = form.values.flaggedItemIds;
  const isEarly = isStillLivingThere({ leavesAt: departure, end: stay.end }, { now: serverNow(), today });
  const name = stay.userName;

  async function returnIt() {
    if (!(await form.submit(giveBack.run))) return false;
    showToast(t('moveOut.review.returnedToast', { name }));
    onDecided?.();
    return true;
  }

  async function approve() {
    const note = form.values.note.trim();
    const consequences = [
      isEarly ? t('moveOut.review.stillThere', { name }) : t('moveOut.review.approveEffect'),
      findings.some(isStanding) && t('moveOut.review.damageStays'),
      note && t('moveOut.review.noteGoesAlong', { note }),
    ];
    const isConfirmed = await confirm({
      title: isEarly ? t('moveOut.review.lockOutTitle', { name }) : t('moveOut.review.approveTitle'),
      message: consequences.filter(Boolean).join('\n\n'),
      confirmLabel: isEarly ? t('moveOut.review.lockOutConfirm') : t('moveOut.review.approveConfirm'),
      danger: isEarly,
    });
    if (!isConfirmed || !(await attempt(approval.run({ round, note })))) return;
    await form.reset();
    showToast(t('moveOut.review.approvedToast', { name }));
    onDecided?.();
  }

  return {
    isOpen: status === 'submitted' && canDecide,
    isEarly,
    form,
    flags,
    toggleFlag: (id) =>
      form.set({
        flaggedItemIds: flags.includes(id) ? flags.filter((other) => other !== id) : [...flags, id],
      }),
    returnIt,
    approve,
    isApproving: approval.isPending,
  };
}
