import { sql } from 'kysely';
import { pageOf } from '../../database/paging.js';
import { found } from '../../errors.js';
import { currentDocuments, visibleDocuments } from '../../policies/documents.js';

/** A reader gets their language, else English, else the original. */
export const textForReader = (texts, language) =>
  texts.find((text) => text.language === language) ??
  texts.find((text) => text.language === 'en') ??
  texts.find((text) => text.isOriginal);

/** A filter for a query on `stays` joined with `rooms`: a document of the property awaits this resident. */
export const hasUnsignedDocuments = sql`exists (
  select 1 from documents
  where documents."propertyId" = rooms."propertyId" and documents."archivedAt" is null and not exists (
    select 1 from signatures
    where signatures."userId" = stays."userId"
      and signatures."documentId" = documents.id and signatures."documentVersion" = documents.version
  )
)`;

const documentsOf = ({ db, user }) =>
  db
    .selectFrom('documents')
    .innerJoin('properties', 'properties.id', 'documents.propertyId')
    .selectAll('documents')
    .select((eb) => ['properties.name as propertyName', currentDocuments(user)(eb).as('applies')])
    .where(visibleDocuments(user));

/** Each document as this reader gets it: its version, its text and their signature on it. */
async function forReader({ db, user }, documents, readerLanguage = user.language) {
  const ids = documents.map(({ id }) => id);
  const signatures = await db
    .selectFrom('signatures')
    .selectAll()
    .where('userId', '=', user.id)
    .where('documentId', 'in', ids)
    .orderBy('documentVersion', 'desc')
    .execute();

  const shown = documents.map((document) => {
    const latest = signatures.find(({ documentId }) => documentId === document.id);
    const version = document.applies ? document.version : latest.documentVersion;
    return { ...document, version, signature: latest?.documentVersion === version ? latest : null };
  });
  const texts = await db
    .selectFrom('documentTexts')
    .selectAll()
    .where((eb) => eb.or(shown.map(({ id, version }) => eb.and({ documentId: id, version }))))
    .execute();

  return shown.map((document) => {
    const own = texts.filter(({ documentId }) => documentId === document.id);
    return {
      ...document,
      ...textForReader(own, document.signature?.language ?? readerLanguage),
      languages: own.map(({ language }) => language).sort(),
      status: document.signature ? 'signed' : 'pending',
    };
  });
}

export async function listDocuments(call, { propertyId, language, ...page }) {
  const query = documentsOf(call).$if(Boolean(propertyId), (all) => all.where('propertyId', '=', propertyId));
  const { items, next } = await pageOf(query, page, { id: 'documents.id' });
  return { items: await forReader(call, items, language), next };
}

export async function loadDocument(call, id, language) {
  const document = found(await documentsOf(call).where('documents.id', '=', id).executeTakeFirst());
  return (await forReader(call, [document], language))[0];
}

/** What the resident has yet to sign. */
export async function unsignedDocuments(call) {
  const documents = await forReader(call, await documentsOf(call).orderBy('documents.id').execute());
  return documents
    .filter(({ signature }) => !signature)
    .map(({ id, title, version }) => ({ id, title, version }));
}
