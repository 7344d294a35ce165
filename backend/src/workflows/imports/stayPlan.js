import { inTurns } from '../../database/inTurns.js';
import { lockRows } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { invitePerson } from '../invites/invitePerson.js';
import { applyPlans } from '../stays/applyPlans.js';
import { isSound } from './entries.js';

export const needsRoom = (entry) => isSound(entry) && ['new', 'rotation'].includes(entry.action);

/** The first day on which a stay could matter to these entries. */
export const firstDayOf = ({ today }, entries) =>
  entries.reduce((first, { start }) => (start < first ? start : first), today);

/** The row of a reply. */
export const describeEntry = ({ bookedRoom, ...entry }) => ({
  ...entry,
  action: isSound(entry) ? entry.action : null,
  roomId: bookedRoom?.id ?? null,
  roomLabel: bookedRoom?.label,
  propertyName: bookedRoom?.propertyName,
});

export const lockListedRooms = ({ db }, rows) =>
  lockRows(db, 'rooms', [...new Set(rows.map(({ roomId }) => roomId).filter(Boolean))]);

/** What is written is what was shown, or nothing. */
export function refuseSurprises(entries) {
  const surprise = entries.find((entry) => !isSound(entry) || entry.action !== entry.given.action);
  if (surprise) throw new Refusal('list_changed', { line: surprise.line });
}

export async function writeStays(call, { plans, bookings }) {
  await applyPlans(call, plans);
  await inTurns(bookings, (entry) => {
    const { name, email, language, start, end, bookedRoom, endEarlierStay, holdBack } = entry;
    const booking = { roomId: bookedRoom.id, start, end, endEarlierStay, holdBack };
    return invitePerson(call, { name, email, language, role: 'resident', ...booking });
  });
}
