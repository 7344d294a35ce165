import { FACTS } from '../support/home.js';
import { startMailbox } from '../support/mailbox.js';
import { startServer } from '../support/server.js';

export const CODES = { owner: 'A-4829', neighbour: 'B-1593', next: 'C-7710' };

async function addPeople(server) {
  const { staff, day } = server;
  const company = await server.addCompany('Nordvind');
  const companies = {
    other: await server.addCompany('Baltibau'),
    next: await server.addCompany('Carpatica'),
  };
  const room = await server.addRoom({ company, doorCode: CODES.owner });
  const { propertyId } = room;
  const nextDoor = await server.addRoom({ company, propertyId, doorCode: CODES.neighbour });
  const elsewhere = await server.addRoom({ company: companies.other });
  await staff.patch(`/properties/${propertyId}/facts`, FACTS);

  const annex = await server.addProperty();

  const people = {
    nobody: { ...server.nobody },
    owner: await server.addResident(room, { name: 'Olga Wrona', start: day(0), end: day(5) }),
    neighbour: await server.addResident(nextDoor, { name: 'Nicu Balan', end: day(60) }),
    next: await server.addResident(room, {
      name: 'Nora Esposito',
      companyId: companies.next.id,
      start: day(6),
      end: day(60),
    }),
    contact: await server.addContact(company, { name: 'Carsten Holm' }),
    otherCompany: await server.addContact(companies.other, { name: 'Otto Brandt' }),
    nextCompany: await server.addContact(companies.next, { name: 'Nadia Coman' }),
    staff,
    deactivated: await server.addContact(company, { name: 'Dora Vind' }),
  };
  for (const person of Object.values(people)) if (person.token) person.photo = await person.upload();
  await staff.patch(`/users/${people.deactivated.id}`, { deactivated: true });
  return { ...people, people, company, room, propertyId, annex, elsewhere };
}

/** One record of each kind, all of them the owner's. */
async function addRecords(server, { owner, contact, staff, room, propertyId }) {
  const stay = `/stays/${owner.stayId}`;
  const item = await staff.post(`/rooms/${room.id}/checklist-items`, { area: 'Kitchen', label: 'Oven' });
  const document = await staff.post('/documents', {
    propertyId,
    title: 'House rules',
    language: 'en',
    bodyMarkdown: 'Quiet after ten.',
  });
  await contact.put(`${stay}/note`, { note: 'Often late for the bus' });
  return {
    item,
    document,
    houseNotice: await staff.post(`/properties/${propertyId}/notices`, {
      kind: 'other',
      text: 'Bedbugs on the first floor',
      start: server.day(0),
      end: server.day(3),
    }),
    defect: await server.addDefect(owner, { text: 'Mould behind the wardrobe' }),
    request: await owner.post('/service-requests', { roomId: room.id, type: 'keys', note: 'Lost my fob' }),
    extension: await owner.post(`${stay}/extensions`, {
      requestedEnd: server.day(9),
      note: 'Turbine delayed',
    }),
    answer: await owner.put(`${stay}/move-out/answers/${item.id}`, {
      condition: 'damaged',
      comment: 'Cracked the glass',
      photoKeys: [await owner.upload()],
    }),
    message: await owner.post('/messages', { text: 'My foreman shouts', photoKey: await owner.upload() }),
    signature: await owner.post('/signatures', {
      documentId: document.id,
      documentVersion: 1,
      imageKey: await owner.upload(),
      pointCount: 40,
    }),
  };
}

/** An internal note on the owner's defect, the neighbour's duplicate of it, and their company's enquiry. */
async function addConversations(server, { neighbour, contact, staff }, { defect }) {
  const duplicate = await server.addDefect(neighbour, { text: 'Damp wall' });
  await staff.post(`/cases/${duplicate.id}/events`, { comment: `See ${defect.id}`, internal: true });
  await staff.post(`/cases/${duplicate.id}/events`, { to: 'resolved', reason: 'duplicate' });
  const note = { comment: 'Never airs the room', photoKeys: [await staff.upload()], internal: true };
  return {
    duplicate,
    note: await staff.post(`/cases/${defect.id}/events`, note),
    enquiry: await contact.post('/enquiries', { text: 'We may end the contract' }),
  };
}

/**
 * The owner of a room, in their last week, with a neighbour, the room's next occupant, their company's contact,
 * another company's, that of the company that gets the room next, staff, and a deactivated contact.
 */
export async function startHousehold() {
  const mailbox = await startMailbox();
  const server = await startServer({ environment: { SMTP_URL: mailbox.url }, at: '2027-03-01T10:00:00Z' });
  const people = await addPeople(server);
  const records = await addRecords(server, people);
  return {
    server,
    mailbox,
    day: server.day,
    openapi: await server.nobody.get('/openapi.json'),
    ...people,
    ...records,
    ...(await addConversations(server, people, records)),
    async stop() {
      await server.stop().finally(mailbox.stop);
    },
  };
}

/** A week on: the owner has gone, and the room has a new code, a new company and its next occupant. */
export async function handOverRoom({ server, staff, owner, next, nextCompany, room, day }) {
  await staff.post(`/stays/${next.stayId}/cancel`);
  server.clock.set(`${day(7)}T10:00:00Z`);
  await staff.post(`/stays/${owner.stayId}/close`, { reason: 'Left without a word' });
  await staff.put(`/rooms/${room.id}/door-code`, { doorCode: CODES.next });
  await staff.patch(`/rooms/${room.id}`, { contractCompanyId: nextCompany.companyId });
  const { name, email, language } = next;
  await staff.post('/invites', { name, email, language, roomId: room.id, start: day(0), end: day(50) });
}
