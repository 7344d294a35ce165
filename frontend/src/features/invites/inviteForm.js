import { inviteInput } from '@tenant-housing/common/rules/inputs/stays';
import { z } from 'zod';
import { showToast } from '../../components';

/** The form remembers a booking that the chosen role hides; the invite leaves it out. */
function toInvite({ withRoom, roomId, start, end, project, ...person }) {
  if (person.role !== 'resident' || !withRoom) return person;
  // Blank rather than absent, so that all three are asked for at once.
  return { ...person, project, roomId: roomId ?? '', start: start ?? '', end: end ?? '' };
}

export const inviteFormInput = z.preprocess(toInvite, inviteInput);

/** Why an address cannot be invited, alone or in a list. */
export const ADDRESS_REFUSALS = [
  'ask_operator',
  'not_a_resident',
  'other_role',
  'other_company',
  'person_deactivated',
];

/** Says what became of an invite, from the server's reply. */
export function announceInvite(t, { name, delivery, stayId }) {
  const outcome = delivery === 'not_needed' && stayId ? 'booked' : delivery;
  const isAsAsked = !['no_mail_server', 'not_needed'].includes(outcome);
  showToast(t(`stays.delivery.${outcome}`, { name }), isAsAsked ? undefined : { tone: 'amber' });
}

/** The same for several invites. */
export function announceInvites(t, { hasMailServer }) {
  if (hasMailServer) showToast(t('portfolio.people.held.sent'));
  else showToast(t('crew.list.mailWaits'), { tone: 'amber' });
}
