const firstOf = (rows) => rows.select('id').limit(1).executeTakeFirst();

/** Which of a new installation's first steps have been taken, and a property to begin the facts with. */
export async function describeSetup({ db }) {
  const has = async (rows) => Boolean(await firstOf(rows));
  const properties = db.selectFrom('properties').where('archivedAt', 'is', null);
  return {
    taken: {
      template: await has(db.selectFrom('checklistTemplates')),
      rooms: await has(db.selectFrom('rooms')),
      facts: await has(db.selectFrom('properties').where('address', '!=', '')),
      document: await has(db.selectFrom('documents')),
      contact: await has(db.selectFrom('users').where('role', '=', 'company')),
      resident: await has(db.selectFrom('users').where('role', '=', 'resident')),
    },
    propertyId: (await firstOf(properties.orderBy('sortKey')))?.id ?? null,
  };
}
