// Staff's inspections, the damage that they find, and what the resident and the company say to it.
import { updateRow } from '../../database/rows.js';
import { found } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { queueMail } from '../../mail/queue.js';
import { activeContacts } from '../../policies/decisions.js';
import { announceStay } from '../../records/stays.js';
import { moveCase } from '../cases/lifecycle.js';
import { askForRetakes } from '../checklists/references.js';
import { moveOutNotice } from './notices.js';
import { storeChecklistWith } from './snapshot.js';
import { lockMoveOut, openDraft } from './state.js';
import { addStatement } from './statements.js';
import { storeTally } from './tally.js';

const partiesOf = ({ db }, stay) =>
  db
    .selectFrom('users')
    .select(['id', 'wantsMail'])
    .where('id', '=', stay.userId)
    .where('deactivatedAt', 'is', null)
    .unionAll(activeContacts(db).select(['id', 'wantsMail']).where('companyId', '=', stay.companyId))
    .execute();

/** Tells the resident and the company's contacts. The bell does not repeat what the move-out's own row says. */
async function tellParties(call, { stay, record }, text, { mail = false } = {}) {
  const notice = moveOutNotice(text, stay);
  const hasRow = record && (record.status !== 'draft' || record.overdue);
  for (const { id, wantsMail } of await partiesOf(call, stay)) {
    if (!hasRow) await notify(call, id, notice);
    if (mail && wantsMail) await queueMail(call, id, [notice]);
  }
}

/** Puts `event` on the move-out's timeline, and brings its inbox row up to date. */
async function recordOnCase(call, { stay, record }, event) {
  if (record) await moveCase(call, record, event);
  await storeTally(call, stay);
  announceStay(call, stay);
}

async function addFindings(call, stay, inspectionId, findings) {
  for (const { itemId, condition, ...words } of findings) {
    await storeChecklistWith(call, stay, itemId);
    const columns = { inspectionId, itemId, condition, byUserId: call.user.id };
    await addStatement(call, 'findings', stay, words, columns);
  }
  const itemIds = findings.map(({ itemId }) => itemId);
  await askForRetakes(call, stay.roomId, itemIds);
}

export async function addInspection(call, input) {
  const { id, comment, photoKeys, findings } = input;
  const moveOut = await lockMoveOut(call, id);
  const { stay } = moveOut;
  const inspectionId = await addStatement(call, 'inspections', stay, input, {
    comment: comment ?? '',
    clientId: call.clientId,
    isItemised: Number(Boolean(findings)),
    byUserId: call.user.id,
  });

  let { record } = moveOut;
  const isDamageFound = findings?.length > 0;
  if (isDamageFound) {
    await addFindings(call, stay, inspectionId, findings);
    // Damage needs a row in the inbox, also when nobody ever began the move-out.
    record ??= await openDraft(call, moveOut, stay.closedAt && { status: 'withdrawn' });
    await tellParties(call, { stay, record }, 'moveOut.notices.damageFound', { mail: true });
  } else {
    await tellParties(call, moveOut, findings ? 'moveOut.notices.nothingFound' : 'moveOut.notices.inspected');
  }
  await recordOnCase(
    call,
    { stay, record },
    { comment, photoKeys, reason: isDamageFound ? 'damage_found' : 'inspected' },
  );
  return id;
}

async function lockFinding(call, { id, findingId }) {
  const moveOut = await lockMoveOut(call, id);
  const finding = await call.db
    .selectFrom('findings')
    .selectAll()
    .where((eb) => eb.and({ id: findingId, stayId: id }))
    .executeTakeFirst();
  return { ...moveOut, finding: found(finding) };
}

/** A response is kept also when the finding has been withdrawn meanwhile. Each side's latest one counts. */
export async function respondToFinding(call, input) {
  const moveOut = await lockFinding(call, input);
  const { stay, finding } = moveOut;
  await addStatement(call, 'findingResponses', stay, input, {
    clientId: call.clientId,
    findingId: finding.id,
    agrees: Number(input.agrees),
    byUserId: call.user.id,
  });
  if (!input.agrees && !finding.withdrawnAt)
    await notify(call, finding.byUserId, moveOutNotice('moveOut.notices.disputed', stay));
  await recordOnCase(call, moveOut, {
    comment: input.comment,
    photoKeys: input.photoKeys,
    reason: input.agrees ? 'damage_agreed' : 'damage_disputed',
  });
  return stay.id;
}

/** The finding stays in the evidence, and no longer counts. A second withdrawal adds only its reason, as a comment. */
export async function withdrawFinding(call, input) {
  const moveOut = await lockFinding(call, input);
  const { stay, finding } = moveOut;
  if (!finding.withdrawnAt) {
    await updateRow(call.db, 'findings', finding.id, {
      withdrawnAt: call.now,
      withdrawnBy: call.user.id,
      withdrawReason: input.reason,
    });
    await tellParties(call, moveOut, 'moveOut.notices.findingWithdrawn', { mail: true });
  }
  await recordOnCase(call, moveOut, { comment: input.reason, reason: 'damage_withdrawn' });
  return stay.id;
}

/** For Home: each of the resident's stays with findings that they have not responded to, however long ago it closed. */
export const unansweredFindings = ({ db, user }) =>
  db
    .selectFrom('stays')
    .innerJoin('findings', 'findings.stayId', 'stays.id')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .select(['stays.id as stayId', 'rooms.label as roomLabel', 'properties.name as propertyName'])
    .select((eb) => eb.fn.countAll().as('count'))
    .where('stays.userId', '=', user.id)
    .where('withdrawnAt', 'is', null)
    .where((eb) => {
      const responses = eb.selectFrom('findingResponses as responses').select('responses.id');
      const own = responses
        .whereRef('responses.stayId', '=', 'stays.id')
        .where('responses.byUserId', '=', user.id);
      return eb.not(eb.exists(own.whereRef('findingId', '=', 'findings.id')));
    })
    .groupBy(['stays.id', 'rooms.label', 'properties.name'])
    .execute();
