// The one exception to immutable evidence. Rounds, reports and room photos remain, under "Erased person".
import { lockRows, updateRow } from '../../database/rows.js';
import { EVENT_HAS_WORDS } from '../../database/subsets.js';
import { ERASED_NAME } from '../../erasedName.js';
import { Refusal } from '../../errors.js';
import { announcePerson } from '../../services/people/announcing.js';
import { discardUnused } from '../../services/uploads.js';
import { longDeparted } from '../../views/longDeparted.js';
import { eraseMentions, eraseStayNotes } from './eraseMentions.js';
import { deactivate, lockPerson, openStaysOf } from './changePerson.js';

/** Message photos, signatures and unused uploads. A picture that another record also shows stays with that. */
async function removePrivatePhotos(call, userId) {
  const unlinked = await call.db
    .deleteFrom('mediaLinks')
    .where((eb) => eb.and([eb('ownerKind', '=', 'person'), eb('ownerId', '=', userId)]))
    .returning('key')
    .execute();
  const keys = unlinked.map(({ key }) => key);
  await discardUnused(call, (eb) => eb('uploaderId', '=', userId).or('key', 'in', keys));
}

/** Returns the person as they were. */
async function eraseOwnRecords(call, id) {
  const { db, now } = call;
  const person = await lockPerson(call, id);
  if ((await openStaysOf(db, id)).length > 0) throw new Refusal('stay_open');
  await deactivate(call, person);

  await db.deleteFrom('messages').where('threadUserId', '=', id).execute();
  for (const table of ['threads', 'notices', 'mails'])
    await db.deleteFrom(table).where('userId', '=', id).execute();
  await db
    .updateTable('signatures')
    .set({ imageKey: null, signedAs: null })
    .where('userId', '=', id)
    .execute();
  await db.updateTable('cases').set({ searchText: '' }).where('reporterId', '=', id).execute();
  await db
    .updateTable('statusEvents')
    .set({ searchText: '' })
    .where('byUserId', '=', id)
    .where(EVENT_HAS_WORDS)
    .execute();
  const ownTexts = db.selectFrom('cases').select('id').where('reporterId', '=', id);
  const ownComments = db
    .selectFrom('statusEvents')
    .select('id')
    .where('targetId', 'in', ownTexts)
    .where('byUserId', '=', id);
  await db
    .updateTable('maskedTexts')
    .set({ searchText: '' })
    .where('id', 'in', ownTexts.unionAll(ownComments))
    .execute();
  await eraseStayNotes(call, id);
  await db
    .updateTable('moveOutRounds')
    .set({ submittedByName: null })
    .where('submittedBy', '=', id)
    .execute();
  await removePrivatePhotos(call, id);

  await updateRow(db, 'users', id, {
    name: ERASED_NAME,
    formerNames: '[]',
    formerEmails: '[]',
    searchText: '',
    email: `${id}@erased.invalid`,
    phone: null,
    phoneDigits: null,
    erasedAt: now,
  });
  announcePerson(call, person);
  return person;
}

export async function erasePerson(call, { id }) {
  await eraseMentions(call, [await eraseOwnRecords(call, id)]);
  return id;
}

/** Leaves out whoever has come back or raised something since the list was read. Returns how many were erased. */
export async function eraseLongDeparted(call, { userIds }) {
  await lockRows(call.db, 'users', userIds);
  const erased = [];
  for (const { id } of await longDeparted(call).where('users.id', 'in', userIds).execute())
    erased.push(await eraseOwnRecords(call, id));
  await eraseMentions(call, erased);
  return erased.length;
}
