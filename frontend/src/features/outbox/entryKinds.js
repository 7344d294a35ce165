// How the outbox screen shows each kind: its icon, the step or type that it names, and where it leads.
import { dotted } from '@tenant-housing/common/text/names';
import { caseStatusText } from '@tenant-housing/common/text/statuses';

const toReport = ({ roomId }, { role }) => (role === 'resident' ? '/reports' : roomId && `/rooms/${roomId}`);
const toMoveOut = ({ stayId }) => stayId && `/stays/${stayId}/move-out`;
const toMoveIn = ({ stayId }) => `/stays/${stayId}/move-in`;
const toClock = () => '/clock';

const LOOKS = {
  defect: { icon: 'wrench-outline', link: toReport },
  request: { icon: 'broom', link: toReport, detail: (t, { type }) => t(`reports.services.${type}`) },
  enquiry: { icon: 'chat-question-outline', link: () => '/inbox' },
  caseEvent: {
    icon: 'comment-text-outline',
    link: ({ caseId }) => `/cases/${caseId}`,
    detail: (t, { caseType: type, to: status, reason, internal }) =>
      internal
        ? t('inbox.events.note')
        : status && t('outbox.step', { status: caseStatusText(t, { type, status, reason }) }),
  },
  message: {
    icon: 'message-text-outline',
    link: ({ threadUserId }, { role }) => (role === 'resident' ? '/messages' : `/threads/${threadUserId}`),
  },
  signature: { icon: 'draw', link: ({ documentId }) => `/documents/${documentId}` },
  moveOutAnswer: { detail: (t, { condition }) => condition && t(`status.${condition}`) },
  arrival: { icon: 'map-marker-check-outline', link: () => '/home' },
  moveInNote: { link: toMoveIn },
  moveInCheck: { link: toMoveIn },
  referencePhoto: { icon: 'camera-outline', link: () => '/reference' },
  roomCleaned: {
    icon: 'broom',
    link: () => '/turnarounds',
    detail: (t, { cleaned }) =>
      cleaned ? t('portfolio.columns.roomCleaned') : t('stays.notReady.roomCleaned'),
  },
  clockStart: { icon: 'timer-play-outline', link: toClock },
  clockStop: { icon: 'timer-stop-outline', link: toClock },
};

/** What is not listed is part of a move-out. */
export const looksOf = (kind) => ({ icon: 'clipboard-check-outline', link: toMoveOut, ...LOOKS[kind] });

export const nameOfEntry = (t, { kind, label }) => dotted([t(`outbox.kinds.${kind}`), label]);
