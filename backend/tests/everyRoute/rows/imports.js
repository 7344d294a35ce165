import * as given from '../given.js';
import { MANAGERS, period, sending, STAFF } from '../rowParts.js';

const { newcomer, unique } = given;

const crewList = () => `Name;E-mail;Start;End\nIvo Marin;ivo@example.com;2027-04-20;2027-04-25`;
const roomList = () => 'Property;City;Room;Door code\nBirkely;Ribe;1;0471';

const crewRows = (house, _, it) => ({
  rows: [{ line: 1, ...newcomer(), ...period(house), roomId: it.id, action: 'new' }],
});
const roomRows = () => ({
  rows: [{ line: 1, property: 'Birkely', city: 'Ribe', room: unique(), doorCode: '0471', action: 'new' }],
});

// prettier-ignore
export default [
  ['POST /crew-imports/preview', MANAGERS, sending(() => ({ file: Buffer.from(crewList()) }))],
  ['POST /crew-imports/paste', MANAGERS, sending(() => ({ text: crewList() }))],
  ['POST /crew-imports/check', MANAGERS, sending((house, me) => crewRows(house, me, house.room))],
  ['POST /crew-imports', ['contact'], sending(crewRows), { given: given.spareRoom, others: 409 }],
  ['POST /room-imports/preview', STAFF, sending(() => ({ file: Buffer.from(roomList()) }))],
  ['POST /room-imports/paste', STAFF, sending(() => ({ text: roomList() }))],
  ['POST /room-imports/check', STAFF, sending(roomRows)],
  ['POST /room-imports', STAFF, sending(roomRows)],
];
