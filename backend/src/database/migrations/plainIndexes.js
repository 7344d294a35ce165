// Indexes that need no help from a query, and that take in any new kind of case.
export async function plainIndexes({ index, run }) {
  // No list starts from a company's stays, yet SQLite would walk them all to find one room's.
  await run('drop index "stays_companyId_end"');

  for (const [name, columns] of Object.entries({
    cases_decisions: ['type', 'activityAt', 'id'],
    cases_company_decisions: ['companyId', 'type', 'activityAt', 'id'],
    cases_stayId_type: ['stayId', 'type'],
  })) {
    await run(`drop index "${name}"`);
    await index('cases', columns, { name, where: `type not in ('defect', 'request')` });
  }
}
