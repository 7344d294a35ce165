import { updateRow } from '../../database/rows.js';
import { invalidField } from '../../errors.js';
import { loadInvite } from '../../services/invites/invites.js';
import { lockOpenBooking } from '../../services/stays/bookings.js';
import { applyPlans } from '../stays/applyPlans.js';
import { planCancellation } from '../stays/plans.js';
import { invitePerson } from './invitePerson.js';

/** The newcomer gets a stay of their own, so they inherit nothing of the other's. Gives its id. */
export async function replacePerson(call, { id, name, email, language }) {
  const chosen = await lockOpenBooking(call, id);
  const { roomId, start, end, userId } = chosen.stay;
  await applyPlans(call, [planCancellation(call, chosen)]);
  const inviteId = await invitePerson(call, { name, email, language, role: 'resident', roomId, start, end });
  const invite = await loadInvite(call, inviteId);
  if (invite.userId === userId) throw invalidField('email', 'same_person');
  await updateRow(call.db, 'stays', invite.stayId, { previousStayId: id });
  return invite.stayId;
}
