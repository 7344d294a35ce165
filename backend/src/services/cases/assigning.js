import { invalidField } from '../../errors.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { moveCase } from './lifecycle.js';
import { lockCase } from './progress.js';

const assignableStaff = ({ db }) =>
  db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('role', '=', 'staff')
    .where('deactivatedAt', 'is', null);

export const listAssignees = async (call) => ({
  items: await assignableStaff(call).orderBy('searchText').execute(),
  next: null,
});

export async function refuseUnassignable(call, assigneeId) {
  if (assigneeId && !(await assignableStaff(call).where('id', '=', assigneeId).executeTakeFirst())) {
    throw invalidField('assigneeId', 'invalid');
  }
}

/** Hands a case to a staff member, or with null to nobody. */
export async function assignCase(call, { id, assigneeId, base }) {
  const record = await lockCase(call, id);
  refuseStaleEdit(record, { assigneeId, base });
  await refuseUnassignable(call, assigneeId);
  if (assigneeId !== record.assigneeId) await moveCase(call, record, { changes: { assigneeId } });
  return id;
}
