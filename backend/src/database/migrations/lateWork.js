export async function lateWork({ run }) {
  await run('alter table writes add column "stepDropped" integer not null default 0');
  await run('alter table messages add column "writtenAt" text');
  await run('alter table "timeEntries" add column "correctedBy" text');
  await run('alter table "timeEntries" add column voided integer not null default 0');
}
