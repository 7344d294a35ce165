// Every route of the API: who may call it on the owner's records, and a request that works for them.
// A row is [route, who, request, options]. `request(house, me, it)` gives `{ id, …other params, query, body }`.
// Options: `given` makes a fresh `it` after each success; `roomOnly` marks what passes on with the room;
// `others` is a refusal other than 403 or 404; `endsSession` gives the caller a session to spare.
import { picture } from '../support/pictures.js';
import * as given from './given.js';

const { newcomer, unique, DOCUMENT, TEMPLATE } = given;

const STAFF = ['staff'];
const OWNER = ['owner'];
const OWNER_AND_STAFF = [...OWNER, ...STAFF];
const COMPANY_AND_STAFF = ['contact', ...STAFF];
const CONCERNED = [...OWNER, ...COMPANY_AND_STAFF];
const RESIDENTS = [...OWNER, 'neighbour', 'next'];
const RESIDENTS_AND_STAFF = [...RESIDENTS, ...STAFF];
const MANAGERS = ['otherCompany', 'nextCompany', ...COMPANY_AND_STAFF];
const SIGNED_IN = [...RESIDENTS, ...MANAGERS];
const ANYONE = ['nobody', 'deactivated', ...SIGNED_IN];

const FILE = await picture();
const roomOnly = { roomOnly: true };
const crewList = () => `Name;E-mail;Start;End\nIvo Marin;ivo@example.com;2027-04-20;2027-04-25`;
const roomList = () => 'Property;City;Room;Door code\nBirkely;Ribe;1;0471';

const plain = (who, ...routes) => routes.map((route) => [route, who]);
const sending = (body) => (house, me, it) => ({ body: body(house, me, it) });
/** A request about the record whose id `idOf` gives. */
const about = (idOf) => (body) => (house, me, it) => ({ id: idOf(house, it), body: body?.(house, me, it) });
const [stay, room, property, company, defect, request, document, person] = [
  ({ owner }) => owner.stayId,
  (house) => house.room.id,
  (house) => house.propertyId,
  (house) => house.company.id,
  (house) => house.defect.id,
  (house) => house.request.id,
  (house) => house.document.id,
  ({ owner }) => owner.id,
].map(about);
const onFresh = (route, who, make, body) => [route, who, about((_, it) => it.id)(body), { given: make }];

const comment = (_, me) => ({ comment: 'Any news?', photoKeys: [me.photo] });
const period = ({ day }) => ({ start: day(20), end: day(24) });
const crewRows = (house, _, it) => ({
  rows: [{ line: 1, ...newcomer(), ...period(house), roomId: it.id, action: 'new' }],
});
const roomRows = () => ({
  rows: [{ line: 1, property: 'Birkely', city: 'Ribe', room: unique(), doorCode: '0471', action: 'new' }],
});

