import * as given from '../given.js';
import {
  COMPANY_AND_STAFF,
  CONCERNED,
  MANAGERS,
  onFresh,
  period,
  sending,
  STAFF,
  stay,
} from '../rowParts.js';

const { newcomer } = given;

// prettier-ignore
export default [
  ['GET /stays/{id}', COMPANY_AND_STAFF, stay()],
  onFresh('PATCH /stays/{id}', COMPANY_AND_STAFF, given.comingStay, period),
  onFresh('PUT /stays/{id}/note', COMPANY_AND_STAFF, given.comingStay, () => ({ note: 'Arrives late' })),
  onFresh('PUT /stays/{id}/away', COMPANY_AND_STAFF, given.comingStay, (house) => ({ periods: [period(house)] })),
  onFresh('POST /stays/{id}/arrived', CONCERNED, given.runningStay),
  onFresh('POST /stays/{id}/not-arrived', COMPANY_AND_STAFF, given.awaitedStay),
  onFresh('POST /stays/{id}/no-show', COMPANY_AND_STAFF, given.awaitedStay),
  ['POST /stay-swaps', COMPANY_AND_STAFF, sending(({ day }, _, { stayIds }) => ({ stayIds, date: day(2) })), { given: given.twoPeoplesStays }],
  ['GET /projects', MANAGERS],
  ['POST /stay-projects', COMPANY_AND_STAFF, sending(({ owner }) => ({ stayIds: [owner.stayId], project: 'Quay 4' }))],
  onFresh('POST /stays/{id}/left', COMPANY_AND_STAFF, given.runningStay, ({ day }) => ({ lastNight: day(0) })),
  onFresh('POST /stays/{id}/move', COMPANY_AND_STAFF, given.stayAndRoom, ({ day }, _, { roomId }) => ({ roomId, date: day(22) })),
  onFresh('POST /stays/{id}/replace', COMPANY_AND_STAFF, given.comingStay, () => newcomer()),
  onFresh('POST /stays/{id}/cancel', COMPANY_AND_STAFF, given.comingStay),
  onFresh('POST /stays/{id}/close', STAFF, given.runningStay, () => ({ reason: 'Water damage' })),
  onFresh('POST /rooms/{id}/blocks', STAFF, given.spareRoom, (house) => ({ ...period(house), note: 'Painting' })),
  ['POST /stay-changes/preview', COMPANY_AND_STAFF, sending(({ owner }) => ({ stayIds: [owner.stayId], mode: 'extend', days: 7 }))],
  ['POST /stay-changes', COMPANY_AND_STAFF, sending((house, _, { id }) => ({ changes: [{ id, ...period(house) }] })), { given: given.comingStay }],
];
