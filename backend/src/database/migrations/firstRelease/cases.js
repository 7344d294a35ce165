export async function cases({ table, index }) {
  await table('cases', {
    id: 'text primary key',
    clientId: 'text',
    type: 'text not null',
    status: 'text not null',
    isOpen: 'integer not null',
    roomId: 'text not null references rooms',
    propertyId: 'text not null',
    stayId: 'text references stays',
    companyId: 'text',
    reporterId: 'text references users',
    assigneeId: 'text references users',
    text: `text not null default ''`,
    searchText: `text not null default ''`,
    location: 'text',
    photoKeys: `text not null default '[]'`,
    serviceType: 'text',
    preferredDate: 'text',
    scheduledDate: 'text',
    requestedEnd: 'text',
    // A move-out's round and counts, kept here so that a list row needs no further query.
    round: 'integer',
    itemCount: 'integer',
    exceptionCount: 'integer',
    urgent: 'integer not null default 0',
    overdue: 'integer not null default 0',
    // Set while the case waits for a decision.
    waitingSince: 'text',
    // Set from a change that someone gets a mail about, until that mail is queued.
    newsAt: 'text',
    revision: 'integer not null default 1',
    activityAt: 'text not null',
    activityBy: 'text',
    createdAt: 'text not null',
  });
  // With the filters' columns at hand, the inbox passes over what does not match without reading its row.
  const byActivity = ['activityAt', 'id', 'type', 'propertyId', 'isOpen'];
  await index('cases', byActivity, { name: 'cases_activity' });
  await index('cases', ['companyId', ...byActivity], { name: 'cases_company_activity' });
  await index('cases', ['propertyId', 'activityAt', 'id', 'type', 'isOpen', 'companyId'], {
    name: 'cases_property_activity',
  });
  // `overdue` comes early so that a list, which never filters by it, does not choose this index and then sort.
  await index('cases', ['companyId', 'overdue', 'type', 'propertyId'], {
    where: `"isOpen" = 1 and type <> 'door_code' and (status <> 'draft' or overdue = 1)`,
    name: 'cases_tally',
  });
  await index('cases', ['companyId', 'waitingSince'], { where: '"waitingSince" is not null' });
  await index('cases', ['assigneeId', 'activityAt', 'id'], { where: '"assigneeId" is not null' });
  // What is rare would otherwise be looked for through the whole history, by staff or within one company.
  for (const [name, columns, where] of [
    ['urgent', ['activityAt', 'id'], 'urgent = 1 and "isOpen" = 1'],
    ['decisions', ['type', 'activityAt', 'id'], `type in ('move_out', 'extension')`],
  ]) {
    await index('cases', columns, { where, name: `cases_${name}` });
    await index('cases', ['companyId', ...columns], { where, name: `cases_company_${name}` });
  }
  await index('cases', ['roomId', 'type', 'isOpen'], {
    where: `type = 'door_code'`,
    name: 'cases_door_codes',
  });
  await index('cases', ['assigneeId', 'activityAt', 'id'], { where: '"isOpen" = 1', name: 'cases_open' });
  await index('cases', ['newsAt'], { where: '"newsAt" is not null' });
  await index('cases', ['reporterId', 'activityAt']);
  await index('cases', ['roomId', 'createdAt']);
  await index('cases', ['stayId', 'type'], { where: `type in ('move_out', 'extension', 'door_code')` });

  await table('statusEvents', {
    id: 'text primary key',
    clientId: 'text',
    targetId: 'text not null references cases',
    from: 'text',
    to: 'text not null',
    byUserId: 'text references users',
    comment: 'text',
    photoKeys: `text not null default '[]'`,
    scheduledDate: 'text',
    // Set when the event hands the case to `assigneeId`, or to nobody.
    assigns: 'integer not null default 0',
    assigneeId: 'text references users',
    at: 'text not null',
  });
  await index('statusEvents', ['targetId']);

  await table(
    'caseReads',
    { userId: 'text not null', caseId: 'text not null', revision: 'integer not null' },
    { key: ['userId', 'caseId'] },
  );
}
