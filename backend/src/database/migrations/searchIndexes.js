export async function searchIndexes({ engine, index, run }) {
  // A search by project passes over every open stay.
  await run('drop index stays_end');
  await index('stays', ['end', 'projectKey', 'roomId', 'userId', 'companyId', 'closedAt'], {
    where: '"closedAt" is null',
    name: 'stays_end',
  });
  await index('statusEvents', ['byUserId'], { where: `"searchText" <> ''`, name: 'statusEvents_authors' });

  // For words that are too short for a trigram, such as most room numbers.
  for (const table of engine === 'postgres' ? ['cases', 'statusEvents'] : []) {
    await run(`create index "${table}_characters" on "${table}" using gin (string_to_array("searchText", null))
      with (gin_pending_list_limit = 256) where "searchText" <> ''`);
    await run(`analyze "${table}"`);
  }
}
