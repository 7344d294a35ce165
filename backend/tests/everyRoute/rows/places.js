import * as given from '../given.js';
import { company, onFresh, plain, property, room, sending, STAFF } from '../rowParts.js';

const { unique } = given;

// prettier-ignore
export default [
  ...plain(STAFF, 'GET /companies', 'GET /properties', 'GET /users', 'GET /failed-mails'),
  ['POST /companies', STAFF, sending(() => ({ name: 'Dansk Stillads' }))],
  ['GET /companies/{id}', STAFF, company()],
  ['PATCH /companies/{id}', STAFF, company(() => ({ name: 'Nordvind A/S' }))],
  ['POST /properties', STAFF, sending(() => ({ name: 'Møllehuset', city: 'Ribe' }))],
  ['GET /properties/{id}', STAFF, property()],
  ['PATCH /properties/{id}', STAFF, property(() => ({ city: 'Esbjerg' }))],
  ['GET /properties/{id}/facts', STAFF, property()],
  ['PATCH /properties/{id}/facts', STAFF, property(() => ({ wifiName: 'Havnehuset' }))],
  ['GET /rooms', STAFF, ({ propertyId }) => ({ query: { propertyId } })],
  ['POST /rooms', STAFF, sending(({ propertyId }) => ({ propertyId, label: unique(), doorCode: '0471' }))],
  ['GET /rooms/{id}', STAFF, room()],
  onFresh('PATCH /rooms/{id}', STAFF, given.spareRoom, () => ({ label: unique() })),
  onFresh('PUT /rooms/{id}/door-code', STAFF, given.spareRoom, () => ({ doorCode: '0471' })),
];
