const lockJobs = (condition) => `exists (
  select 1 from cases join rooms on rooms.id = cases."roomId"
  where cases."roomId" = stays."roomId" and cases.type = 'door_code' and cases."stayId" = stays.id and ${condition}
)`;

async function doorCodeStates({ index, run }) {
  await run('alter table stays add column "doorCodeSentAt" text');
  await run('alter table stays add column "doorCodeState" text');
  // A job could be closed by typing the present code. Stays left null are settled by the scheduler.
  await run(`update stays set "doorCodeSentAt" = "firstOpenedAt", "doorCodeState" = case
    when ${lockJobs('cases."isOpen" = 1')} then 'known'
    when ${lockJobs(`cases.status = 'done' and coalesce("doorCodeChangedAt", '') < cases."createdAt"`)} then 'unchanged'
    when "closedAt" is not null then 'outdated'
    when "firstOpenedAt" is not null and not ${lockJobs(`cases.status = 'done'`)} then 'known'
  end where "userId" is not null`);
  await index('stays', ['doorCodeState', 'roomId']);
}

async function codeHistory({ table, run }) {
  await run('alter table rooms add column "doorCodeChangedBy" text');
  await run('alter table rooms add column "offeredDoorCode" text');
  // `placeId` is a room for a door code, and a property for an entrance code or a Wi-Fi password.
  await table('pastCodes', { placeId: 'text not null', code: 'text not null' }, { key: ['placeId', 'code'] });
  await table('givenCodes', { userId: 'text not null', code: 'text not null' }, { key: ['userId', 'code'] });

  for (const [code, changedAt] of [
    ['"doorCode"', '"doorCodeChangedAt"'],
    ['"entranceCode"', '"entranceCodeChangedAt"'],
    ['"wifiPassword"', `''`],
  ]) {
    await run(`insert into "givenCodes" select distinct "userId", ${code} from stays
      join rooms on rooms.id = stays."roomId" join properties on properties.id = rooms."propertyId"
      where "userId" is not null and ${code} is not null
        and ("firstOpenedAt" is not null or "closeReason" in ('approved', 'staff'))
        and substr(coalesce(${changedAt}, ''), 1, 10) <= "end"
        and coalesce(${changedAt}, '') < coalesce("closedAt", '9999')
      on conflict do nothing`);
  }
}

async function maskedTexts({ table, run }) {
  await table('maskedTexts', { id: 'text primary key', searchText: 'text not null' });
  await run(`insert into installation select 'textsAwaitMasking', '' where exists (select 1 from cases)`);
}

async function signInLinks({ table, index }) {
  await table('signInLinks', {
    hash: 'text primary key',
    userId: 'text not null references users',
    // The hand-issued code that came with the link. Spending one spends the other.
    codeId: 'text',
    issuedBy: 'text references users',
    expiresAt: 'text not null',
    createdAt: 'text not null',
  });
  await index('signInLinks', ['userId']);
}

async function turnarounds({ table, index, run, now, dateOf }) {
  await table('turnarounds', {
    stayId: 'text primary key references stays',
    assigneeId: 'text references users',
    // The stay's last day when the room was cleaned. Null once that is taken back.
    cleanedForEnd: 'text',
    cleanedAt: 'text',
    cleanedBy: 'text references users',
  });
  // A covering index for finding a room's last resident. It is partial, so that no other query picks it.
  await index('stays', ['roomId', 'start', 'id', 'end', 'userId', 'closedAt', 'closeReason'], {
    name: 'stays_room_history',
    where: `coalesce("closeReason", '') <> 'cancelled'`,
  });
  // Rooms that were vacated before now are not waiting to be marked as cleaned.
  for (const [key, value] of Object.entries({ cleaningCountsFrom: now, cleaningCountsFromDay: dateOf(now) }))
    await run(`insert into installation select '${key}', '${value}' where exists (select 1 from stays)`);
}

export async function access(tools) {
  await doorCodeStates(tools);
  await codeHistory(tools);
  await maskedTexts(tools);
  await signInLinks(tools);
  await turnarounds(tools);
  // A block's note from before the room's present contract.
  await tools.run('alter table stays add column "staffNote" text');
  // So that erasing also finds a name that has since been corrected.
  await tools.run(`alter table users add column "formerNames" text not null default '[]'`);
  // So that erasing can tell namesakes apart.
  await tools.run('alter table notices add column "byUserId" text');
}
