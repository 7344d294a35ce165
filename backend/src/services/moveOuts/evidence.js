// Everything that is known about a stay's move-out. The screens and the PDF both read it from here.
import { found } from '../../errors.js';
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
  moveInNotes: (db) => db.selectFrom('moveInNotes').selectAll(),
};

async function entriesOf({ db }, table, stayId) {
  const rows = await QUERIES[table](db).where('stayId', '=', stayId).orderBy(`${table}.id`).execute();
  return rows.map((row) => ({ ...withPhotoKeys(row), isLate: Boolean(row.isLate) }));
}

/** One answer, move-in note or inspection, for those who see its stay. */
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
    .select(['submitter.name as submittedByName', 'issuer.name as issuedByName'])
    .select(['decider.name as decidedByName', 'decider.role as decidedByRole'])
    .where('stayId', '=', stayId)
    .orderBy('round')
    .execute();

/** When each photo reached the server, which no device's clock can change. */
async function photoDates({ db }, entries) {
  const keys = [...new Set(entries.flatMap((entry) => entry.photoKeys))];
  const rows = await db.selectFrom('media').select(['key', 'createdAt']).where('key', 'in', keys).execute();
  return Object.fromEntries(rows.map(({ key, createdAt }) => [key, createdAt]));
}

async function companyName({ db }, { companyId }) {
  const company = await db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', companyId)
    .executeTakeFirst();
  return company?.name ?? null;
}

const defectsOf = ({ db, user }, stayId) =>
  user.role === 'staff'
    ? db.selectFrom('moveOutDefects').selectAll().where('stayId', '=', stayId).execute()
    : [];

export async function loadEvidence(call, stayId) {
  const stay = await loadStay(call, stayId);
  found(stay.userId);
  const { record, status, round } = await moveOutOf(call, stay);
  const items = await itemsOfStay(call, stay);
  const answers = await entriesOf(call, 'moveOutAnswers', stayId);
  const moveInNotes = await entriesOf(call, 'moveInNotes', stayId);
  const inspections = await entriesOf(call, 'inspections', stayId);

  const ofRound = (number, isLate) =>
    answers.filter((answer) => answer.round === number && answer.isLate === isLate);
  const rounds = (await endedRounds(call, stayId)).map((ended) => ({
    ...ended,
    flaggedItemIds: JSON.parse(ended.flaggedItemIds),
    answers: ofRound(ended.round, false),
    lateNotes: ofRound(ended.round, true),
  }));
  const latest = rounds.at(-1);

  return {
    id: record?.id ?? null,
    stayId,
    stay: { ...stay, companyName: await companyName(call, stay) },
    status,
    round,
    overdue: Boolean(record?.overdue),
    canDecide: Boolean(record) && (await mayDecide(call, record)),
    submittedAt: latest?.submittedAt ?? null,
    leavesAt: latest?.leavesAt ?? null,
    returnNote: latest?.note ?? null,
    decidedBy: latest?.decidedBy ?? null,
    items,
    answers: ofRound(round, false),
    rounds,
    moveInNotes,
    inspections,
    defects: await defectsOf(call, stayId),
    photoDates: await photoDates(call, [...answers, ...moveInNotes, ...inspections]),
  };
}
