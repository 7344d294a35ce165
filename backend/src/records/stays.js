import { daysRemaining, hasMovedIn, stayStatus } from '@tenant-housing/common/rules/stays';
import { insertRow } from '../database/prepared.js';
import { lockRows, newId } from '../database/rows.js';
import { found, Refusal } from '../errors.js';
import { placeOf, publish } from '../events/hints.js';
import { stayAudience, visibleStays } from '../policies/stays.js';

export const withStatus = (stay, today) => ({
  ...stay,
  status: stayStatus(stay, today),
  daysRemaining: daysRemaining(stay, today),
  hasMovedIn: hasMovedIn(stay, today),
});

/** Stays with their place and person. It applies no policy: add `visibleStays` for anything that a user reads. */
export const staysWithNames = (db) =>
  db
    .selectFrom('stays')
    .innerJoin('rooms', 'rooms.id', 'stays.roomId')
    .innerJoin('properties', 'properties.id', 'rooms.propertyId')
    .leftJoin('users', 'users.id', 'stays.userId')
    .selectAll('stays')
    .select(['rooms.label as roomLabel', 'rooms.propertyId', 'properties.name as propertyName'])
    .select('users.name as userName');

/** The column `isVisible`, for a query that must also count the days of stays that the user may not see. */
export const stayVisibility = (user) => (eb) => eb.parens(visibleStays(user)(eb)).as('isVisible');

/** A filter. The resident of a stay that was cancelled after its start may be at the door, so that one passes. */
export const isNotCalledOff = (eb) =>
  eb.or([
    eb('closeReason', 'is', null),
    eb('closeReason', '!=', 'cancelled'),
    eb('cancelledAfterStart', '=', 1),
  ]);

/** A block's note from before the room's present contract is for staff alone. */
export const noteFor = (user, stay) => stay.note ?? (user?.role === 'staff' ? stay.staffNote : null);

export async function loadStay({ db, user, today }, id) {
  const stay = await staysWithNames(db)
    .where('stays.id', '=', id)
    .where(visibleStays(user))
    .executeTakeFirst();
  return withStatus({ ...found(stay), note: noteFor(user, stay) }, today);
}

export const lockRoomsOfStays = ({ db }, stayIds) =>
  lockRows(db, 'rooms', db.selectFrom('stays').select('roomId').where('id', 'in', stayIds));

/** The stay as it is once its room is locked. Every change to a stay or its move-out starts here. */
export async function lockStay(call, id) {
  await lockRoomsOfStays(call, [id]);
  return loadStay(call, id);
}

/** A block belongs to staff, also in a company's room. */
export const mayChange = (user, stay) => Boolean(stay.userId) || user.role === 'staff';

export async function lockOpenStay(call, id) {
  const stay = await lockStay(call, id);
  if (stay.closedAt) throw new Refusal('stay_closed');
  if (!mayChange(call.user, stay)) throw new Refusal('forbidden');
  return stay;
}

/** `about` says what changed, so that an app can leave its other lists alone. */
export const announceStay = (call, stay, about) =>
  publish(call, 'status:changed', stayAudience(stay), { kind: 'stay', id: stay.id, about, ...placeOf(stay) });

/** An import sets `call.fromList`, since a later list may change what a list did, but not what a person did. */
export async function recordStayChange(call, stay, kind, details = {}) {
  await insertRow(call, 'stayChanges', {
    id: newId(),
    stayId: stay.id,
    kind,
    details: JSON.stringify({ ...details, fromList: call.fromList }),
    byUserId: call.user?.id,
    at: call.now,
  });
  announceStay(call, stay, kind);
}
