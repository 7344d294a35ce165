export async function stays({ table, index }) {
  await table('stays', {
    id: 'text primary key',
    roomId: 'text not null references rooms',
    // Null for a block: a period in which staff hold the room, with a note.
    userId: 'text references users',
    companyId: 'text references companies',
    start: 'text not null',
    end: 'text not null',
    bookedOn: 'text not null',
    note: 'text',
    previousStayId: 'text references stays',
    moveOutStatus: 'text',
    firstOpenedAt: 'text',
    closedAt: 'text',
    closeReason: 'text',
    createdAt: 'text not null',
  });
  await index('stays', ['roomId', 'end']);
  await index('stays', ['userId', 'start']);
  await index('stays', ['companyId', 'end']);
  const open = { where: '"closedAt" is null' };
  await index('stays', ['end'], open);
  await index('stays', ['start', 'id'], open);
  await index('stays', ['previousStayId'], { where: '"previousStayId" is not null' });
  // Holds all that the portfolio's counts and filters ask of a stay.
  await index('stays', ['roomId', 'end', 'start', 'userId', 'companyId', 'closedAt'], {
    ...open,
    name: 'stays_occupancy',
  });

  await table('stayChanges', {
    id: 'text primary key',
    stayId: 'text not null references stays',
    kind: 'text not null',
    details: 'text not null',
    byUserId: 'text references users',
    at: 'text not null',
  });
  await index('stayChanges', ['stayId']);

  await table('invites', {
    id: 'text primary key',
    userId: 'text not null references users',
    stayId: 'text references stays',
    invitedBy: 'text references users',
    // Null while the invite is held back.
    mailId: 'text',
    expiresAt: 'text not null',
    createdAt: 'text not null',
  });
  await index('invites', ['userId', 'expiresAt']);
}
