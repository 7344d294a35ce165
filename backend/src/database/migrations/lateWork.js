import { MINUTE_OF } from './listIndexes.js';

// Deactivation used to leave the clock running.
async function stopClocksOfDeactivated({ engine, run }) {
  await run(`update "timeEntries" set
    "endedAt" = case when "deactivatedAt" > "startedAt" then "deactivatedAt" else "startedAt" end,
    minutes = case when "deactivatedAt" > "startedAt"
      then ${MINUTE_OF[engine]('deactivatedAt')} - ${MINUTE_OF[engine]('startedAt')} else 0 end
    from users where users.id = "staffId" and "deactivatedAt" is not null and "endedAt" is null`);
}

export async function lateWork(tools) {
  const { run } = tools;
  await stopClocksOfDeactivated(tools);
  await run('alter table writes add column "stepDropped" integer not null default 0');
  await run('alter table messages add column "writtenAt" text');
  await run('alter table "timeEntries" add column "correctedBy" text');
  await run('alter table "timeEntries" add column voided integer not null default 0');
}
