const firstOf = (rows) => rows.select('id').limit(1).executeTakeFirst();

/** Which of a new installation's first steps have been taken, and what the others can begin with. */
export async function describeSetup({ db, settings }) {
  const has = async (rows) => Boolean(await firstOf(rows));
  const properties = db.selectFrom('properties').where('archivedAt', 'is', null);
  const residents = db.selectFrom('users').where('role', '=', 'resident');
  const sentInvite = db
    .selectFrom('invites')
    .select('invites.id')
    .whereRef('invites.userId', '=', 'users.id')
    .where('mailId', 'is not', null);
  const invited = residents.where((eb) => eb.or([eb('activatedAt', 'is not', null), eb.exists(sentInvite)]));
  return {
    taken: {
      template: await has(db.selectFrom('checklistTemplates')),
      rooms: await has(db.selectFrom('rooms')),
      facts: await has(db.selectFrom('properties').where('address', '!=', '')),
      document: await has(db.selectFrom('documents')),
      contact: await has(db.selectFrom('users').where('role', '=', 'company')),
      resident: await has(invited),
    },
    lacksMailServer: !settings.smtpUrl && !settings.demo,
    hasResidents: await has(residents),
    propertyId: (await firstOf(properties.orderBy('sortKey')))?.id ?? null,
  };
}
