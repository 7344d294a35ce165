export async function lateWork({ run }) {
  await run('alter table writes add column "stepDropped" integer not null default 0');
}
