// Every change that can be made to a booking, and what must hold after any of them. Each person gets one booking.
import assert from 'node:assert/strict';
import { addDays, daysBetween } from '@tenant-housing/common/rules/dates';
import { overlaps } from '@tenant-housing/common/rules/stays';
import { groupBy } from '../../src/groupBy.js';

const ROOMS = 8;
const FIRST_DAYS = [-6, -2, 0, 0, 3];

let serial = 0;
export const someone = () => ({ name: 'Anna Nowak', email: `anna${++serial}@example.com`, language: 'pl' });

export async function openHouse(server) {
  const company = await server.addCompany();
  const contact = await server.addContact(company);
  const rooms = [];
  while (rooms.length < ROOMS) rooms.push(await server.addRoom({ company }));
  for (const [index, first] of FIRST_DAYS.entries()) {
    const stay = { roomId: rooms[index].id, start: server.day(first), end: server.day(first + 18) };
    await contact.post('/invites', { ...someone(), ...stay });
  }
  return { server, company, contact, rooms, residents: new Map(), lastDays: new Map(), extended: new Set() };
}

const staysIn = ({ server, company }) =>
  server.db
    .selectFrom('stays')
    .leftJoin('users', 'users.id', 'stays.userId')
    .selectAll('stays')
    .select('email')
    .where('stays.companyId', '=', company.id)
    .orderBy('start')
    .orderBy('end')
    .orderBy('stays.id')
    .execute();

const within = ({ start, end }, offset) => addDays(start, offset % (daysBetween(start, end) + 1));

async function inBulk({ post, stay, other }, plan) {
  const preview = await post('/stay-changes/preview', { stayIds: [stay.id, other.id], ...plan });
  const changes = preview.body.rows.filter(({ problem }) => !problem);
  return post('/stay-changes', { changes, rotation: plan.rotation });
}

const hasBegun = (stay, today) => stay.start <= today;
const isFirst = (stay) => !stay.followsAnother;
const neverHoused = ({ stay }) => (isFirst(stay) ? addDays(stay.start, -1) : undefined);

/** `suits` picks the stays that a step is tried on. `lastDay` is the end that it promises, unless another `extends` it. */
// prettier-ignore
export const STEPS = {
  invite: { weight: 3, send: ({ post, roomId, dates, flag }) => post('/invites', { ...someone(), roomId, ...dates, endEarlierStay: flag }) },
  block: { weight: 1, send: ({ staff, roomId, dates }) => staff.send('POST', `/rooms/${roomId}/blocks`, { ...dates, note: 'Painting' }) },
  redate: { weight: 2, extends: true, send: ({ send, url, dates, flag }) => send('PATCH', url, { ...dates, wholeBooking: flag, endEarlierStay: !flag }) },
  newEnd: { weight: 2, extends: true, send: ({ send, url, stay, offset }) => send('PATCH', url, { end: addDays(stay.end, offset - 6) }) },
  move: { weight: 9, send: ({ post, url, stay, emptyRoomId, offset, flag }) => post(`${url}/move`, { roomId: emptyRoomId, date: within(stay, offset), endEarlierStay: flag }) },
  swap: { weight: 7, send: ({ post, stay, other, today, offset }) => post('/stay-swaps', { stayIds: [stay.id, other.id], date: addDays([stay.start, other.start, today].sort()[2], offset % 3) }) },
  callOff: { weight: 2, suits: (stay) => !isFirst(stay), send: ({ post, url }) => post(`${url}/cancel`) },
  cancel: { weight: 1, suits: isFirst, lastDay: neverHoused, send: ({ post, url }) => post(`${url}/cancel`) },
  replace: { weight: 1, lastDay: neverHoused, send: ({ post, url }) => post(`${url}/replace`, someone()) },
  noShow: { weight: 1, suits: hasBegun, lastDay: neverHoused, send: ({ post, url }) => post(`${url}/no-show`) },
  leave: { weight: 1, suits: hasBegun, lastDay: ({ today }) => today, send: ({ post, url, today }) => post(`${url}/left`, { lastNight: today }) },
  arrive: { weight: 1, suits: hasBegun, send: ({ post, url }) => post(`${url}/arrived`) },
  away: { weight: 1, send: ({ send, url, stay, offset }) => send('PUT', `${url}/away`, { periods: [{ start: within(stay, offset), end: stay.end }] }) },
  shift: { weight: 1, extends: true, send: (it) => inBulk(it, { mode: 'shift', days: it.offset - 8 || 1 }) },
  endOn: { weight: 1, extends: true, send: (it) => inBulk(it, { mode: 'endOn', end: it.dates.end }) },
  rotate: { weight: 1, extends: true, send: (it) => inBulk(it, { mode: 'rotate', rotation: { weeksOn: 1, weeksOff: 1, until: addDays(it.today, 8 + it.offset) } }) },
  extension: {
    weight: 1,
    extends: true,
    async send({ house, post, url, stay, today, offset }) {
      const asked = await (await residentOf(house, stay)).send('POST', `${url}/extensions`, { requestedEnd: addDays(today, 90) });
      return asked.body.id ? post(`/extensions/${asked.body.id}/accept`, { end: addDays(asked.body.end, 1 + (offset % 4)) }) : asked;
    },
  },
};

