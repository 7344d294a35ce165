// Random bookings and contract changes, and a count of their nights that goes one room and one date at a time.
import assert from 'node:assert/strict';
import { addDays, dateIn, DAY } from '@tenant-housing/common/rules/dates';

const PROJECTS = ['Thor', 'THOR', 'Horns Rev', null];

/** Two houses of two rooms. `holders` notes, for each room, who had it from which date; undefined while archived. */
export async function openEstate(server) {
  const companies = [await server.addCompany(), await server.addCompany()];
  const properties = [await server.addProperty(), await server.addProperty()];
  const rooms = [];
  for (const [index, company] of [companies[0], null, ...companies].entries()) {
    rooms.push({ ...(await server.addRoom({ company, propertyId: properties[index % 2].id })), holders: [] });
  }
  const estate = { server, companies, properties, rooms };
  await noteHolders(estate);
  return estate;
}

async function noteHolders({ server: { db, day }, rooms }) {
  const stored = (table, id) => db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  for (const { id, propertyId, holders } of rooms) {
    const [room, property] = [await stored('rooms', id), await stored('properties', propertyId)];
    holders.push({
      since: day(),
      companyId: room.archivedAt || property.archivedAt ? undefined : room.contractCompanyId,
    });
  }
}

const staysOf = ({ server, rooms }) =>
  server.db
    .selectFrom('stays')
    .selectAll()
    .where(
      'roomId',
      'in',
      rooms.map(({ id }) => id),
    )
    .orderBy('start')
    .orderBy('id')
    .execute();

const book = ({ room, dates, pick }) => [
  'POST',
  '/invites',
  { name: 'Anna', language: 'pl', roomId: room.id, ...dates, project: pick(PROJECTS) },
];
const handOver = ({ room, company }) => [
  'PATCH',
  `/rooms/${room.id}`,
  { contractCompanyId: company?.id ?? null },
];

// prettier-ignore
export const STEPS = {
  book,
  bookFromToday: (it) => book({ ...it, dates: { start: it.day(), end: it.day(it.length) } }),
  handOver,
  handOverVacated: (it) => handOver({ ...it, room: { id: it.closed?.roomId ?? it.room.id } }),
  block: ({ room, dates }) => ['POST', `/rooms/${room.id}/blocks`, { ...dates, note: 'Painting' }],
  redate: ({ url, dates }) => ['PATCH', url, dates],
  away: ({ url, stay, length }) => ['PUT', `${url}/away`, { periods: [{ start: stay.start, end: stay.start }, { start: addDays(stay.end, -(length % 3)), end: stay.end }] }],
  move: ({ url, stay, room, length }) => ['POST', `${url}/move`, { roomId: room.id, date: addDays(stay.end, -(length % 3)) }],
  cancel: ({ url }) => ['POST', `${url}/cancel`],
  close: ({ url }) => ['POST', `${url}/close`, { reason: 'Gone' }],
  archiveRoom: ({ room, length }) => ['PATCH', `/rooms/${room.id}`, { archived: length % 3 === 0 }],
  archiveProperty: ({ room, length }) => ['PATCH', `/properties/${room.propertyId}`, { archived: length % 3 === 0 }],
};

/** Tells whether the server took the step. */
export async function takeStep(estate, { kind, choice, offset, length, daysLater }) {
  const { server, rooms, companies } = estate;
  const { day } = server;
  server.clock.advance(daysLater * DAY);
  const stays = await staysOf(estate);
  const pick = (list) => list[Math.floor(choice / rooms.length) % list.length];
  const stay = pick(stays.filter(({ closedAt }) => !closedAt));
  const request = STEPS[stay ? kind : 'book']({
    ...{ day, length, pick, stay, url: `/stays/${stay?.id}` },
    closed: pick(stays.filter(({ closedAt }) => closedAt)),
    room: rooms[choice % rooms.length],
    company: pick([...companies, null]),
    dates: { start: day(offset), end: day(offset + length) },
  });
  const { status, body } = await server.staff.send(...request);
  assert.ok(status < 500, `${kind} gave ${JSON.stringify(body)}`);
  await noteHolders(estate);
  return Boolean(stay) && status < 300;
}

/** A list with a `{ date, use, isAway, room, stay }` for each night that counts for the companies that `isOurs`. */
export async function nightsOneByOne(estate, isOurs, { from, to }) {
  const { db, runtime } = estate.server;
  const stays = (await staysOf(estate)).filter(({ closeReason }) => closeReason !== 'cancelled');
  const awayPeriods = await db.selectFrom('awayPeriods').selectAll().execute();
  const nights = [];
  for (const room of estate.rooms) {
    const own = stays.filter(({ roomId }) => roomId === room.id);
    const [first] = room.holders;
    for (let date = from; date <= to; date = addDays(date, 1)) {
      const covers = ({ start, end }) => start <= date && date <= end;
      const isStillOpen = ({ closedAt }) => !closedAt || date <= dateIn(runtime.settings.timeZone, closedAt);
      const stay = own.findLast((one) => covers(one) && isStillOpen(one));
      const wasInUse = own.some(
        (one) => one.start <= date && (!one.userId || one.companyId === first.companyId),
      );
      const holder = room.holders.findLast(({ since }) => since <= date) ?? (wasInUse ? first : {});

      if (stay?.userId && isOurs(stay.companyId)) {
        const isAway = awayPeriods.some((period) => period.stayId === stay.id && covers(period));
        nights.push({ date, room, stay, use: 'booked', isAway });
      } else if (holder.companyId !== undefined && isOurs(holder.companyId)) {
        nights.push({ date, room, use: stay ? 'blocked' : 'empty' });
      }
    }
  }
  return nights;
}
