// Every type of case is opened and moved here, so that each change has its event, its unread mark and its hint.
import {
  awaitsDecision,
  happeningOf,
  isLiveLockOut,
  isOpenStatus,
  newsOf,
} from '@tenant-housing/common/rules/cases';
import { fold } from '@tenant-housing/common/text/fold';
import { sql } from 'kysely';
import { insertRow } from '../../database/prepared.js';
import { newId, updateRow } from '../../database/rows.js';
import { placeOf, publish } from '../../events/hints.js';
import { caseAudience } from '../../policies/cases.js';
import { waitAfter, waitOfNewCase } from './waiting.js';
import { noteMaskedTexts } from '../../policies/masking/maskedSearch.js';

/** Writes to the timeline alone: the case does not change, and nobody hears of it. Gives the event's id. */
export async function addEvent(
  { db, user, now, clientId, writtenAt },
  targetId,
  { comment, photoKeys = [], ...columns },
) {
  const id = newId();
  await insertRow({ db }, 'statusEvents', {
    id,
    clientId,
    targetId,
    ...columns,
    comment: comment || null,
    searchText: fold(comment ?? ''),
    photoKeys: JSON.stringify(photoKeys),
    byUserId: user?.id ?? null,
    writtenAt,
    at: now,
  });
  await noteMaskedTexts({ db }, [{ id, targetId, comment, byUserId: user?.id }]);
  return id;
}

/** All that the app needs to word a notification, and to tell whom and which lists it concerns. */
export const hintOf = ({ user }, record, about) => ({
  kind: record.type,
  id: record.id,
  status: record.status,
  about,
  ...placeOf(record),
  lockOut: isLiveLockOut(record),
  pressing: Boolean(record.urgent || record.chased || record.overdue),
  findingCount: record.findingCount,
  reporterId: record.reporterId,
  assigneeId: record.assigneeId,
  byName: user?.name,
  byRole: user?.role,
});

const activity = ({ user, now }, type, status, waitingSince) => ({
  status,
  isOpen: Number(isOpenStatus(status)),
  waitingSince: awaitsDecision(type, status) ? (waitingSince ?? now) : null,
  activityAt: now,
  activityBy: user?.id ?? null,
});

// The mark is all that a write stores for its mail. views/inbox/mail.js finds the readers afterwards.
const newsMark = ({ now }, record) => newsOf(record) && { newsAt: now };

/** `fields` are columns of `cases`, of which `type` is needed. Gives the new row. */
export async function createCase(
  call,
  { id = newId(), status = 'new', text = '', photoKeys = [], ...fields },
) {
  const record = {
    id,
    clientId: call.clientId,
    ...fields,
    text,
    searchText: fold(`${text} ${fields.location ?? ''}`),
    photoKeys: JSON.stringify(photoKeys),
    ...activity(call, fields.type, status),
    ...newsMark(call, { ...fields, status }),
    ...waitOfNewCase(call, { ...fields, status }),
    writtenAt: call.writtenAt,
    createdAt: call.now,
  };
  await insertRow(call, 'cases', record);
  await noteMaskedTexts(call, [record]);
  await addEvent(call, record.id, { to: status });
  publish(call, 'inbox:new', caseAudience(record), hintOf(call, record, 'status'));
  return record;
}

/** Keeps what the user has yet to read, before their own activity covers it. */
const priorActivity = ({ user }) => {
  const unlessOwn = (own, others) =>
    sql`case when "activityBy" = ${user?.id ?? ''} then ${sql.ref(own)} else ${sql.ref(others)} end`;
  return {
    priorAt: unlessOwn('priorAt', 'activityAt'),
    priorRevision: unlessOwn('priorRevision', 'revision'),
  };
};

/** Adds an event, with or without a new status, and sets the columns in `changes`. Gives the event's id. */
export async function moveCase(call, record, move) {
  const { to = record.status, comment, photoKeys = [], reason, droppedStep, changes = {} } = move;
  const event = {
    ...{ from: record.status, to, comment, photoKeys, reason, droppedStep },
    scheduledDate: changes.scheduledDate,
    ...('assigneeId' in changes && { assigns: 1, assigneeId: changes.assigneeId }),
  };
  const wait = waitAfter(call, record, event);
  const isStep = to !== record.status && to !== 'seen';
  const columns = {
    ...changes,
    ...wait,
    ...activity(call, record.type, to, record.waitingSince),
    ...(isStep && { reason: reason ?? null }),
    commenterId: (comment && call.user?.id) || null,
  };
  const moved = { ...record, ...columns };
  const answersReporter = record.askedBy && !moved.askedBy && newsOf(moved) === 'result';
  await updateRow(call.db, 'cases', record.id, {
    ...columns,
    ...priorActivity(call),
    ...((isStep || answersReporter) && newsMark(call, moved)),
    revision: sql`revision + 1`,
  });
  publish(call, 'status:changed', caseAudience(record), {
    ...hintOf(call, moved, happeningOf(event)),
    formerAssigneeId: record.assigneeId,
  });
  return addEvent(call, record.id, event);
}
