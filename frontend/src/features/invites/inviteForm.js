import { inviteInput } from '@tenant-housing/common/rules/inputs/stays';
import { z } from 'zod';

/** The form remembers a booking that the chosen role hides; the invite leaves it out. */
function toInvite({ withRoom, roomId, start, end, ...person }) {
  if (person.role !== 'resident' || !withRoom) return person;
  // Blank rather than absent, so that all three are asked for at once.
  return { ...person, roomId: roomId ?? '', start: start ?? '', end: end ?? '' };
}

export const inviteFormInput = z.preprocess(toInvite, inviteInput);

/** Why an address cannot be invited, alone or in a list. */
export const ADDRESS_REFUSALS = ['ask_operator', 'not_a_resident', 'person_deactivated'];