function residentOf({ server, residents }, { email }) {
  if (!residents.has(email)) residents.set(email, server.signIn(email));
  return residents.get(email);
}

/** Tells whether the server took the step. */
export async function takeStep(house, { kind, picks, offset, nights, flag, isByStaff }) {
  const { server, rooms } = house;
  const { staff, day } = server;
  const { suits = () => true, lastDay, ...step } = STEPS[kind];
  const open = (await staysIn(house)).filter(({ closedAt }) => !closedAt);
  const lived = open
    .map((stay) => ({ ...stay, followsAnother: open.find(({ userId }) => userId === stay.userId) !== stay }))
    .filter(({ userId, end }) => userId && end >= day(-1));
  const pick = (list, which) => list[picks[which] % list.length];
  const stay = pick(
    lived.filter((one) => suits(one, day(0))),
    0,
  );
  if (!stay) return false;

  const other =
    pick(
      lived.filter((one) => one.userId !== stay.userId && overlaps(one, stay)),
      1,
    ) ?? stay;
  const roomId = pick(rooms, 1).id;
  const isEmpty = ({ id }) => !open.some((one) => one.roomId === id && one.end > within(stay, offset));
  const emptyRoomId = pick(rooms.filter(isEmpty), 1)?.id ?? roomId;
  const { send } = isByStaff ? staff : house.contact;
  const it = {
    ...{ house, staff, send, stay, other, roomId, emptyRoomId, offset, flag },
    post: (path, body) => send('POST', path, body),
    url: `/stays/${stay.id}`,
    today: day(0),
    dates: { start: day(offset - 3), end: day(offset - 3 + nights) },
  };

  const { status, body } = await step.send(it);
  assert.ok(status < 500, `${kind} gave ${JSON.stringify(body)}`);
  if (status >= 300) return false;
  if (step.extends) house.extended.add(stay.userId).add(other.userId);
  if (lastDay?.(it)) house.lastDays.set(stay.userId, lastDay(it));
  return true;
}

export async function assertSoundBookings(house) {
  const today = house.server.day(0);
  for (const userId of house.extended) house.lastDays.delete(userId);
  house.extended.clear();
  const stays = await staysIn(house);
  const open = stays.filter(({ closedAt }) => !closedAt);
  const away = await house.server.db.selectFrom('awayPeriods').selectAll().execute();

  for (const stay of open) {
    assert.ok(stay.start <= stay.end);
    assert.deepEqual(
      open.filter((other) => other.roomId === stay.roomId && overlaps(stay, other)),
      [stay],
    );
    for (const { start, end } of away.filter(({ stayId }) => stayId === stay.id)) {
      assert.ok(stay.start <= start && end <= stay.end, 'an away period lies outside its stay');
    }
  }

  for (const [userId, all] of groupBy(
    stays.filter((stay) => stay.userId),
    (stay) => stay.userId,
  )) {
    const booking = all.filter(({ closedAt }) => !closedAt);
    const days = JSON.stringify(booking.map(({ start, end }) => [start, end]));
    for (const [index, { start }] of booking.slice(1).entries()) {
      assert.ok(start <= addDays(booking[index].end, 1), `a gap in ${days}`);
      assert.ok(start >= booking[index].end, `two rooms for more than a day in ${days}`);
    }
    assert.ok(!(booking.at(-1)?.end > house.lastDays.get(userId)), `${days} goes on after it was ended`);

    const home = await (await residentOf(house, all[0])).get('/home');
    const idsOf = (list) => list.map(({ id }) => id).sort();
    assert.deepEqual(
      idsOf(home.stays.filter(({ doorCode }) => doorCode)),
      idsOf(booking.filter(({ start, end }) => start <= today && today <= end)),
    );
  }
}
