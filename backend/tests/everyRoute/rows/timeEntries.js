import { DAY, HOUR, later } from '@tenant-housing/common/rules/dates';
import * as given from '../given.js';
import { onFresh, plain, sending, STAFF } from '../rowParts.js';

let daysUsed = 0;

function freeHour() {
  const startedAt = later('2001-01-01T08:00:00Z', daysUsed++ * DAY);
  return { startedAt, endedAt: later(startedAt, HOUR) };
}

// prettier-ignore
export default [
  ...plain(STAFF, 'GET /time-entries', 'GET /time-entries/total', 'GET /time-entries.csv', 'GET /time-entries.xlsx', 'POST /time-entries/stop'),
  ['POST /time-entries', STAFF, sending(({ propertyId }) => ({ propertyId }))],
  ['POST /time-entries/missed', STAFF, sending(({ propertyId }) => ({ propertyId, ...freeHour() }))],
  onFresh('PATCH /time-entries/{id}', STAFF, given.runningClock, ({ elsewhere }) => ({ propertyId: elsewhere.propertyId })),
];
