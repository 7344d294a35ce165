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

async function eraseSearchText({ db }, userId) {
  const ownRows = {
    cases: (eb) => eb('reporterId', '=', userId),
    statusEvents: (eb) => eb('byUserId', '=', userId).and(EVENT_HAS_WORDS),
  };
  const empty = (table) => db.updateTable(table).set({ searchText: '' });
  for (const [table, isOwn] of Object.entries(ownRows)) {
    await empty('maskedTexts').where('id', 'in', db.selectFrom(table).select('id').where(isOwn)).execute();
    await empty(table).where(isOwn).execute();
  }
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
  await eraseSearchText(call, id);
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
