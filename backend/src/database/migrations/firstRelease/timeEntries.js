export async function timeEntries({ table, index }) {
  await table('timeEntries', {
    id: 'text primary key',
    clientId: 'text',
    staffId: 'text not null references users',
    propertyId: 'text not null references properties',
    startedAt: 'text not null',
    endedAt: 'text',
    // The entry as it was clocked, kept as JSON from its first correction on.
    original: 'text',
    correctedAt: 'text',
    createdAt: 'text not null',
  });
  await index('timeEntries', ['staffId', 'startedAt']);
  await index('timeEntries', ['startedAt', 'id']);
  await index('timeEntries', ['staffId'], { unique: true, where: '"endedAt" is null' });
}
