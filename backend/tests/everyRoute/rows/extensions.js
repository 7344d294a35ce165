import * as given from '../given.js';
import { COMPANY_AND_STAFF, CONCERNED, onFresh, OWNER } from '../rowParts.js';

// prettier-ignore
export default [
  ['GET /extensions/{id}', CONCERNED, ({ extension }) => ({ id: extension.id })],
  onFresh('POST /stays/{id}/extensions', OWNER, given.runningStay, ({ day }) => ({ requestedEnd: day(9) })),
  onFresh('POST /extensions/{id}/accept', COMPANY_AND_STAFF, given.waitingExtension),
  onFresh('POST /extensions/{id}/decline', COMPANY_AND_STAFF, given.waitingExtension),
  onFresh('POST /extensions/{id}/withdraw', OWNER, given.waitingExtension),
];
