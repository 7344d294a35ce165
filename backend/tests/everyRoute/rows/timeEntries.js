import * as given from '../given.js';
import { onFresh, plain, sending, STAFF } from '../rowParts.js';

// prettier-ignore
export default [
  ...plain(STAFF, 'GET /time-entries', 'GET /time-entries/total', 'GET /time-entries.csv', 'POST /time-entries/stop'),
  ['POST /time-entries', STAFF, sending(({ propertyId }) => ({ propertyId }))],
  onFresh('PATCH /time-entries/{id}', STAFF, given.runningClock, ({ elsewhere }) => ({ propertyId: elsewhere.propertyId })),
];
