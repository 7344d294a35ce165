export async function houseNotices({ table, index, run }) {
  await table('houseNotices', {
    id: 'text primary key',
    kind: 'text not null',
    text: 'text',
    // Without the codes of any of its properties, for contacts and for mail.
    masked: 'text',
    start: 'text not null',
    startTime: 'text',
    end: 'text not null',
    endTime: 'text',
    // Follows from the end, until staff end it sooner.
    endsAt: 'text not null',
    changedAt: 'text',
    byUserId: 'text not null references users',
    createdAt: 'text not null',
  });
  await index('houseNotices', ['endsAt']);

  await table(
    'houseNoticePlaces',
    {
      noticeId: 'text not null references "houseNotices"',
      propertyId: 'text not null references properties',
    },
    { key: ['noticeId', 'propertyId'] },
  );

  await run('alter table mails add column "houseNoticeId" text');
  await index('mails', ['houseNoticeId'], { where: '"houseNoticeId" is not null' });
}
