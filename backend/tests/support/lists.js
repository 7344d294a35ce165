import { readFileSync } from 'node:fs';

export const sample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url));

/** The body that confirms a preview's rows, as the app sends it. */
export const confirmation = ({ rows }, options) => ({
  ...options,
  rows: rows.map(({ given, roomId, action }) => ({ ...given, roomId, action })),
});

export const errorsOf = ({ rows }) => rows.map(({ errors }) => errors.map(({ code }) => code).join());
export const noticesOf = ({ rows }) => rows.map(({ notices }) => notices.map(({ code }) => code).join());

let serial = 0;

/** A company with rooms such as `{ Birkely: 2 }`, labelled from 1, and its contact's way through a list. */
export async function addListingCompany(server, houses) {
  const { day } = server;
  const company = await server.addCompany();
  const rooms = {};
  for (const [name, count] of Object.entries(houses)) {
    const { id: propertyId } = await server.addProperty({ name });
    for (let label = 1; label <= count; label++) {
      rooms[`${name} ${label}`] = await server.addRoom({ company, propertyId, label: String(label) });
    }
  }
  const contact = await server.addContact(company);
  const domain = `crew${++serial}.example.com`;
  const person = (name, from, to, more) => ({
    name,
    email: `${name}@${domain}`,
    start: day(from),
    end: day(to),
    ...more,
  });
  const check = (rows, options) =>
    contact.post('/crew-imports/check', {
      ...options,
      rows: rows.map((row, index) => ({ line: index + 1, ...row })),
    });
  async function bring(rows, options) {
    const preview = await check(rows, options);
    await contact.post('/crew-imports', confirmation(preview, options));
    return preview;
  }
  const stays = async () =>
    (
      await server.db
        .selectFrom('stays')
        .innerJoin('users', 'users.id', 'stays.userId')
        .select(['name', 'start', 'end'])
        .where('stays.companyId', '=', company.id)
        .orderBy('start')
        .orderBy('name')
        .execute()
    ).map(Object.values);
  /** The last open stay of this name, with the person's phone number. */
  const stayOf = (name) =>
    server.db
      .selectFrom('stays')
      .innerJoin('users', 'users.id', 'stays.userId')
      .selectAll('stays')
      .select('phone')
      .where('stays.companyId', '=', company.id)
      .where('name', '=', name)
      .where('closedAt', 'is', null)
      .orderBy('start', 'desc')
      .executeTakeFirst();
  return { company, rooms, contact, person, check, bring, stays, stayOf };
}

export const placesOf = ({ rows }) =>
  rows.map(({ roomId, propertyName, roomLabel }) => roomId && `${propertyName} ${roomLabel}`);
export const actionsOf = ({ rows }) => rows.map(({ action }) => action);
