// What staff see of a document: all its texts, and who has yet to sign.
import { pageOf } from '../../database/paging.js';
import { countRows } from '../../database/rows.js';
import { loadDocument } from './reading.js';

/** Those who live in the property or are to come, each once. */
export const residentsOf = ({ db, today }, propertyId) =>
  db
    .selectFrom('rooms')
    .innerJoin('stays', 'stays.roomId', 'rooms.id')
    .innerJoin('users', 'users.id', 'stays.userId')
    .select((eb) => ['users.id', 'users.name', 'users.language', eb.fn.min('rooms.label').as('roomLabel')])
    .where('rooms.propertyId', '=', propertyId)
    .where('stays.closedAt', 'is', null)
    .where('stays.end', '>=', today)
    .groupBy('users.id');

const signersOf = ({ db }, { id, version }) =>
  db
    .selectFrom('signatures')
    .select('userId')
    .where((eb) => eb.and({ documentId: id, documentVersion: version }));

const awaitedSigners = (call, document) =>
  residentsOf(call, document.propertyId)
    .where('users.id', 'not in', signersOf(call, document))
    .$if(Boolean(document.archivedAt), (residents) => residents.where((eb) => eb.or([])));

export async function loadOverview(call, { id }) {
  const document = await loadDocument(call, id);
  const texts = await call.db
    .selectFrom('documentTexts')
    .selectAll()
    .where((eb) => eb.and({ documentId: id, version: document.version }))
    .orderBy('isOriginal', 'desc')
    .orderBy('language')
    .execute();
  return {
    ...document,
    texts,
    signedCount: await countRows(call.db, signersOf(call, document)),
    unsignedCount: await countRows(call.db, awaitedSigners(call, document)),
  };
}

export async function listAwaitedSigners(call, { id, ...page }) {
  return pageOf(awaitedSigners(call, await loadDocument(call, id)), page, {
    name: 'users.name',
    id: 'users.id',
  });
}
