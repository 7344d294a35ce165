// Turns the `newsAt` marks that writes leave on cases into mail: for each reader, one for each lock-out and one for the rest.
import { CASE_KINDS } from '@tenant-housing/common/rules/caseKinds';
import { isLiveLockOut, newsOf } from '@tenant-housing/common/rules/cases';
import { later, MINUTE } from '@tenant-housing/common/rules/dates';
import { placeName } from '@tenant-housing/common/text/names';
import { startCall, transact } from '../../database/write.js';
import { groupBy } from '../../groupBy.js';
import { queueMail } from '../../mail/queue.js';
import { companyDecides } from '../../policies/decisions.js';

/** How long news waits for more of its kind. A new defect or an urgent request does not wait. */
const GATHERING_TIME = MINUTE;
const MOST_AT_ONCE = 2000;
const MOST_IN_A_MAIL = 20;

const STAFF = 'staff';

const markedCases = ({ db }) =>
  db
    .selectFrom('cases')
    .leftJoin('rooms', 'rooms.id', 'cases.roomId')
    .leftJoin('properties', 'properties.id', 'cases.propertyId')
    .leftJoin('companies', 'companies.id', 'cases.companyId')
    .leftJoin('users', 'users.id', 'cases.reporterId')
    .select([
      'cases.id',
      'type',
      'status',
      'urgent',
      'text',
      'newsAt',
      'cases.companyId',
      'reporterId',
      'stayId',
    ])
    .select(['reason', 'findingCount', 'chased', 'lockOut', 'escalatedAt', 'companies.name as company'])
    .select(['requestedEnd', 'users.name', 'rooms.label as room', 'properties.name as property'])
    .select((eb) => companyDecides(eb).as('companyDecides'))
    .where('newsAt', 'is not', null)
    .orderBy('newsAt')
    .limit(MOST_AT_ONCE)
    .execute();

/** All of staff, a company's contacts or one resident. Nobody, when the case has moved on since its mark. */
function audienceOf(record) {
  const decider = record.companyDecides ? record.companyId : STAFF;
  return { report: STAFF, decision: decider, result: record.reporterId }[newsOf(record)];
}

/** The cases of each audience that has waited long enough for one of them. */
function dueByAudience(records, now) {
  const batches = groupBy(records, audienceOf);
  const isDue = (record) => newsOf(record) === 'report' || record.newsAt <= later(now, -GATHERING_TIME);
  return [...batches].filter(([audience, batch]) => !audience || batch.some(isDue));
}

const readersOf = ({ db }, audience) =>
  db
    .selectFrom('users')
    .select(['id', 'wantsMail'])
    .where((eb) =>
      audience === STAFF
        ? eb('role', '=', 'staff')
        : eb.or([eb('id', '=', audience), eb.and({ companyId: audience, role: 'company' })]),
    )
    .where('activatedAt', 'is not', null)
    .where('deactivatedAt', 'is', null)
    .execute();

function subjectOf(record) {
  if (record.status === 'approved' && record.findingCount > 0) return 'approvedWithDamage';
  if (newsOf(record) === 'result') return record.status;
  if (isLiveLockOut(record)) return record.escalatedAt ? 'stillLockedOut' : 'lockOut';
  return record.chased ? 'chased' : (record.reason ?? record.type);
}

function partOf(record) {
  const { id, type, name, property, room, company, requestedEnd } = record;
  const place = placeName({ propertyName: property, roomLabel: room }) || company;
  return {
    text: `inbox.mail.${subjectOf(record)}`,
    params: { name, place, summary: record.text, end: requestedEnd },
    byUserId: record.reporterId,
    link: (newsOf(record) === 'result' && CASE_KINDS[type].ownLink?.(record)) || `/cases/${id}`,
  };
}

function partsOf(records) {
  const urgentFirst = [...records].sort((one, other) => other.urgent - one.urgent);
  const parts = urgentFirst.slice(0, MOST_IN_A_MAIL).map(partOf);
  const count = records.length - parts.length;
  return count > 0 ? [...parts, { text: 'inbox.mail.more', params: { count }, link: '/inbox' }] : parts;
}

/** Takes the marks off, and gives the cases that no other process or later change got to first. */
async function claim({ db }, batch) {
  const rows = await db
    .updateTable('cases')
    .set({ newsAt: null })
    .where(
      'id',
      'in',
      batch.map(({ id }) => id),
    )
    .where('newsAt', '<=', batch.at(-1).newsAt)
    .returning('id')
    .execute();
  const claimed = new Set(rows.map(({ id }) => id));
  return batch.filter(({ id }) => claimed.has(id));
}

async function mailAudience(call, audience, batch) {
  const records = await claim(call, batch);
  if (!audience) return;
  for (const reader of await readersOf(call, audience)) {
    const news = records.filter((record) => audience !== STAFF || record.reporterId !== reader.id);
    // With the app closed, a mail's subject is the only way to learn that someone stands at a locked door.
    for (const lockOut of news.filter(isLiveLockOut)) await queueMail(call, reader.id, [partOf(lockOut)]);
    const rest = news.filter((record) => !isLiveLockOut(record));
    if (reader.wantsMail && rest.length > 0) await queueMail(call, reader.id, partsOf(rest));
  }
}

/** Without a mail server the marks wait, so that one added later sends only what still matters. */
export async function queueActivityMail(runtime) {
  if (!runtime.settings.smtpUrl) return;
  const reading = startCall(runtime);
  for (const [audience, batch] of dueByAudience(await markedCases(reading), reading.now)) {
    await transact(runtime, null, (call) => mailAudience(call, audience, batch));
  }
}
