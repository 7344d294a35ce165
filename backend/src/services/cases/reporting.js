import { asksToBeLetIn, isFreshLockOut } from '@tenant-housing/common/rules/cases';
import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';
import { found } from '../../errors.js';
import { attachPhotos } from '../photos.js';
import { loadRoom } from '../../records/rooms.js';
import { isNotCalledOff } from '../../records/stays.js';
import { loadProperty } from '../places/properties.js';
import { inferArrival } from '../stays/arrival.js';
import { createCase } from './lifecycle.js';

/** A closed stay counts too: a report written during it may arrive weeks later. */
const findOwnStay = prepared(({ db, user }, { today, placeId, stayId }, placeColumn) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .select(['stays.id as stayId', 'roomId', 'propertyId', 'companyId', 'arrivedAt'])
    .where('userId', '=', user.id)
    .where(placeColumn, '=', placeId)
    .$if(Boolean(stayId), (query) => query.where('stays.id', '=', stayId))
    .where(isNotCalledOff)
    .orderBy(sql`start > ${today}`)
    .orderBy('start', 'desc'),
);

async function ownStay(call, input, placeColumn) {
  const values = { today: call.today, placeId: input[placeColumn], stayId: input.stayId ?? undefined };
  return found((await findOwnStay(call, values, placeColumn)).rows[0]);
}

async function stampOfRoom(call, input) {
  if (call.user.role === 'resident') return ownStay(call, input, 'roomId');
  const room = await loadRoom(call, input.roomId);
  return { roomId: room.id, propertyId: room.propertyId, companyId: room.contractCompanyId };
}

async function stampOfSharedArea(call, input) {
  const stamp = { roomId: null, propertyId: input.propertyId, companyId: call.user.companyId };
  if (call.user.role === 'resident') return { ...(await ownStay(call, input, 'propertyId')), ...stamp };
  await loadProperty(call, input.propertyId);
  return stamp;
}

/** The `stamp` says whose report this is, for good: its reporter and company decide who sees it. */
async function originOf(call, input) {
  const { arrivedAt, ...place } = await (input.roomId ? stampOfRoom : stampOfSharedArea)(call, input);
  return { arrivedAt, stamp: { id: call.newRecordId, ...place, reporterId: call.user.id } };
}

export async function reportDefect(call, input) {
  const { text, location, photoKeys } = input;
  const { arrivedAt, stamp } = await originOf(call, input);
  if (!arrivedAt) await inferArrival(call, stamp.stayId);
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
  const isLockOut = call.user.role === 'resident' && asksToBeLetIn(input);
  const isUrgent = isLockOut ? isFreshLockOut(call.writtenAt ?? call.now, call.now) : input.urgent;
  const { id } = await createCase(call, {
    type: 'request',
    ...(await originOf(call, input)).stamp,
    serviceType: input.type,
    text: input.note,
    preferredDate: input.preferredDate,
    urgent: Number(Boolean(isUrgent)),
    lockOut: Number(isLockOut),
  });
  return id;
}

export async function sendEnquiry(call, { text }) {
  const { id: reporterId, companyId } = call.user;
  return (await createCase(call, { type: 'enquiry', text, reporterId, companyId })).id;
}
