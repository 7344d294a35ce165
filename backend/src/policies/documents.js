import { byRole } from './byRole.js';
import { visibleProperties } from './places.js';

/** The documents whose current version applies to the user. Contacts see none. */
export const currentDocuments = byRole({
  resident: (eb, user) =>
    eb.and([
      eb('documents.archivedAt', 'is', null),
      eb(
        'documents.propertyId',
        'in',
        eb.selectFrom('properties').select('id').where(visibleProperties(user)),
      ),
    ]),
});

export const visibleSignatures = byRole({ resident: (eb, user) => eb('signatures.userId', '=', user.id) });

/** A resident also keeps what they have signed, in the version that they signed. */
export const visibleDocuments = (user) => (eb) =>
  eb.or([
    currentDocuments(user)(eb),
    eb('documents.id', 'in', eb.selectFrom('signatures').select('documentId').where(visibleSignatures(user))),
  ]);
