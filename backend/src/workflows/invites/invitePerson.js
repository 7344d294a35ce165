import { fold } from '@tenant-housing/common/text/fold';
import { insertRow } from '../../database/prepared.js';
import { newId } from '../../database/rows.js';
import { invalidField, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { announceInvite } from '../../services/people/announcing.js';
import { loadCompany } from '../../services/places/companies.js';
import { lockRoom } from '../../records/rooms.js';
import { lockPerson } from '../people/changePerson.js';
import { bookStay } from '../stays/changeStay.js';
import { inviteExpiry, mailInvite } from '../../services/invites/invites.js';
import { obstacleToInviting, personToInvite } from '../../services/invites/people.js';

async function companyOfInvitee(call, { role, companyId }, room) {
  const { user } = call;
  if (user?.role === 'company') {
    if (role !== 'resident' || (companyId && companyId !== user.companyId)) throw new Refusal('forbidden');
    return user.companyId;
  }
  if (role === 'staff') return null;
  if (companyId) return (await loadCompany(call, companyId)).id;
  if (role === 'company') throw invalidField('companyId', 'required');
  return room?.contractCompanyId ?? null;
}

async function lockKnownPerson(call, invite) {
  const person = await lockPerson(call, invite.userId);
  if (invite.email && invite.email !== person.email) throw invalidField('email', 'invalid');
  const obstacle = obstacleToInviting(call.user, person, invite);
  if (obstacle) throw new Refusal(obstacle);
  return person;
}

/**
 * Creates the person, the invite and, with a room, the stay. `call.user` is null on the command line.
 * `lockedPerson` is someone known, whom no address would find.
 */
export async function invitePerson(call, input, lockedPerson) {
  const { roomId, start, end, holdBack } = input;
  const room = roomId && (await lockRoom(call, roomId));
  const companyId = await companyOfInvitee(call, input, room);
  const person =
    lockedPerson ?? (await (input.userId ? lockKnownPerson : personToInvite)(call, { ...input, companyId }));
  if (!input.userId && fold(input.name) !== person.searchText) {
    call.warnings?.push({ code: 'known_address', name: person.name, email: person.email });
  }
  const stayId = room && (await bookStay(call, room, { ...input, userId: person.id, userName: person.name }));
  const booking = room ? { room: room.label, property: room.propertyName, start, end } : undefined;

  const isWelcomed = person.activatedAt && booking;
  if (isWelcomed) {
    await notify(call, person.id, {
      text: 'stays.notices.booked',
      params: booking,
      link: '/home',
      mail: !holdBack,
    });
  }
  const id = newId();
  await insertRow(call, 'invites', {
    id,
    userId: person.id,
    stayId,
    invitedBy: call.user?.id,
    mailId: holdBack || isWelcomed || !person.email ? null : await mailInvite(call, person, booking),
    expiresAt: inviteExpiry(call.now),
    createdAt: call.now,
  });
  announceInvite(call, person);
  return id;
}
