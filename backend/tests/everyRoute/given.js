// Fresh records for the writes that use one up. Each takes the household and gives the row's `it`.
import { randomUUID } from 'node:crypto';
import { eventually } from '../support/waiting.js';

export const unique = () => randomUUID().slice(0, 8);
export const newcomer = (start = 'new') => ({
  name: 'Ivo Marin',
  email: `${start}-${unique()}@example.com`,
  language: 'en',
});

export const spareRoom = ({ server, company, annex }) => server.addRoom({ company, propertyId: annex.id });

/** A further stay of the owner's, from day `from` to day `to`. `id` is the stay's. */
const stay = (from, to, furnish) => async (house) => {
  const { staff, owner, day } = house;
  const { id: roomId } = await spareRoom(house);
  const item = await furnish?.(house, roomId);
  const booking = { name: owner.name, email: owner.email, language: 'en', start: day(from), end: day(to) };
  return { id: (await staff.post('/invites', { ...booking, roomId })).stayId, itemId: item?.id };
};

const addItem = ({ staff }, roomId) =>
  staff.post(`/rooms/${roomId}/checklist-items`, { area: 'Room', label: 'Lamp' });

export const runningStay = stay(0, 5);
export const comingStay = stay(20, 25);
export const furnishedStay = stay(0, 5, addItem);
export const spareItem = async (house) => addItem(house, (await spareRoom(house)).id);

export const stayAndRoom = async (house) => ({
  ...(await comingStay(house)),
  roomId: (await spareRoom(house)).id,
});

/** A newcomer's stay that begins today. */
export async function awaitedStay(house) {
  const booking = { roomId: (await spareRoom(house)).id, start: house.day(0), end: house.day(5) };
  return { id: (await house.staff.post('/invites', { ...newcomer(), ...booking })).stayId };
}

export const twoPeoplesStays = async (house) => ({
  stayIds: [(await awaitedStay(house)).id, (await runningStay(house)).id],
});

export async function answeredMoveOut(house) {
  const { id, itemId } = await furnishedStay(house);
  const { items } = await house.owner.get(`/stays/${id}/move-out`);
  for (const item of items)
    await house.owner.put(`/stays/${id}/move-out/answers/${item.id}`, { condition: 'missing' });
  return { id, itemId };
}

export async function submittedMoveOut(house) {
  const moveOut = await answeredMoveOut(house);
  await house.owner.post(`/stays/${moveOut.id}/move-out/submit`);
  return moveOut;
}

export async function waitingExtension(house) {
  const { id } = await runningStay(house);
  return house.owner.post(`/stays/${id}/extensions`, { requestedEnd: house.day(9) });
}

export const waitingInvite = ({ contact }) => contact.post('/invites', newcomer());
export const sparePerson = async ({ staff }) => ({ id: (await staff.post('/invites', newcomer())).userId });

export async function refusedMail({ staff }) {
  const { userId } = await staff.post('/invites', newcomer('unknown'));
  return eventually(async () =>
    (await staff.get('/failed-mails')).items.find((mail) => mail.userId === userId),
  );
}

export const DOCUMENT = { title: 'Fire safety', language: 'en', bodyMarkdown: 'Use the stairs.' };
export const spareDocument = ({ staff, propertyId }) => staff.post('/documents', { ...DOCUMENT, propertyId });

export const TEMPLATE = { name: 'Single room', items: [{ area: 'Room', label: 'Desk' }] };
export const spareTemplate = ({ staff }) => staff.post('/checklist-templates', TEMPLATE);

export const runningClock = ({ staff, propertyId }) => staff.post('/time-entries', { propertyId });

export async function signInCode(house) {
  const { email } = await waitingInvite(house);
  return { email, code: await house.server.codeFor(email) };
}