// prettier-ignore
const ROWS = [
  ...plain(ANYONE, 'GET /health', 'GET /installation'),
  ['POST /auth/code', ANYONE, sending((_, __, it) => ({ email: it.email })), { given: given.waitingInvite }],
  ['POST /auth/verify', ANYONE, sending((_, __, it) => it), { given: given.signInCode }],
  ['POST /auth/sign-out', SIGNED_IN, undefined, { endsSession: true }],
  ['PATCH /me', SIGNED_IN, sending(() => ({ wantsMail: true }))],
  ...plain(SIGNED_IN, 'GET /me', 'GET /updates', 'GET /updates/count', 'POST /updates/read'),
  ...plain(RESIDENTS, 'GET /home', 'GET /reports'),

  ['POST /media', SIGNED_IN, sending(() => ({ file: FILE }))],
  ['GET /media/{key}', CONCERNED, (house) => ({ key: house.defect.photoKeys[0] })],
  ['GET /media/{key}', CONCERNED, ({ answer }) => ({ key: answer.photoKeys[0], query: { size: 'thumb' } })],
  ['GET /media/{key}', OWNER_AND_STAFF, ({ message }) => ({ key: message.photoKey })],
  ['GET /media/{key}', OWNER_AND_STAFF, ({ signature }) => ({ key: signature.imageKey })],
  ['GET /media/{key}', OWNER, (_, __, key) => ({ key }), { given: ({ owner }) => owner.upload() }],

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
  ...plain(MANAGERS, 'GET /inbox', 'GET /inbox/counts', 'GET /inbox/unread', 'GET /inbox/export.csv'),
  ['GET /inbox', MANAGERS, () => ({ query: { q: 'wrona' } })],
  ...plain(STAFF, 'GET /assignees', 'GET /today', 'GET /setup'),

  ['POST /messages', OWNER_AND_STAFF, sending(({ owner }) => ({ text: 'Hello', threadUserId: owner.id }))],
  ['GET /messages/unread', RESIDENTS_AND_STAFF],
  ['GET /threads', STAFF],
  ['GET /threads/{userId}/messages', OWNER_AND_STAFF, ({ owner }) => ({ userId: owner.id })],
  ['POST /threads/{userId}/read', OWNER_AND_STAFF, ({ owner }) => ({ userId: owner.id })],

  ...plain(RESIDENTS_AND_STAFF, 'GET /documents', 'GET /signatures'),
  ['GET /documents/{id}', RESIDENTS_AND_STAFF, document()],
  ['GET /documents/{id}/overview', STAFF, document()],
  ['GET /documents/{id}/unsigned', STAFF, document()],
  ['POST /documents', STAFF, sending(({ propertyId }) => ({ ...DOCUMENT, propertyId }))],
  onFresh('POST /documents/{id}/versions', STAFF, given.spareDocument, () => DOCUMENT),
  onFresh('POST /documents/{id}/translations', STAFF, given.spareDocument, () => ({ ...DOCUMENT, language: 'pl', version: 1 })),
  onFresh('POST /documents/{id}/archive', STAFF, given.spareDocument),
  ['POST /signatures', RESIDENTS, sending((house, me) => ({ documentId: house.document.id, documentVersion: 1, imageKey: me.photo, pointCount: 40 }))],
  ['GET /signatures/{id}/copy.pdf', OWNER_AND_STAFF, ({ signature }) => ({ id: signature.id })],

  ['GET /stays/{id}/move-out', CONCERNED, stay()],
  ['GET /stays/{id}/move-out/report.pdf', CONCERNED, stay()],
  onFresh('POST /stays/{id}/move-out/start', STAFF, given.runningStay),
  ['PUT /stays/{id}/move-out/answers/{itemId}', OWNER_AND_STAFF, (_, __, it) => ({ ...it, body: { condition: 'ok' } }), { given: given.furnishedStay }],
  onFresh('POST /stays/{id}/move-out/submit', OWNER_AND_STAFF, given.answeredMoveOut),
  onFresh('POST /stays/{id}/move-out/return', ['contact'], given.submittedMoveOut, () => ({ round: 1, note: 'Oven not cleaned' })),
  onFresh('POST /stays/{id}/move-out/approve', ['contact'], given.submittedMoveOut, () => ({ round: 1 })),
  ['POST /stays/{id}/move-out/inspections', STAFF, stay(comment)],
  onFresh('POST /stays/{id}/move-out/defects', STAFF, given.answeredMoveOut, (_, __, { itemId }) => ({ itemId, text: 'No lamp' })),
  ['POST /stays/{id}/move-in-notes', OWNER, stay(({ item }, me) => ({ itemId: item.id, photoKeys: [me.photo] }))],

  onFresh('POST /stays/{id}/move-in-check', OWNER, given.runningStay),
  ['GET /extensions/{id}', CONCERNED, ({ extension }) => ({ id: extension.id })],
  onFresh('POST /stays/{id}/extensions', OWNER, given.runningStay, ({ day }) => ({ requestedEnd: day(9) })),
  onFresh('POST /extensions/{id}/accept', COMPANY_AND_STAFF, given.waitingExtension),
  onFresh('POST /extensions/{id}/decline', COMPANY_AND_STAFF, given.waitingExtension),
  onFresh('POST /extensions/{id}/withdraw', OWNER, given.waitingExtension),

  ['GET /stays/{id}', COMPANY_AND_STAFF, stay()],
  onFresh('PATCH /stays/{id}', COMPANY_AND_STAFF, given.comingStay, period),
  onFresh('PUT /stays/{id}/note', COMPANY_AND_STAFF, given.comingStay, () => ({ note: 'Arrives late' })),
  onFresh('POST /stays/{id}/left', COMPANY_AND_STAFF, given.runningStay, ({ day }) => ({ lastNight: day(0) })),
  onFresh('POST /stays/{id}/move', COMPANY_AND_STAFF, given.stayAndRoom, ({ day }, _, { roomId }) => ({ roomId, date: day(22) })),
  onFresh('POST /stays/{id}/replace', COMPANY_AND_STAFF, given.comingStay, () => newcomer()),
  onFresh('POST /stays/{id}/cancel', COMPANY_AND_STAFF, given.comingStay),
  onFresh('POST /stays/{id}/close', STAFF, given.runningStay, () => ({ reason: 'Water damage' })),
  onFresh('POST /rooms/{id}/blocks', STAFF, given.spareRoom, (house) => ({ ...period(house), note: 'Painting' })),
  ['POST /stay-changes/preview', COMPANY_AND_STAFF, sending(({ owner }) => ({ stayIds: [owner.stayId], mode: 'extend', days: 7 }))],
  ['POST /stay-changes', COMPANY_AND_STAFF, sending((house, _, { id }) => ({ changes: [{ id, ...period(house) }] })), { given: given.comingStay }],

  ['POST /invites', COMPANY_AND_STAFF, sending((house, _, it) => ({ ...newcomer(), ...period(house), roomId: it.id })), { given: given.spareRoom }],
  ['POST /invites/send-held', STAFF],
  onFresh('POST /invites/{id}/resend', COMPANY_AND_STAFF, given.waitingInvite),
  onFresh('PATCH /invites/{id}', COMPANY_AND_STAFF, given.waitingInvite, () => ({ email: newcomer().email })),
  ['POST /crew-imports/preview', MANAGERS, sending(() => ({ file: Buffer.from(crewList()) }))],
  ['POST /crew-imports/paste', MANAGERS, sending(() => ({ text: crewList() }))],
  ['POST /crew-imports/check', MANAGERS, sending((house, me) => crewRows(house, me, house.room))],
  ['POST /crew-imports', ['contact'], sending(crewRows), { given: given.spareRoom, others: 409 }],
  ['POST /room-imports/preview', STAFF, sending(() => ({ file: Buffer.from(roomList()) }))],
  ['POST /room-imports/paste', STAFF, sending(() => ({ text: roomList() }))],
  ['POST /room-imports/check', STAFF, sending(roomRows)],
  ['POST /room-imports', STAFF, sending(roomRows)],

  ...plain(MANAGERS, 'GET /portfolio/summary', 'GET /portfolio/rooms', 'GET /portfolio/arrivals', 'GET /portfolio/people'),
  ...plain(MANAGERS, 'GET /portfolio/rooms.csv', 'GET /portfolio/arrivals.csv', 'GET /portfolio/people.csv'),
  ['GET /portfolio/rooms', MANAGERS, ({ day }) => ({ query: { from: day(-30) } })],
  ['GET /portfolio/people', MANAGERS, (house) => ({ query: { companyId: house.company.id } })],
  ['GET /portfolio/rooms/{id}', COMPANY_AND_STAFF, room(), roomOnly],
  ['GET /portfolio/rooms/{id}/stays', COMPANY_AND_STAFF, room(), roomOnly],
  ['GET /portfolio/rooms/{id}/cases', COMPANY_AND_STAFF, room(), roomOnly],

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
  ['GET /users/{id}', STAFF, person()],
  ['GET /portfolio/people/{id}/stays', STAFF, person()],
  ['GET /users/{id}/export.zip', STAFF, person()],
  ['POST /users/{id}/sign-in-code', STAFF, person()],
  onFresh('PATCH /users/{id}', STAFF, given.sparePerson, () => ({ deactivated: true })),
  onFresh('POST /users/{id}/erase', STAFF, given.sparePerson),
  onFresh('POST /failed-mails/{id}/retry', STAFF, given.refusedMail),

  ...plain(STAFF, 'GET /checklist-templates', 'GET /reference-coverage', 'GET /reference-coverage/ids', 'GET /reference-coverage/filters'),
  ['GET /rooms/{id}/checklist', STAFF, room()],
  onFresh('POST /rooms/{id}/checklist-items', STAFF, given.spareRoom, () => TEMPLATE.items[0]),
  ['PUT /rooms/{id}/checklist-order', STAFF, room(({ item }) => ({ itemIds: [item.id] }))],
  onFresh('PATCH /checklist-items/{id}', STAFF, given.spareItem, (_, me) => ({ referencePhotoKey: me.photo })),
  onFresh('POST /checklist-items/{id}/retire', STAFF, given.spareItem),
  ['POST /checklist-templates', STAFF, sending(() => TEMPLATE)],
  ['POST /checklist-templates/furnished-room', STAFF],
  onFresh('PUT /checklist-templates/{id}', STAFF, given.spareTemplate, () => TEMPLATE),
  onFresh('POST /checklist-templates/{id}/apply', STAFF, given.spareTemplate, ({ elsewhere }) => ({ roomIds: [elsewhere.id] })),
  onFresh('POST /checklist-templates/{id}/remove', STAFF, given.spareTemplate),

  ...plain(STAFF, 'GET /time-entries', 'GET /time-entries/total', 'GET /time-entries.csv', 'POST /time-entries/stop'),
  ['POST /time-entries', STAFF, sending(({ propertyId }) => ({ propertyId }))],
  onFresh('PATCH /time-entries/{id}', STAFF, given.runningClock, ({ elsewhere }) => ({ propertyId: elsewhere.propertyId })),
];

export const TABLE = ROWS.map(([route, who, toSend = () => ({}), options]) => {
  const [method, path] = route.split(' ');
  return { route, method, path, who, request: toSend, ...options };
});

/** The address of a row's request. */
export const addressOf = ({ path }, { query, ...params }) =>
  `${path.replace(/{(\w+)}/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
