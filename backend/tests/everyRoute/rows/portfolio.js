import { COMPANY_AND_STAFF, MANAGERS, plain, room, roomOnly } from '../rowParts.js';

const nights =
  (more) =>
  ({ day }) => ({ query: { from: day(-60), to: day(60), ...more } });

// prettier-ignore
export default [
  ...plain(MANAGERS, 'GET /portfolio/summary', 'GET /portfolio/rooms', 'GET /portfolio/arrivals', 'GET /portfolio/people'),
  ...plain(MANAGERS, 'GET /portfolio/rooms.csv', 'GET /portfolio/arrivals.csv', 'GET /portfolio/people.csv'),
  ...plain(MANAGERS, 'GET /portfolio/rooms.xlsx', 'GET /portfolio/arrivals.xlsx', 'GET /portfolio/people.xlsx'),
  ['GET /portfolio/rooms', MANAGERS, ({ day }) => ({ query: { from: day(-30) } })],
  ['GET /portfolio/people', MANAGERS, (house) => ({ query: { companyId: house.company.id } })],
  ['GET /portfolio/people', MANAGERS, () => ({ query: { tonight: true } })],
  ['GET /portfolio/arrivals', MANAGERS, () => ({ query: { sort: 'room' } })],
  ...['project', 'person', 'property'].map((by) => ['GET /portfolio/nights', MANAGERS, nights({ by })]),
  ['GET /portfolio/nights', MANAGERS, (house) => nights({ by: 'person', companyId: house.company.id })(house)],
  ['GET /portfolio/nights/stays', MANAGERS, nights()],
  ['GET /portfolio/nights.xlsx', MANAGERS, nights()],
  ['GET /portfolio/rooms/{id}', COMPANY_AND_STAFF, room(), roomOnly],
  ['GET /portfolio/rooms/{id}/stays', COMPANY_AND_STAFF, room(), roomOnly],
  ['GET /portfolio/rooms/{id}/cases', COMPANY_AND_STAFF, room(), roomOnly],
];
