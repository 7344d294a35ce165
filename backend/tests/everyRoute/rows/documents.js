import * as given from '../given.js';
import {
  document,
  onFresh,
  OWNER_AND_STAFF,
  plain,
  RESIDENTS,
  RESIDENTS_AND_STAFF,
  sending,
  STAFF,
} from '../rowParts.js';

const { DOCUMENT } = given;

// prettier-ignore
export default [
  ...plain(RESIDENTS_AND_STAFF, 'GET /documents', 'GET /signatures'),
  ['GET /documents/{id}', RESIDENTS_AND_STAFF, document()],
  ['GET /documents/{id}/overview', STAFF, document()],
  ['GET /documents/{id}/unsigned', STAFF, document()],
  ['POST /documents', STAFF, sending(({ propertyId }) => ({ ...DOCUMENT, propertyId }))],
  onFresh('POST /documents/{id}/versions', STAFF, given.spareDocument, () => DOCUMENT),
  onFresh('POST /documents/{id}/translations', STAFF, given.spareDocument, () => ({ ...DOCUMENT, language: 'pl', version: 1 })),
  onFresh('POST /documents/{id}/archive', STAFF, given.spareDocument),
  ['POST /signatures', RESIDENTS, sending((house, me) => ({ documentId: house.document.id, documentVersion: 1, imageKey: me.photo, pointCount: 40 }))],
  ['GET /signatures/{id}', OWNER_AND_STAFF, ({ signature }) => ({ id: signature.id })],
  ['GET /signatures/{id}/copy.pdf', OWNER_AND_STAFF, ({ signature }) => ({ id: signature.id })],
];
