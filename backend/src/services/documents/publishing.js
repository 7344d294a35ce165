import { lockRows, newId, updateRow } from '../../database/rows.js';
import { found, invalidField, Refusal } from '../../errors.js';
import { publish } from '../../events/hints.js';
import { notify } from '../../events/notices.js';
import { loadProperty, propertyAudiences } from '../places/properties.js';
import { residentsOf } from './overview.js';
import { textForReader } from './reading.js';

/** Texts are only ever added: what someone has signed stays as it was. */
async function addTexts({ db, now }, { id: documentId, version }, texts) {
  const { numInsertedOrUpdatedRows: added } = await db
    .insertInto('documentTexts')
    .values(texts.map((text) => ({ isOriginal: 0, ...text, documentId, version, publishedAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (Number(added) !== texts.length) throw invalidField('language', 'taken');
}

/** Companies hear too, since an arrival is ready only once its documents are signed. */
async function announce(call, { id, propertyId }) {
  for (const audience of await propertyAudiences(call, propertyId))
    publish(call, 'status:changed', audience, { kind: 'document', id });
}

async function addVersion(call, document, { title, language, bodyMarkdown, translations }) {
  const texts = [{ title, language, bodyMarkdown, isOriginal: 1 }, ...translations];
  await addTexts(call, document, texts);
  for (const resident of await residentsOf(call, document.propertyId).execute()) {
    await notify(call, resident.id, {
      text: 'documents.notices.toSign',
      params: { title: textForReader(texts, resident.language).title },
      link: `/documents/${document.id}`,
    });
  }
  await announce(call, document);
  return document.id;
}

/** With `begunFrom`, it refuses work that was begun on another version than the current one. */
async function lockDocument({ db }, id, begunFrom) {
  await lockRows(db, 'documents', [id]);
  const document = found(
    await db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const { version } = document;
  if (begunFrom && begunFrom !== version) throw new Refusal('version_replaced', { version });
  return document;
}

export async function createDocument(call, input) {
  const property = await loadProperty(call, input.propertyId);
  const document = { id: newId(), propertyId: property.id, version: 1, createdAt: call.now };
  await call.db.insertInto('documents').values(document).execute();
  return addVersion(call, document, input);
}

export async function publishVersion(call, input) {
  const document = await lockDocument(call, input.id, input.replaces);
  const version = document.version + 1;
  await updateRow(call.db, 'documents', document.id, { version, archivedAt: null });
  return addVersion(call, { ...document, version }, input);
}

/** Nobody is asked to sign it any more, until a new version brings it back. Those who have signed keep it. */
export async function archiveDocument(call, { id }) {
  const document = await lockDocument(call, id);
  await updateRow(call.db, 'documents', id, { archivedAt: document.archivedAt ?? call.now });
  const userIds = (await residentsOf(call, document.propertyId).execute()).map((resident) => resident.id);
  await call.db
    .deleteFrom('notices')
    .where('userId', 'in', userIds)
    .where('link', '=', `/documents/${id}`)
    .execute();
  await announce(call, document);
  return id;
}

export async function addTranslation(call, { id, version, title, language, bodyMarkdown }) {
  const document = await lockDocument(call, id, version);
  await addTexts(call, document, [{ title, language, bodyMarkdown }]);
  await announce(call, document);
  return id;
}
