export const MINUTE_OF = {
  sqlite: (column) => `unixepoch("${column}") / 60`,
  postgres: (column) => `floor(extract(epoch from "${column}"::timestamptz) / 60)`,
};

async function minutesWorked({ engine, index, run }) {
  const minutes = `${MINUTE_OF[engine]('endedAt')} - ${MINUTE_OF[engine]('startedAt')}`;
  // 0 while the entry runs.
  await run('alter table "timeEntries" add column minutes integer not null default 0');
  await run(`update "timeEntries" set minutes = ${minutes} where "endedAt" > "startedAt"`);
  await index('timeEntries', ['startedAt', 'propertyId', 'minutes']);
}

async function roomsInNeed({ index, run }) {
  // From here on every room has its counts, also one with no checklist.
  await run(`insert into "checklistCounts"
    select id, 0, 0, 0 from rooms where id not in (select "roomId" from "checklistCounts")`);
  await index('checklistCounts', ['roomId', 'itemCount', 'missingCount', 'retakeCount'], {
    where: '"itemCount" = 0 or "missingCount" > 0 or "retakeCount" > 0',
    name: 'checklistCounts_needs',
  });
}

// In this order staff get a row for each property and type, and not one for each company there too.
async function tallyByProperty({ index, run }) {
  await run('drop index cases_tally');
  await index('cases', ['overdue', 'propertyId', 'type', 'companyId'], {
    where: `"isOpen" = 1 and type <> 'door_code' and (status <> 'draft' or overdue = 1)`,
    name: 'cases_tally',
  });
}

// What lets a list or a total read the rows that it is about, and not the whole installation.
export async function listIndexes(tools) {
  const { index } = tools;
  await minutesWorked(tools);
  await roomsInNeed(tools);
  await tallyByProperty(tools);
  await index('stays', ['userId', 'roomId', 'closedAt'], { where: '"closedAt" is null', name: 'stays_open' });
  await index('mails', ['id'], { where: `status <> 'sent' and "secretUntil" is null`, name: 'mails_unsent' });
  await index('cases', ['assigneeId', 'isOpen'], {
    where: `"isOpen" = 1 and "assigneeId" is null and (urgent = 1 or overdue = 1 or type = 'door_code')`,
    name: 'cases_for_anyone',
  });
}
