import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { found } from '../../errors.js';
import { attachPhotos } from '../photos.js';
import { loadRoom } from '../../records/rooms.js';
import { isNotCalledOff } from '../../records/stays.js';
import { inferArrival } from '../stays/arrival.js';
import { createCase } from './lifecycle.js';

/** A closed stay counts too: a report written during it may arrive weeks later. */
const findOwnStay = prepared(({ db, user }, { today, roomId, stayId }) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['stays.id as stayId', 'roomId', 'propertyId', 'companyId'])
    .where('userId', '=', user.id)
    .where('roomId', '=', roomId)
    .$if(Boolean(stayId), (query) => query.where('stays.id', '=', stayId))
    .where(isNotCalledOff)
    .orderBy(sql`start > ${today}`)
    .orderBy('start', 'desc'),
);

async function residentsStamp(call, { roomId, stayId }) {
  const { rows } = await findOwnStay(call, { today: call.today, roomId, stayId: stayId ?? undefined });
  return found(rows[0]);
}

/** Whose report this is, for good: its stay and company decide who sees it. */
async function stampFor(call, input) {
  const reporterId = call.user.id;
  if (call.user.role === 'resident') return { ...(await residentsStamp(call, input)), reporterId };
  const room = await loadRoom(call, input.roomId);
  return { roomId: room.id, propertyId: room.propertyId, companyId: room.contractCompanyId, reporterId };
}

export async function reportDefect(call, input) {
  const { text, location, photoKeys } = input;
  const stamp = await stampFor(call, input);
  await inferArrival(call, stamp.stayId);
  const { id } = await createCase(call, {
    type: 'defect',
    ...stamp,
    text,
    location: location || null,
    photoKeys,
  });
  await attachPhotos(call, photoKeys, 'case', id);
  return id;
}

export async function requestService(call, input) {
  const { id } = await createCase(call, {
    type: 'request',
    ...(await stampFor(call, input)),
    serviceType: input.type,
    text: input.note,
    preferredDate: input.preferredDate,
    urgent: Number(Boolean(input.urgent)),
  });
  return id;
}
