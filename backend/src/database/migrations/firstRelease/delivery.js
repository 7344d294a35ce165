export async function delivery({ table, index, run, engine }) {
  await table('notices', {
    id: 'text primary key',
    userId: 'text not null references users',
    text: 'text not null',
    params: 'text not null',
    link: 'text not null',
    at: 'text not null',
    readAt: 'text',
  });
  await index('notices', ['userId', 'at', 'id']);

  await table('mails', {
    id: 'text primary key',
    userId: 'text not null references users',
    parts: 'text not null',
    status: 'text not null',
    attempts: 'integer not null default 0',
    lastError: 'text',
    nextAttemptAt: 'text not null',
    // Set on a mail that holds a sign-in code, which is never shown and never kept.
    secretUntil: 'text',
    createdAt: 'text not null',
  });
  await index('mails', ['status', 'nextAttemptAt']);
  await index('mails', ['userId']);

  await table(
    'dueWork',
    { kind: 'text not null', subjectId: 'text not null', dueDate: 'text not null' },
    { key: ['kind', 'subjectId', 'dueDate'] },
  );

  if (engine === 'postgres') {
    await run(
      'create table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)',
    );
  }
}
