import { updateRow } from '../../database/rows.js';
import { invalidField } from '../../errors.js';
import { invitePerson, loadInvite } from '../invites/inviting.js';
import { cancelStay } from './ending.js';

/** The newcomer gets a stay of their own, so they inherit nothing of the other's. Gives its id. */
export async function replacePerson(call, { id, name, email, language }) {
  const { roomId, start, end, userId } = await cancelStay(call, id);
  const inviteId = await invitePerson(call, { name, email, language, role: 'resident', roomId, start, end });
  const invite = await loadInvite(call, inviteId);
  if (invite.userId === userId) throw invalidField('email', 'same_person');
  await updateRow(call.db, 'stays', invite.stayId, { previousStayId: id });
  return invite.stayId;
}
