// What the card of each phase says, and its one next step. `active` and `upcoming` need no such card.
import { moveOutDueOn } from '@tenant-housing/common/rules/moveOuts';

const inMoveOut = (stay, label) => ({ label, screen: 'MoveOut', stayId: stay.id });

function toChecklist({ t }, stay) {
  const { moveOut } = stay;
  const isStarted = stay.moveOutStatus === 'draft' && moveOut;
  return {
    detail: isStarted && moveOut.total > 0 && t('home.moveOut.progress', moveOut),
    step: inMoveOut(stay, isStarted ? t('home.moveOut.continue') : t('home.moveOut.start')),
  };
}

const toResult = ({ t }, stay) => ({ ...inMoveOut(stay, t('home.moveOut.view')), isQuiet: true });

const decidedBy = ({ format }, { moveOut }) =>
  moveOut?.decidedAt && `${moveOut.decidedByName} · ${format.recentTime(moveOut.decidedAt)}`;

const withoutRoom = ({ t }) => ({
  tone: 'neutral',
  icon: 'door-closed',
  step: { label: t('home.writeToOperator'), screen: 'Messages', isQuiet: true },
});

const CARDS = {
  firstDay: ({ t }, stay) => ({
    tone: 'green',
    icon: 'hand-wave-outline',
    detail: stay.roomCheckedAt ? t('home.phases.firstDay.checked') : t('home.phases.firstDay.detail'),
    step: {
      label: stay.roomCheckedAt ? t('home.phases.firstDay.lookAgain') : t('home.phases.firstDay.action'),
      screen: 'MoveInCheck',
      stayId: stay.id,
      isQuiet: Boolean(stay.roomCheckedAt),
    },
  }),
  moveOutOpen: (text, stay) => ({
    tone: 'blue',
    icon: 'clipboard-check-outline',
    ...toChecklist(text, stay),
  }),
  lastDay: (text, stay) => ({ tone: 'amber', icon: 'clock-outline', ...toChecklist(text, stay) }),
  movedOn: (text, stay) => ({ tone: 'amber', icon: 'swap-horizontal', ...toChecklist(text, stay) }),
  overdue: (text, stay) => ({ tone: 'red', icon: 'alert-circle-outline', ...toChecklist(text, stay) }),
  queued: (text, stay) => ({ tone: 'amber', icon: 'cloud-off-outline', step: toResult(text, stay) }),
  submitted: (text, stay) => ({
    tone: 'blue',
    icon: 'timer-sand',
    detail: stay.hasCode && text.t('home.phases.submitted.detail'),
    step: toResult(text, stay),
  }),
  returned(text, stay) {
    const { flaggedCount: count, flaggedPhotoKey } = stay.moveOut;
    const label = count
      ? text.t('home.phases.returned.fixItems', { count })
      : text.t('home.phases.returned.action');
    return {
      tone: 'amber',
      icon: 'undo',
      // The title is the reviewer's note, which may be long.
      titleLines: 3,
      detail: decidedBy(text, stay),
      photo: flaggedPhotoKey,
      step: inMoveOut(stay, label),
    };
  },
  approved: (text, stay) => ({
    tone: 'green',
    icon: 'check-circle-outline',
    detail: decidedBy(text, stay),
    step: toResult(text, stay),
  }),
  closed: withoutRoom,
  cancelled: withoutRoom,
};

/** Takes the place of a closed stay's card, which would say that all is done. */
const damageCard = (text, stay) => ({
  tone: 'red',
  icon: 'alert-octagon-outline',
  label: text.t('moveOut.findings.title'),
  title: text.t('moveOut.findings.headline', { count: stay.moveOut.findingCount }),
  step: toResult(text, stay),
});

/** `text` is what `useText` gives. */
export function describePhase(text, stay) {
  const { phase } = stay;
  if (stay.closedAt && stay.moveOut?.findingCount > 0) return damageCard(text, stay);
  if (!CARDS[phase]) return null;
  const params = {
    property: stay.propertyName,
    end: text.format.day(stay.end),
    due: text.format.day(moveOutDueOn(stay)),
    note: stay.moveOut?.returnNote,
  };
  const isChangingRooms = stay.movesOn && ['moveOutOpen', 'lastDay'].includes(phase);
  return {
    label: text.t(`home.phases.${isChangingRooms ? 'movedOn' : phase}.label`),
    title: text.t(`home.phases.${phase}.title`, params),
    ...CARDS[phase](text, stay),
  };
}
