// Every type of case is opened and moved here, so that each change has its event, its unread mark and its hint.
import { awaitsDecision, isOpenStatus, newsOf } from '@tenant-housing/common/rules/cases';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { insertRow } from '../../database/prepared.js';
import { newId, updateRow } from '../../database/rows.js';
import { publish } from '../../events/hints.js';
import { caseAudience } from '../../policies/cases.js';
import { noteMaskedTexts } from '../../policies/masking/maskedSearch.js';

async function addEvent({ db, user, now, clientId }, targetId, event) {
  const { from = null, to, comment, photoKeys = [], changes = {} } = event;
  const id = newId();
  await insertRow({ db }, 'statusEvents', {
    id,
    clientId,
    targetId,
    from,
    to,
    comment: comment || null,
    photoKeys: JSON.stringify(photoKeys),
    scheduledDate: changes.scheduledDate,
    ...('assigneeId' in changes && { assigns: 1, assigneeId: changes.assigneeId }),
    byUserId: user?.id ?? null,
    at: now,
  });
  await noteMaskedTexts({ db }, [{ id, targetId, comment, byUserId: user?.id }]);
  return id;
}

const activity = ({ user, now }, type, status, waitingSince) => ({
  status,
  isOpen: Number(isOpenStatus(status)),
  waitingSince: awaitsDecision(type, status) ? (waitingSince ?? now) : null,
  activityAt: now,
  activityBy: user?.id ?? null,
});

// The mark is all that a write stores for its mail. services/inbox/mail.js finds the readers afterwards.
const newsMark = ({ now }, record) => newsOf(record) && { newsAt: now };

/** `fields` are columns of `cases`; `type`, `roomId` and `propertyId` are needed. Gives the new row. */
export async function createCase(call, { status = 'new', text = '', photoKeys = [], ...fields }) {
  const record = {
    id: newId(),
    clientId: call.clientId,
    ...fields,
    text,
    searchText: fold(`${text} ${fields.location ?? ''}`),
    photoKeys: JSON.stringify(photoKeys),
    ...activity(call, fields.type, status),
    ...newsMark(call, { ...fields, status }),
    createdAt: call.now,
  };
  await insertRow(call, 'cases', record);
  await noteMaskedTexts(call, [record]);
  await addEvent(call, record.id, { to: status });
  publish(call, 'inbox:new', caseAudience(record), { kind: record.type, id: record.id, status });
  return record;
}

/** Adds an event, with or without a new status, and sets the columns in `changes`. Gives the event's id. */
export async function moveCase(call, record, { to = record.status, comment, photoKeys, changes }) {
  await updateRow(call.db, 'cases', record.id, {
    ...changes,
    ...activity(call, record.type, to, record.waitingSince),
    ...(to !== record.status && to !== 'seen' && newsMark(call, { ...record, status: to })),
    revision: sql`revision + 1`,
  });
  publish(call, 'status:changed', caseAudience(record), { kind: record.type, id: record.id, status: to });
  return addEvent(call, record.id, { from: record.status, to, comment, photoKeys, changes });
}
