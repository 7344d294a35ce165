import * as given from '../given.js';
import { COMPANY_AND_STAFF, CONCERNED, MANAGERS, onFresh, person, sending, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  ['GET /users/{id}', CONCERNED, person()],
  ['GET /portfolio/people/{id}/stays', COMPANY_AND_STAFF, person()],
  ['GET /users/{id}/cases', COMPANY_AND_STAFF, person()],
  ['GET /users/{id}/export.zip', STAFF, person()],
  ['POST /users/{id}/sign-in-code', STAFF, person()],
  ['PATCH /users/{id}', CONCERNED, person(() => ({ phone: '+45 20 30 40 50' }))],
  ['POST /phone-numbers', COMPANY_AND_STAFF, sending(({ owner }) => ({ phones: { [owner.id]: '+45 20 30 40 51' } }))],
  ['POST /phone-numbers/of-stays', MANAGERS, sending(({ owner }) => ({ stayIds: [owner.stayId] }))],
  onFresh('POST /users/{id}/erase', STAFF, given.sparePerson),
];
