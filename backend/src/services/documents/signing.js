import { newId } from '../../database/rows.js';
import { found } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { visibleSignatures } from '../../policies/documents.js';
import { attachPhotos } from '../photos.js';
import { announceStay } from '../../records/stays.js';
import { textForReader } from './reading.js';

/** Closed stays and replaced versions count: a signature may wait in an outbox while either happens. */
const staysUnder = ({ db, user }, documentId) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .innerJoin('documents', 'documents.propertyId', 'rooms.propertyId')
    .selectAll('stays')
    .where('documents.id', '=', documentId)
    .where('stays.userId', '=', user.id)
    .execute();

export async function signDocument(call, { documentId, documentVersion, language, imageKey, signedAt }) {
  const { db, user, now } = call;
  const stays = await staysUnder(call, documentId);
  found(stays[0]);
  const texts = await db
    .selectFrom('documentTexts')
    .select(['language', 'isOriginal', 'publishedAt'])
    .where((eb) => eb.and({ documentId, version: documentVersion }))
    .execute();
  const text = found(textForReader(texts, language ?? user.language));
  await attachPhotos(call, [imageKey], 'person', user.id);

  const signed = { userId: user.id, documentId, documentVersion };
  await db
    .insertInto('signatures')
    .values({
      id: newId(),
      ...signed,
      language: text.language,
      imageKey,
      issuedBy: user.issuedBy,
      // The time of the tap, where it is possible.
      signedAt: text.publishedAt <= signedAt && signedAt <= now ? signedAt : now,
      createdAt: now,
    })
    // The first signature on a version stands, also when a second device sends another.
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  for (const stay of stays.filter(({ closedAt }) => !closedAt)) announceStay(call, stay, 'progress');
  publish(call, 'status:changed', { staff: true, userId: user.id }, { kind: 'document', id: documentId });
  return (
    await db
      .selectFrom('signatures')
      .select('id')
      .where((eb) => eb.and(signed))
      .executeTakeFirst()
  ).id;
}

/** Before a name is corrected: a signature keeps the one that it was made under. */
export const keepSignersName = ({ db }, { id, name }) =>
  db
    .updateTable('signatures')
    .set({ signedAs: name })
    .where('userId', '=', id)
    .where('signedAs', 'is', null)
    .execute();

export const signaturesWithNames = ({ db, user }) =>
  db
    .selectFrom('signatures')
    .innerJoin('users', 'users.id', 'signatures.userId')
    .leftJoin('users as issuer', 'issuer.id', 'signatures.issuedBy')
    .selectAll('signatures')
    .select([({ fn }) => fn.coalesce('signedAs', 'users.name').as('userName'), 'issuer.name as issuerName'])
    .where(visibleSignatures(user));

export const loadSignature = async (call, id) =>
  found(await signaturesWithNames(call).where('signatures.id', '=', id).executeTakeFirst());
