// Everything that is known about a stay's move-out. The screens and the PDF both read it from here.
import { inLanguage } from '@tenant-housing/common/rules/checklists';
import { lastCountingRound } from '@tenant-housing/common/rules/evidence';
import { byAuthority, departureOf } from '@tenant-housing/common/rules/moveOuts';
import { found } from '../../errors.js';
import { nameOfCompany } from '../../records/companies.js';
import { loadStay } from '../../records/stays.js';
import { mayDecide } from '../../policies/decisions.js';
import { itemsOfStay } from './snapshot.js';
import { moveOutCases, moveOutOf, withPhotoKeys } from './state.js';

const withAuthor = (db, table) =>
  db
    .selectFrom(table)
    .innerJoin('users', 'users.id', `${table}.byUserId`)
    .selectAll(table)
    .select(['users.name as byName', 'users.role as byRole']);

const QUERIES = {
  moveOutAnswers: (db) =>
    withAuthor(db, 'moveOutAnswers').select((eb) =>
      moveOutCases(eb)
        .select('cases.id')
        .whereRef('cases.stayId', '=', 'moveOutAnswers.stayId')
        .as('moveOutId'),
    ),
  inspections: (db) => withAuthor(db, 'inspections'),
  findings: (db) =>
    withAuthor(db, 'findings')
      .leftJoin('users as withdrawer', 'withdrawer.id', 'withdrawnBy')
      .select(['withdrawer.name as withdrawnByName', 'withdrawnBy as withdrawReasonBy']),
  findingResponses: (db) => withAuthor(db, 'findingResponses'),
  moveInNotes: (db) => db.selectFrom('moveInNotes').selectAll(),
};

async function entriesOf({ db }, table, stayId) {
  const rows = await QUERIES[table](db).where('stayId', '=', stayId).orderBy(`${table}.id`).execute();
  return rows.map((row) => ({ ...withPhotoKeys(row), isLate: Boolean(row.isLate) }));
}

/** One answer or move-in note, for those who see its stay. */
export async function loadEntry(call, table, id) {
  const row = found(await QUERIES[table](call.db).where(`${table}.id`, '=', id).executeTakeFirst());
  await loadStay(call, row.stayId);
  return withPhotoKeys(row);
}

const endedRounds = ({ db }, stayId) =>
  db
    .selectFrom('moveOutRounds')
    .leftJoin('users as submitter', 'submitter.id', 'submittedBy')
    .leftJoin('users as decider', 'decider.id', 'decidedBy')
    .leftJoin('users as issuer', 'issuer.id', 'moveOutRounds.issuedBy')
    .selectAll('moveOutRounds')
    .select(['submitter.name as presentName', 'issuer.name as issuedByName'])
    .select(['decider.name as decidedByName', 'decider.role as decidedByRole', 'decidedBy as noteBy'])
    .where('stayId', '=', stayId)
    .orderBy('round')
    .execute();

async function findingsOf(call, stayId) {
  const findings = await entriesOf(call, 'findings', stayId);
  const responses = await entriesOf(call, 'findingResponses', stayId);
  return findings.map((finding) => ({
    ...finding,
    responses: responses
      .filter(({ findingId }) => findingId === finding.id)
      .map((response) => ({ ...response, agrees: Boolean(response.agrees) })),
  }));
}

/** What was said and decided, the same for every reader. `moveOut` is what `moveOutOf` gives. */
export async function readEvidence(call, { stay, status, round }) {
  const entries = await entriesOf(call, 'moveOutAnswers', stay.id);
  const ofRound = (number, isLate) =>
    entries.filter((answer) => answer.round === number && answer.isLate === isLate);
  const rounds = (await endedRounds(call, stay.id)).map(({ presentName, ...ended }) => ({
    ...ended,
    submittedByName: ended.submittedByName ?? presentName,
    flaggedItemIds: JSON.parse(ended.flaggedItemIds),
    ...byAuthority(ofRound(ended.round, false)),
    lateNotes: ofRound(ended.round, true),
  }));
  // A closed stay has no further round, so it keeps showing the last one.
  const shown = (stay.closedAt && lastCountingRound(rounds)) || {
    round,
    ...byAuthority(ofRound(round, false)),
  };
  const inspections = await entriesOf(call, 'inspections', stay.id);
  const notes = await entriesOf(call, 'moveInNotes', stay.id);

  return {
    status,
    round: shown.round,
    items: await itemsOfStay(call, stay),
    answers: shown.answers,
    staffAnswers: shown.staffAnswers,
    rounds,
    departure: departureOf(stay, rounds.at(-1), call.settings.timeZone),
    moveInNotes: notes.map((note) => ({ ...note, byUserId: stay.userId })),
    inspections,
    findings: inspections.length > 0 ? await findingsOf(call, stay.id) : [],
  };
}

/** Every entry that holds someone's words and photos. */
const statementsOf = ({ answers, staffAnswers, rounds, moveInNotes, inspections, findings }) => [
  ...answers,
  ...staffAnswers,
  ...rounds.flatMap((round) => [...round.answers, ...round.staffAnswers, ...round.lateNotes]),
  ...moveInNotes,
  ...inspections,
  ...findings.flatMap((finding) => [finding, ...finding.responses]),
];

/** When each photo reached the server, which no device's clock can change. */
async function photoDates({ db }, entries) {
  const keys = [...new Set(entries.flatMap((entry) => entry.photoKeys))];
  const rows = await db.selectFrom('media').select(['key', 'createdAt']).where('key', 'in', keys).execute();
  return Object.fromEntries(rows.map(({ key, createdAt }) => [key, createdAt]));
}

const defectsOf = ({ db, user }, stayId) =>
  user.role === 'staff'
    ? db.selectFrom('moveOutDefects').selectAll().where('stayId', '=', stayId).execute()
    : [];

export async function loadEvidence(call, stayId) {
  const stay = await loadStay(call, stayId);
  found(stay.userId);
  const moveOut = await moveOutOf(call, stay);
  const { record } = moveOut;
  const evidence = await readEvidence(call, moveOut);
  const latest = evidence.rounds.at(-1);

  return {
    ...evidence,
    id: record?.id ?? null,
    stayId,
    stay: { ...stay, companyName: await nameOfCompany(call, stay.companyId) },
    overdue: Boolean(record?.overdue),
    canDecide: Boolean(record) && (await mayDecide(call, record)),
    revision: record?.revision ?? 0,
    submittedAt: latest?.submittedAt ?? null,
    leavesAt: latest?.leavesAt ?? null,
    returnNote: latest?.decision === 'returned' ? latest.note : null,
    returnNoteBy: latest?.decidedBy,
    decidedBy: latest?.decidedBy ?? null,
    items: evidence.items.map((item) => inLanguage(item, call.user.language)),
    defects: await defectsOf(call, stayId),
    photoDates: await photoDates(call, statementsOf(evidence)),
  };
}
