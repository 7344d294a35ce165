import { fold } from '@tenant-housing/common/text/fold';
import { inTurns } from '../../database/inTurns.js';
import { lockRows, updateRow } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { endAllSessions } from '../../services/auth/sessions.js';
import { keepSignersName } from '../../services/documents/signing.js';
import { phoneColumns } from '../../services/invites/people.js';
import { loadCompany } from '../../services/places/companies.js';
import { refuseStaleEdit } from '../../records/edits.js';
import { staysWithNames } from '../../records/stays.js';
import { reviewLock } from '../../services/locks/lockJobs.js';
import { announcePerson } from '../../services/people/announcing.js';
import { loadPerson } from '../../services/people/directory.js';
import { endRunningEntry } from '../../services/timeEntries/clocking.js';
import { changeAddress } from './changeAddress.js';

export async function lockPerson(call, id) {
  await lockRows(call.db, 'users', [id]);
  const person = await loadPerson(call, id);
  if (person.erasedAt) throw new Refusal('person_erased');
  return person;
}

export const openStaysOf = (db, userId) =>
  staysWithNames(db).where('stays.userId', '=', userId).where('closedAt', 'is', null).execute();

async function reviewLocksOf(call, person) {
  const roomIds = (await openStaysOf(call.db, person.id)).map(({ roomId }) => roomId);
  await lockRows(call.db, 'rooms', roomIds);
  for (const roomId of roomIds) await reviewLock(call, roomId);
}

/** Someone who has never signed in might never do so, and so does not count. */
async function refuseLastStaff({ db }, person) {
  const staff = db.selectFrom('users').select('id').where('role', '=', 'staff');
  await lockRows(db, 'users', staff);
  const successors = staff
    .where('id', '!=', person.id)
    .where('activatedAt', 'is not', null)
    .where('deactivatedAt', 'is', null);
  if (!(await successors.limit(1).executeTakeFirst())) throw new Refusal('last_staff');
}

export async function deactivate(call, person) {
  const { db, now } = call;
  if (person.deactivatedAt) return;
  if (person.role === 'staff') {
    await refuseLastStaff(call, person);
    await endRunningEntry(db, person.id, now);
    await db
      .updateTable('cases')
      .set({ assigneeId: null })
      .where('assigneeId', '=', person.id)
      .where('isOpen', '=', 1)
      .execute();
  }
  await updateRow(db, 'users', person.id, { deactivatedAt: now, pushToken: null });
  await endAllSessions(call, person.id);
  await reviewLocksOf(call, person);
}

async function reactivate(call, person) {
  await updateRow(call.db, 'users', person.id, { deactivatedAt: null });
  await reviewLocksOf(call, person);
}

async function keepFormerName(call, person) {
  const formerNames = JSON.stringify([...new Set([...JSON.parse(person.formerNames), person.name])]);
  await updateRow(call.db, 'users', person.id, { formerNames });
  await keepSignersName(call, person);
}

/** Who may change an address is up to `changeAddress`. */
const FOR_STAFF = ['language', 'companyId', 'deactivated'];

export async function changePerson(call, { id, ...changes }) {
  const person = await lockPerson(call, id);
  if (call.user.role !== 'staff' && FOR_STAFF.some((field) => field in changes)) {
    throw new Refusal('forbidden');
  }
  refuseStaleEdit(person, changes);
  const { name = person.name, email, phone, language, companyId = person.companyId, deactivated } = changes;
  if (companyId !== person.companyId) {
    // A contact's company is their access, and a device may still hold the old company's lists.
    if (person.role !== 'resident') throw new Refusal('forbidden');
    if (companyId) await loadCompany(call, companyId);
    announcePerson(call, { id, companyId });
  }

  await updateRow(call.db, 'users', id, { name, searchText: fold(name), language, companyId });
  if (name !== person.name) await keepFormerName(call, person);
  if (phone !== undefined) await updateRow(call.db, 'users', id, phoneColumns(phone));
  if (email && email !== person.email) await changeAddress(call, person, email);
  if (deactivated) await deactivate(call, person);
  if (deactivated === false) await reactivate(call, person);
  announcePerson(call, person);
  return id;
}

export const changePhoneNumbers = (call, { phones, base }) =>
  inTurns(Object.entries(phones), async ([id, phone]) => {
    const person = await lockPerson(call, id);
    refuseStaleEdit({ [id]: person.phone }, { [id]: phone, base });
    await updateRow(call.db, 'users', id, phoneColumns(phone));
    announcePerson(call, person);
  });
