import { invalidField, Refusal } from '../../errors.js';
import { lockRoom } from '../../records/rooms.js';
import { loadInvite } from '../../services/invites/invites.js';
import { lockBookings } from '../../services/stays/bookings.js';
import { applyPlans } from '../stays/applyPlans.js';
import { bookStay } from '../stays/changeStay.js';
import { planCancellation } from '../stays/plans.js';
import { invitePerson } from './invitePerson.js';

/** What is left of the booking from this stay on: its rooms and days. */
const remainderOf = ({ booking, stay }, today) =>
  booking
    .slice(booking.indexOf(stay))
    .filter(({ end }) => end >= today)
    .map((replaced) => ({
      roomId: replaced.roomId,
      start: replaced.start < today ? today : replaced.start,
      end: replaced.end,
      replaced,
    }));

/**
 * The newcomer gets a booking of their own, so they inherit none of the other's records. A no-show, which is
 * already cancelled, can be replaced too. Returns the id of the first new stay.
 */
export async function replacePerson(call, { id, ...person }) {
  const [chosen] = await lockBookings(call, [id]);
  const { closedAt, noShow } = chosen.stay;
  const [first, ...later] = remainderOf(chosen, call.today);
  if (closedAt && !noShow) throw new Refusal('stay_closed');
  if (!closedAt) await applyPlans(call, [planCancellation(call, chosen)]);
  if (!first) throw new Refusal('stay_over');

  const inviteId = await invitePerson(call, { ...person, role: 'resident', ...first, previousStayId: id });
  const { userId, name: userName, stayId } = await loadInvite(call, inviteId);
  // A no-show who turns up after all is given the room again in this way.
  if (userId === chosen.stay.userId && !noShow) throw invalidField('email', 'same_person');
  let previousStayId = stayId;
  for (const stay of later) {
    const room = await lockRoom(call, stay.roomId);
    previousStayId = await bookStay(call, room, { ...stay, userId, userName, previousStayId });
  }
  return stayId;
}
