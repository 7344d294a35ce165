import { DAY, later } from '@tenant-housing/common/rules/dates';
import { INVITE_DAYS } from '@tenant-housing/common/rules/limits';
import { insertRow } from '../../database/prepared.js';
import { newId } from '../../database/rows.js';
import { found, invalidField, Refusal } from '../../errors.js';
import { notify } from '../../events/notices.js';
import { queueMail } from '../../mail/queue.js';
import { visiblePeople } from '../../policies/people.js';
import { announcePerson } from '../people/announcing.js';
import { loadCompany } from '../places/companies.js';
import { lockRoom } from '../places/rooms.js';
import { bookStay } from '../stays/booking.js';
import { personToInvite } from './people.js';

export const inviteExpiry = (now) => later(now, INVITE_DAYS * DAY);

export function inviteStatus({ activatedAt, expiresAt }, now) {
  if (activatedAt) return 'accepted';
  return expiresAt > now ? 'pending' : 'expired';
}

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

/** `booking` is `{ room, property, start, end }`, or nothing for an invite without a room. */
export function mailInvite(call, person, booking) {
  const link = `/sign-in?email=${encodeURIComponent(person.email)}`;
  return queueMail(call, person.id, [
    { text: booking ? 'mail.inviteToRoom' : 'mail.invite', params: booking, link },
  ]);
}

/** Creates the person, the invite and, with a room, the stay. `call.user` is null on the command line. */
export async function invitePerson(call, input) {
  const { roomId, start, end, holdBack, endEarlierStay } = input;
  const room = roomId && (await lockRoom(call, roomId));
  const companyId = await companyOfInvitee(call, input, room);
  const person = await personToInvite(call, { ...input, companyId }, { withRoom: Boolean(room) });
  const stay = room && (await bookStay(call, room, { userId: person.id, start, end, endEarlierStay }));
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
    stayId: stay?.id,
    invitedBy: call.user?.id,
    mailId: holdBack || isWelcomed ? null : await mailInvite(call, person, booking),
    expiresAt: inviteExpiry(call.now),
    createdAt: call.now,
  });
  announcePerson(call, person);
  return id;
}

export async function loadInvite({ db, user, now }, id) {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.userId')
    .selectAll('invites')
    .select(['name', 'email', 'language', 'role', 'companyId', 'activatedAt', 'deactivatedAt'])
    .where('invites.id', '=', id)
    .where(visiblePeople(user))
    .executeTakeFirst();
  return { ...found(invite), status: inviteStatus(invite, now) };
}
