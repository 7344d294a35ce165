export async function accounts({ table, index }) {
  await table('installation', { key: 'text primary key', value: 'text not null' });

  await table('companies', {
    id: 'text primary key',
    name: 'text not null',
    sortKey: 'text not null',
    archivedAt: 'text',
    createdAt: 'text not null',
  });

  await table('users', {
    id: 'text primary key',
    name: 'text not null',
    // The folded name: search and sorting both use it.
    searchText: 'text not null',
    email: 'text not null unique',
    role: 'text not null',
    companyId: 'text references companies',
    language: 'text not null',
    pushToken: 'text',
    wantsMail: 'integer not null default 1',
    inboxReadAt: 'text not null',
    wrongCodes: 'integer not null default 0',
    wrongCodesSince: 'text',
    activatedAt: 'text',
    deactivatedAt: 'text',
    erasedAt: 'text',
    createdAt: 'text not null',
  });
  await index('users', ['companyId', 'role', 'searchText']);
  await index('users', ['role', 'searchText']);
  for (const columns of [
    ['searchText', 'id'],
    ['companyId', 'searchText', 'id'],
  ]) {
    await index('users', columns);
    await index('users', columns, { where: '"activatedAt" is null', name: `users_invited_${columns[0]}` });
  }

  await table('signInCodes', {
    id: 'text primary key',
    userId: 'text not null references users',
    hash: 'text not null',
    tries: 'integer not null default 0',
    issuedBy: 'text references users',
    handedOver: 'integer not null default 0',
    expiresAt: 'text not null',
    createdAt: 'text not null',
  });
  await index('signInCodes', ['userId']);

  await table('sessions', {
    hash: 'text primary key',
    userId: 'text not null references users',
    // The staff member whose hand-issued code opened the session.
    issuedBy: 'text references users',
    lastUsedAt: 'text not null',
    createdAt: 'text not null',
  });
  await index('sessions', ['userId']);

  await table(
    'writes',
    { userId: 'text not null', clientId: 'text not null', operation: 'text not null', recordId: 'text' },
    { key: ['userId', 'clientId'] },
  );
}
