import { byAuthority, takesAnswers } from '@tenant-housing/common/rules/moveOuts';

export const WAITING_KINDS = [
  'moveOutAnswer',
  'moveOutSubmit',
  'moveInNote',
  'inspection',
  'findingResponse',
];

export const isBy = (user) => (entry) =>
  user.role === 'resident' ? entry.byRole === 'resident' : entry.byUserId === user.id;

/** A checklist that an earlier release cached on the device lacks these, and must still open offline. */
export const completed = (stored) => ({
  findings: [],
  staffAnswers: [],
  departure: stored.stay.end,
  ...stored,
  rounds: stored.rounds.map((round) => ({ staffAnswers: [], ...round })),
});

const byItem = (answers) => Object.fromEntries(answers.map((answer) => [answer.itemId, answer]));

const findingsIn = ({ findings = [], ...inspection }) =>
  findings.map((finding) => ({
    ...inspection,
    comment: null,
    ...finding,
    id: `${inspection.id}:${finding.itemId}`,
    inspectionId: inspection.id,
    responses: [],
  }));

/** The server's move-out with the user's outbox `entries` laid over it. */
export function withWaiting(stored, entries, user) {
  const author = { byUserId: user.id, byName: user.name, byRole: user.role };
  const asRecord = (entry) => ({
    ...entry.payload,
    ...author,
    id: entry.clientId,
    at: entry.createdAt,
    entry,
  });
  const ofKind = (kind) =>
    entries.filter((entry) => entry.kind === kind && entry.payload.stayId === stored.stayId);
  // What waits for a round that has ended meanwhile arrives as a late note, and changes no answer.
  const inRound = (kind) =>
    ofKind(kind).filter(
      (entry) => takesAnswers(stored.status) && !stored.stay.closedAt && entry.payload.round === stored.round,
    );

  const all = [...stored.answers, ...stored.staffAnswers];
  const ownAnswerTo = byItem([...all.filter(isBy(user)), ...inRound('moveOutAnswer').map(asRecord)]);
  const othersAnswers = all.filter((answer) => !isBy(user)(answer));
  const { answers, staffAnswers } = byAuthority([...othersAnswers, ...Object.values(ownAnswerTo)]);
  const inspections = ofKind('inspection').map(asRecord);
  const responses = ofKind('findingResponse').map(asRecord);
  const withResponses = (finding) => ({
    ...finding,
    responses: [...finding.responses, ...responses.filter(({ findingId }) => findingId === finding.id)],
  });

  return {
    ...stored,
    answers,
    staffAnswers,
    answerTo: byItem(answers),
    ownAnswerTo,
    othersAnswers,
    waitingAnswers: inRound('moveOutAnswer'),
    waitingSubmit: inRound('moveOutSubmit').at(-1),
    moveInNotes: [...stored.moveInNotes, ...ofKind('moveInNote').map(asRecord)],
    inspections: [...stored.inspections, ...inspections],
    findings: [...stored.findings.map(withResponses), ...inspections.flatMap(findingsIn)],
    flaggedItemIds: stored.status === 'returned' ? stored.rounds.at(-1).flaggedItemIds : [],
  };
}
