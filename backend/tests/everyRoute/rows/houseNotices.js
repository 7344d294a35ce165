import { onFresh, period, plain, property, sending, SIGNED_IN, STAFF } from '../rowParts.js';

const noPower = (house) => ({ kind: 'power', ...period(house) });
const posted = (house) => house.staff.post(`/properties/${house.annex.id}/notices`, noPower(house));

// prettier-ignore
export default [
  ...plain(SIGNED_IN, 'GET /house-notices'),
  ['GET /house-notices/{id}', STAFF, ({ houseNotice }) => ({ id: houseNotice.id })],
  ['POST /properties/{id}/notices', STAFF, property(noPower)],
  ['POST /house-notices', STAFF, sending((house) => ({ ...noPower(house), propertyIds: [house.annex.id] }))],
  onFresh('PATCH /house-notices/{id}', STAFF, posted, () => ({ endTime: '12:00' })),
  onFresh('POST /house-notices/{id}/end', STAFF, posted),
];
