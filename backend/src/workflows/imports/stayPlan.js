import { inTurns } from '../../database/inTurns.js';
import { lockRows } from '../../database/rows.js';
import { Refusal } from '../../errors.js';
import { loadInvite } from '../../services/invites/invites.js';
import { obstacleToInviting } from '../../services/invites/people.js';
import { invitePerson } from '../invites/invitePerson.js';
import { lockPerson } from '../people/changePerson.js';
import { applyPlans } from '../stays/applyPlans.js';
import { markWarnings, warningsOfNewStay } from '../stays/warnings.js';
import { writeDetails } from './details.js';
import { isSound } from './entries.js';

export const needsRoom = (entry) => isSound(entry) && ['new', 'rotation'].includes(entry.action);

/** The first day on which a stay could matter to these entries. */
export const firstDayOf = ({ today }, entries) =>
  entries.reduce((first, { start }) => (start < first ? start : first), today);

/** The row of a reply, without the records that the entry points to. */
export const describeEntry = ({
  bookedRoom,
  listedRoom,
  person,
  namesakes,
  stays,
  sameStay,
  changes,
  cutFrom,
  ...entry
}) => ({
  ...entry,
  email: entry.email === '' ? null : entry.email,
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

async function lockInvitee(call, { person, line }) {
  const locked = await lockPerson(call, person.id);
  if (obstacleToInviting(call.user, locked)) throw new Refusal('list_changed', { line });
  return locked;
}

async function bookEntry(call, entry) {
  const { person, name, email, language, start, end, project, bookedRoom, endEarlierStay, holdBack } = entry;
  const invite = { name, email: email || null, phone: person.phone, language, role: 'resident' };
  const booking = { roomId: bookedRoom.id, start, end, project, endEarlierStay, holdBack };
  const inviteId = await invitePerson(
    call,
    { ...invite, ...booking },
    person.id && (await lockInvitee(call, entry)),
  );
  if (person.entries.length > 1) person.id ??= (await loadInvite(call, inviteId)).userId;
}

/** A new person whose invite is held back gets no code. */
async function warningsOfList(call, plans, bookings) {
  await markWarnings(call, plans);
  const newStays = bookings
    .filter(({ holdBack, person }) => !holdBack || person.id)
    .map((entry) => ({ ...describeEntry(entry), userName: entry.name }));
  return [
    ...plans.flatMap(({ warnings }) => warnings),
    ...newStays.flatMap((stay) => warningsOfNewStay(call, stay)),
  ];
}

export async function writeStays({ warnings, ...caller }, { entries, plans, bookings }) {
  const call = { ...caller, fromList: true };
  // Found beforehand, so that a long list is not written only to be rolled back.
  warnings?.push(...(await warningsOfList(call, plans, bookings)));
  if (warnings?.length) return;
  await applyPlans(call, plans);
  await writeDetails(call, entries);
  await inTurns(bookings, (entry) => bookEntry(call, entry));
}
