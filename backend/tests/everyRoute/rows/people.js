import * as given from '../given.js';
import { onFresh, person, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  ['GET /users/{id}', STAFF, person()],
  ['GET /portfolio/people/{id}/stays', STAFF, person()],
  ['GET /users/{id}/export.zip', STAFF, person()],
  ['POST /users/{id}/sign-in-code', STAFF, person()],
  onFresh('PATCH /users/{id}', STAFF, given.sparePerson, () => ({ deactivated: true })),
  onFresh('POST /users/{id}/erase', STAFF, given.sparePerson),
];
