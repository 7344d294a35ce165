async function people({ run }) {
  await run('alter table users alter column email drop not null');
  await run('alter table users add column phone text');
  // What search compares, so that a number is found however it was spaced.
  await run('alter table users add column "phoneDigits" text');
  // Set when the signer's name is corrected afterwards.
  await run('alter table signatures add column "signedAs" text');
}

async function projects({ index, run }) {
  await run('alter table stays add column project text');
  // The folded project, for search and filters.
  await run('alter table stays add column "projectKey" text');
  // A project as staff typed it. `project` then has its codes masked.
  await run('alter table stays add column "staffProject" text');
  await index('stays', ['companyId', 'projectKey', 'project'], { where: '"projectKey" is not null' });
}

// Who wrote a stay's note, and about which room. One with no author counts as staff's.
async function noteOrigins({ run }) {
  await run('alter table stays add column "noteBy" text');
  await run('alter table stays add column "noteRoomId" text');
  await run(`update stays set "noteBy" = (
    select "byUserId" from "stayChanges" where "stayId" = stays.id and kind = 'note' order by id desc limit 1
  ) where note is not null`);
  await run(`update stays set "noteRoomId" = (
    select "roomId" from stays as earlier where earlier.id = stays."previousStayId"
  ) where note is not null and "noteBy" is null`);
}

async function arrivals({ run, now, dateOf }) {
  await run('alter table stays add column "arrivedAt" text');
  await run('alter table stays add column "arrivedBy" text');
  await run('alter table stays add column "noShow" integer not null default 0');
  await run('alter table stays add column "cancelledAfterStart" integer not null default 0');
  await run(`update stays set "arrivedAt" = '${now}'
    where coalesce("closeReason", '') <> 'cancelled'
      and (start < '${dateOf(now)}' or "roomCheckedAt" is not null)`);
  // A planned room change needs no second arrival.
  await run(`update stays set "arrivedAt" = '${now}' where "closedAt" is null and exists (
    select 1 from stays as earlier
    where earlier.id = stays."previousStayId" and earlier."userId" = stays."userId" and earlier."arrivedAt" is not null
  )`);
}

export async function bookings(tools) {
  await people(tools);
  await projects(tools);
  await noteOrigins(tools);
  await arrivals(tools);
  await tools.table(
    'awayPeriods',
    { stayId: 'text not null references stays', start: 'text not null', end: 'text not null' },
    { key: ['stayId', 'start'] },
  );
  // The day until which a request to extend was accepted, where that is not the day asked for.
  await tools.run('alter table cases add column "grantedEnd" text');
}
