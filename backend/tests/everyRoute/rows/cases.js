import {
  comment,
  CONCERNED,
  defect,
  MANAGERS,
  onFresh,
  RESIDENTS_AND_STAFF,
  plain,
  request,
  roomOnly,
  sending,
  SIGNED_IN,
  STAFF,
} from '../rowParts.js';

const freshDefect = ({ server, owner }) => server.addDefect(owner);

const contactsDefect = ({ server, contact, room }) => server.addDefect(contact, { roomId: room.id });

// prettier-ignore
export default [
  ...plain(SIGNED_IN, 'GET /defects', 'GET /service-requests'),
  ['POST /defects', CONCERNED, sending(({ owner }, me) => ({ roomId: owner.roomId, stayId: owner.stayId, text: 'A draught', photoKeys: [me.photo] })), roomOnly],
  ['GET /defects/{id}', CONCERNED, defect()],
  ['POST /defects/{id}/events', CONCERNED, defect(comment)],
  ['POST /service-requests', CONCERNED, sending(({ owner }) => ({ roomId: owner.roomId, stayId: owner.stayId, type: 'cleaning' })), roomOnly],
  ['GET /service-requests/{id}', CONCERNED, request()],
  ['POST /service-requests/{id}/events', CONCERNED, request(comment)],
  ['GET /cases/{id}', CONCERNED, defect()],
  ['POST /cases/{id}/events', CONCERNED, defect(comment)],
  ['POST /cases/{id}/read', CONCERNED, defect(() => ({ revision: 1 }))],
  ['PUT /cases/{id}/assignee', STAFF, defect(({ staff }) => ({ assigneeId: staff.id }))],
  ['PUT /cases/{id}/urgent', STAFF, request(() => ({ urgent: true }))],
  onFresh('POST /cases/{id}/chase', ['contact'], freshDefect),
  onFresh('POST /defects/{id}/withdraw', ['contact'], contactsDefect),
  ['GET /cases/{id}', ['neighbour', 'contact', 'staff'], ({ duplicate }) => ({ id: duplicate.id })],
  ['GET /cases/{id}', ['contact', 'staff'], ({ enquiry }) => ({ id: enquiry.id })],
  ['POST /enquiries', ['contact', 'otherCompany', 'nextCompany'], sending(() => ({ text: 'Any rooms in May?' }))],
  ['GET /lock-outs', RESIDENTS_AND_STAFF],
  ['GET /report-places', MANAGERS],
  ...plain(MANAGERS, 'GET /inbox', 'GET /inbox/counts', 'GET /inbox/unread', 'GET /inbox/export.csv', 'GET /inbox/export.xlsx'),
  ['GET /inbox', MANAGERS, () => ({ query: { q: 'wrona' } })],
  ...plain(STAFF, 'GET /assignees', 'GET /today', 'GET /setup'),
];
