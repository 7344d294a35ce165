let serial = 0;

/** Builds people, places and stays through the API, as staff would. A person is a client with their user's fields. */
export function builders({ staff, signIn, day }) {
  async function addPerson(fields) {
    const defaults = { name: `Person ${++serial}`, email: `person${serial}@example.com`, language: 'en' };
    const invite = await staff.post('/invites', { ...defaults, ...fields });
    return { ...(await signIn(invite.email)), stayId: invite.stayId, roomId: fields.roomId };
  }

  const addProperty = (fields) =>
    staff.post('/properties', { name: `House ${++serial}`, city: 'Esbjerg', ...fields });

  const addRoom = async ({ company, propertyId, ...fields } = {}) =>
    staff.post('/rooms', {
      propertyId: propertyId ?? (await addProperty()).id,
      label: String(100 + ++serial),
      doorCode: '482916',
      contractCompanyId: company?.id,
      ...fields,
    });

  const addCompany = (name = `Company ${++serial}`) => staff.post('/companies', { name });
  const addContact = (company, fields) => addPerson({ role: 'company', companyId: company.id, ...fields });

  /** By default the stay began 20 days ago and ends in 10. */
  const addResident = (room, fields) =>
    addPerson({
      role: 'resident',
      ...(room && { roomId: room.id, start: day(-20), end: day(10) }),
      ...fields,
    });

  return {
    addCompany,
    addProperty,
    addRoom,
    addContact,
    addResident,
    addStaff: (fields) => addPerson({ role: 'staff', ...fields }),
    /** A company with its contact, and a resident in one of its rooms. `fields` are the resident's. */
    async addCrew(fields) {
      const company = await addCompany();
      const room = await addRoom({ company });
      return { company, room, contact: await addContact(company), resident: await addResident(room, fields) };
    },
    addDefect: async (reporter, fields) =>
      reporter.post('/defects', {
        roomId: reporter.roomId,
        text: 'The tap drips',
        photoKeys: [await reporter.upload()],
        ...fields,
      }),
  };
}
